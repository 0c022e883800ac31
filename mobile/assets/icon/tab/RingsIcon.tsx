import { strokeIcon } from '../strokeIcon';

export const RingsIcon = strokeIcon(
  'M2.5 12a6 6 0 1 0 12 0a6 6 0 1 0-12 0M9.5 12a6 6 0 1 0 12 0a6 6 0 1 0-12 0',
);
