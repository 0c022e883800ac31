import { strokeIcon } from '../strokeIcon';

export const EndlessIcon = strokeIcon(
  'M12 12c-1.8-2.5-3.4-4-5.5-4a4 4 0 0 0 0 8c2.1 0 3.7-1.5 5.5-4s3.4-4 5.5-4a4 4 0 0 1 0 8c-2.1 0-3.7-1.5-5.5-4z',
);
