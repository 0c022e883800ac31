import { strokeIcon } from '../strokeIcon';

export const ExitIcon = strokeIcon('M10 4.5H5v15h5M15.5 8l4 4-4 4M19.5 12H10');
