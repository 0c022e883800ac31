import type { Visibility } from '@nestwick/contract';
import { createContext, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { type SwipeDirection, useSwipe } from '@/hooks/useSwipe';
import { colors, radius } from '@/theme';
import { SwipeHint } from './SwipeHint';

interface Props {
  enabled: boolean;
  onSwipe: (direction: SwipeDirection) => unknown;
}

/** A context and not children, so that a recycled row leaves its gesture and animation as they are. */
export const SwipeCardContent = createContext<{ content: ReactNode; visibility: Visibility }>({
  content: null,
  visibility: 'bonds',
});

export const SwipeCard = memo(function SwipeCard({ enabled, onSwipe }: Props) {
  const { gesture, slide, direction } = useSwipe(enabled, onSwipe);
  const { Consumer } = SwipeCardContent;
  return (
    <View collapsable={false} style={direction && styles.track}>
      {direction && (
        <Consumer>
          {({ visibility }) => <SwipeHint direction={direction} visibility={visibility} />}
        </Consumer>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.card, slide]}>
          <Consumer>{({ content }) => content}</Consumer>
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.card },
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
});
