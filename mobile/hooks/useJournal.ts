import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { JOURNAL_KEY } from '@/lib/cache/postCache';
import { pagedQuery } from '@/lib/cache/queryClient';
import { listMyPosts } from '@/services/api/posts';

const FRESH_MS = 5000;
const FRESH_MS_PER_FURTHER_PAGE = 60_000;

/** The watcher's own posts on the server. It fetches every page, so that all of it reads offline. */
export function useJournal() {
  const journal = useInfiniteQuery({
    ...pagedQuery(JOURNAL_KEY, listMyPosts),
    // A long journal costs more to fetch again, so it is trusted for longer.
    staleTime: ({ state }) =>
      FRESH_MS + FRESH_MS_PER_FURTHER_PAGE * ((state.data?.pages.length ?? 1) - 1),
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = journal;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return journal;
}
