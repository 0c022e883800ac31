import type { NewPost, PostChanges } from '@nestwick/contract';
import { refuse } from '../http/refusal';
import type { Parts } from '../parts';
import { differs, editedEntry, newEntry } from './entry';
import type { PostRow } from './present';
import { findOwnPost, findVisiblePost } from './queries';
import { findWhereabouts } from './whereabouts';
import { deleteOwnPost, insertPost, updatePost } from './writeQueries';

const SHOWN_WIDER =
  'This post is now shown more widely than when you wrote this. Check it and save again.';

export async function createPost(
  context: Parts,
  ownerId: string,
  id: string,
  fields: Omit<NewPost, 'id'>,
): Promise<PostRow> {
  const { pool, now } = context;
  const entry = newEntry(fields, now());
  const post = { id, ownerId, ...entry, ...(await findWhereabouts(context, entry)) };
  const inserted = await insertPost(pool, post, now());
  if (inserted.seq !== null) return inserted;

  // A post that an earlier try saved is the answer, whatever would refuse a new one now.
  const saved = await findVisiblePost(pool, ownerId, id);
  if (saved?.fields.ownerId === ownerId) return saved;
  return refuse(inserted.refusal ?? 'idTaken');
}

/** False if the owner has no such post. */
export async function editPost(
  context: Parts,
  ownerId: string,
  id: string,
  { ifRevision, ifStill, ...changes }: PostChanges,
): Promise<boolean> {
  const { pool, now } = context;
  // Even where it changes nothing this takes a revision, to stop a publish still on its way.
  const withdraws =
    ifRevision === undefined && (changes.visibility === 'bonds' || changes.coarsePublic === true);

  // Nothing is locked while the geocoder works, so an edit that another overtakes starts again.
  for (;;) {
    const stored = await findOwnPost(pool, ownerId, id);
    if (!stored) return false;

    const { revision, own, shared, observedAt, updatedAt, ...fields } = stored;
    const earlier = { ...fields, observedAt: observedAt.toISOString() };
    const entry = editedEntry(earlier, changes, now());
    const isChanged = differs(entry, earlier);
    if (!isChanged && !withdraws) return true;
    if (ifRevision !== undefined && ifRevision !== revision) refuse('postChanged');
    if (differs({ ...entry, ...ifStill }, entry)) refuse('postChanged', { message: SHOWN_WIDER });

    const whereabouts = await findWhereabouts(context, entry, { ...earlier, own, shared });
    const { refusal, written } = await updatePost(
      pool,
      { id, ownerId, ...entry, ...whereabouts, revision, updatedAt: isChanged ? now() : updatedAt },
      now(),
    );
    if (refusal) refuse(refusal);
    if (written) return true;
  }
}

/** False if the owner has no such post. */
export async function deletePost({ pool }: Parts, ownerId: string, id: string): Promise<boolean> {
  const { refusal, written } = await deleteOwnPost(pool, ownerId, id);
  return refusal ? refuse(refusal) : written;
}
