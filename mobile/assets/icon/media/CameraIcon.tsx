import { strokeIcon } from '../strokeIcon';

export const CameraIcon = strokeIcon(
  'M5.5 7.5h2L9 5h6l1.5 2.5h2A2.5 2.5 0 0 1 21 10v6.5a2.5 2.5 0 0 1-2.5 2.5h-13A2.5 2.5 0 0 1 3 16.5V10a2.5 2.5 0 0 1 2.5-2.5M12 9.8a3.1 3.1 0 1 0 0 6.2 3.1 3.1 0 0 0 0-6.2',
);
