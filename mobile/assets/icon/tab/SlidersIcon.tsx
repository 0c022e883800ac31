import { strokeIcon } from '../strokeIcon';

export const SlidersIcon = strokeIcon(
  'M3.5 7.5h9M18.5 7.5h2M12.5 7.5a3 3 0 1 0 6 0a3 3 0 1 0-6 0M3.5 16.5h2M11.5 16.5h9M5.5 16.5a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
);
