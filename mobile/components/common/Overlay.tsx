import { type ReactNode, useId } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useDialogs } from '@/stores/dialogs';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen while mounted. A modal is a window of its own, so it needs its own hosts. */
export function Overlay({ label, onClose, children }: Props) {
  const id = useId();
  const covered = useDialogs(
    ({ hosts, open }) => hosts.includes(id) && (hosts.at(-1) !== id || open.length > 0),
  );
  return (
    <Modal
      aria-hidden={covered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {children}
          <DialogHost hostId={id} />
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
