import { LIMITS } from '@nestwick/contract';

let correction = 0;

/** A small difference is only the reply's delay, and is left alone. */
export function noteServerTime(dateHeader: unknown) {
  const difference = Date.parse(String(dateHeader)) - Date.now();
  correction = Math.abs(difference) > LIMITS.clockSkewMs / 2 ? difference : 0;
}

/** By the server's clock where the phone's is wrong, which would date every post in the future. */
export const trueNow = () => Date.now() + correction;
