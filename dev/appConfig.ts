import type { ExpoConfig } from 'expo/config';
import app from '../mobile/app.json';

/** The app's own Expo configuration, with its files as seen from a project in dev/. */
export const appConfig = JSON.parse(
  JSON.stringify(app.expo).replaceAll('"./', '"../../mobile/'),
) as ExpoConfig;
