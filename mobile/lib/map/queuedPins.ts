import { useOutbox, type Queued } from '@/stores/outbox';
import { findCachedPost, postKeys } from '../cache/postCache';
import { queryClient } from '../cache/queryClient';
import { shownPost } from '../posts/shownPost';
import { recounted, type QueuedPin, type Snapshot } from './knownMarkers';

export const toQueuedPin = (queued: Queued): QueuedPin => ({
  id: queued.base.id,
  before: queued.onServer === 'yes' ? queued.base : null,
  after: queued.action === 'save' ? shownPost(queued) : null,
});

/** Without this, a cluster would go back to its old count from a change's upload until the reload. */
export const recountAfterUploads = () =>
  useOutbox.subscribe((outbox, earlier) => {
    for (const finished of Object.values(earlier).filter(({ base }) => !outbox[base.id])) {
      const change = { ...toQueuedPin(finished), after: findCachedPost(finished.base.id) ?? null };
      queryClient.setQueriesData<Snapshot>(
        { queryKey: postKeys.markers() },
        (snapshot) => snapshot && recounted(snapshot, change),
      );
    }
  });
