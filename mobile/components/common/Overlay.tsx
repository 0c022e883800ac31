import { type ReactNode, useEffect, useId } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { addOverlay, useDialogs } from '@/stores/dialogs';
import { Dialog } from './Dialog';
import { ToastHost } from './ToastHost';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the screen while mounted. It draws questions and toasts itself, because iOS can lose
 * track of a modal that closes under another.
 */
export function Overlay({ label, onClose, children }: Props) {
  const id = useId();
  useEffect(() => addOverlay(id), [id]);
  const covered = useDialogs(({ overlays }) => overlays.includes(id) && overlays.at(-1) !== id);
  const question = useDialogs(({ open }) => (covered ? undefined : open[0]));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-hidden={covered}
      aria-label={question?.title ?? label}
      onRequestClose={question ? () => question.answer(false) : onClose}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <View aria-hidden={!!question} style={styles.fill}>
            {children}
          </View>
          {question && (
            <View style={StyleSheet.absoluteFill}>
              <Dialog question={question} />
            </View>
          )}
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
