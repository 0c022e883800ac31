import { strokeIcon } from '../strokeIcon';

export const StarIcon = strokeIcon(
  'M12 3.8l2.6 5.3 5.8.8-4.2 4.1 1 5.8-5.2-2.8-5.2 2.8 1-5.8-4.2-4.1 5.8-.8z',
);
