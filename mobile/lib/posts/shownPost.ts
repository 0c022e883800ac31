import type { Post } from '@nestwick/contract';
import type { Queued } from '@/stores/outbox';
import { withChanges } from './postEdit';

/** The watcher's own post as they last left it, over the server's copy where there is one. */
export const shownPost = (queued: Queued, onServer?: Post) =>
  withChanges(onServer ?? queued.base, queued.changes);

/** What the world can still see of a post while the change that would hide it waits. */
export function lingeringExposure({
  action,
  base,
  changes,
  onServer,
  editedSinceSent,
  mayBeExposed,
}: Queued) {
  if (onServer === 'unknown') {
    // Who sees it was changed after a request went out, so that request may have said otherwise.
    const unsure = editedSinceSent.includes('visibility');
    const isPublic = changes.visibility === 'public';
    return (action === 'delete' ? isPublic || unsure : !isPublic && unsure)
      ? 'May still be public'
      : null;
  }
  const hides = action === 'delete' || changes.visibility === 'bonds';
  if (base.status === 'hidden') return null;
  if (base.visibility === 'bonds') return hides && mayBeExposed ? 'May still be public' : null;
  if (hides) return 'Still public';
  if (!changes.coarsePublic) return null;
  if (!base.coarsePublic) return 'Still exact';
  return mayBeExposed ? 'May still be exact' : null;
}
