import type { Page } from '@nestwick/contract';
import type { z } from 'zod';
import { refuse } from './refusal';

/** The sort key of the previous page's last row, or undefined for the first page. */
export function readCursor<Key>(schema: z.ZodType<Key>, cursor?: string): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return refuse('badCursor');
  }
}

/** Fetch one row more than `limit`: it tells whether another page follows. */
export function toPage<Row, Item>(
  found: Row[],
  limit: number,
  sortKeyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const lastShown = found.length > limit ? found[limit - 1] : undefined;
  return {
    items: found.slice(0, limit).map((row) => present(row)),
    nextCursor: lastShown
      ? Buffer.from(JSON.stringify(sortKeyOf(lastShown))).toString('base64url')
      : null,
  };
}
