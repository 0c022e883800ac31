import { colors, radius, scaledStyles, space } from '@/theme';

/** The outline that typed and tapped fields share. */
export const useFieldBox = scaledStyles(({ size }) => ({
  box: {
    minHeight: size(50),
    paddingHorizontal: size(space.card),
    paddingVertical: size(12),
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.blue, outlineColor: colors.blue },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
