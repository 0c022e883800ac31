import { type Database, rows } from '../database/query';

const CHANGES = new Map([
  ['grant-moderator', `role = 'moderator'`],
  ['remove-moderator', `role = 'user'`],
  ['lift-suspension', `status = 'active'`],
]);

const USAGE = `Usage: npm run operator -- <command>

  grant-moderator <id>    Let a watcher use the Moderation screen
  remove-moderator <id>   Take that away
  lift-suspension <id>    Restore a suspended account and its content
  find <name>             Show the ids of the watchers whose names hold this text
  list                    Show all moderators and suspended accounts

DATABASE_URL names the database.`;

const ONE_LINE = `concat_ws('  ', id, rpad(role, 9), rpad(status, 9), to_json(display_name)) AS line`;

interface Command {
  statement: string;
  values: string[];
  whenNone: string | Error;
}

// Changes take an id and never a name, since anyone can take another watcher's name.
export function parseCommand([name = '', ...words]: string[]): Command {
  const argument = words.join(' ').trim();
  const change = CHANGES.get(name);

  if (change && argument) {
    return {
      statement: `UPDATE profile SET ${change} WHERE id::text = lower($1) RETURNING ${ONE_LINE}`,
      values: [argument],
      whenNone: new Error(`No watcher has the id ${argument}. Look it up with "find".`),
    };
  }
  if (name === 'find' && argument) {
    return {
      statement: `SELECT ${ONE_LINE} FROM profile
                  WHERE strpos(name_key, ltrim(name_key($1))) > 0 ORDER BY name_key, created_at`,
      values: [argument],
      whenNone: 'No watcher has such a name.',
    };
  }
  if (name === 'list' && !argument) {
    return {
      statement: `SELECT ${ONE_LINE} FROM profile
                  WHERE role = 'moderator' OR status = 'suspended' ORDER BY role, name_key`,
      values: [],
      whenNone: 'There are no moderators and no suspended accounts.',
    };
  }
  throw new Error(USAGE);
}

/** Resolves with what to print: a line for each account found or changed. */
export async function runCommand(db: Database, { statement, values, whenNone }: Command) {
  const accounts = await rows<{ line: string }>(db, statement, values);
  if (accounts.length > 0) return accounts.map(({ line }) => line).join('\n');
  if (whenNone instanceof Error) throw whenNone;
  return whenNone;
}
