import 'tsx/cjs';
import { appConfig } from '../appConfig';

export default {
  ...appConfig,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../mobile/assets/brand/favicon.png' },
};
