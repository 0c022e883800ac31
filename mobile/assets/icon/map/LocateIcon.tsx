import { strokeIcon } from '../strokeIcon';

export const LocateIcon = strokeIcon('M19.5 4.5L3.5 11.3l7.2 2l2 7.2z');
