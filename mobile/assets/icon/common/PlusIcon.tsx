import { strokeIcon } from '../strokeIcon';

export const PlusIcon = strokeIcon('M12 4.5v15M4.5 12h15');
