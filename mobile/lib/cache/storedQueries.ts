import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import { compact, groupBy, takeWhile, zip } from 'es-toolkit/array';
import { shelf } from '../storage/shelf';
import { isJournal } from './postCache';
import { KEPT_OFFLINE, queryClient } from './queryClient';
import { storedLength } from './storedLength';

interface StoredQuery {
  queryKey: QueryKey;
  data: object;
  updatedAt: number;
}

/** In characters. It all goes in one row, which Android caps at 2 MB. */
const ROOM = 600_000;
const MOST_QUERIES = 150;
const MOST_PAGES = 3;

function firstPages(data: object) {
  if (!('pages' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return pages.length > MOST_PAGES
    ? { pages: pages.slice(0, MOST_PAGES), pageParams: pageParams.slice(0, MOST_PAGES) }
    : data;
}

// A key's leading words, without its id or region.
const sortOf = ({ queryKey }: Query) =>
  takeWhile(queryKey, (part) => typeof part === 'string' && /^[a-z-]+$/i.test(part)).join();

/** The newest of each sort, then the second newest, so that panning the map can't push out the feed. */
function mostWantedFirst(queries: Query[]) {
  const newestFirst = queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return compact(zip(...Object.values(groupBy(newestFirst, sortOf))).flat());
}

/** Loads the queries kept offline, and gives a function that stores the newest that fit. */
export async function restoreQueries(accountId: string) {
  const stored = shelf<StoredQuery[]>('cache', accountId, 'queries');
  const cache = queryClient.getQueryCache();
  for (const { queryKey, data, updatedAt } of (await stored.read()).newest ?? []) {
    const query = cache.build(
      queryClient,
      queryClient.defaultQueryOptions({ queryKey, ...KEPT_OFFLINE }),
    );
    queryClient.setQueryData(queryKey, data, { updatedAt });
    query.invalidate();
  }

  return function storeQueries() {
    const kept: StoredQuery[] = [];
    let room = ROOM;
    const candidates = cache.findAll({
      predicate: (query) => !!query.meta?.keptOffline && !isJournal(query),
    });
    for (const query of mostWantedFirst(candidates)) {
      const data = query.state.data ? firstPages(query.state.data) : null;
      if (data && kept.length < MOST_QUERIES && storedLength(data) <= room) {
        room -= storedLength(data);
        kept.push({ queryKey: query.queryKey, data, updatedAt: query.state.dataUpdatedAt });
      } else if (query.getObserversCount() === 0 && query.state.fetchStatus === 'idle') {
        cache.remove(query);
      }
    }
    return stored.write('newest', kept);
  };
}
