import { z } from 'zod';
import { LIMITS } from '../limits';
import { characterCount, tidyLine, tidyText } from '../text';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function typedText(label: string, min: number, max: number, tidy: (text: string) => string) {
  const missing = `${label} is required.`;
  return z
    .string({ error: (issue) => (issue.input == null ? missing : `${label} must be text.`) })
    .overwrite(tidy)
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that can’t be saved.`)
    .refine(
      (text) => characterCount(text) >= min,
      min === 1 ? missing : `${label} needs at least ${min} characters.`,
    )
    .refine((text) => characterCount(text) <= max, `${label} can have at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}

export const lineSchema = (label: string, min: number, max: number) =>
  typedText(label, min, max, tidyLine);

export const paragraphsSchema = (label: string, min: number, max: number) =>
  typedText(label, min, max, tidyText);

/** Text that a machine wrote: a token, a receipt or a cursor. */
export const tokenSchema = (label: string, max: number) =>
  z
    .string(`${label} is required.`)
    .max(max, `${label} is too long.`)
    .regex(/^[!-~]+$/, `${label} is not valid.`);

export const idSchema = z.guid('That is not a valid id.').toLowerCase();

export const timeSchema = z.iso.datetime({
  offset: true,
  error: 'Give the time in ISO 8601 form, with its offset.',
});

const withinDegrees = (label: string, limit: number) => {
  const message = `${label} must be a number from -${limit} to ${limit}.`;
  return z.number(message).min(-limit, message).max(limit, message);
};

export const latitudeSchema = withinDegrees('Latitude', 90);
export const longitudeSchema = withinDegrees('Longitude', 180);

/** A number in a query string or a form field, where a blank must not read as zero. */
export const numberText = (schema: z.ZodNumber) =>
  z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema,
  );

export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Point = z.infer<typeof pointSchema>;

export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({
  cursor: z
    .union(
      [z.literal('').transform(() => undefined), tokenSchema('The cursor', 400)],
      'The cursor is not valid.',
    )
    .optional(),
  limit: numberText(z.number().int().min(1).max(LIMITS.largestPage)).default(LIMITS.pageSize),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
