import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, scaledStyles, space } from '@/theme';

interface Props {
  header?: ReactNode;
  /** Pinned low, and above the keyboard. */
  footer?: ReactNode;
  background?: 'canvas' | 'surface' | 'clear';
  /** False when the children scroll by themselves. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScroll?: () => void;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  background = 'canvas',
  scrolls = true,
  scrollRef,
  onScroll,
  contentStyle,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.y - insets.bottom}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        {header}
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            onScroll={onScroll}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: size(20),
    paddingHorizontal: size(space.gutter),
    paddingBottom: size(space.gutter),
  },
  footer: {
    gap: size(8),
    paddingHorizontal: size(space.gutter),
    paddingTop: size(10),
    paddingBottom: size(space.card),
  },
}));
