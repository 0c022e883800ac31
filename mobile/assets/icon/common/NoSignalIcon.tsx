import { strokeIcon } from '../strokeIcon';

export const NoSignalIcon = strokeIcon(
  'M5 19v-2M9.7 19v-5M14.3 19v-1M14.3 10V9M19 14.5V5M4 4l16.5 16.5',
);
