import { create } from 'zustand';
import type { MediaSource } from '@/services/device/media';

type Answer = Blob | 'cancelled' | 'denied';

interface Question {
  kind: 'photo' | 'video';
  source: MediaSource;
  answer: (answer: Answer | Promise<Answer>) => void;
}

export const useFileQuestion = create<Question | null>(() => null);

/** Opens <PickerSheet>. */
export const askForFile = (kind: Question['kind'], source: MediaSource) =>
  new Promise<Answer>((answer) => useFileQuestion.setState({ kind, source, answer }, true)).finally(
    () => useFileQuestion.setState(null, true),
  );
