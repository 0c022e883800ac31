import { strokeIcon } from '../strokeIcon';

export const LikeIcon = strokeIcon(
  'M12 20C6.5 16.3 3.2 13 3.2 9.2A4.6 4.6 0 0 1 12 7.3a4.6 4.6 0 0 1 8.8 1.9c0 3.8-3.3 7.1-8.8 10.8z',
);
