import { strokeIcon } from '../strokeIcon';

export const BankCardIcon = strokeIcon(
  'M6 5h12a3 3 0 0 1 3 3v8a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V8a3 3 0 0 1 3-3zM3 10h18M7 15h3',
);
