import { strokeIcon } from '../strokeIcon';

export const PauseIcon = strokeIcon('M8.5 5.5v13M15.5 5.5v13');
