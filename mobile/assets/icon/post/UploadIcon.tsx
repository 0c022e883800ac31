import { strokeIcon } from '../strokeIcon';

export const UploadIcon = strokeIcon(
  'M12 15.5v-11M7.5 9L12 4.5L16.5 9M4.5 15.5v2a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2v-2',
);
