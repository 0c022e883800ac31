export const fonts = {
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
  rounded: 'Nunito-ExtraBold',
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typeStyles = {
  count: face(fonts.rounded, 40, 48),
  hero: face(fonts.rounded, 30, 37),
  heading: face(fonts.rounded, 22, 28),
  title: face(fonts.rounded, 18, 24),
  button: face(fonts.strong, 18, 24),
  body: face(fonts.regular, 15, 22),
  bodyStrong: face(fonts.strong, 15, 22),
  article: face(fonts.regular, 15, 25),
  secondary: face(fonts.regular, 13, 18),
  secondaryStrong: face(fonts.strong, 13, 18),
  caption: face(fonts.regular, 12, 16),
  captionStrong: face(fonts.strong, 12, 16),
  tab: face(fonts.strong, 11, 14),
};

export type TypeName = keyof typeof typeStyles;
