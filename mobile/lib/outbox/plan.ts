import { type NewPost, type Post, type PostChanges, postFieldsSchema } from '@nestwick/contract';
import { pick } from 'es-toolkit/object';
import type { Queued } from '@/stores/outbox';
import { namesIn, privacyOf, withoutSharing } from '../posts/postEdit';

const FIELD_NAMES = postFieldsSchema.keyof().options;
const CONTENT_NAMES = [...FIELD_NAMES, 'photoKey', 'videoKey'] as const;

export const fieldsOf = (post: Post) => pick(post, FIELD_NAMES);

export function nextUpload({ action, changes: { photo, video }, mediaKeys }: Queued) {
  return action === 'save'
    ? [photo, video].find((media) => media && !mediaKeys[media.file])
    : undefined;
}

/** The part of an edit that shows the post to fewer people, or less exactly. */
export function hidingPart({ base, changes, mayBeExposed, mayBeExact }: Queued) {
  const part = privacyOf(changes);
  const hides = base.visibility === 'public' && (part.visibility || !base.coarsePublic);
  const withdraws = mayBeExact || (mayBeExposed && part.visibility);
  return (hides || withdraws) && namesIn(part).length > 0 ? part : null;
}

/** Hiding a post is never cancelled: showing it again has a question of its own. */
export const isCancellable = (queued: Queued) =>
  queued.action === 'save' &&
  (!hidingPart(queued) || namesIn(withoutSharing(queued.changes)).length > 0);

export const widens = ({ base, changes }: Queued) =>
  (changes.visibility === 'public' && base.visibility === 'bonds') ||
  (changes.coarsePublic === false && base.coarsePublic);

function mediaKeysOf({ changes: { photo, video }, mediaKeys }: Queued) {
  return {
    ...(photo !== undefined && { photoKey: photo && mediaKeys[photo.file] }),
    ...(video !== undefined && { videoKey: video && mediaKeys[video.file] }),
  };
}

export const creationOf = (queued: Queued): NewPost => ({
  id: queued.base.id,
  ...fieldsOf({ ...queued.base, ...queued.changes }),
  ...mediaKeysOf(queued),
});

export function updateOf(queued: Queued): PostChanges {
  const { base, changes } = queued;
  const exposes = changes.visibility === 'public' || changes.coarsePublic === false;
  return {
    ...pick(changes, FIELD_NAMES),
    ...mediaKeysOf(queued),
    ...(exposes && { ifRevision: base.revision }),
    ifStill: privacyOf({ ...base, ...changes }),
  };
}

/** True if the server's post differs from `base` by our own write alone, and by no other device's. */
export const followsFrom = (base: Post, sent: PostChanges, reply: Post) =>
  reply.revision <= base.revision + 1 &&
  CONTENT_NAMES.every((name) => name in sent || reply[name] === base[name]);
