import { strokeIcon } from '../strokeIcon';

export const DotsIcon = strokeIcon(
  'M4.3 12a.9 .9 0 1 0 1.8 0a.9 .9 0 1 0-1.8 0M11.1 12a.9 .9 0 1 0 1.8 0a.9 .9 0 1 0-1.8 0M17.9 12a.9 .9 0 1 0 1.8 0a.9 .9 0 1 0-1.8 0',
);
