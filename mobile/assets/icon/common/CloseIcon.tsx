import { strokeIcon } from '../strokeIcon';

export const CloseIcon = strokeIcon('M6.5 6.5l11 11M17.5 6.5l-11 11');
