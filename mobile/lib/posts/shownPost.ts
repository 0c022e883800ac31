import type { Post } from '@nestwick/contract';
import type { Queued } from '@/stores/outbox';
import { withChanges } from './postEdit';

/** The watcher's own post as they last left it, over the server's copy where there is one. */
export const shownPost = (queued: Queued, onServer?: Post) =>
  withChanges(onServer ?? queued.base, queued.changes);

/** What the world can still see of a post while the change that would hide it waits. */
export function lingeringExposure(queued: Queued) {
  const { action, base, changes, onServer, editedSinceSent } = queued;
  const hides = action === 'delete' || changes.visibility === 'bonds';
  if (base.status === 'hidden' || !(hides || changes.coarsePublic)) return null;
  const exposure = hides ? 'public' : 'exact';
  if (base.visibility === 'public' && (hides || !base.coarsePublic)) return `Still ${exposure}`;

  // A request to create it went unanswered, and may have said otherwise.
  const createdOtherwise =
    editedSinceSent.includes('visibility') || (hides && changes.visibility === 'public');
  const editedOtherwise = hides ? queued.mayBeExposed : queued.mayBeExact;
  return editedOtherwise || (onServer === 'unknown' && createdOtherwise)
    ? `May still be ${exposure}`
    : null;
}
