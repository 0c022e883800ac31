import { Modal } from 'react-native';
import { useDialogs } from '@/stores/dialogs';
import { Dialog } from './Dialog';

/** Shows the open question while there is no overlay to show it. */
export function DialogHost() {
  const question = useDialogs(({ overlays, open }) =>
    overlays.length === 0 ? open[0] : undefined,
  );
  if (!question) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={() => question.answer(false)}
    >
      <Dialog question={question} />
    </Modal>
  );
}
