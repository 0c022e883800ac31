import { foldWords } from '@nestwick/contract/names';
import { searchSpecies, speciesNamed, type Species } from '@nestwick/contract/species';

/** A listed bird, or only a name that the watcher made up. */
export type Suggestion = Pick<Species, 'name'> & Partial<Species>;

const plain = (text: string) => foldWords(text).join(' ');

/** The recent names while nothing is typed. After that, the ones that match lead. */
export function suggestSpecies(text: string, recent: string[]): Suggestion[] {
  if (!text) return recent.map((name) => speciesNamed(name) ?? { name });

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
