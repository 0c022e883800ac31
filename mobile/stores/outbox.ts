import type { Post } from '@nestwick/contract';
import { union } from 'es-toolkit/array';
import { create } from 'zustand';
import { hidingPart } from '@/lib/outbox/plan';
import { type ChangeName, namesIn, type PostEdit, privacyOf } from '@/lib/posts/postEdit';
import { recordStore } from '@/lib/storage/recordStore';
import type { FileName } from '@/services/device/media';

/** All that is still to be sent for one post. */
export interface Queued extends PostEdit {
  action: 'save' | 'delete';
  queuedAt: number;
  /** The server's key for each file that it already has. */
  mediaKeys: Record<FileName, string>;
  /** Changed since a request went out, so that its success doesn't cover them. */
  editedSinceSent: ChangeName[];
  /** A request that shows the post more widely has gone out with no reply, so `base` may be wrong. */
  mayBeExposed?: boolean;
  /** Such a request also asked for the exact spot. */
  mayBeExact?: boolean;
}

export const {
  useRecords: useOutbox,
  open: openOutbox,
  change: changeQueued,
} = recordStore<Queued>('outbox');

/** The post whose file is going out, and how much of it has, from 0 to 1. */
export const useUploadProgress = create<{ postId: string | null; share: number }>(() => ({
  postId: null,
  share: 0,
}));

const entry = (action: Queued['action'], { base, changes, onServer }: PostEdit): Queued => ({
  action,
  base,
  changes,
  onServer,
  queuedAt: Date.now(),
  mediaKeys: {},
  editedSinceSent: onServer === 'unknown' ? namesIn(changes) : [],
});

/** Resolves once the save is safe on the device. */
export const queueSave = (edit: PostEdit) =>
  changeQueued(edit.base.id, (queued) => {
    if (!queued) return entry('save', edit);
    if (queued.action === 'delete') throw new Error('This post is being deleted.');
    // Choosing again who sees the post vouches for it as the watcher now knows it.
    const vouched =
      edit.changes.visibility &&
      queued.onServer === 'yes' &&
      edit.base.revision > queued.base.revision;
    return {
      ...queued,
      base: vouched ? edit.base : queued.base,
      changes: { ...queued.changes, ...edit.changes },
      editedSinceSent:
        queued.onServer === 'no' ? [] : union(queued.editedSinceSent, namesIn(edit.changes)),
    };
  });

const deletion = (edit: PostEdit) =>
  edit.onServer === 'no' ? undefined : { ...edit, ...entry('delete', edit) };

export const queueDelete = (post: Post) =>
  changeQueued(post.id, (queued) =>
    deletion(
      queued ?? { base: post, changes: {}, onServer: post.revision > 0 ? 'yes' : 'unknown' },
    ),
  );

/** Gives up the queued edit of a post, but for what hides it. A publish that may have arrived is undone. */
export const dropQueuedChanges = (id: string) =>
  changeQueued(id, (queued) => {
    if (queued?.onServer !== 'yes') return queued;
    const changes = { ...(queued.mayBeExposed && privacyOf(queued.base)), ...hidingPart(queued) };
    return namesIn(changes).length > 0
      ? { ...queued, changes, editedSinceSent: namesIn(changes) }
      : undefined;
  });
