import { useInfiniteQuery } from '@tanstack/react-query';
import { postKeys } from '@/lib/cache/postCache';
import { pagedQuery } from '@/lib/cache/queryClient';
import { listFeed } from '@/services/api/feed';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const FEED_QUERY = pagedQuery(postKeys.list('feed'), listFeed);

export function useFeed() {
  useRefetchOnFocus(FEED_QUERY.queryKey);
  return useInfiniteQuery(FEED_QUERY);
}
