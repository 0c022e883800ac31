import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const NOT_LAID_OUT = -1;

/** Whether a sheet that peeks is raised. */
export function useSheetPosition(onClosed: () => void) {
  const [isOpen, setOpen] = useState(false);

  function follow(isRaised: boolean) {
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

  return { isOpen, openness };
}
