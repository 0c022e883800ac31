import { foldWords } from '../names/words';

/** A bird name's folded words, in the checklist's spelling. */
export const birdWords = (text: string): string[] =>
  foldWords(text.replace(/&/g, ' and ')).map((word) =>
    word
      .replace('grey', 'gray')
      .replace('colour', 'color')
      .replace('sulfur', 'sulphur')
      .replace('seagull', 'gull')
      .replace('hummer', 'hummingbird'),
  );

/** What a text might be the plural, or the young, of. */
export const singularsOf = (text: string): string[] =>
  [
    text.replace(/s$/, ''),
    text.replace(/(ch|sh|s)es$/, '$1'),
    text.replace(/ies$/, 'y'),
    text.replace(/geese$/, 'goose'),
    text.replace(/mice$/, 'mouse'),
    text.replace(/owlets?$/, 'owl'),
  ].filter((singular) => singular !== text);
