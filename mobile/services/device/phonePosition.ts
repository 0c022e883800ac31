import { once } from 'es-toolkit/function';
import * as Location from 'expo-location';
import type { PositionSource } from './types';

// Once a launch: an "only this time" that has run out reads just as a fresh refusal does.
const askOnce = once(() => Location.requestForegroundPermissionsAsync());

export const phonePosition: PositionSource = {
  async requestAccess() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    await askOnce();
    return (await Location.getForegroundPermissionsAsync()).granted;
  },

  watch(onFix) {
    const watching = Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Highest,
        timeInterval: 1000,
        distanceInterval: 0,
        // Android's dialog pauses the app, and each return to it starts a new watch.
        mayShowUserSettingsDialog: false,
      },
      ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
          takenAt: timestamp,
        }),
      // With location services off no fix comes, and the map says so as it does for a slow one.
    ).catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },
};
