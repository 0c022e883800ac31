import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import MapView, { Circle, Marker, Polygon } from 'react-native-maps';
import { PhoneMapView } from '@/services/device/PhoneMapView';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));

const AUSTIN = { lat: 30.267, lng: -97.773 };
const SIZE = { width: 256, height: 600 };
const marker = (fields) => ({
  id: 'robin',
  point: AUSTIN,
  label: 'American Robin',
  view: <Text>photo</Text>,
  size: { width: 60, height: 64 },
  anchor: 'bottom',
  layer: 1,
  ...fields,
});
const region = (latitude, longitude, longitudeDelta) => ({
  latitude,
  longitude,
  longitudeDelta,
  latitudeDelta: 10,
});
const command = (name) => jest.spyOn(MapView.prototype, name).mockImplementation(() => {});
const nativeMap = () => screen.UNSAFE_getByType(MapView);
const becomeReady = () =>
  fireEvent(nativeMap().findAll((node) => typeof node.type === 'string')[0], 'mapReady');

function mount(platform, props = {}, { ready = true } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const calls = {
    animateToRegion: command('animateToRegion'),
    animateCamera: command('animateCamera'),
    setCamera: command('setCamera'),
    onMove: jest.fn(),
  };
  const ref = createRef();
  render(
    <PhoneMapView
      ref={ref}
      size={SIZE}
      initialCamera={{ center: AUSTIN, zoom: 4 }}
      markers={[]}
      shapes={[]}
      onMove={calls.onMove}
      {...props}
    />,
  );
  if (ready) becomeReady();
  return { ref, ...calls };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('Android’s negative width across the antimeridian gives the right zoom', () => {
  const { onMove } = mount('android');
  nativeMap().props.onRegionChange(region(52, 179, 22.5 - 360), { isGesture: true });
  expect(onMove).toHaveBeenCalledWith({
    camera: { center: { lat: 52, lng: 179 }, zoom: 4 },
    byWatcher: true,
    settled: false,
  });
});

test('the map comes to rest on the point in the middle of the view, not on the region’s centre', async () => {
  const { onMove } = mount('android');
  const middle = command('coordinateForPoint').mockResolvedValue({
    latitude: 41.5,
    longitude: -97,
  });
  await nativeMap().props.onRegionChangeComplete(region(39, -97, 22.5), { isGesture: true });
  expect(middle).toHaveBeenCalledWith({ x: 128, y: 300 });
  expect(onMove).toHaveBeenLastCalledWith({
    camera: { center: { lat: 41.5, lng: -97 }, zoom: 4 },
    byWatcher: true,
    settled: true,
  });
});

test('a slow answer about the middle is dropped once the map has been sent elsewhere', async () => {
  const { ref, onMove } = mount('android');
  command('coordinateForPoint').mockResolvedValue({ latitude: 41.5, longitude: -97 });
  const settling = nativeMap().props.onRegionChangeComplete(region(39, -97, 22.5), {});
  ref.current.moveTo({ center: AUSTIN, zoom: 18 }, true);
  await settling;
  expect(onMove).not.toHaveBeenCalledWith(expect.objectContaining({ settled: true }));
});

test('on iOS a move is the watcher’s once they have touched the map, until the app moves it', () => {
  const { ref, onMove } = mount('ios');
  const move = () => nativeMap().props.onRegionChange(region(31, -97, 22.5), {});
  move();
  fireEvent(nativeMap(), 'touchStart');
  move();
  ref.current.moveTo({ center: AUSTIN, zoom: 18 }, true);
  move();
  expect(onMove.mock.calls.map(([{ byWatcher }]) => byWatcher)).toEqual([false, true, false]);
});

test('on iOS a move to where the map already is starts no animation', () => {
  const { ref, animateToRegion } = mount('ios');
  const sought = expect.objectContaining({ longitude: AUSTIN.lng, longitudeDelta: 360 / 2 ** 10 });
  ref.current.moveTo({ center: AUSTIN, zoom: 10 }, true);
  expect(animateToRegion).toHaveBeenLastCalledWith(sought, 280);
  ref.current.moveTo({ center: AUSTIN, zoom: 10 }, true);
  expect(animateToRegion).toHaveBeenLastCalledWith(sought, 0);
});

test('a fix that comes before the map is ready is not lost', () => {
  const { ref, setCamera, animateCamera } = mount('android', {}, { ready: false });
  ref.current.moveTo({ center: { lat: 52.9, lng: 173.2 }, zoom: 18 }, true);
  expect(animateCamera).not.toHaveBeenCalled();
  becomeReady();
  expect(setCamera).toHaveBeenCalledWith(
    expect.objectContaining({ center: { latitude: 52.9, longitude: 173.2 }, zoom: 18 }),
  );
});

test('a pin is its photo on iOS, standing on its point, and can be pressed', () => {
  const onPress = jest.fn();
  mount('ios', { markers: [marker({ bundledImage: 7, onPress })] });
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    image: undefined,
    centerOffset: { x: 0, y: -32 },
  });
  fireEvent.press(screen.getByText('photo'), { stopPropagation() {} });
  expect(onPress).toHaveBeenCalled();
});

test('a pin is a bundled image on Android', () => {
  mount('android', { markers: [marker({ bundledImage: 7 })] });
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    image: 7,
    tracksViewChanges: false,
  });
  expect(screen.queryByText('photo')).toBeNull();
});

test('a cluster on Android is tracked until it has drawn, and no longer', () => {
  jest.useFakeTimers();
  mount('android', { markers: [marker({ view: <Text>12</Text> })] });
  const isTracked = () => screen.UNSAFE_getByType(Marker).props.tracksViewChanges;
  act(() => jest.advanceTimersByTime(5000));
  expect(isTracked()).toBe(true);
  fireEvent(screen.getByText('12'), 'layout');
  act(() => jest.advanceTimersByTime(500));
  expect(isTracked()).toBe(false);
});

test('shapes, satellite pictures and long presses reach the native map and come back', () => {
  const onLongPress = jest.fn();
  const paint = { stroke: 'blue', fill: 'white' };
  const shapes = [
    { id: 'accuracy', kind: 'circle', center: AUSTIN, radiusMeters: 9, ...paint },
    { id: 'square', kind: 'square', bounds: { west: 1, south: 2, east: 3, north: 4 }, ...paint },
  ];
  mount('android', { shapes, satellite: true, onLongPress });
  expect(nativeMap().props.mapType).toBe('hybrid');
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(9);
  expect(screen.UNSAFE_getByType(Polygon).props.coordinates).toContainEqual({
    latitude: 4,
    longitude: 1,
  });
  nativeMap().props.onLongPress({ nativeEvent: { coordinate: { latitude: 52, longitude: 187 } } });
  expect(onLongPress).toHaveBeenCalledWith({ lat: 52, lng: -173 });
});
