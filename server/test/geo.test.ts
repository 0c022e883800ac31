import { distanceMeters, isInUs, stateAt } from '@nestwick/contract/places';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { typos } from '../../contract/test/support/typos';
import { towns, zipsStartingWith } from '../src/geo/gazetteer';
import { localityAt } from '../src/geo/locality';
import { searchPlaces } from '../src/geo/search';
import { parksAndSites } from '../src/geo/sites';
import { timeZoneAt } from '../src/geo/timeZone';
import { ok, refusal, useTestServer } from './support';

const SEEDED = { seed: 1903, numRuns: 300 };

const label = ({ name, state }) => `${name}, ${state}`;
const found = (text, near?) => searchPlaces(text, near).map(label);

describe('the routes', () => {
  const server = useTestServer();

  test('refuse a stranger, a blank search and a point off the globe', async () => {
    const ada = await server.watcher();
    expect(await refusal(server.anonymous.get('/geo/search?q=austin'))).toBe('401 signed_out');
    expect(await refusal(ada.get('/geo/search?q=%20'))).toBe('400 invalid');
    expect(await refusal(ada.get('/geo/reverse?lat=91&lng=0'))).toBe('400 invalid');
    expect(await refusal(ada.get('/geo/time-zone?lat=30'))).toBe('400 invalid');
  });

  test('find a place near the watcher, and name a point’s town and time zone', async () => {
    const ada = await server.watcher();
    const { items } = await ok(ada.get('/geo/search?q=portland&lat=44&lng=-70'));
    expect(items[0]).toEqual({
      name: 'Portland',
      state: 'ME',
      kind: 'town',
      lat: expect.closeTo(43.66, 1),
      lng: expect.closeTo(-70.26, 1),
      spanKm: 8,
    });

    const point = 'lat=30.2669&lng=-97.7729';
    expect(await ok(ada.get(`/geo/reverse?${point}`))).toEqual({ city: 'Austin', state: 'TX' });
    expect(await ok(ada.get(`/geo/time-zone?${point}`))).toEqual({ timeZone: 'America/Chicago' });
  });
});

describe('place search', () => {
  test.each(['?!', '東京', 'xqzzyv', '99999', '__proto__ constructor', 'san '.repeat(50)])(
    '%j finds nothing',
    (text) => expect(found(text)).toEqual([]),
  );

  test.each([
    ['st marks fl', 'Saint Marks, FL'],
    ['Saint Marks, Florida', 'Saint Marks, FL'],
    ['canon city', 'Cañon City, CO'],
    ['CAN\u0303ON  CITY', 'Cañon City, CO'],
    ['78701', 'Austin 78701, TX'],
    ['78701-1234', 'Austin 78701, TX'],
    ['1100 Congress Ave, Austin, TX 78701, USA', 'Austin 78701, TX'],
    ['00907', 'San Juan 00907, PR'],
    ['12 Elm St, Concord, NH', 'Concord, NH'],
    ['saint louis', 'St. Louis, MO'],
    ['stlouis', 'St. Louis, MO'],
    ['Ft. Myers', 'Fort Myers, FL'],
    ['mt vernon wa', 'Mount Vernon, WA'],
    ['helena mt', 'Helena, MT'],
    ['coeur d’alene', "Coeur d'Alene, ID"],
    ['mc allen', 'McAllen, TX'],
    ['aus', 'Austin, TX'],
    ['tuscon', 'Tucson, AZ'],
    ['austin texs', 'Austin, TX'],
    ['portland', 'Portland, OR'],
    ['portland mai', 'Portland, ME'],
    ['Charleston, W. Va.', 'Charleston, WV'],
    ['Washington, D.C.', 'Washington, DC'],
    ['washington', 'Washington, WA'],
    ['n carolina', 'North Carolina, NC'],
    ['tx', 'Texas, TX'],
    ['san juan pr', 'San Juan, PR'],
    ['travis co tx', 'Travis County, TX'],
    ['Ward, CO', 'Ward, CO'],
    ['morrison co', 'Morrison, CO'],
    ['Victor, IA', 'Victor, IA'],
    ['west virginia', 'West Virginia, WV'],
    ['cameron parish', 'Cameron Parish, LA'],
    ['glacier', 'Glacier National Park, MT'],
    ['haleakala np', 'Haleakalā National Park, HI'],
    ['st marks nwr', 'St. Marks National Wildlife Refuge, FL'],
    ['bosque apache', 'Bosque del Apache National Wildlife Refuge, NM'],
    ['magee marsh', 'Magee Marsh Wildlife Area, OH'],
  ])('%j finds %s first', (text, place) => expect(found(text)[0]).toBe(place));

  test('"New York, NY" is the city, and "New York" may be the state', () => {
    expect(searchPlaces('New York, NY').map(({ kind }) => kind)).not.toContain('state');
    expect(searchPlaces('New York').slice(0, 2)).toMatchObject([
      { kind: 'town' },
      { kind: 'state' },
    ]);
  });

  test('a small town close by comes before its larger namesakes', () => {
    expect(found('springfield')[0]).toBe('Springfield, MO');
    expect(found('springfield', { lat: 43.3, lng: -72.48 })[0]).toBe('Springfield, VT');
  });

  test('any town is first by its name and state, and is still found with a typo', () => {
    const anyTown = fc.nat(towns().length - 1).map((index) => towns()[index]);
    fc.assert(
      fc.property(fc.noBias(anyTown), typos, (town, mistype) => {
        expect(found(label(town))[0]).toBe(label(town));
        fc.pre(town.name.length > 5 && !/^(St|Mt|Ft)\b/.test(town.name));
        expect(found(`${mistype(town.name)}, ${town.state}`)).toContain(label(town));
      }),
      SEEDED,
    );
  });

  test('any text gives at most ten places', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[acmnost\d ,]{1,30}$/),
    );
    fc.assert(
      fc.property(texts, (text) => searchPlaces(text).length <= 10),
      SEEDED,
    );
  });
});

describe('the gazetteer', () => {
  test('has the 63 national parks and over 150 birding sites, each in its state', () => {
    const countOf = (kind) => parksAndSites().filter((place) => place.kind === kind).length;
    expect(countOf('park')).toBe(63);
    expect(countOf('site')).toBeGreaterThan(150);
    expect(parksAndSites().filter((place) => stateAt(place) !== place.state)).toEqual([]);
  });

  test('has no town or ZIP code that the US check refuses', () => {
    expect([...towns(), ...zipsStartingWith('')].filter((place) => !isInUs(place))).toEqual([]);
  });

  test('frames Alaska around its mainland, though it crosses 180°', () => {
    const [alaska] = searchPlaces('Alaska');
    expect(distanceMeters(alaska, { lat: 61.2, lng: -149.9 })).toBeLessThan(600_000);
  });
});

test.each([
  ['Toronto', 43.65, -79.38, null, null],
  ['Windsor, across the river from Detroit', 42.3, -83.02, null, null],
  ['Midway', 28.21, -177.37, null, null],
  ['Attu', 52.9, 173.2, null, 'AK'],
  ['the Dry Tortugas', 24.628, -82.873, null, 'FL'],
  ['Cape May Point', 38.934, -74.965, 'Cape May Point', 'NJ'],
  ['the Texas side of Texarkana', 33.43, -94.06, 'Texarkana', 'TX'],
  ['the Arkansas side of Texarkana', 33.43, -94.03, 'Texarkana', 'AR'],
  ['Old San Juan', 18.466, -66.117, 'San Juan', 'PR'],
])('the city line of %s', (_, lat, lng, city, state) =>
  expect(localityAt({ lat, lng })).toEqual({ city, state }),
);

test.each([
  ['Honolulu', 21.3, -157.86, 'Pacific/Honolulu'],
  ['Attu', 52.9, 173.2, 'America/Adak'],
  ['Tucson', 32.22, -110.97, 'America/Phoenix'],
  ['the Navajo Nation', 36.15, -109.55, 'America/Denver'],
  ['American Samoa', -14.28, -170.7, 'Pacific/Pago_Pago'],
  ['a boat off Hatteras', 35, -75, 'America/New_York'],
  ['the mid-Pacific', 35, -145, 'Etc/GMT+10'],
])('the time zone of %s', (_, lat, lng, zone) => expect(timeZoneAt({ lat, lng })).toBe(zone));
