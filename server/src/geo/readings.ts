import { foldWords, isSlipFor } from '@nestwick/contract/names';
import { spellOut, STATE_NAMES } from '@nestwick/contract/places';

/** One way to understand a search: a name, perhaps in certain states. */
export interface Reading {
  name: string[];
  states?: string[];
  /** The state is unfinished or misspelled, as in "portland mai". */
  isStateGuessed?: boolean;
}

const MOST_WORDS = 12;
const LONGEST_STATE_WORDS = 4;
const JOINED_ABBREVIATION = /^(st|ft|mt)(?=[a-z]{3})/;
const COUNTRY = / (usa?|u s( a)?|united states( of america)?)$/;

// What else people write for a state, where that is not simply the start of its name.
const OTHER_FORMS: Record<string, string[]> = {
  FL: ['fla'],
  PA: ['penna'],
  VI: ['usvi', 'virginislands', 'usvirginislands'],
  WV: ['wva'],
  NY: ['newyorkstate'],
  WA: ['washingtonstate'],
  MP: ['cnmi'],
};

export const otherFormsOf = (state: string) => [state.toLowerCase(), ...(OTHER_FORMS[state] ?? [])];

const STATES = Object.entries(STATE_NAMES).map(([code, name]) => ({
  code,
  name: foldWords(name).join(''),
  otherForms: otherFormsOf(code),
}));

/** A search's words without the country that a pasted address ends with. */
export const searchWords = (text: string): string[] =>
  foldWords(foldWords(text.replaceAll('&', ' and ')).join(' ').replace(COUNTRY, ''));

function readState(words: string[]): Omit<Reading, 'name'> | null {
  const typed = words.join('');
  const spelled = spellOut(words).join('');
  const named = STATES.find(
    ({ name, otherForms }) => name === spelled || otherForms.includes(typed),
  );
  if (named) return { states: [named.code] };

  const likely = STATES.filter(({ name }) => name.startsWith(typed) || isSlipFor(typed, name)).map(
    ({ code }) => code,
  );
  return likely.length > 0 ? { states: likely, isStateGuessed: true } : null;
}

/** "port washington" is a whole name, or a port in Washington. A comma settles which. */
function splitsOf(words: string[], wordsAfterComma: number): Reading[] {
  const splits: Reading[] = [{ name: words }];
  for (let count = 1; count <= Math.min(LONGEST_STATE_WORDS, words.length - 1); count++) {
    const state = readState(words.slice(-count));
    if (!state) continue;
    const split = { name: words.slice(0, -count), ...state };
    if (count === wordsAfterComma && !state.isStateGuessed) return [split];
    splits.push(split);
  }
  return splits;
}

/** "st" is Saint, also in "stlouis", or else the start of a name such as Stockton. */
function spellingsOf(name: string[]): string[][] {
  const stillTyping = [...spellOut(name.slice(0, -1)), ...name.slice(-1)];
  const parted = name.join(' ').replace(JOINED_ABBREVIATION, '$1 ').split(' ');
  const spellings = [spellOut(name), stillTyping, spellOut(parted)].map((words) => words.join(' '));
  return [...new Set(spellings)].map((spelling) => spelling.split(' '));
}

const nameWords = (text: string) => searchWords(text).filter((word) => !/^\d+$/.test(word));

export function readingsOf(text: string): Reading[] {
  const words = nameWords(text);
  if (words.length > MOST_WORDS) return [];
  const afterComma = nameWords(text.slice(text.lastIndexOf(',') + 1));
  return splitsOf(words, afterComma.length).flatMap((split) =>
    spellingsOf(split.name).map((name) => ({ ...split, name })),
  );
}
