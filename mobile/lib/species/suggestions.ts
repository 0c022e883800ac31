import { foldWords } from '@nestwick/contract/names';
import { allSpecies, searchSpecies, speciesNamed, type Species } from '@nestwick/contract/species';
import { sortBy } from 'es-toolkit/array';

/** A listed bird, or only a name that the watcher made up. */
export type Suggestion = Pick<Species, 'name'> & Partial<Species>;

const plain = (text: string) => foldWords(text).join(' ');

/** Before any typing, the recent names and then the best-known birds. After it, what matches. */
export function suggestSpecies(text: string, recent: string[]): Suggestion[] {
  if (!text) {
    const bestKnown = allSpecies().filter(
      ({ name, familiarity }) => familiarity > 1 && !recent.includes(name),
    );
    return [
      ...recent.map((name) => speciesNamed(name) ?? { name }),
      ...sortBy(bestKnown, ['name']),
    ];
  }

  const typed = plain(text) || text;
  const madeUp = recent.filter(
    (name) => !speciesNamed(name) && (plain(name) || name).startsWith(typed),
  );
  return [...madeUp.map((name) => ({ name })), ...searchSpecies(text, recent)];
}

// A question mark is kept, since "Merlin?" says something that "Merlin" does not.
const spelling = (text: string) => text.toLowerCase().replace(/[-'’ ]/g, '');

/** The suggestion whose name has been typed in full. */
export const typedInFull = (text: string, suggestions: Suggestion[]) =>
  suggestions.find(({ name }) => spelling(name) === spelling(text));
