import { strokeIcon } from '../strokeIcon';

export const ClipIcon = strokeIcon(
  'M5.5 6.5h8a2.5 2.5 0 0 1 2.5 2.5v6a2.5 2.5 0 0 1-2.5 2.5h-8A2.5 2.5 0 0 1 3 15V9a2.5 2.5 0 0 1 2.5-2.5M16 10.7l5-2.7v8l-5-2.7',
);
