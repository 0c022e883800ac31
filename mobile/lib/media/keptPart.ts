import { LIMITS } from '@nestwick/contract';
import type { LocalVideo, PickedClip } from '@/services/device/media';
import { services } from '@/services/services';

export const keptPartOf = async (
  { file, seconds }: PickedClip,
  trimStart: number,
): Promise<LocalVideo> => ({
  file,
  trimStart,
  poster: await services().mediaPicker.posterOf(file, trimStart),
  seconds: Math.max(1, Math.min(LIMITS.videoSeconds, Math.round(seconds - trimStart))),
});
