import type { Page, PageQuery, Post } from '@nestwick/contract';
import { z } from 'zod';
import { readCursor, toPage } from '../http/paging';
import { presentPublicProfile, type PublicProfileRow } from '../me/publicProfile';
import { mediaUrl } from '../media/urls';
import type { Parts } from '../parts';

type Time = 'observedAt' | 'createdAt' | 'updatedAt';

export type PostRow = Omit<Post, 'owner' | `${string}Url` | Time> &
  Record<Time, Date> & { seq: number; owner: PublicProfileRow; posterKey: string | null };

/** The start of every statement whose posts go out to a viewer, who is $1. */
export const selectPostsFrom = (source: string) => `
  SELECT p.id, p.seq, p.owner_id AS "ownerId", p.kind, p.species, p.notes, p.visibility,
    p.coarse_public AS "coarsePublic", p.lat, p.lng, p.city, p.state, p.time_zone AS "timeZone",
    p.photo_key AS "photoKey", p.video_key AS "videoKey", p.thumb_key AS "thumbKey",
    p.video_seconds AS "videoSeconds", p.status, p.revision,
    p.observed_at AS "observedAt", p.created_at AS "createdAt", p.updated_at AS "updatedAt",
    (SELECT public_profile(profile) FROM profile WHERE id = p.owner_id) AS owner,
    (SELECT key FROM media WHERE key = p.video_key AND has_picture) AS "posterKey",
    coalesce(tally.like_count, 0) AS "likeCount",
    CASE WHEN tally.like_count > 0
      THEN EXISTS (SELECT FROM post_like WHERE post_id = p.id AND user_id = $1 OFFSET 0)
      ELSE false END AS "likedByMe",
    CASE WHEN tally.comment_count > 0
      THEN tally.comment_count
        - (SELECT count(*) FROM muted_comment WHERE user_id = $1 AND post_id = p.id)
      ELSE 0 END AS "commentCount"
  FROM ${source} p LEFT JOIN post_tally tally ON tally.post_id = p.id`;

export const SELECT_VISIBLE_POSTS = selectPostsFrom('visible_post($1)');

export const presentPost = (context: Parts, { seq, posterKey, ...row }: PostRow): Post => ({
  ...row,
  owner: presentPublicProfile(context, row.owner),
  photoUrl: row.photoKey && mediaUrl(context, row.photoKey, 'photo'),
  videoUrl: row.videoKey && mediaUrl(context, row.videoKey, 'video'),
  posterUrl: posterKey && mediaUrl(context, posterKey, 'photo'),
  thumbUrl: row.thumbKey && mediaUrl(context, row.thumbKey, 'thumb'),
  observedAt: row.observedAt.toISOString(),
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

/** The newest `count` posts whose seq is below `before`. */
export interface Stretch {
  before: number;
  count: number;
}

const seqSchema = z.int().positive();

export async function pageOfPosts(
  context: Parts,
  { cursor, limit }: PageQuery,
  find: (stretch: Stretch) => Promise<PostRow[]>,
): Promise<Page<Post>> {
  const before = readCursor(seqSchema, cursor) ?? Number.MAX_SAFE_INTEGER;
  return toPage(
    await find({ before, count: limit + 1 }),
    limit,
    (row) => row.seq,
    (row) => presentPost(context, row),
  );
}
