import { strokeIcon } from '../strokeIcon';

export const SpeechIcon = strokeIcon(
  'M7.5 4.5h9a4 4 0 0 1 4 4V13a4 4 0 0 1-4 4H12l-4.5 3.5V17a4 4 0 0 1-4-4V8.5a4 4 0 0 1 4-4z',
);
