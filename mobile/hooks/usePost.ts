import { useQuery } from '@tanstack/react-query';
import { dropCachedPosts, findCachedPost, patchCachedPost, postKeys } from '@/lib/cache/postCache';
import { shownPost } from '@/lib/posts/shownPost';
import { hasCode } from '@/services/api/apiError';
import { getPost } from '@/services/api/posts';
import { useDrafts } from '@/stores/drafts';
import { useOutbox } from '@/stores/outbox';

async function fetchPost(id: string, signal: AbortSignal) {
  try {
    const post = await getPost(id, signal);
    patchCachedPost(id, post);
    return post;
  } catch (error) {
    if (hasCode(error, 'not_found')) dropCachedPosts((post) => post.id === id);
    throw error;
  }
}

/** A post at once from whatever holds it, with the watcher's queued changes on top. */
export function usePost(id: string) {
  const queued = useOutbox((outbox) => outbox[id]);
  const draftOnServer = useDrafts((drafts) => drafts[id]?.onServer);
  const onServer = queued?.onServer ?? draftOnServer ?? 'yes';
  const query = useQuery({
    queryKey: postKeys.one(id),
    queryFn: ({ signal }) => fetchPost(id, signal),
    enabled: onServer === 'yes',
    // It is asked on every render until it finds one, and a new post is in no list.
    initialData: () => (onServer === 'no' ? undefined : findCachedPost(id)),
    initialDataUpdatedAt: 0,
    staleTime: 0,
  });
  return { query, queued, post: queued ? shownPost(queued, query.data) : query.data };
}
