import { strokeIcon } from '../strokeIcon';

export const ChevronIcon = strokeIcon('M9.5 6l6 6l-6 6');
