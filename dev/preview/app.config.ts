import app from '../../mobile/app.json';

export default {
  ...app.expo,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../mobile/assets/brand/favicon.png' },
};
