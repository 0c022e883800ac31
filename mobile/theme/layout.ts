export const space = { gutter: 24, card: 16, listInset: 9, listGap: 7 } as const;

export const radius = { card: 20, field: 17, small: 15, photo: 35, round: 999 } as const;

/** Never scaled: a thumb is no smaller on a small phone. */
export const TOUCH_TARGET = 44;

/** Milliseconds. */
export const motion = { toggle: 180, sheet: 210, camera: 280, photo: 420 } as const;
