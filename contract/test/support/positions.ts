import fc from 'fast-check';

export const SEEDED = { seed: 1918, numRuns: 1000 };

const degreesBetween = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((steps) => steps / 1e5);

export const inlandPoints = fc.record({
  lat: degreesBetween(34, 41),
  lng: degreesBetween(-118, -79),
});

function split(degrees, stepsPerMinute) {
  const steps = Math.round(Math.abs(degrees) * 60 * stepsPerMinute);
  const perDegree = 60 * stepsPerMinute;
  return [Math.floor(steps / perDegree), steps % perDegree];
}

function withMinutes(degrees) {
  const [whole, rest] = split(degrees, 1000);
  return `${whole}° ${(rest / 1000).toFixed(3)}'`;
}

function withSeconds(degrees) {
  const [whole, rest] = split(degrees, 600);
  return `${whole}°${Math.floor(rest / 600)}′${((rest % 600) / 10).toFixed(1)}″`;
}

const fixed = (degrees) => degrees.toFixed(5);

export const writtenForms = fc.constantFrom(
  ({ lat, lng }) => `${fixed(lat)}, ${fixed(lng)}`,
  ({ lat, lng }) => `${fixed(lat)} −${fixed(-lng)}`,
  ({ lat, lng }) => `${fixed(lat)}; ${fixed(lng)}`.replaceAll('.', ','),
  ({ lat, lng }) => `${fixed(lat)}° N, ${fixed(-lng)}° W`,
  ({ lat, lng }) => `lon ${fixed(lng)} lat ${fixed(lat)}`,
  ({ lat, lng }) => `N ${withMinutes(lat)} W ${withMinutes(lng)}`,
  ({ lat, lng }) => `${withSeconds(lat)}N ${withSeconds(lng)}W`,
  ({ lat, lng }) => `geo:${lat},${lng}`,
  ({ lat, lng }) => `https://www.google.com/maps/@${lat},${lng},17z`,
  ({ lat, lng }) => `https://maps.apple.com/?ll=${lat}%2C${lng}`,
  ({ lat, lng }) => `https://www.openstreetmap.org/#map=17/${lat}/${lng}`,
);

const PIECES = `41|70|.|63|1234|-|−|,| | |°|'|"|N|W|lat|%|%2C|@|geo:|https://|maps.|?q=|!3d|(|)|\n|+`;

/** Text made of the pieces of real positions, which gets much further into a parser than noise. */
export const nearMisses = fc
  .array(
    fc.oneof(
      { weight: 12, arbitrary: fc.constantFrom(...PIECES.split('|')) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 3 }) },
      {
        weight: 2,
        arbitrary: fc
          .tuple(inlandPoints, writtenForms, fc.nat(60))
          .map(([point, write, length]) => write(point).slice(0, length)),
      },
    ),
    { maxLength: 24, size: 'max' },
  )
  .map((pieces) => pieces.join(''));
