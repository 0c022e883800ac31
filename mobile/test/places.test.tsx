import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useLocality } from '@/hooks/useLocality';
import { useTimeZone } from '@/hooks/useTimeZone';
import { queryClient } from '@/lib/cache/queryClient';
import { guessTimeZone } from '@/lib/places/guessTimeZone';
import { suggestSpecies } from '@/lib/species/suggestions';
import { getLocality, getTimeZone } from '@/services/api/geo';
import { rememberSpecies, useRecentSpecies } from '@/stores/recentSpecies';

jest.mock('@/services/api/geo', () => ({ getLocality: jest.fn(), getTimeZone: jest.fn() }));
jest.useFakeTimers();

const BLANK = { city: null, state: null };
const AUSTIN = { lat: 30.27, lng: -97.74 };

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const after = (ms, answer) => new Promise((resolve) => setTimeout(() => resolve(answer), ms));

afterEach(() => {
  queryClient.clear();
  jest.resetAllMocks();
});

test('the city line is blank when the lookup fails', async () => {
  getLocality.mockRejectedValue(new Error('No signal'));
  const { result } = renderHook(useLocality, { wrapper, initialProps: AUSTIN });
  await wait(1000);
  expect(getLocality).toHaveBeenCalledTimes(1);
  expect(result.current).toEqual(BLANK);
});

test('a moving point never shows the town it has left, and is looked up once it rests', async () => {
  getLocality.mockImplementation(({ lat }) => after(100, { city: `Town ${lat}`, state: 'TX' }));
  const { result, rerender } = renderHook(useLocality, { wrapper, initialProps: AUSTIN });
  await wait(200);
  expect(result.current.city).toBe('Town 30.27');

  for (const lat of [31, 32, 33]) {
    rerender({ ...AUSTIN, lat });
    expect(result.current).toEqual(BLANK);
    await wait(50);
  }
  await wait(200);
  await wait(200);
  expect(result.current.city).toBe('Town 33');
  expect(getLocality).toHaveBeenCalledTimes(2);
});

test('the time zone is guessed at once, and corrected by the server', async () => {
  getTimeZone.mockReturnValue(after(100, { timeZone: 'America/Denver' }));
  const { result } = renderHook(useTimeZone, { wrapper, initialProps: AUSTIN });
  expect(result.current).toBe('America/Chicago');
  await wait(200);
  expect(result.current).toBe('America/Denver');
});

test.each([
  ['Honolulu', 21.3, -157.86, 'Pacific/Honolulu'],
  ['Attu', 52.9, 173.2, 'America/Adak'],
  ['American Samoa', -14.28, -170.7, 'Pacific/Pago_Pago'],
  ['Lubec, on the Canadian border', 44.86, -66.99, 'America/New_York'],
  ['a boat off Hatteras', 35, -74.8, 'America/New_York'],
])('with no signal, %s has its own time', (_, lat, lng, zone) =>
  expect(guessTimeZone({ lat, lng })).toBe(zone),
);

test('recent species come first, each once, with names of the watcher’s own among them', () => {
  ['Osprey', 'Mystery warbler', 'Unknown bird', 'Merlin', 'Osprey'].forEach(rememberSpecies);
  const suggested = (text) =>
    suggestSpecies(text, useRecentSpecies.getState().names).map(({ name }) => name);
  expect(suggested('').slice(0, 4)).toEqual([
    'Osprey',
    'Merlin',
    'Mystery warbler',
    'American Crow',
  ]);
  expect(suggested('m').slice(0, 2)).toEqual(['Mystery warbler', 'Merlin']);
});
