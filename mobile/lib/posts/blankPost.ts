import type { Point, Post, PublicProfile } from '@nestwick/contract';
import { trueNow } from '../clock';
import { newId } from '../newId';

/** A post that exists only on this device has revision 0. It starts as bonds only. */
export function blankPost(
  { id, displayName, bio, photoUrl }: PublicProfile,
  { lat, lng }: Point,
  timeZone: string,
): Post {
  const now = new Date(trueNow()).toISOString();
  return {
    id: newId(),
    ownerId: id,
    owner: { id, displayName, bio, photoUrl },
    kind: 'nest',
    species: '',
    notes: '',
    lat,
    lng,
    city: null,
    state: null,
    timeZone,
    visibility: 'bonds',
    coarsePublic: false,
    photoKey: null,
    videoKey: null,
    thumbKey: null,
    videoSeconds: null,
    photoUrl: null,
    videoUrl: null,
    posterUrl: null,
    thumbUrl: null,
    likeCount: 0,
    commentCount: 0,
    likedByMe: false,
    status: 'active',
    revision: 0,
    observedAt: now,
    createdAt: now,
    updatedAt: now,
  };
}
