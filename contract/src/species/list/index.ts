import { lazy } from '../../names/lazy';
import { FINCHES_TO_TANAGERS } from './finchesToTanagers';
import { FLYCATCHERS_TO_PIPITS } from './flycatchersToPipits';
import { HERONS_TO_PARROTS } from './heronsToParrots';
import { RAILS_TO_SEABIRDS } from './railsToSeabirds';
import { WATERFOWL_TO_HUMMINGBIRDS } from './waterfowlToHummingbirds';

export interface Species {
  name: string;
  scientificName: string;
  /** The four-letter banding code. */
  code: string;
  /** Former, local and newer names, scientific names and codes. */
  aliases: string[];
  /** One that many watchers meet, and so the likely meaning of "robin" or "hawk". */
  isFamiliar: boolean;
}

// A row is name|scientific name|code|aliases…, and starts with * for a familiar bird.
const TABLES = [
  WATERFOWL_TO_HUMMINGBIRDS,
  RAILS_TO_SEABIRDS,
  HERONS_TO_PARROTS,
  FLYCATCHERS_TO_PIPITS,
  FINCHES_TO_TANAGERS,
];

function readRow(row: string): Species {
  const [name = '', scientificName = '', code = '', ...aliases] = row.replace('*', '').split('|');
  return { name, scientificName, code, aliases, isFamiliar: row.startsWith('*') };
}

/** The birds that occur regularly in the US, by their 2024 AOS names. Model-labelled. */
export const allSpecies = lazy(() => TABLES.join('').split('\n').filter(Boolean).map(readRow));
