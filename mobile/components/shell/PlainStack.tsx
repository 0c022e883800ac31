import { Stack } from 'expo-router';
import { colors } from '@/theme';

export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.canvas },
};

export function PlainStack() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
