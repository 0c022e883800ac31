import { strokeIcon } from '../strokeIcon';

export const SwapIcon = strokeIcon('M4 8h15m-4-4l4 4-4 4M20 16H5m4-4l-4 4 4 4');
