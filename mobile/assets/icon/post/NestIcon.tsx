import { strokeIcon } from '../strokeIcon';

export const NestIcon = strokeIcon(
  'M3 12.5h18c-.4 4.8-4 7.5-9 7.5s-8.6-2.7-9-7.5zM6 12.5C6 9 7.4 6 9 6s3 3 3 6.5c0-3 1.4-5.3 3-5.3s3 2.3 3 5.3M7.5 16c3 1 6 .9 9-.3',
);
