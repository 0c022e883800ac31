import { strokeIcon } from '../strokeIcon';

export const PadlockIcon = strokeIcon(
  'M7 10.5h10a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2M8.2 10.5V7.5a3.8 3.8 0 0 1 7.6 0v3M12 14.7v1.6',
);
