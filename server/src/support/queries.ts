import type { SupportMessage } from '@nestwick/contract';
import { type Database, rows } from '../database/query';

export interface WaitingMessage {
  id: string;
  senderId: string;
  senderName: string | null;
  senderStatus: string;
  message: string;
  replyTo: string | null;
  createdAt: Date;
  attempts: number;
}

export const insertMessage = (db: Database, senderId: string, sent: SupportMessage, now: Date) =>
  rows(
    db,
    `INSERT INTO support_message (sender_id, message, reply_to, created_at, next_attempt_at)
     SELECT id, $2, nullif($3, ''), $4, $4 FROM profile WHERE id = $1 FOR KEY SHARE`,
    [senderId, sent.message, sent.replyTo, now],
  );

export const selectDueMessages = (db: Database, now: Date, count: number) =>
  rows<WaitingMessage>(
    db,
    `SELECT m.id, p.id AS "senderId", p.display_name AS "senderName", p.status AS "senderStatus",
       m.message, m.reply_to AS "replyTo", m.created_at AS "createdAt", m.attempts
     FROM support_message m JOIN profile p ON p.id = m.sender_id
     WHERE m.sent_at IS NULL AND m.next_attempt_at <= $1
     ORDER BY m.next_attempt_at LIMIT $2`,
    [now, count],
  );

export const markSent = (db: Database, id: string, now: Date) =>
  rows(db, 'UPDATE support_message SET sent_at = $2 WHERE id = $1', [id, now]);

export const postpone = (db: Database, id: string, until: Date) =>
  rows(
    db,
    'UPDATE support_message SET attempts = attempts + 1, next_attempt_at = $2 WHERE id = $1',
    [id, until],
  );
