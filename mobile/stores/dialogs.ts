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

export interface OpenQuestion extends Question {
  answer: (agreed: boolean) => void;
}

interface Dialogs {
  open: OpenQuestion[];
  /** The last one is on top, and shows the question. */
  overlays: string[];
}

export const useDialogs = create<Dialogs>(() => ({ open: [], overlays: [] }));

export function addOverlay(id: string) {
  useDialogs.setState(({ overlays }) => ({ overlays: [...overlays, id] }));
  return () =>
    useDialogs.setState(({ overlays }) => ({ overlays: overlays.filter((other) => other !== id) }));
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
