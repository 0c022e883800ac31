import { strokeIcon } from '../strokeIcon';

export const PencilIcon = strokeIcon(
  'M4.5 19.5l1-4.5L16 4.5a2.4 2.4 0 0 1 3.5 3.5L9 18.5zM14 6.5l3.5 3.5',
);
