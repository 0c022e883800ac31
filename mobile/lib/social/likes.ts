import type { Likes, Post } from '@nestwick/contract';
import { setLike } from '@/services/api/likes';
import { patchCachedPost, postKeys } from '../cache/postCache';
import { queryClient } from '../cache/queryClient';
import { toastError } from '../toast';
import { refresh } from './cache';

/** The last choice for each post whose like is on its way to the server. */
const wanted = new Map<string, boolean>();

/** Shows at once. Quick taps are sent one at a time, and a failure goes back to what the server holds. */
export async function toggleLike({ id, likeCount, likedByMe }: Post) {
  // A reply under way would undo what is about to show.
  await queryClient.cancelQueries({ queryKey: postKeys.one(id) });
  patchCachedPost(id, { likedByMe: !likedByMe, likeCount: likeCount + (likedByMe ? -1 : 1) });
  const alreadySending = wanted.has(id);
  wanted.set(id, !likedByMe);
  if (alreadySending) return;

  let confirmed: Likes = { likeCount, likedByMe };
  try {
    while (confirmed.likedByMe !== wanted.get(id))
      confirmed = await setLike(id, !confirmed.likedByMe);
  } catch (error) {
    toastError(error);
  }
  wanted.delete(id);
  patchCachedPost(id, confirmed);
  await refresh(postKeys.one(id));
}
