import { needsTrimming } from '@nestwick/contract';
import { useState } from 'react';
import { explainDenial } from '@/lib/media/explainDenial';
import { keptPartOf } from '@/lib/media/keptPart';
import { pickingProblem } from '@/lib/media/rules';
import { ensurePremium } from '@/lib/premium/ensurePremium';
import type { LocalVideo, MediaSource, PickedClip } from '@/services/device/media';
import { services } from '@/services/services';

interface Step {
  busy?: boolean;
  problem?: string;
  /** A long clip, while the watcher chooses which part to keep. */
  untrimmed?: PickedClip;
}

/** From the paywall, through the picker and the trim screen, to a clip with its poster. */
export function useVideoPicker(onPicked: (video: LocalVideo) => void) {
  const [step, setStep] = useState<Step | null>(null);
  const fail = (error: unknown) => setStep({ problem: pickingProblem(error, 'video') });

  async function attach(clip: PickedClip, trimStart: number) {
    onPicked(await keptPartOf(clip, trimStart));
    setStep(null);
  }

  async function pick(source: MediaSource) {
    setStep({ busy: true });
    const result = await services().mediaPicker.pickVideo(source);
    if (result.outcome === 'denied') void explainDenial(source);
    if (result.outcome !== 'picked') setStep({});
    else if (needsTrimming(result.seconds)) setStep({ untrimmed: result });
    else await attach(result, 0);
  }

  return {
    step,
    // Asked first, so that nobody records a clip that they then can't keep.
    open: async () => setStep((await ensurePremium('video')) ? {} : null),
    close: () => setStep(null),
    pick: (source: MediaSource) => pick(source).catch(fail),
    keep(clip: PickedClip, trimStart: number) {
      setStep({ untrimmed: clip, busy: true });
      attach(clip, trimStart).catch(fail);
    },
  };
}
