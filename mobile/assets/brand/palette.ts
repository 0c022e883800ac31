/** The artwork's own paints. They match icon.png and splash.png, so they don't follow the theme. */
export const paint = {
  blue: '#1763CF',
  deepBlue: '#0F4596',
  brightBlue: '#4190FF',
  sky: '#91BFFF',
  paleSky: '#C9DFFF',
  mist: '#EAF2FF',
  white: '#FFFFFF',
  cream: '#F9E2BE',
  amber: '#F7BE65',
  deepLeaf: '#3F8F88',
  straw: '#DB9A38',
  rust: '#E8893F',
  bark: '#8A5A00',
  leaf: '#6FB3A8',
  paleLeaf: '#A5D3C8',
  ink: '#0D0D0D',
} as const;
