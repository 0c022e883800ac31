import { existsSync, readFileSync } from 'node:fs';

const FILE = new URL('../../../../shared/species/species-reference.csv', import.meta.url);

/** The Institute for Bird Populations' list as [name, scientific name, code], or a skipped test. */
export function speciesReference({ skip }) {
  skip(!existsSync(FILE), 'needs ../shared/species/species-reference.csv');
  const [, ...rows] = readFileSync(FILE, 'utf8').trim().split(/\r?\n/);
  return rows.map((row) => row.split(',').slice(0, 3));
}
