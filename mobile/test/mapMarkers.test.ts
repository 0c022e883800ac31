import fc from 'fast-check';
import { boundsOfFlock, gatherFlocks } from '@/lib/map/flocks';
import { countIn, knownMarkers, recounted } from '@/lib/map/knownMarkers';
import { boundsOf, contains, offsetOf, pointAt } from '@/lib/map/mercator';

const EVERYONE = { from: 'everyone' };
const between = (west, east) => ({ west, east, south: 29, north: 31 });
const pin = (id, lng, fields = {}) => ({
  id,
  lat: 30,
  lng,
  ownerId: 'other',
  kind: 'nest',
  visibility: 'public',
  ...fields,
});
const own = (id, lng, fields = {}) => pin(id, lng, { ownerId: 'me', ...fields });
const cluster = (count, west, east) => ({
  count,
  lat: 30,
  lng: (west + east) / 2,
  cell: between(west, east),
});
const snapshot = (fields) => ({
  bounds: between(0, 10),
  zoom: 8,
  filter: EVERYONE,
  askedAt: 100,
  pins: [],
  clusters: [],
  ...fields,
});

function shown(knowledge, area = {}) {
  const { pins, clusters, waiting } = knownMarkers(
    { bounds: between(0, 10), zoom: 8, filter: EVERYONE, ...area },
    { viewerId: 'me', snapshots: [], journal: [], queue: [], confirmedAt: () => 0, ...knowledge },
  );
  return [
    ...pins.map(({ id }) => id),
    ...clusters.map(({ count }) => count),
    ...waiting.map(({ id, lng }) => `${id} waiting at ${lng}`),
  ];
}

describe('piecing the map together', () => {
  test('a newer reply replaces an older one where they overlap, and only there', () => {
    const newer = snapshot({ bounds: between(5, 15), pins: [pin('new', 7)] });
    const older = snapshot({ pins: [pin('kept', 2), pin('deleted', 6)] });
    expect(shown({ snapshots: [newer, older] })).toEqual(['new', 'kept']);
  });

  test('zooming in offline shows known pins, and counts only the rest in the cluster', () => {
    const continent = snapshot({ zoom: 6, clusters: [cluster(5, 0, 10)] });
    expect(shown({ snapshots: [continent], journal: [own('wren', 3)] })).toEqual(['wren', 4]);
  });

  test('a filter that was never loaded shows the known pins that surely pass it', () => {
    const pins = [
      own('wren', 1),
      pin('jay', 2),
      pin('owl', 3, { visibility: 'bonds', kind: 'sighting' }),
    ];
    const snapshots = [snapshot({ pins, clusters: [cluster(9, 5, 6)] })];
    expect(shown({ snapshots }, { filter: { from: 'mine' } })).toEqual(['wren']);
    expect(shown({ snapshots }, { filter: { from: 'bonds' } })).toEqual(['owl']);
    expect(shown({ snapshots }, { filter: { ...EVERYONE, kind: 'nest' } })).toEqual([
      'wren',
      'jay',
    ]);
  });

  test('a post deleted on another device goes, though the journal still has it', () => {
    expect(
      shown({ snapshots: [snapshot()], journal: [own('wren', 3)], confirmedAt: () => 50 }),
    ).toEqual([]);
  });

  test('a cluster centred outside the area is kept if its cell reaches in', () => {
    expect(
      shown({ snapshots: [snapshot({ clusters: [cluster(4, 9, 13), cluster(7, 13, 17)] })] }),
    ).toEqual([4]);
  });

  test('a count is rough only when a cluster lies across the edge', () => {
    const markers = { pins: [pin('jay', 2)], waiting: [], clusters: [cluster(4, 6, 9)] };
    expect(countIn(between(0, 10), markers)).toEqual({ count: 5, isRough: false });
    expect(countIn(between(0, 8), markers)).toEqual({ count: 5, isRough: true });
  });
});

describe('the upload queue', () => {
  const wren = own('wren', 3);

  test('a new post shows exactly once at each step from the queue to the server’s reply', () => {
    const queue = [{ id: 'wren', before: null, after: wren }];
    const before = { snapshots: [snapshot()] };
    const saved = { journal: [wren], confirmedAt: () => 200 };
    expect(shown({ ...before, queue })).toEqual(['wren waiting at 3']);
    expect(shown({ ...before, ...saved, queue })).toEqual(['wren waiting at 3']);
    expect(shown({ ...before, ...saved })).toEqual(['wren']);
    expect(shown({ ...saved, snapshots: [snapshot({ askedAt: 300, pins: [wren] })] })).toEqual([
      'wren',
    ]);
    expect(shown({ ...saved, snapshots: [snapshot({ clusters: [cluster(2, 2, 4)] })] })).toEqual([
      2,
    ]);
  });

  test('a queued move takes the post out of its cluster', () => {
    const queue = [{ id: 'wren', before: wren, after: own('wren', 8) }];
    const snapshots = [snapshot({ clusters: [cluster(5, 2, 4)] })];
    expect(shown({ snapshots, journal: [wren], queue })).toEqual([4, 'wren waiting at 8']);
  });

  test('an uploaded move keeps both clusters right until the map reloads', () => {
    const before = snapshot({ clusters: [cluster(5, 2, 4), cluster(2, 7, 9)] });
    const moved = { id: 'wren', before: wren, after: own('wren', 8) };
    expect(shown({ snapshots: [recounted(before, moved)] })).toEqual([4, 3]);
    expect(recounted(before, { ...moved, after: wren })).toBeUndefined();
    expect(recounted({ ...before, filter: { from: 'bonds' } }, moved)).toBeUndefined();
  });

  test('a queued delete removes a pin, and leaves the other of a pair as a pin', () => {
    const queued = {
      journal: [wren, own('dove', 3.1)],
      queue: [{ id: 'wren', before: wren, after: null }],
    };
    expect(shown({ ...queued, snapshots: [snapshot({ pins: [wren] })] })).toEqual([]);
    expect(shown({ ...queued, snapshots: [snapshot({ clusters: [cluster(2, 2, 4)] })] })).toEqual([
      'dove',
    ]);
  });
});

test('gathering loses no post, covers no count, and keeps each post within its flock’s bounds', () => {
  const offsets = fc.array(
    fc.record({ x: fc.integer({ min: -190, max: 190 }), y: fc.integer({ min: -390, max: 390 }) }),
    { maxLength: 120, size: 'max' },
  );
  const cameras = fc.record({
    center: fc.constantFrom({ lat: 30, lng: -97 }, { lat: 52, lng: 180 }, { lat: -14, lng: -170 }),
    zoom: fc.integer({ min: 4, max: 20 }),
  });
  const holds = (points, camera) => {
    const pins = points.map((offset, id) => ({ id, ...pointAt(offset, camera) }));
    const { alone, flocks } = gatherFlocks({ pins, clusters: [] }, camera);
    const view = boundsOf(camera, { width: 390, height: 790 });
    const places = flocks.map(({ point }) => offsetOf(point, camera));
    const gaps = places.flatMap((one, index) =>
      places.slice(0, index).map((other) => Math.hypot(one.x - other.x, one.y - other.y)),
    );

    expect(flocks.reduce((sum, { count }) => sum + count, alone.length)).toBe(pins.length);
    expect(Math.min(...gaps)).toBeGreaterThan(43);
    expect(pins.every((one) => contains(view, one))).toBe(true);
    expect(
      flocks.every((flock) => flock.pins.every((one) => contains(boundsOfFlock(flock), one))),
    ).toBe(true);
  };
  fc.assert(fc.property(offsets, cameras, holds), { seed: 11, numRuns: 60 });
});
