import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { postKeys } from '@/lib/cache/postCache';
import { itemsOf, pagedQuery } from '@/lib/cache/queryClient';
import { refresh, socialKeys } from '@/lib/social/cache';
import { threadRows } from '@/lib/social/comments';
import { hasCode } from '@/services/api/apiError';
import { listComments } from '@/services/api/comments';

export function useComments(postId: string) {
  const query = useInfiniteQuery({
    ...pagedQuery(socialKeys.comments(postId), (cursor, signal) =>
      listComments(postId, cursor, signal),
    ),
    staleTime: 0,
  });

  // The post's own query then finds it gone too, and drops it from the cache.
  const isPostGone = hasCode(query.error, 'not_found');
  useEffect(() => {
    if (isPostGone) void refresh(postKeys.one(postId));
  }, [isPostGone, postId]);

  const rows = useMemo(() => threadRows(itemsOf(query.data)), [query.data]);
  return { query, rows };
}
