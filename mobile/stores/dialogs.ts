import { create } from 'zustand';
import type { Icon } from '@/assets/icon/strokeIcon';

interface Question {
  title: string;
  text: string;
  yes: string;
  no?: string;
  destructive?: boolean;
  icon?: Icon;
}

interface Dialogs {
  open: (Question & { answer: (agreed: boolean) => void })[];
  /** The last one shows the dialog: iOS can present it only from the topmost modal. */
  hosts: string[];
}

export const useDialogs = create<Dialogs>(() => ({ open: [], hosts: [] }));

export function addDialogHost(id: string) {
  useDialogs.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => useDialogs.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
}

/** Resolves true only on the `yes` button. A double tap asks once. */
export function ask(question: Question): Promise<boolean> {
  if (useDialogs.getState().open.some(({ title }) => title === question.title))
    return Promise.resolve(false);
  return new Promise((resolve) => {
    const dialog = {
      ...question,
      answer(agreed: boolean) {
        useDialogs.setState(({ open }) => ({ open: open.filter((other) => other !== dialog) }));
        resolve(agreed);
      },
    };
    useDialogs.setState(({ open }) => ({ open: [...open, dialog] }));
  });
}
