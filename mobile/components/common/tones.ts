import type { ColorName } from '@/theme';

/** Pairs of tint and ink that keep a contrast of 4.5. */
export const TONES = {
  neutral: { tint: 'canvas', ink: 'muted' },
  info: { tint: 'blueTint', ink: 'blue' },
  waiting: { tint: 'cream', ink: 'amberInk' },
  danger: { tint: 'dangerTint', ink: 'danger' },
  public: { tint: 'publicTint', ink: 'public' },
  bonds: { tint: 'bondsTint', ink: 'bonds' },
} satisfies Record<string, { tint: ColorName; ink: ColorName }>;

export type Tone = keyof typeof TONES;
