import { foldWords, isSlipFor, spellOut, STATE_NAMES } from '@nestwick/contract/places';

/** One way to understand a search: a name, perhaps in certain states. */
export interface Reading {
  name: string[];
  states?: string[];
  /** The state is unfinished or misspelled, as in "portland mai". */
  isStateGuessed?: boolean;
}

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

/** "port washington" is a town's whole name, or a port in Washington; "st" is Saint, or a start. */
export function readingsOf(words: string[]): Reading[] {
  const readings: Reading[] = [{ name: words }];
  const parted = words.join(' ').replace(JOINED_ABBREVIATION, '$1 ').split(' ');
  if (parted.length > words.length) readings.push({ name: parted });
  for (let count = 1; count <= Math.min(LONGEST_STATE_WORDS, words.length - 1); count++) {
    const state = readState(words.slice(-count));
    if (state) readings.push({ name: words.slice(0, -count), ...state });
  }

  return readings.flatMap((reading) => {
    const finished = spellOut(reading.name);
    const stillTyping = [...spellOut(reading.name.slice(0, -1)), ...reading.name.slice(-1)];
    const names = finished.join() === stillTyping.join() ? [finished] : [finished, stillTyping];
    return names.map((name) => ({ ...reading, name }));
  });
}
