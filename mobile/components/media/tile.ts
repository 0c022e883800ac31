import { radius, scaledStyles } from '@/theme';

/** The square that empty and filled tiles share. */
export const useTile = scaledStyles(({ size }) => ({
  tile: {
    minWidth: size(78),
    minHeight: size(78),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
}));
