import type { Post, PostChanges } from '@nestwick/contract';
import { pick } from 'es-toolkit/object';
import { hasCode } from '@/services/api/apiError';
import { createPost, deletePost, getPost, updatePost } from '@/services/api/posts';
import { changeQueued, type Queued } from '@/stores/outbox';
import { netChanges } from '../posts/editorRules';
import { namesIn } from '../posts/postEdit';
import { creationOf, followsFrom, hidingPart, nextUpload, updateOf, widens } from './plan';
import type { Sending } from './sending';

type Write = (queued: Queued, sending: Sending) => Promise<void>;

/** The request that a queued post needs next, or null while it waits for its files. */
export function nextWrite(queued: Queued): { write: Write; urgent: boolean } | null {
  if (queued.action === 'delete') return { write: remove, urgent: true };
  if (queued.onServer === 'yes' && hidingPart(queued)) return { write: hide, urgent: true };
  if (
    queued.onServer === 'unknown' &&
    queued.editedSinceSent.length > 0 &&
    !foundAbsent.has(queued.changes)
  )
    return { write: lookFor, urgent: true };
  if (nextUpload(queued)) return null;
  return { write: queued.onServer === 'yes' ? update : create, urgent: false };
}

const foundAbsent = new WeakSet<Queued['changes']>();

const ANSWERED = { mayBeExposed: false, mayBeExact: false };

const nullIfMissing = (error: unknown) =>
  hasCode(error, 'not_found') ? null : Promise.reject(error);

const remove: Write = async ({ base: { id } }, { signal, onDeleted }) => {
  await deletePost(id, signal).catch(nullIfMissing);
  onDeleted(id);
  await changeQueued(id, () => undefined);
};

/** Goes ahead by itself, so that neither a long upload nor a refusal of the rest delays it. */
const hide: Write = async (queued, { signal, onSaved }) => {
  const part = { ...hidingPart(queued) };
  const post = await updatePost(queued.base.id, part, signal);
  onSaved(post);
  await changeQueued(post.id, (current) => {
    if (current?.action !== 'save') return current;
    const isAllDone = namesIn(netChanges(post, current.changes)).length === 0;
    return isAllDone
      ? undefined
      : { ...current, base: baseAfter(current, part, post), ...ANSWERED };
  });
};

/** If the post did arrive, its later edits can go as edits, those that hide it first. */
const lookFor: Write = async (queued, sending) => {
  const post = await getPost(queued.base.id, sending.signal).catch(nullIfMissing);
  if (post) await settle(post, sending, () => asCreated(post));
  else foundAbsent.add(queued.changes);
};

const create: Write = async (queued, sending) => {
  if (!(await markSent(queued, { onServer: 'unknown' }))) return;
  const post = await createPost(creationOf(queued), sending.signal);
  await settle(post, sending, () => asCreated(post));
};

const update: Write = async (queued, sending) => {
  const body = updateOf(queued);
  const mayBeExposed = queued.mayBeExposed || widens(queued);
  const mayBeExact = queued.mayBeExact || (widens(queued) && body.coarsePublic === false);
  if (!(await markSent(queued, { editedSinceSent: [], mayBeExposed, mayBeExact }))) return;
  const post = await updatePost(queued.base.id, body, sending.signal);
  await settle(post, sending, (current) => baseAfter(current, body, post));
};

// The base keeps its old revision if another device has edited the post, so publishing asks again.
const baseAfter = ({ base }: Queued, sent: PostChanges, reply: Post) =>
  followsFrom(base, sent, reply) ? reply : { ...reply, revision: base.revision };

const asCreated = (post: Post) => ({ ...post, revision: 1 });

/** Stored before the request leaves. False if the watcher has changed the entry in the meantime. */
async function markSent(queued: Queued, marks: Partial<Queued>) {
  let unchanged = false;
  await changeQueued(queued.base.id, (current) => {
    unchanged = current === queued;
    return unchanged ? { ...queued, ...marks } : current;
  });
  return unchanged;
}

/** Leaves in the queue only what the watcher changed after the request went out. */
async function settle(post: Post, { onSaved }: Sending, baseFor: (current: Queued) => Post) {
  onSaved(post);
  await changeQueued(post.id, (current) => {
    if (current?.action !== 'save') return current;
    const changes = pick(current.changes, current.editedSinceSent);
    return namesIn(changes).length > 0
      ? { ...current, onServer: 'yes', base: baseFor(current), changes, ...ANSWERED }
      : undefined;
  });
}
