import { colors } from '@/theme';

export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.canvas },
};
