import { lazy } from '../names/lazy';
import { bestMatches, createNameIndex, type Match } from '../names/nameIndex';
import { birdWords, singularsOf } from './birdWords';
import { allSpecies, type Species } from './list';

export const UNKNOWN_BIRD = 'Unknown bird';

const MOST_SUGGESTIONS = 60;
const SHORTEST_SINGULAR = 3;

// On the scale of the name index's fit.
const CODE_FIT = 3;
const SCIENTIFIC_FIT = -2.5;
const BY_FAMILIARITY = [0, 2.5, 3.6];
const RECENT = 6;
const LATER_IN_LIST = -0.0001;

const CODE = /^[A-Z]{4}$/;
const BINOMIAL = /^[A-Z][a-z]+ [a-z]+$/;
// Words that watchers add to a name, as in "female wood duck" or "osprey nest".
const DESCRIPTION =
  /^(nest|nesting|egg|chick|fledgling|baby|juvenile|immature|adult|male|female|pair|of|\d+)s?$/;

function commonNamesOf({ name, aliases }: Species): string[][] {
  const spoken = name.replace(/(-\w{3,})ed\b/, '$1'); // "Red-tail Hawk"
  const others = aliases.filter((alias) => !CODE.test(alias) && !BINOMIAL.test(alias));
  return [...new Set([name, spoken, ...others])].map(birdWords);
}

const scientificNamesOf = ({ scientificName, aliases }: Species) =>
  [scientificName, ...aliases.filter((alias) => BINOMIAL.test(alias))].map(birdWords);

/** The first search builds this. A screen can call it sooner, before the first keystroke. */
export const speciesIndex = lazy(() => ({
  byName: createNameIndex(allSpecies(), commonNamesOf),
  byScientificName: createNameIndex(allSpecies(), scientificNamesOf),
  weights: new Map(
    allSpecies().map((bird, at) => [
      bird,
      (BY_FAMILIARITY[bird.familiarity] ?? 0) + at * LATER_IN_LIST,
    ]),
  ),
}));

function matchesOf(words: string[]): Match<Species>[] {
  const { byName, byScientificName } = speciesIndex();
  const code = words.join('').toUpperCase();
  const singulars = singularsOf(words.join(' ')).filter(
    ({ length }) => length >= SHORTEST_SINGULAR,
  );
  const matches = [
    ...byName(words),
    ...singulars.flatMap((singular) => byName(singular.split(' '))),
    ...byScientificName(words).map((match) => ({ ...match, fit: match.fit + SCIENTIFIC_FIT })),
    ...allSpecies()
      .filter((bird) => bird.code === code || bird.aliases.includes(code))
      .map((item) => ({ item, fit: CODE_FIT, isGuess: false })),
  ];
  const asTyped = matches.filter(({ isGuess }) => !isGuess);
  return asTyped.length > 0 ? asTyped : matches;
}

/** Suggestions for what has been typed so far, with any of the `recent` names ahead. */
export function searchSpecies(text: string, recent: string[] = []): Species[] {
  const { weights } = speciesIndex();
  const words = birdWords(text);
  const matches = matchesOf(words);
  return bestMatches(
    matches.length > 0 ? matches : matchesOf(words.filter((word) => !DESCRIPTION.test(word))),
    (bird) => (weights.get(bird) ?? 0) + (recent.includes(bird.name) ? RECENT : 0),
    MOST_SUGGESTIONS,
  );
}

export const speciesNamed = (name: string): Species | undefined =>
  allSpecies().find((bird) => bird.name === name);
