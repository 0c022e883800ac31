import { strokeIcon } from '../strokeIcon';

export const ShieldIcon = strokeIcon(
  'M12 3.5l7.5 2.7v5.3c0 4.4-3 7.6-7.5 9.2-4.5-1.6-7.5-4.8-7.5-9.2V6.2zM9 12l2.2 2.2L15.2 10',
);
