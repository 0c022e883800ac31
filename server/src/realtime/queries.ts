import { type Database, firstRow, rows } from '../database/query';

/** No row if the recipient is suspended or has muted the actor. */
export const findRecipient = (db: Database, recipientId: string, actorId: string | null) =>
  firstRow<{ pushToken: string | null; actorName: string | null }>(
    db,
    `SELECT CASE WHEN push_opt_in THEN push_token END AS "pushToken",
       (SELECT display_name FROM profile WHERE id = $2) AS "actorName"
     FROM profile
     WHERE id = $1 AND status = 'active'
       AND NOT EXISTS (SELECT FROM mute WHERE user_id = $1 AND muted_id = $2)`,
    [recipientId, actorId],
  );

/** Those of the sessions, named by their hashes in hex, that may no longer hold a socket. */
export async function findEndedSessions(db: Database, sessions: string[], now: Date) {
  const ended = await rows<{ hex: string }>(
    db,
    `SELECT hex FROM unnest($1::text[]) hex
     WHERE NOT EXISTS (
       SELECT FROM session s JOIN profile p ON p.id = s.profile_id
       WHERE s.token_hash = decode(hex, 'hex') AND s.expires_at > $2 AND p.status = 'active')`,
    [sessions, now],
  );
  return new Set(ended.map(({ hex }) => hex));
}
