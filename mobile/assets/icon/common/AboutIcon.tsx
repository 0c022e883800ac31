import { strokeIcon } from '../strokeIcon';

export const AboutIcon = strokeIcon('M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0M12 11v5.5M12 7.5v.1');
