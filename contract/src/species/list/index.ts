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
  /** From 0 to 2: how many watchers meet it, which decides what "robin" or "hawk" suggests. */
  familiarity: number;
}

// A row is name|scientific name|code|aliases…, after a * for each point of familiarity.
const TABLES = [
  WATERFOWL_TO_HUMMINGBIRDS,
  RAILS_TO_SEABIRDS,
  HERONS_TO_PARROTS,
  FLYCATCHERS_TO_PIPITS,
  FINCHES_TO_TANAGERS,
];

function readRow(row: string): Species {
  const [name = '', scientificName = '', code = '', ...aliases] = row
    .replace(/^\*+/, '')
    .split('|');
  return { name, scientificName, code, aliases, familiarity: row.lastIndexOf('*') + 1 };
}

/** The birds that occur regularly in the US, by their 2024 AOS names. Model-labelled. */
export const allSpecies = lazy(() => TABLES.join('').split('\n').filter(Boolean).map(readRow));
