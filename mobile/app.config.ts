import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withNativeSettings } from './nativeConfig';

const SETTINGS = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_GOOGLE_CLIENT_ID', 'GOOGLE_MAPS_KEY'];

export default function configure({ config }: { config: ExpoConfig }) {
  const missing = SETTINGS.filter((name) => !process.env[name]);
  if (missing.length > 0) throw new Error(`Set ${missing.join(', ')} to build Nestwick.`);
  return withNativeSettings(config);
}
