import type { Bond } from '@nestwick/contract';
import { type Database, firstRow, onlyRow, rows } from '../database/query';
import type { PublicProfileRow } from '../me/publicProfile';

export type BondRow = Pick<Bond, 'id' | 'requesterId' | 'addresseeId' | 'state'> & {
  createdAt: Date;
  respondedAt: Date | null;
  profile: PublicProfileRow;
  otherIsActive: boolean;
};

const BONDS_OF_VIEWER = `
  SELECT b.id, b.requester_id AS "requesterId", b.addressee_id AS "addresseeId", b.state,
    b.created_at AS "createdAt", b.responded_at AS "respondedAt",
    public_profile(other) AS profile, other.status = 'active' AS "otherIsActive"
  FROM bond b
  JOIN profile other
    ON other.id = CASE WHEN b.requester_id = $1 THEN b.addressee_id ELSE b.requester_id END
  WHERE $1 IN (b.requester_id, b.addressee_id)`;

export const selectLiveBonds = (db: Database, viewerId: string) =>
  rows<BondRow>(
    db,
    `${BONDS_OF_VIEWER} AND b.state IN ('pending', 'accepted') AND other.status = 'active'
     ORDER BY CASE WHEN b.state = 'pending' THEN b.created_at END DESC, other.name_key, b.id`,
    [viewerId],
  );

export const lockBond = (db: Database, viewerId: string, bondId: string) =>
  firstRow<BondRow>(db, `${BONDS_OF_VIEWER} AND b.id = $2 FOR UPDATE OF b`, [viewerId, bondId]);

/** Gives the id of the pair's live bond, which is `id` only if there was none before. */
export const insertRequest = (
  db: Database,
  request: Pick<BondRow, 'id' | 'requesterId' | 'addresseeId' | 'createdAt'>,
) =>
  onlyRow<{ id: string }>(
    db,
    `INSERT INTO bond (id, requester_id, addressee_id, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
       WHERE state IN ('pending', 'accepted')
       DO UPDATE SET state = bond.state
     RETURNING id`,
    [request.id, request.requesterId, request.addresseeId, request.createdAt],
  );

export const findLastDecline = (db: Database, requesterId: string, addresseeId: string) =>
  firstRow<{ declinedAt: Date }>(
    db,
    `SELECT coalesce(responded_at, created_at) AS "declinedAt" FROM bond
     WHERE requester_id = $1 AND addressee_id = $2 AND state = 'declined'
     ORDER BY 1 DESC LIMIT 1`,
    [requesterId, addresseeId],
  );

export const updateBond = (db: Database, { id, state, respondedAt }: BondRow) =>
  rows(db, 'UPDATE bond SET state = $2, responded_at = $3 WHERE id = $1', [id, state, respondedAt]);
