import { strokeIcon } from '../strokeIcon';

export const PersonIcon = strokeIcon(
  'M8 8a4 4 0 1 0 8 0a4 4 0 1 0-8 0M4.5 20.5c.6-3.5 3.6-5.2 7.5-5.2s6.9 1.7 7.5 5.2z',
);
