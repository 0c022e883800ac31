import { foldWords, spellOut, STATE_NAMES } from '@nestwick/contract/places';

/** One way to understand a search: a name, perhaps in certain states. */
export interface Reading {
  name: string[];
  states?: string[];
  /** The state was only begun, as in "portland mai". */
  isStateUnfinished?: boolean;
}

const LONGEST_STATE_WORDS = 4;
const COUNTRY = / (usa?|u s( a)?|united states( of america)?)$/;

// The older abbreviations that are not simply the start of the state's name.
const SHORT_FORMS: Record<string, string[]> = {
  FL: ['fla'],
  PA: ['penna'],
  VI: ['usvi', 'virginislands', 'usvirginislands'],
  WV: ['wva'],
  MP: ['cnmi'],
};

export const shortFormsOf = (state: string) => [state.toLowerCase(), ...(SHORT_FORMS[state] ?? [])];

const STATES = Object.entries(STATE_NAMES).map(([code, name]) => ({
  code,
  name: foldWords(name).join(''),
  shortForms: shortFormsOf(code),
}));

/** A search's words without the country that a pasted address ends with. */
export const searchWords = (text: string): string[] =>
  foldWords(foldWords(text.replaceAll('&', ' and ')).join(' ').replace(COUNTRY, ''));

function readState(words: string[]): Omit<Reading, 'name'> | null {
  const typed = words.join('');
  const spelled = spellOut(words).join('');
  const named = STATES.find(
    ({ name, shortForms }) => name === spelled || shortForms.includes(typed),
  );
  if (named) return { states: [named.code] };

  const begun = STATES.filter(({ name }) => name.startsWith(typed)).map(({ code }) => code);
  return begun.length > 0 ? { states: begun, isStateUnfinished: true } : null;
}

/** "port washington" is a town's whole name, or a port in Washington; "st" is Saint, or a start. */
export function readingsOf(words: string[]): Reading[] {
  const readings: Reading[] = [{ name: words }];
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
