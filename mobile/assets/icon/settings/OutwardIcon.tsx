import { strokeIcon } from '../strokeIcon';

export const OutwardIcon = strokeIcon('M10 5.5H5v13.5h13.5v-5M14 4.5h5.5V10M19.5 4.5L11.5 12.5');
