import { strokeIcon } from '../strokeIcon';

export const CardsIcon = strokeIcon(
  'M6.5 4h11A2.5 2.5 0 0 1 20 6.5v11a2.5 2.5 0 0 1-2.5 2.5h-11A2.5 2.5 0 0 1 4 17.5v-11A2.5 2.5 0 0 1 6.5 4zM8 8.5h8M8 12h8M8 15.5h4.5',
);
