import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { goBack } from '@/lib/navigation';
import { ask } from '@/stores/dialogs';

/** Asks before any way of going back loses typed text. Gives a way to leave with no question. */
export function useLeaveGuard(hasUnsavedWork: boolean) {
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const mayLeave =
      finished.current ||
      (await ask({
        title: 'Discard your changes?',
        text: 'They haven’t been saved.',
        yes: 'Discard',
        no: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    finished.current = true;
    goBack();
  };
}
