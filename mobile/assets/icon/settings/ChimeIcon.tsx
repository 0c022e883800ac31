import { strokeIcon } from '../strokeIcon';

export const ChimeIcon = strokeIcon(
  'M5 17h14l-1.6-2.6V10a5.4 5.4 0 0 0-10.8 0v4.4zM10.2 20.3h3.6M12 3v1.5',
);
