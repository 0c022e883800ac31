import fc from 'fast-check';

const awkwardCharacter = fc.constantFrom(...`\0\n\r\t '"\\%_,.-\u200b\u202e\ufeff🪺é`, '\ud83e');
const text = (length = {}) =>
  fc.string({
    unit: fc.oneof(fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }), awkwardCharacter),
    ...length,
  });

const awkwardNumber = fc.constantFrom(0, -1, 0.5, 1e-9, 2 ** 31, 2 ** 53, 2 ** 63, 1e308, -1e308);

/** Anything at all, with the values that break parsers and databases made likely. */
export const junk = fc.oneof(
  fc.constantFrom(undefined, null, '', ' ', true, [], {}, ['nest', 'sighting'], 'x'.repeat(5000)),
  fc.constantFrom('NaN', 'Infinity', '1e999', '0x10', '__proto__', `'; DROP TABLE post; --`),
  awkwardNumber,
  text(),
  fc.jsonValue({ maxDepth: 2 }),
);

const time = fc
  .tuple(
    fc.date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true }),
    fc.constantFrom('Z', '+23:59', '-23:59'),
  )
  .map(([date, offset]) => date.toISOString().replace('Z', offset));

const file = fc
  .tuple(fc.constantFrom('', '\xff\xd8\xff', '\0\0\0\x18ftypheic'), fc.uint8Array())
  .map(([head, rest]) => new Blob([Buffer.from(head, 'latin1'), rest]));

const between = (min: number, max: number) =>
  fc.oneof(
    fc.constantFrom(min, max),
    fc.double({ min, max, noNaN: true }),
    fc.nat(1e6).map((step) => min + (step / 1e6) * (max - min)),
  );

/** Values of the kind that a field's JSON Schema describes, up to and just past its limits. */
export function valuesLike(schema, ids: string[]): fc.Arbitrary<unknown> {
  const { type, format, minimum = -1e9, maximum = 1e9, minLength = 0, maxLength = 40 } = schema;
  const inner = (part) => valuesLike(part, ids);

  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(inner));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (type === 'object') {
    const fields = Object.entries(schema.properties).map(([name, part]) => [name, inner(part)]);
    return fc.record(Object.fromEntries(fields));
  }
  if (type === 'null') return fc.constant(null);
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer') return between(minimum - 1, maximum + 1).map(Math.round);
  if (type === 'number') return between(minimum, maximum);
  if (format === 'uuid') return fc.oneof(fc.uuid(), fc.constantFrom(...ids));
  if (format === 'date-time') return time;
  if (format === 'binary') return file;
  if (format === 'base64') return fc.base64String();
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  return fc.oneof(
    text({ minLength, maxLength }),
    fc.constantFrom('🪺'.repeat(maxLength), 'x'.repeat(maxLength + 1)),
  );
}

const [longitude, latitude] = [between(-180, 180), between(-90, 90)];

export const bboxText = fc
  .oneof(
    { arbitrary: fc.tuple(longitude, latitude, longitude, latitude), weight: 3 },
    fc.array(fc.oneof(latitude, awkwardNumber, text({ maxLength: 2 })), { maxLength: 5 }),
  )
  .map((parts) => parts.join());

/** Cursors in the server's own encoding, holding sort keys that it never gave. */
export const forgedCursor = fc
  .oneof(
    fc.oneof(awkwardNumber, fc.maxSafeInteger()),
    fc.tuple(fc.oneof(awkwardNumber, fc.maxSafeInteger()), fc.maxSafeInteger()),
    fc.tuple(fc.nat(2), text(), fc.uuid()),
    fc.jsonValue({ maxDepth: 2 }),
  )
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));
