import * as Location from 'expo-location';
import type { PositionSource } from './types';

export const phonePosition: PositionSource = {
  async requestAccess() {
    const answer = await Location.getForegroundPermissionsAsync();
    const unasked = answer.status === Location.PermissionStatus.UNDETERMINED;
    return (unasked ? await Location.requestForegroundPermissionsAsync() : answer).granted;
  },

  watch(onFix) {
    const watching = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 },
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
