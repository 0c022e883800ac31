import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { StyleSheet, View } from 'react-native';
import { ToastPill } from './ToastPill';

const config: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastPill text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastPill text={text1} failed />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Toast
        config={config}
        position="bottom"
        bottomOffset={insets.bottom + 88}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
