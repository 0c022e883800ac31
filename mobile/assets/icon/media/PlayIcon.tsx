import { strokeIcon } from '../strokeIcon';

export const PlayIcon = strokeIcon('M8.5 5.5v13L19 12z');
