import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/theme';

export type SwipeDirection = 'left' | 'right';

export const SWIPE_DISTANCE = 96;
const SLACK = 14;

/** A row that follows the finger sideways, springs back, and acts if it went far enough. */
export function useSwipe(enabled: boolean, onSwipe: (direction: SwipeDirection) => unknown) {
  const offset = useSharedValue(0);
  const [direction, setDirection] = useState<SwipeDirection>();

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetX([-SLACK, SLACK])
        .failOffsetY([-SLACK, SLACK])
        .onUpdate(({ translationX }) => {
          scheduleOnRN(setDirection, translationX < 0 ? 'left' : 'right');
          offset.set(translationX);
        })
        .onEnd(({ translationX }, released) => {
          if (released && Math.abs(translationX) >= SWIPE_DISTANCE)
            scheduleOnRN(onSwipe, translationX < 0 ? 'left' : 'right');
          offset.set(
            withTiming(
              0,
              { duration: motion.sheet },
              (isBack) => isBack && scheduleOnRN(setDirection, undefined),
            ),
          );
        }),
    [enabled, offset, onSwipe],
  );

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return { gesture, slide, direction };
}
