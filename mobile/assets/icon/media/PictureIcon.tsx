import { strokeIcon } from '../strokeIcon';

export const PictureIcon = strokeIcon(
  'M6.5 4.5h11a3 3 0 0 1 3 3v9a3 3 0 0 1-3 3h-11a3 3 0 0 1-3-3v-9a3 3 0 0 1 3-3M4 16.5l5-5 4 4 2.5-2.5 4.5 4.5M15.5 8.5a.5.5 0 1 0 0 1 .5.5 0 0 0 0-1',
);
