import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

// Android's default of 6 MB can't hold a long journal beside the upload queue.
const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '128' } as const;

/** What a native build needs that app.json can't hold. */
export function withNativeSettings(config: ExpoConfig): ExpoConfig {
  const plugins: ExpoConfig['plugins'] = [
    ...(config.plugins ?? []),
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_KEY }],
  ];
  return withGradleProperties({ ...config, plugins }, (gradle) => {
    const others = gradle.modResults.filter(
      (line) => line.type !== 'property' || line.key !== STORAGE_SIZE.key,
    );
    return { ...gradle, modResults: [...others, STORAGE_SIZE] };
  });
}
