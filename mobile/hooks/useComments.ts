import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { itemsOf, pagedQuery } from '@/lib/cache/queryClient';
import { socialKeys } from '@/lib/social/cache';
import { threadRows } from '@/lib/social/comments';
import { listComments } from '@/services/api/comments';

export function useComments(postId: string) {
  const query = useInfiniteQuery({
    ...pagedQuery(socialKeys.comments(postId), (cursor, signal) =>
      listComments(postId, cursor, signal),
    ),
    staleTime: 0,
  });
  const rows = useMemo(() => threadRows(itemsOf(query.data)), [query.data]);
  return { query, rows };
}
