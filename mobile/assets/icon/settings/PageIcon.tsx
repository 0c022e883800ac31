import { strokeIcon } from '../strokeIcon';

export const PageIcon = strokeIcon(
  'M6 3.5h8l4.5 4.5v12.5H6zM9.5 12.5H15M9.5 16.3H15M13.5 4v4.5H18',
);
