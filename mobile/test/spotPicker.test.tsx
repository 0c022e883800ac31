import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SpotPicker } from '@/components/map/SpotPicker';
import { queryClient } from '@/lib/cache/queryClient';
import { provideServices } from '@/services/services';
import { useSession } from '@/stores/session';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/services/api/client', () => ({ call: () => new Promise(() => {}) }));
jest.useFakeTimers();

const NEST = { lat: 30.26696, lng: -97.77286 };
const HOME = { lat: 30.44, lng: -97.7 };

async function open(props = {}) {
  const View = jest.fn(() => null);
  const watch = jest.fn(() => () => {});
  const onUse = jest.fn(() => new Promise(() => {}));
  provideServices({
    map: { View, hasSatellite: true },
    position: { requestAccess: async () => true, watch },
  });
  useSession.setState({ profile: { id: 'me' } });
  render(
    <QueryClientProvider client={queryClient}>
      <SpotPicker onUse={onUse} onCancel={() => {}} {...props} />
    </QueryClientProvider>,
  );
  await act(async () =>
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } }),
  );
  return {
    View,
    onUse,
    map: () => View.mock.lastCall[0],
    getFix: (point, age = 0) =>
      act(() => watch.mock.lastCall[0]({ ...point, accuracyMeters: 9, takenAt: Date.now() - age })),
  };
}

test('dragging renders the readout and never the map or its markers', async () => {
  const { View, map } = await open({ initialPoint: NEST });
  const renders = View.mock.calls.length;
  for (const lat of [30.267, 30.2671, 30.267234]) {
    act(() =>
      map().onMove({
        camera: { center: { ...NEST, lat }, zoom: 18 },
        byWatcher: true,
        settled: false,
      }),
    );
  }
  expect(screen.getByText('30.26723, -97.77286')).toBeOnTheScreen();
  expect(View).toHaveBeenCalledTimes(renders);
});

test('a pin reopened 20 km from its nest stays on the nest, and a double tap uses it once', async () => {
  const { getFix, onUse } = await open({ initialPoint: NEST });
  getFix(HOME);
  expect(screen.getByText('13 mi S of you · GPS ±30 ft')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Use this spot'));
  fireEvent.press(screen.getByText('Use this spot'));
  expect(onUse.mock.calls).toEqual([[NEST]]);
});

test('a fix that the system remembers from an earlier visit is passed over', async () => {
  const { getFix } = await open();
  getFix(NEST, 90_000);
  expect(screen.getByText(/^No GPS fix yet/)).toBeOnTheScreen();
  getFix(HOME);
  expect(screen.getByText('30.44000, -97.70000')).toBeOnTheScreen();
});

test('a phone’s map switches to satellite pictures and back', async () => {
  const { map } = await open();
  fireEvent.press(screen.getByLabelText('Show satellite pictures'));
  expect(map().satellite).toBe(true);
  fireEvent.press(screen.getByLabelText('Show the plain map'));
  expect(map().satellite).toBe(false);
});
