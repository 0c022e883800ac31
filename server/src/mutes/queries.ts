import { type Database, onlyRow, rows } from '../database/query';
import type { PublicProfileRow } from '../me/publicProfile';

export interface MuteRow {
  createdAt: Date;
  profile: PublicProfileRow;
}

export const selectMutes = (db: Database, userId: string, beforeSeq: number, count: number) =>
  rows<MuteRow & { seq: number }>(
    db,
    `SELECT m.seq, m.created_at AS "createdAt", public_profile(p) AS profile
     FROM mute m JOIN profile p ON p.id = m.muted_id
     WHERE m.user_id = $1 AND m.seq < $2 AND p.status = 'active'
     ORDER BY m.seq DESC LIMIT $3`,
    [userId, beforeSeq, count],
  );

export const insertMute = (db: Database, userId: string, mutedId: string, now: Date) =>
  onlyRow<{ createdAt: Date }>(
    db,
    `INSERT INTO mute (user_id, muted_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, muted_id) DO UPDATE SET created_at = mute.created_at
     RETURNING created_at AS "createdAt"`,
    [userId, mutedId, now],
  );

export const deleteMute = (db: Database, userId: string, mutedId: string) =>
  rows(db, 'DELETE FROM mute WHERE user_id = $1 AND muted_id = $2', [userId, mutedId]);
