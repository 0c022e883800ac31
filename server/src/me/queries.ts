import type { NewProfile, Profile, ProfileChanges } from '@nestwick/contract';
import type { Viewer } from '../auth/viewer';
import { type Database, firstRow, rows } from '../database/query';

type OwnProfileRow = Omit<Profile, 'photoUrl' | 'ageConfirmedAt' | 'premiumUntil' | 'createdAt'> & {
  ageConfirmedAt: Date;
  premiumUntil: Date | null;
  createdAt: Date;
};

export const selectOwnProfile = (db: Database, id: string, now: Date) =>
  firstRow<OwnProfileRow>(
    db,
    `SELECT id, display_name AS "displayName", bio, photo_key AS "photoKey",
       age_confirmed_at AS "ageConfirmedAt", role, status,
       is_premium(premium_until, $2) AS "isPremium", premium_until AS "premiumUntil",
       push_opt_in AS "pushOptIn", created_at AS "createdAt",
       (SELECT count(*) FROM post WHERE owner_id = $1 AND status = 'active') AS "postCount"
     FROM profile WHERE id = $1 AND display_name IS NOT NULL`,
    [id, now],
  );

/** False if onboarding is already done. */
export async function nameProfile(db: Database, id: string, profile: NewProfile, now: Date) {
  const named = await rows(
    db,
    `UPDATE profile SET display_name = $2, bio = $3, photo_key = $4, age_confirmed_at = $5
     WHERE id = $1 AND display_name IS NULL RETURNING id`,
    [id, profile.displayName, profile.bio ?? '', profile.photoKey, now],
  );
  return named.length > 0;
}

export const updateProfile = (db: Database, viewer: Viewer, changes: ProfileChanges) =>
  rows(
    db,
    `UPDATE profile SET
       display_name = coalesce($2, display_name),
       bio = coalesce($3, bio),
       photo_key = CASE WHEN $4 THEN $5 ELSE photo_key END,
       push_opt_in = coalesce($6, push_opt_in),
       push_token = CASE WHEN $7 THEN $8 ELSE push_token END,
       push_session = CASE WHEN $7 THEN $9 ELSE push_session END
     WHERE id = $1`,
    [
      viewer.id,
      changes.displayName,
      changes.bio,
      changes.photoKey !== undefined,
      changes.photoKey,
      changes.pushOptIn,
      changes.pushToken !== undefined,
      changes.pushToken,
      changes.pushToken && viewer.tokenHash,
    ],
  );

/** A phone that changes hands must stop getting its last owner's notifications. */
export const takePushTokenFromOthers = (db: Database, id: string, pushToken: string) =>
  rows(
    db,
    `UPDATE profile SET push_token = NULL, push_session = NULL, push_opt_in = false
     WHERE push_token = $2 AND id <> $1`,
    [id, pushToken],
  );
