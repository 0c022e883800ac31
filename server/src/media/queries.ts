import type { Upload } from '@nestwick/contract';
import type { Pool } from 'pg';
import { type Database, firstRow, rows, transaction } from '../database/query';
import { refuse } from '../http/refusal';

const UNUSED = `
  NOT EXISTS (SELECT FROM post WHERE photo_key = media.key)
  AND NOT EXISTS (SELECT FROM post WHERE video_key = media.key)
  AND NOT EXISTS (SELECT FROM profile WHERE photo_key = media.key)`;

/** For the transaction that attaches a key: clean-up leaves the row alone until that ends. */
export async function lockOwnPhoto(db: Database, ownerId: string, key: string) {
  const photo = await firstRow(
    db,
    `SELECT FROM media WHERE key = $1 AND owner_id = $2 AND kind = 'photo' FOR SHARE`,
    [key, ownerId],
  );
  if (!photo) refuse('unknownPhoto');
}

/** Gives no key if the account was deleted while its upload was arriving. */
export async function insertMedia(
  db: Database,
  media: { ownerId: string; kind: Upload['kind']; hasPicture: boolean; createdAt: Date },
) {
  const row = await firstRow<{ key: string }>(
    db,
    `INSERT INTO media (key, owner_id, kind, has_picture, created_at)
     SELECT gen_random_uuid(), id, $2, $3, $4 FROM profile WHERE id = $1 FOR KEY SHARE
     RETURNING key`,
    [media.ownerId, media.kind, media.hasPicture, media.createdAt],
  );
  return row?.key;
}

/** False if the account was deleted during the conversion. */
export async function finishMedia(db: Database, key: string, seconds: number | null) {
  const finished = await rows(
    db,
    'UPDATE media SET seconds = $2 WHERE key = $1 AND owner_id IS NOT NULL RETURNING key',
    [key, seconds],
  );
  return finished.length > 0;
}

export async function isInUse(db: Database, key: string) {
  const found = await rows(db, `SELECT FROM media WHERE key = $1 AND NOT (${UNUSED})`, [key]);
  return found.length > 0;
}

export function disownUnused(pool: Pool, uploadedBefore: Date) {
  return transaction(pool, async (db) => {
    const locked = await rows<{ key: string }>(
      db,
      `SELECT key FROM media WHERE owner_id IS NOT NULL AND created_at < $1 AND ${UNUSED}
       FOR UPDATE SKIP LOCKED`,
      [uploadedBefore],
    );
    // Only a new statement sees a post that was committed while the first one ran.
    await rows(db, `UPDATE media SET owner_id = NULL WHERE key = ANY($1) AND ${UNUSED}`, [
      locked.map(({ key }) => key),
    ]);
  });
}

export async function listOwnerless(db: Database) {
  const found = await rows<{ key: string }>(
    db,
    `SELECT key FROM media WHERE owner_id IS NULL AND ${UNUSED}`,
  );
  return found.map(({ key }) => key);
}

export async function deleteMedia(db: Database, key: string) {
  await rows(db, 'DELETE FROM media WHERE key = $1', [key]);
}
