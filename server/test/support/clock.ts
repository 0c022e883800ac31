export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Ticks like the real one, and can be moved. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (ms: number) => void (offset += ms),
    set: (time: Date | string | number) => void (offset = new Date(time).getTime() - Date.now()),
    reset: () => void (offset = 0),
  };
}
