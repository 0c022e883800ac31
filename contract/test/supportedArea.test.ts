import { expect, test } from 'vitest';
import { bearingDegrees, distanceMeters, isInUs, stateAt } from '../src/places';

test.each([
  ['Windsor', 42.3, -83.02],
  ['Point Pelee', 41.96, -82.52],
  ['Toronto', 43.65, -79.38],
  ['Vancouver', 49.28, -123.12],
  ['Victoria', 48.43, -123.37],
  ['Whitehorse', 60.72, -135.06],
  ['Tijuana', 32.51, -117.04],
  ['Juárez', 31.72, -106.46],
  ['Monterrey', 25.69, -100.32],
  ['Bimini', 25.73, -79.28],
  ['Havana', 23.11, -82.37],
  ['Tortola', 18.43, -64.62],
  ['Big Diomede', 65.78, -169.06],
  ['Apia', -13.83, -171.76],
  ['London', 51.51, -0.13],
  ['the mid-Pacific', 35, -145],
  ['0, 0', 0, 0],
  ['the North Pole', 90, 180],
])('%s is outside the US', (_, lat, lng) => {
  expect(isInUs({ lat, lng })).toBe(false);
  expect(stateAt({ lat, lng })).toBeNull();
});

test.each([
  ['Detroit', 42.33, -83.05, 'MI'],
  ['El Paso', 31.76, -106.49, 'TX'],
  ['San Ygnacio', 27.045, -99.44, 'TX'],
  ['Sabal Palm Sanctuary', 25.852, -97.418, 'TX'],
  ['Point Roberts', 48.985, -123.07, 'WA'],
  ['the Northwest Angle', 49.33, -95.07, 'MN'],
  ['the National Mall', 38.889, -77.023, 'DC'],
  ['Cape May Point', 38.933, -74.961, 'NJ'],
  ['Eastern Egg Rock', 43.861, -69.382, 'ME'],
  ['the middle of Lake Michigan', 43.5, -87.4, 'WI'],
  ['the Gulf Stream off Hatteras', 35, -75, 'NC'],
  ['the Dry Tortugas', 24.628, -82.873, 'FL'],
  ['the Farallones', 37.699, -123.003, 'CA'],
  ['St. Paul Island', 57.12, -170.28, 'AK'],
  ['Attu', 52.9, 173.2, 'AK'],
  ['the sea on 180°', 51.7, 180, 'AK'],
  ['the sea on -180°', 51.7, -180, 'AK'],
  ['Laysan', 25.77, -171.73, 'HI'],
  ['Mona Island', 18.09, -67.89, 'PR'],
  ['St. John', 18.34, -64.74, 'VI'],
  ['Guam', 13.44, 144.79, 'GU'],
  ['Saipan', 15.19, 145.74, 'MP'],
  ['Pago Pago', -14.28, -170.7, 'AS'],
  ['Midway', 28.21, -177.37, null],
  ['Wake', 19.29, 166.63, null],
])('%s is in the US', (_, lat, lng, state) => {
  expect(isInUs({ lat, lng })).toBe(true);
  expect(stateAt({ lat, lng })).toBe(state);
});

test('distance and bearing follow the globe, also across 180°', () => {
  const losAngeles = { lat: 33.95, lng: -118.4 };
  const newYork = { lat: 40.6333, lng: -73.7833 };
  expect(distanceMeters(losAngeles, newYork) / 1000).toBeCloseTo(3973, -1);
  expect(bearingDegrees(losAngeles, newYork)).toBeCloseTo(66, 0);

  const [east, west] = [
    { lat: 0, lng: -179.5 },
    { lat: 0, lng: 179.5 },
  ];
  expect(distanceMeters(east, west) / 1000).toBeCloseTo(111.2, 1);
  expect(bearingDegrees(east, west)).toBeCloseTo(270);
});
