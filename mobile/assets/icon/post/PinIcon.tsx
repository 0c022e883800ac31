import { strokeIcon } from '../strokeIcon';

export const PinIcon = strokeIcon(
  'M12 21.5c-4.5-4.2-7-7.8-7-11.5a7 7 0 0 1 14 0c0 3.7-2.5 7.3-7 11.5zM9.6 10a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0-4.8 0',
);
