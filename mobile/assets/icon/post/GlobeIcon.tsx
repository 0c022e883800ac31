import { strokeIcon } from '../strokeIcon';

export const GlobeIcon = strokeIcon(
  'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0M3.5 12h17M12 3c-4.8 4.8-4.8 13.2 0 18c4.8-4.8 4.8-13.2 0-18',
);
