import { strokeIcon } from '../strokeIcon';

export const BookIcon = strokeIcon(
  'M12 6.8C10 5.2 7 4.8 3.5 5.2v13c3.5-.4 6.5 0 8.5 1.6 2-1.6 5-2 8.5-1.6v-13C17 4.8 14 5.2 12 6.8zM12 6.8v13',
);
