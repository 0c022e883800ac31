import { endpoints } from '@nestwick/contract';
import type { Context } from '../../server/src/parts';
import { plateFile, SONG_CLIP_FILE, SONG_POSTER_FILE } from './pictureFiles';
import type { PlannedPost } from './planPosts';
import { settleAll } from './settleAll';
import type { Stage } from './stage';
import { photoUploader, uploadClip } from './uploads';

export interface SavedPost extends PlannedPost {
  id: string;
}

export async function seedPosts(context: Context, { act, idOf }: Stage, plan: PlannedPost[]) {
  const uploadPhoto = photoUploader(context);
  const uploaded = await settleAll(
    plan.map(async (post) => {
      const ownerId = idOf(post.owner);
      const photoKey = await uploadPhoto(ownerId, plateFile(post.fields.species, post.fields.kind));
      const videoKey = post.hasClip
        ? await uploadClip(context, ownerId, SONG_CLIP_FILE, SONG_POSTER_FILE)
        : null;
      return { post, body: { ...post.fields, photoKey, videoKey } };
    }),
  );

  // One at a time, because lists keep the order in which posts were saved.
  const saved: SavedPost[] = [];
  for (const { post, body } of uploaded) {
    const { id } = await act(post.owner, post.savedAt, endpoints.createPost, { body });
    saved.push({ ...post, id });
  }
  return saved;
}
