import { endpoints } from '@nestwick/contract';
import { transaction } from '../database/query';
import { refuse } from '../http/refusal';
import { route, type Route } from '../http/route';
import type { Context } from '../parts';
import { holdVisiblePost } from '../posts/holdVisiblePost';
import { countLikes, deleteLike, insertLike } from './queries';

export function likeRoutes({ pool, now }: Context): Route[] {
  const setLike = (viewerId: string, postId: string, likedByMe: boolean) =>
    transaction(pool, async (db) => {
      if (!(await holdVisiblePost(db, viewerId, postId))) refuse('noSuchPost');
      if (likedByMe) await insertLike(db, postId, viewerId, now());
      else await deleteLike(db, postId, viewerId);
      return { likeCount: await countLikes(db, postId), likedByMe };
    });

  return [
    route(endpoints.likePost, ({ viewer, params }) => setLike(viewer.id, params.id, true)),
    route(endpoints.unlikePost, ({ viewer, params }) => setLike(viewer.id, params.id, false)),
  ];
}
