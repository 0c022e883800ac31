import type { PublicProfile } from '@nestwick/contract';
import { mediaUrl } from '../media/urls';
import type { Parts } from '../parts';

/** What the SQL function `public_profile(profile)` gives. */
export interface PublicProfileRow {
  id: string;
  displayName: string;
  bio: string;
  photoKey: string | null;
}

export const presentPublicProfile = (
  context: Parts,
  { id, displayName, bio, photoKey }: PublicProfileRow,
): PublicProfile => ({
  id,
  displayName,
  bio,
  photoUrl: photoKey && mediaUrl(context, photoKey, 'thumb'),
});
