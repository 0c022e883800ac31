import { strokeIcon } from '../strokeIcon';

export const BackIcon = strokeIcon('M14.5 5.5L8 12l6.5 6.5');
