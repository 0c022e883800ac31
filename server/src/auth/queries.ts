import { type Database, firstRow, onlyRow, rows } from '../database/query';
import type { Viewer } from './viewer';

export async function findOrCreateAccount(db: Database, authSubject: string, now: Date) {
  const account = await onlyRow<{ id: string }>(
    db,
    `INSERT INTO profile (auth_subject, created_at) VALUES ($1, $2)
     ON CONFLICT (auth_subject) DO UPDATE SET created_at = profile.created_at
     RETURNING id`,
    [authSubject, now],
  );
  return account.id;
}

/** False if an earlier sign-in has used it. */
export async function spendNonce(db: Database, nonceHash: Buffer, keepUntil: Date) {
  const spent = await rows(
    db,
    `INSERT INTO spent_nonce (nonce_hash, keep_until) VALUES ($1, $2)
     ON CONFLICT DO NOTHING RETURNING true`,
    [nonceHash, keepUntil],
  );
  return spent.length > 0;
}

export const insertSession = (db: Database, tokenHash: Buffer, profileId: string, until: Date) =>
  rows(db, 'INSERT INTO session (token_hash, profile_id, expires_at) VALUES ($1, $2, $3)', [
    tokenHash,
    profileId,
    until,
  ]);

export const findSession = (db: Database, tokenHash: Buffer, now: Date) =>
  firstRow<Omit<Viewer, 'tokenHash'> & { expiresAt: Date }>(
    db,
    `SELECT p.id, p.display_name IS NOT NULL AS onboarded, p.role, p.status,
       is_premium(p.premium_until, $2) AS "isPremium", s.expires_at AS "expiresAt"
     FROM session s JOIN profile p ON p.id = s.profile_id
     WHERE s.token_hash = $1 AND s.expires_at > $2`,
    [tokenHash, now],
  );

export const extendSession = (db: Database, tokenHash: Buffer, until: Date) =>
  rows(db, 'UPDATE session SET expires_at = $2 WHERE token_hash = $1', [tokenHash, until]);

/** A push token that another of the watcher's devices registered stays. */
export const deleteSession = (db: Database, { id, tokenHash }: Viewer) =>
  rows(
    db,
    `WITH ended AS (DELETE FROM session WHERE token_hash = $2)
     UPDATE profile SET push_token = NULL, push_session = NULL, push_opt_in = false
     WHERE id = $1 AND coalesce(push_session = $2, true)`,
    [id, tokenHash],
  );

export const deleteExpired = (db: Database, now: Date) =>
  rows(
    db,
    `WITH nonces AS (DELETE FROM spent_nonce WHERE keep_until <= $1),
       ended AS (DELETE FROM session WHERE expires_at <= $1 RETURNING profile_id, token_hash)
     UPDATE profile SET push_token = NULL, push_session = NULL, push_opt_in = false
     FROM ended WHERE id = ended.profile_id AND push_session = ended.token_hash`,
    [now],
  );
