import type { z } from 'zod';
import { refuse } from './refusal';

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  return refuse('invalid', { message: issue?.message, field: issue?.path[0]?.toString() });
}
