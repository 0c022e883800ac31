import { LIMITS, type NewPost, type PostChanges } from '@nestwick/contract';
import { type Database, transaction } from '../database/query';
import { refuse } from '../http/refusal';
import { lockOwnMedia } from '../media/queries';
import type { Parts } from '../parts';
import { differs, editedEntry, type Entry, newEntry } from './entry';
import {
  deleteOwnPost,
  findObstacles,
  findOwnPost,
  insertPost,
  lockProfile,
  rewritePost,
} from './queries';
import { findWhereabouts } from './whereabouts';

/**
 * A watcher's writes take turns on their profile's row. That keeps the free limit exact, and puts
 * a save wholly before or after its deletion, a suspension or the end of the account.
 */
const inTurn = <Result>(
  { pool, now }: Parts,
  ownerId: string,
  work: (db: Database, isPremium: boolean) => Promise<Result>,
) =>
  transaction(pool, async (db) => {
    const owner = (await lockProfile(db, ownerId, now())) ?? refuse('signedOut');
    if (!owner.isActive) refuse('suspended');
    return work(db, owner.isPremium);
  });

async function attachMedia(db: Database, ownerId: string, { photoKey, videoKey }: Entry) {
  if (photoKey) await lockOwnMedia(db, ownerId, photoKey, 'photo');
  const video = videoKey ? await lockOwnMedia(db, ownerId, videoKey, 'video') : undefined;
  return {
    thumbKey: photoKey ?? (video?.hasPicture ? videoKey : null),
    videoSeconds: video?.seconds ?? null,
  };
}

/** Does nothing if the owner has already saved a post under this id. */
export async function createPost(
  context: Parts,
  ownerId: string,
  id: string,
  fields: Omit<NewPost, 'id'>,
) {
  const entry = newEntry(fields, context.now());
  const whereabouts = await findWhereabouts(context, entry);

  await inTurn(context, ownerId, async (db, isPremium) => {
    const limit = isPremium ? null : LIMITS.freePosts;
    const { holderId, wasDeleted, isFull } = await findObstacles(db, ownerId, id, limit);
    if (holderId === ownerId) return;
    if (holderId) refuse('idTaken');
    if (wasDeleted) refuse('postDeleted');
    if (isFull) refuse('premiumForMorePosts');
    if (entry.videoKey && !isPremium) refuse('premiumForVideo');

    const media = await attachMedia(db, ownerId, entry);
    const post = { id, ownerId, ...entry, ...whereabouts, ...media };
    if (!(await insertPost(db, post, context.now()))) refuse('idTaken');
  });
}

/** False if the owner has no such post. */
export async function editPost(
  context: Parts,
  ownerId: string,
  id: string,
  { ifRevision, ...changes }: PostChanges,
): Promise<boolean> {
  // Even where it changes nothing this takes a revision, to stop a publish still on its way.
  const withdraws =
    ifRevision === undefined && (changes.visibility === 'bonds' || changes.coarsePublic === true);

  // Nothing is locked while the geocoder works, so an edit that another overtakes starts again.
  for (;;) {
    const stored = await findOwnPost(context.pool, ownerId, id);
    if (!stored) return false;

    const { revision, own, shared, observedAt, updatedAt, ...fields } = stored;
    const earlier = { ...fields, observedAt: observedAt.toISOString() };
    const entry = editedEntry(earlier, changes, context.now());
    const isChanged = differs(entry, earlier);
    if (!isChanged && !withdraws) return true;
    if (ifRevision !== undefined && ifRevision !== revision) refuse('postChanged');

    const whereabouts = await findWhereabouts(context, entry, { ...earlier, own, shared });
    const written = await inTurn(context, ownerId, async (db, isPremium) => {
      const addsVideo = entry.videoKey && entry.videoKey !== earlier.videoKey;
      if (addsVideo && !isPremium) refuse('premiumForVideo');

      const media = await attachMedia(db, ownerId, entry);
      const post = { id, ownerId, ...entry, ...whereabouts, ...media };
      return rewritePost(db, post, revision, isChanged ? context.now() : updatedAt);
    });
    if (written) return true;
  }
}

/** False if the owner has no such post. */
export const deletePost = async (context: Parts, ownerId: string, id: string) =>
  Boolean(await inTurn(context, ownerId, (db) => deleteOwnPost(db, ownerId, id)));
