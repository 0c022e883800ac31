import { strokeIcon } from '../strokeIcon';

export const LayersIcon = strokeIcon('M12 4l9 5.2l-9 5.2l-9-5.2zM3.5 14.8l8.5 5l8.5-5');
