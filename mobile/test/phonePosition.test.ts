import * as Location from 'expo-location';
import { phonePosition } from '@/services/device/phonePosition';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

it('asks once a launch, and notices access given later in Settings', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect([await phonePosition.requestAccess(), await phonePosition.requestAccess()]).toEqual([
    false,
    false,
  ]);

  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await phonePosition.requestAccess()).toBe(true);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('reports fixes, and turns the GPS off even if stopped before it had started', async () => {
  const [remove, onFix] = [jest.fn(), jest.fn()];
  Location.watchPositionAsync.mockImplementation(async (_, report) => {
    report({ coords: { latitude: 41.63, longitude: -70.62, accuracy: 9 }, timestamp: 5 });
    return { remove };
  });

  phonePosition.watch(onFix)();
  await new Promise((resolve) => setTimeout(resolve));

  expect(onFix).toHaveBeenCalledWith({ lat: 41.63, lng: -70.62, accuracyMeters: 9, takenAt: 5 });
  expect(remove).toHaveBeenCalled();
});
