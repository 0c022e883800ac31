import { strokeIcon } from '../strokeIcon';

export const ClockIcon = strokeIcon('M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0M12 7v5.2l3.2 2');
