import { strokeIcon } from '../strokeIcon';

export const CautionIcon = strokeIcon('M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0M12 7.5v5.5M12 16.4v.1');
