import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen while mounted. A modal is a window of its own, so it needs its own hosts. */
export function Overlay({ label, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {children}
          <DialogHost />
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
