import { strokeIcon } from '../strokeIcon';

export const TickIcon = strokeIcon('M5 12.5l4.5 4.5L19 7.5');
