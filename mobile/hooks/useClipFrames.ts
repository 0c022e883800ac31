import { useEffect, useState } from 'react';
import type { FileName, PickedClip } from '@/services/device/media';
import { services } from '@/services/services';

const FRAME_COUNT = 6;

/** Addresses of pictures spread evenly over a clip, each null until it is ready. */
export function useClipFrames({ file, seconds }: PickedClip) {
  const [uris, setUris] = useState<string[]>([]);

  useEffect(() => {
    const { files, mediaPicker } = services();
    const made: FileName[] = [];
    let isWanted = true;

    async function makeFrames() {
      while (isWanted && made.length < FRAME_COUNT) {
        const frame = await mediaPicker.posterOf(
          file,
          ((made.length + 0.5) * seconds) / FRAME_COUNT,
        );
        if (!frame) return;
        made.push(frame);
        if (isWanted) setUris(made.map(files.uriOf));
      }
    }

    // The strip works without pictures.
    const making = Promise.allSettled([makeFrames()]);
    return () => {
      isWanted = false;
      void making.then(() => Promise.allSettled(made.map(files.remove)));
    };
  }, [file, seconds]);

  return Array.from({ length: FRAME_COUNT }, (_, index) => uris[index] ?? null);
}
