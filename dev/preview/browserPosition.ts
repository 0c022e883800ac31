import type { PositionSource } from '@/services/device/types';
import { DEMO_POSITION } from '../demo/accounts';

const PATIENCE_MS = 2000;

export const browserPosition: PositionSource = {
  // With no time allowed, this ends as soon as the permission is settled.
  requestAccess: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
        { timeout: 1, maximumAge: Infinity },
      ),
    ),

  /** A machine that is allowed a position but has none stands among the demo posts. */
  watch(onFix) {
    let hasFix = false;
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => {
        hasFix = true;
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
          takenAt: Date.now(),
        });
      },
      (error) => {
        if (!hasFix && error.code !== error.PERMISSION_DENIED)
          onFix({ ...DEMO_POSITION, accuracyMeters: 9, takenAt: Date.now() });
      },
      { enableHighAccuracy: true, timeout: PATIENCE_MS },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
