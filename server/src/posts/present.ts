import type { Page, PageQuery, Post } from '@nestwick/contract';
import { z } from 'zod';
import { readCursor, toPage } from '../http/paging';
import { presentPublicProfile, type PublicProfileRow } from '../me/publicProfile';
import { mediaUrl } from '../media/urls';
import type { Parts } from '../parts';

export interface PostRow {
  seq: number;
  posterKey: string | null;
  fields: Omit<Post, 'owner' | `${string}Url`> & { owner: PublicProfileRow };
}

const iso = (time: string) =>
  `to_char(${time} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/**
 * The start of every statement whose posts go out to a viewer, who is $1. Node reads one JSON
 * column faster than it reads 25 plain ones.
 */
export const selectPostsFrom = (source: string) => `
  SELECT p.seq, (SELECT key FROM media WHERE key = p.video_key AND has_picture) AS "posterKey",
    json_build_object(
      'id', p.id, 'ownerId', p.owner_id, 'kind', p.kind, 'species', p.species, 'notes', p.notes,
      'visibility', p.visibility, 'coarsePublic', p.coarse_public, 'lat', p.lat, 'lng', p.lng,
      'city', p.city, 'state', p.state, 'timeZone', p.time_zone,
      'photoKey', p.photo_key, 'videoKey', p.video_key, 'thumbKey', p.thumb_key,
      'videoSeconds', p.video_seconds, 'status', p.status, 'revision', p.revision,
      'observedAt', ${iso('p.observed_at')},
      'createdAt', ${iso('p.created_at')},
      'updatedAt', ${iso('p.updated_at')},
      'owner', (SELECT public_profile(profile) FROM profile WHERE id = p.owner_id),
      'likeCount', coalesce(tally.like_count, 0),
      'likedByMe', CASE WHEN tally.like_count > 0
        THEN EXISTS (SELECT FROM post_like WHERE post_id = p.id AND user_id = $1 OFFSET 0)
        ELSE false END,
      'commentCount', CASE WHEN tally.comment_count > 0
        THEN tally.comment_count
          - (SELECT count(*) FROM muted_comment WHERE user_id = $1 AND post_id = p.id)
        ELSE 0 END
    ) AS fields
  FROM ${source} p LEFT JOIN post_tally tally ON tally.post_id = p.id`;

export const SELECT_VISIBLE_POSTS = selectPostsFrom('visible_post($1)');

export const presentPost = (context: Parts, { fields, posterKey }: PostRow): Post =>
  Object.assign(fields, {
    owner: presentPublicProfile(context, fields.owner),
    photoUrl: fields.photoKey && mediaUrl(context, fields.photoKey, 'photo'),
    videoUrl: fields.videoKey && mediaUrl(context, fields.videoKey, 'video'),
    posterUrl: posterKey && mediaUrl(context, posterKey, 'photo'),
    thumbUrl: fields.thumbKey && mediaUrl(context, fields.thumbKey, 'thumb'),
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
