import { DAY_MS } from '@nestwick/contract';
import type { Pool } from 'pg';
import { firstRow, rows } from '../../server/src/database/query';
import type { Context } from '../../server/src/parts';
import { seededRandom } from '../random';
import { SPAMMER, WATCHERS } from './content/watchers';
import { HISTORY_DAYS, planPosts } from './planPosts';
import { seedPosts } from './seedPosts';
import { seedReactions } from './seedReactions';
import { seedReports } from './seedReports';
import { seedWatchers } from './seedWatchers';
import { authSubjectOf, setStage } from './stage';

const ACCOUNTS = [...WATCHERS, SPAMMER];
const SUBJECTS = ACCOUNTS.map(authSubjectOf);

// Apart from the accounts, so that one that a developer deletes stays deleted.
const PROGRESS_TABLE = `
  CREATE SCHEMA IF NOT EXISTS demo;
  CREATE TABLE IF NOT EXISTS demo.seeding (finished boolean NOT NULL)`;

async function populate(context: Context) {
  const random = seededRandom(1);
  const now = context.now().getTime();
  const joinedAt = now - (HISTORY_DAYS + 10) * DAY_MS;
  const stage = await setStage(context, ACCOUNTS, joinedAt);

  await seedWatchers(context, stage, joinedAt);
  const posts = await seedPosts(context, stage, planPosts(random, now));
  await seedReactions(stage, random, posts, now);
  await seedReports(stage, posts, now);
}

/** The accounts take all that they made with them, and the server's clean-up takes the files. */
const undo = (pool: Pool) =>
  rows(
    pool,
    `WITH forgotten AS (DELETE FROM demo.seeding) DELETE FROM profile WHERE auth_subject = ANY($1)`,
    [SUBJECTS],
  );

async function seedUnlessDone(context: Context) {
  const { pool, log } = context;
  await pool.query(PROGRESS_TABLE);
  const earlier = await firstRow<{ finished: boolean }>(pool, 'SELECT finished FROM demo.seeding');
  if (earlier?.finished) return;
  if (earlier) await undo(pool);

  if (await firstRow(pool, 'SELECT FROM profile WHERE auth_subject = ANY($1)', [SUBJECTS])) {
    log.warn('No demo data was added, because a test account is already in use in this database.');
    return;
  }

  await rows(pool, 'INSERT INTO demo.seeding VALUES (false)');
  try {
    await populate(context);
  } catch (error) {
    await undo(pool);
    throw error;
  }
  await rows(pool, 'UPDATE demo.seeding SET finished = true');
}

/**
 * Adds the demo's watchers and posts, once for each database. The server's functions commit as
 * they go, so a run that fails is undone at once, and one that is killed is undone by the next.
 */
export async function seedDemo(context: Context) {
  const lockHolder = await context.pool.connect();
  try {
    await lockHolder.query(`SELECT pg_advisory_lock(hashtext('demo'))`);
    await seedUnlessDone(context);
  } finally {
    // Closing the connection gives up the lock.
    lockHolder.release(true);
  }
}
