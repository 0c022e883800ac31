import { strokeIcon } from '../strokeIcon';

export const FoldedMapIcon = strokeIcon(
  'M3.5 6.5L9 4.5l6 2l5.5-2v13l-5.5 2l-6-2l-5.5 2zM9 4.5v13M15 6.5v13',
);
