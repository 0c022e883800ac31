import { strokeIcon } from '../strokeIcon';

export const MagnifierIcon = strokeIcon(
  'M4 10.5a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0M15.5 15.5L20 20',
);
