export const colors = {
  surface: '#FFFFFF',
  canvas: '#F2F2F2',
  ink: '#0D0D0D',
  muted: '#636363',
  hairline: '#DAE0DE',
  border: '#808785',
  sky: '#91BFFF',
  blue: '#1763CF',
  blueTint: '#EAF2FF',
  amber: '#F7BE65',
  amberInk: '#8A5A00',
  cream: '#F9E2BE',
  danger: '#D90000',
  dangerTint: '#FFF3F2',
  heart: '#FF234F',
  // Green and purple mean visibility and nothing else, always beside a globe or a lock.
  public: '#17753A',
  publicTint: '#E3F4E8',
  bonds: '#6327B8',
  bondsTint: '#F0E8FC',
  frost: 'rgba(255, 255, 255, 0.88)',
  scrim: 'rgba(0, 0, 0, 0.35)',
  black: '#000000',
  clear: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Values for `boxShadow`. */
export const shadows = {
  floating: '0 2px 8px rgba(0, 0, 0, 0.2)',
  card: '0 2px 12px rgba(0, 0, 0, 0.08)',
} as const;
