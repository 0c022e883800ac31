import { strokeIcon } from '../strokeIcon';

export const BinocularsIcon = strokeIcon(
  'M2.5 15.5a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0-7.6 0M13.9 15.5a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0-7.6 0M2.9 13.8L6 6a2.1 2.1 0 0 1 4.1.7v8.8M21.1 13.8L18 6a2.1 2.1 0 0 0-4.1.7v8.8M10.1 10.5h3.8',
);
