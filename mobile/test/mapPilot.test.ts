import { continentalCamera, createMapPilot } from '@/lib/map/mapPilot';
import { describeWay, formatLength, isRough } from '@/lib/map/spot';

const HERE = { lat: 30.26696, lng: -97.77286 };
const CAPE_MAY = { lat: 38.93333, lng: -74.96111 };
const north = (meters) => ({ lat: HERE.lat + meters / 111_195, lng: HERE.lng });

function start() {
  const pilot = createMapPilot(continentalCamera({ width: 390, height: 780 }), true);
  return {
    ...pilot,
    camera: () => pilot.store.getState().camera,
    getFix: (point, accuracyMeters = 9) =>
      pilot.takePosition({ denied: false, fix: point && { ...point, accuracyMeters, takenAt: 0 } }),
    drag: (center, settled = true) =>
      pilot.takeMove({ camera: { center, zoom: 18 }, byWatcher: true, settled }),
  };
}

test('the crosshair follows better fixes until the first touch of a drag', () => {
  const map = start();
  map.startPlacing();
  map.getFix(north(40), 50);
  map.getFix(HERE, 5);
  expect(map.center()).toEqual(HERE);
  map.drag(north(1), false);
  map.getFix(north(20), 3);
  expect(map.center()).toEqual(north(1));
});

test('after a nest pinned from a distance, the next pin starts on a fresh fix', () => {
  const map = start();
  map.getFix(HERE);
  map.startPlacing();
  map.drag(north(80));
  map.finishPlacing();
  map.getFix(null);
  map.startPlacing();
  map.getFix(north(-30));
  expect(map.center()).toEqual(north(-30));
});

test('pins entered at home for a faraway place go on starting there', () => {
  const map = start();
  map.getFix(HERE);
  map.steerTo({ center: CAPE_MAY, zoom: 17 });
  map.startPlacing();
  map.finishPlacing();
  map.startPlacing();
  expect(map.center()).toEqual(CAPE_MAY);
  map.locate();
  expect(map.center()).toEqual(HERE);
});

test('a fix that is miles wide is shown as rough', () => {
  const map = start();
  map.startPlacing();
  map.getFix(HERE, 3000);
  expect(isRough(map.camera())).toBe(true);
  map.getFix(HERE, 8);
  expect(map.camera().zoom).toBe(18);
});

test('typed coordinates stay exact though the map rests a pixel off, and never read as a point on the way', () => {
  const map = start();
  map.steerTo({ center: HERE, zoom: 17 });
  map.takeMove({ camera: { center: north(500), zoom: 15 }, byWatcher: false, settled: false });
  expect(map.center()).toEqual(HERE);
  map.takeMove({ camera: { center: north(0.9), zoom: 17 }, byWatcher: false, settled: true });
  expect(map.center()).toEqual(HERE);
});

test('a move that a touch cuts short ends where the map really is', () => {
  const map = start();
  map.steerTo({ center: HERE, zoom: 17 });
  map.takeMove({ camera: { center: north(500), zoom: 15 }, byWatcher: false, settled: true });
  expect(map.center()).toEqual(north(500));
});

test('a first launch goes to the watcher once, and not at all from abroad', () => {
  const map = start();
  map.openOnFirstFix();
  map.getFix({ lat: 51.5, lng: -0.1 });
  expect(map.camera().zoom).toBeLessThan(4);
  map.getFix(HERE);
  map.getFix(north(100));
  expect(map.center()).toEqual(HERE);
});

test('cancelling an untouched crosshair goes back to the view before it', () => {
  const map = start();
  const before = map.camera();
  map.getFix(HERE);
  map.startPlacing();
  map.cancelPlacing();
  map.getFix(north(10));
  expect(map.camera()).toEqual(before);
});

test('distances read as a person would say them', () => {
  expect([9.1, 47, 303, 304, 16_050, 2e6].map(formatLength)).toEqual([
    '30 ft',
    '150 ft',
    '990 ft',
    '0.2 mi',
    '10 mi',
    '1,243 mi',
  ]);
  expect(describeWay(HERE, north(0.7))).toBe('At your position');
  expect(describeWay(HERE, { ...north(30), lng: HERE.lng - 0.00001 })).toBe('98 ft N of you');
  expect(describeWay(CAPE_MAY, HERE)).toBe('1,424 mi W of you');
});
