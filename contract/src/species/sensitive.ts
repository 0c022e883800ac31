import { lazy } from '../names/lazy';
import { isSlipFor } from '../names/words';
import { STATE_NAMES } from '../places/states';
import { mayLieIn } from '../places/supportedArea';
import type { Point } from '../schemas/common';
import { birdWords, singularsOf } from './birdWords';
import { allSpecies } from './list';
import { SENSITIVE_BIRDS, type SensitiveBird } from './sensitiveList';

// A shorter name lies inside, or one slip from, too many ordinary words.
const SHORTEST_INEXACT = 6;
const LONGEST_NAME_WORDS = 6;

const keyOf = (name: string) => birdWords(name).join('');

const known = lazy(() => {
  const sensitive: (SensitiveBird & { keys: string[]; longKeys: string[] })[] = [];
  const others = new Set<string>();
  for (const { name, scientificName, code, aliases } of allSpecies()) {
    const bird = SENSITIVE_BIRDS.find((listed) => listed.name === name);
    const names = [name, scientificName, code, ...aliases, ...(bird?.nicknames ?? [])].map(keyOf);
    const withGenusInitial = keyOf(scientificName.replace(/\B\w+/, ''));
    const keys = [...names, withGenusInitial];
    const longKeys = names.filter(({ length }) => length >= SHORTEST_INEXACT);
    if (bird) sensitive.push({ ...bird, keys, longKeys });
    else keys.forEach((key) => others.add(key));
  }
  return { sensitive, others };
});

/** The sensitive birds that a run of words names: none if it is another bird, null if no bird. */
function readRun(words: string[]): SensitiveBird[] | null {
  const { sensitive, others } = known();
  const forms = [words.join(''), ...singularsOf(words.join(''))];
  const exact = sensitive.filter(({ keys }) => forms.some((form) => keys.includes(form)));
  if (exact.length > 0 || forms.some((form) => others.has(form))) return exact;

  const isMeant = (key: string) =>
    forms.some((form) => isSlipFor(form, key) || (words.length === 1 && form.includes(key)));
  const inexact = sensitive.filter(({ longKeys }) => longKeys.some(isMeant));
  return inexact.length > 0 ? inexact : null;
}

/** Reads the longest name at each word, so that a Pacific Loon is not the "loon" of the list. */
function sensitiveBirdsIn(text: string): SensitiveBird[] {
  const words = birdWords(text);
  const found: SensitiveBird[] = [];
  let readUpTo = 0;
  for (let start = 0; start < words.length; start++) {
    const farthest = Math.min(words.length, start + LONGEST_NAME_WORDS);
    for (let end = farthest; end > Math.max(start, readUpTo); end--) {
      const birds = readRun(words.slice(start, end));
      if (!birds) continue;
      found.push(...birds);
      readUpTo = end;
    }
  }
  return found;
}

/** Why a post of this bird, here, can be public only as approximate. Null if it can be exact. */
export function sensitiveReason(species: string, point: Point): string | null {
  // An index lists a bird as "Owl, Great Gray" or "Owl (Great Gray)".
  const wordings = new Set([
    species,
    species
      .split(/[,(:]| [-–—] /)
      .reverse()
      .join(' '),
  ]);

  for (const { name, states } of [...wordings].flatMap(sensitiveBirdsIn)) {
    const state = states?.find((listed) => mayLieIn(listed, point));
    if (states && !state) continue;
    const where = state ? ` in ${STATE_NAMES[state]}` : '';
    return `${name} is a sensitive species${where}, so a public post shows only its approximate location.`;
  }
  return null;
}
