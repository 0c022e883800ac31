import { strokeIcon } from '../strokeIcon';

export const SilenceIcon = strokeIcon(
  'M3.5 9.5v5h3.2l4.8 4v-13l-4.8 4zM15.5 9.5l5 5M20.5 9.5l-5 5',
);
