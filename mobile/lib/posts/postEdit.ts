import type { Post, PostFields } from '@nestwick/contract';
import type { LocalPhoto, LocalVideo } from '@/services/device/media';
import { services } from '@/services/services';

/** Only what the watcher touched. Null removes a photo or a video. */
export interface Changes extends Partial<PostFields> {
  photo?: LocalPhoto | null;
  video?: LocalVideo | null;
  /** A moved pin's zone, shown until the server gives its own. */
  timeZone?: string;
}

export type ChangeName = keyof Changes;

/** What a draft and a queued save have in common. */
export interface PostEdit {
  /** The post as the watcher found it, or a blank one at the chosen spot. */
  base: Post;
  changes: Changes;
  /** `unknown` once a request to create it has gone out with no reply. */
  onServer: 'no' | 'unknown' | 'yes';
}

export const namesIn = (changes: Changes) => Object.keys(changes) as ChangeName[];

/** Those of the two sharing choices that keep something back. */
export const privacyOf = ({ visibility, coarsePublic }: Partial<PostFields>) => ({
  ...(visibility === 'bonds' && { visibility }),
  ...(coarsePublic && { coarsePublic }),
});

export const withoutSharing = ({ visibility, coarsePublic, ...content }: Changes) => content;

/** The post as it will be once the server has these changes. */
export function withChanges(post: Post, { photo, video, ...fields }: Changes): Post {
  const uriOf = (name?: string | null) => (name ? services().files.uriOf(name) : null);
  const next = { ...post, ...fields };
  if (next.lat !== post.lat || next.lng !== post.lng) next.city = next.state = null;
  if (photo !== undefined) {
    next.photoKey = null;
    next.photoUrl = uriOf(photo?.preview);
  }
  if (video !== undefined) {
    next.videoKey = null;
    next.videoUrl = uriOf(video?.file);
    next.posterUrl = uriOf(video?.poster);
    next.videoSeconds = video && Math.round(video.seconds);
  }
  if (photo !== undefined || (video !== undefined && !hasPhoto(next)))
    next.thumbUrl = next.photoUrl ?? next.posterUrl;
  return next;
}

// A post from a crowded offline cache has keys without links, and a queued one the reverse.
export const hasPhoto = (post: Post) => !!(post.photoKey ?? post.photoUrl);
export const hasVideo = (post: Post) => !!(post.videoKey ?? post.videoUrl);
