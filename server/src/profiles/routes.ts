import { endpoints, idSchema, type Watcher } from '@nestwick/contract';
import { z } from 'zod';
import { readCursor, toPage } from '../http/paging';
import { refuse } from '../http/refusal';
import { route, type Route } from '../http/route';
import { presentPublicProfile } from '../me/publicProfile';
import type { Context } from '../parts';
import { type SearchKey, searchWatchers, selectWatcher, type WatcherRow } from './queries';

const searchKeySchema = z.tuple([z.literal([0, 1]), z.string().regex(/^[^\0]*$/), idSchema]);
const BEFORE_ALL: SearchKey = [0, '', '00000000-0000-0000-0000-000000000000'];

export function profileRoutes(context: Context): Route[] {
  const present = ({ profile, ...standing }: WatcherRow): Watcher => ({
    ...presentPublicProfile(context, profile),
    ...standing,
  });

  return [
    route(endpoints.searchWatchers, async ({ viewer, query: { name, cursor, limit } }) => {
      const after = readCursor(searchKeySchema, cursor) ?? BEFORE_ALL;
      return toPage(
        await searchWatchers(context.pool, viewer.id, name, after, limit + 1),
        limit,
        ({ sortKey }) => sortKey,
        ({ sortKey, ...watcher }) => present(watcher),
      );
    }),

    route(endpoints.getWatcher, async ({ viewer, params }) =>
      present((await selectWatcher(context.pool, viewer.id, params.id)) ?? refuse('noSuchProfile')),
    ),
  ];
}
