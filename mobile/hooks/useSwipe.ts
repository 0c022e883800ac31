import { useEffect, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/theme';

export type SwipeDirection = 'left' | 'right';

export const SWIPE_DISTANCE = 96;
const SLACK = 14;

interface Swipe {
  direction: SwipeDirection;
  ended?: 'short' | 'far';
}

/** A row that follows the finger sideways, springs back, and acts if it went far enough. */
export function useSwipe(enabled: boolean, onSwipe: (direction: SwipeDirection) => unknown) {
  const offset = useSharedValue(0);
  const [swipe, setSwipe] = useState<Swipe>();

  // Made once for each recycled row, whichever post it shows, which keeps scrolling cheap.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetX([-SLACK, SLACK])
        .failOffsetY([-SLACK, SLACK])
        .onUpdate(({ translationX }) => {
          if (Math.sign(translationX) !== Math.sign(offset.get()))
            scheduleOnRN(setSwipe, { direction: translationX < 0 ? 'left' : 'right' });
          offset.set(translationX);
        })
        .onEnd(({ translationX }, released) => {
          const far = released && Math.abs(translationX) >= SWIPE_DISTANCE;
          scheduleOnRN(setSwipe, {
            direction: translationX < 0 ? 'left' : 'right',
            ended: far ? 'far' : 'short',
          });
          offset.set(withTiming(0, { duration: motion.sheet }));
        }),
    [enabled, offset],
  );

  // Not useEffectEvent, which React never refreshes in a memo: a recycled row would act on its first post.
  const act = useRef(onSwipe);
  useEffect(() => {
    act.current = onSwipe;
  });
  useEffect(() => {
    if (!swipe?.ended) return;
    if (swipe.ended === 'far') act.current(swipe.direction);
    const settled = setTimeout(() => setSwipe(undefined), motion.sheet);
    return () => clearTimeout(settled);
  }, [swipe]);

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return { gesture, slide, direction: swipe?.direction };
}
