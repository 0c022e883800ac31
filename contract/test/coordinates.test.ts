import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceMeters, isInUs, parseCoordinates } from '../src/places';
import { inlandPoints, nearMisses, SEEDED, writtenForms } from './support/positions';

const shown = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

function read(text) {
  const position = parseCoordinates(text);
  if (position?.status === 'inside') return shown(position.point);
  if (position?.status === 'outside') return `outside, ${position.offer && shown(position.offer)}`;
  return position?.status ?? null;
}

describe('text that gives no spot', () => {
  test.each(['', 'Austin', '78701', '78701-1234', '78701 1234', '29 Palms', '41.63', 'Route 66 W'])(
    '%j is left to the place search',
    (text) => expect(read(text)).toBeNull(),
  );

  test.each([
    'https://maps.app.goo.gl/Xy12AbC',
    'https://goo.gl/maps/Xy12AbC',
    'https://maps.apple/p/aB3.x9',
    'https://osm.org/go/ZfI4Nw',
    'https://www.google.com/maps/search/Zilker+Park',
    '87HFJ9JJ+22',
  ])('%s is a position that cannot be read offline', (text) =>
    expect(read(text)).toBe('unreadable'),
  );

  test.each(['41.63, 70.62', '-70.62, 41.63', '70.62 41.63', '-41.63, 70.62', '41.63N 70.62E'])(
    '%s is outside the supported area, and the likely point is offered',
    (text) => expect(read(text)).toBe('outside, 41.63000, -70.62000'),
  );

  test('a longitude past 90 that comes first is offered swapped', () =>
    expect(read('-121.785, 36.804')).toBe('outside, 36.80400, -121.78500'));

  test.each(['51.5074, -0.1278', '43.6532, -79.3832', '0, 0', '400.5, -300.25'])(
    '%s is outside with nothing to offer',
    (text) => expect(read(text)).toBe('outside, null'),
  );
});

describe('typed and pasted positions', () => {
  test.each([
    '41.63, -70.62',
    '41.63 −70.62',
    '41.63,-70.62',
    '41.63-70.62',
    '41.63\t–70.62\n',
    '\u200e41.63,\u00a0-70.62',
    '４１.６３，－７０.６２',
    '(41.63, -70.62)',
    '+41.63; -070.62.',
    '41,63 -70,62',
    '41,63, -70,62',
    '41.63° N, 70.62° W',
    '41.63n 70.62w',
    '41.63 north 70.62 west',
    '41.63, 70.62 W',
    '41.63 N, -70.62 W',
    'N41.63 W70.62',
    '70.62° W, 41.63° N',
    'Lat: 41.63 Long: -70.62',
    'longitude -70.62, latitude 41.63',
    '{"lat": 41.63, "lng": -70.62}',
    '41 37.8 -70 37.2',
    '41-37-48N 070-37-12W',
    '41:37:48N 70:37:12W',
    '41 37 48 N 70 37 12 W',
    '41 deg 37\' 48.00" N, 70 deg 37\' 12.00" W',
    'Dropped pin 41.63, -70.62',
    'geo:41.63,-70.62',
    'geo:41.63,-70.62,12;u=35',
    'geo:0,0?q=41.63,-70.62(Nest)',
    'https://www.google.com/maps/@41.63,-70.62,15z',
    'https://www.google.com/maps/place/Pond/@41.7,-70.5,12z/data=!4m6!3m5!8m2!3d41.63!4d-70.62!16s',
    "https://www.google.com/maps/place/41%C2%B037'48.0%22N+70%C2%B037'12.0%22W/@41.7,-70.5,17z",
    'https://www.google.com/maps/search/?api=1&query=41.63%2C-70.62',
    'https://www.google.com/maps/search/41.63,+-70.62?entry=tts',
    'https://www.google.com/maps/dir/40.1,-75.1/41.63,-70.62/@41,-73,8z',
    'maps.google.com/?q=41.63,-70.62',
    'https://maps.apple.com/?q=Dropped%20Pin&sll=40,-71&ll=41.63,-70.62',
    'https://maps.apple.com/place?coordinate=41.63%2C-70.62&name=Marked%2',
    'https://www.openstreetmap.org/#map=15/41.63/-70.62',
    'https://www.openstreetmap.org/?mlat=41.63&mlon=-70.62#map=9/41.7/-70.5',
    'https://www.bing.com/maps?cp=41.63~-70.62&lvl=16',
    'Look here: https://maps.apple.com/?ll=41.63,-70.62.',
  ])('%j', (text) => expect(read(text)).toBe('41.63000, -70.62000'));

  test.each([
    ['N 36º 48.250 / W 121º 47.10', '36.80417, -121.78500'],
    ['38°56′00″N 74°57′40″W', '38.93333, -74.96111'],
    [`38°56'00"N 74°57'40"W`, '38.93333, -74.96111'],
    ['38°56’00”N 74°57’40”W', '38.93333, -74.96111'],
    ["38°56'N 74°57'40''W", '38.93333, -74.96111'],
    ['41.30, -70.25', '41.30000, -70.25000'],
    ['30, -97', '30.00000, -97.00000'],
    ['52.9, 173.2', '52.90000, 173.20000'],
    ['14.28 S 170.70 W', '-14.28000, -170.70000'],
  ])('%s is %s', (text, point) => expect(read(text)).toBe(point));
});

test('any point reads back from any form that it is written in', () => {
  fc.assert(
    fc.property(inlandPoints, writtenForms, (point, write) => {
      const position = parseCoordinates(write(point));
      expect(position.status).toBe('inside');
      expect(distanceMeters(position.point, point)).toBeLessThan(5);
    }),
    SEEDED,
  );
});

test('no text throws, or leads to a point outside the US', () => {
  fc.assert(
    fc.property(nearMisses, (text) => {
      const position = parseCoordinates(text);
      const point = position?.point ?? position?.offer;
      expect(!point || isInUs(point)).toBe(true);
    }),
    SEEDED,
  );
});
