import type { Post } from '@nestwick/contract';
import { orderBy } from 'es-toolkit/array';
import type { Draft } from '@/stores/drafts';
import type { Queued } from '@/stores/outbox';
import { withChanges } from './postEdit';
import { shownPost } from './shownPost';

export interface JournalRow {
  post: Post;
  draft?: Draft;
  queued?: Queued;
}

/** Drafts, then what waits to upload, then the rest, each newest first. */
export function journalRows(
  posts: Post[],
  outbox: Record<string, Queued>,
  drafts: Record<string, Draft>,
): JournalRow[] {
  const listed = new Map(posts.map((post) => [post.id, post]));
  const unlisted = Object.values(outbox).filter(({ base }) => !listed.has(base.id));
  return [
    ...orderBy(Object.values(drafts), ['savedAt'], ['desc']).map((draft) => ({
      post: withChanges(listed.get(draft.base.id) ?? draft.base, {
        ...outbox[draft.base.id]?.changes,
        ...draft.changes,
      }),
      draft,
    })),
    ...orderBy(unlisted, ['queuedAt'], ['desc']).map((queued) => ({
      post: shownPost(queued),
      queued,
    })),
    // An edited post keeps its place, so that a row doesn't jump away from under a swipe.
    ...posts.map((post) => {
      const queued = outbox[post.id];
      return queued ? { post: shownPost(queued, post), queued } : { post };
    }),
  ];
}
