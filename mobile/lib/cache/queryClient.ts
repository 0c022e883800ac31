import type { Page } from '@nestwick/contract';
import {
  type InfiniteData,
  infiniteQueryOptions,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The system's network flag never pauses a request, and coming back online is the retry.
    queries: { networkMode: 'always', retry: false, staleTime: 5000 },
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a query's options to keep it on the device, for as long as there is room. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity };

export const pagedQuery = <Item>(
  queryKey: QueryKey,
  getPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => getPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

export const itemsOf = <Item>(data: InfiniteData<Page<Item>> | undefined) =>
  data?.pages.flatMap((page) => page.items) ?? [];
