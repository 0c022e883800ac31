import { strokeIcon } from '../strokeIcon';

export const FlagIcon = strokeIcon('M5.5 21V4M5.5 4.5h13l-2.8 4.25L18.5 13h-13');
