import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const NOT_LAID_OUT = -1;

/** Whether a sheet that peeks is raised. It stays so while another screen covers it. */
export function useSheetPosition(onClosed: () => void) {
  const [isOpen, setOpen] = useState(false);

  // A screen hidden under another may measure as nothing, which the sheet doesn't recover from.
  const isFocused = useIsFocused();
  const [mountedAt, setMountedAt] = useState<number | null>(0);
  const measure = ({ nativeEvent }: LayoutChangeEvent) =>
    setMountedAt(nativeEvent.layout.height ? (mountedAt ?? Number(isOpen)) : null);

  function follow(isRaised: boolean) {
    if (!isFocused) return;
    setOpen(isRaised);
    if (!isRaised) onClosed();
  }

  // By position, because onChange says nothing of a move that is turned back halfway.
  const openness = useSharedValue(0);
  useAnimatedReaction(
    () => (openness.get() === NOT_LAID_OUT ? null : openness.get() > 0.01),
    (isRaised, wasRaised) => {
      if (isRaised !== null && isRaised !== wasRaised) scheduleOnRN(follow, isRaised);
    },
  );

  return { isOpen, openness, mountedAt, measure };
}
