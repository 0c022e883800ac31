import type { Bounds, MapFilter, Post } from '@nestwick/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { orderBy, uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { postKeys, type PostPages } from '@/lib/cache/postCache';
import { itemsOf, queryClient } from '@/lib/cache/queryClient';
import { passes } from '@/lib/map/knownMarkers';
import { postsInQuery } from '@/lib/map/mapQueries';
import { contains } from '@/lib/map/mercator';
import { shownPost } from '@/lib/posts/shownPost';
import { useOutbox } from '@/stores/outbox';
import { useMe } from '@/stores/session';

const cachedPosts = () => [
  ...queryClient
    .getQueriesData<Post>({ queryKey: postKeys.one() })
    .flatMap(([, post]) => post ?? []),
  ...queryClient
    .getQueriesData<PostPages>({ queryKey: postKeys.list() })
    .flatMap(([, pages]) => itemsOf(pages)),
];

const newestFirst = (posts: Post[]) => orderBy(posts, ['createdAt'], ['desc']);

/** The posts of a region with queued changes on top. Until the server answers, those on the device. */
export function usePostsIn(bounds: Bounds, filter: MapFilter) {
  const query = useInfiniteQuery(postsInQuery(bounds, filter));
  const outbox = useOutbox();
  const viewerId = useMe().id;

  const posts = useMemo(() => {
    const belongs = (post: Post) => contains(bounds, post) && passes(post, filter, viewerId);
    const waiting = Object.values(outbox).flatMap((queued) =>
      queued.action === 'save' ? shownPost(queued) : [],
    );
    const stored = query.data ? itemsOf(query.data) : newestFirst(cachedPosts().filter(belongs));
    return uniqBy(
      [...newestFirst(waiting.filter(belongs)), ...stored.filter(({ id }) => !outbox[id])],
      ({ id }) => id,
    );
  }, [bounds, filter, viewerId, outbox, query.data]);
  return { query, posts };
}
