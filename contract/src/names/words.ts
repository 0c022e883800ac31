// Accents, apostrophes, the Hawaiian ʻokina and invisible characters don't part words.
const SILENT = /[\u0300-\u036f]|['`‘’ʻʼ′\u00ad\u200b-\u200f\u2060\ufeff]/g;

/** A name's words in plain lower-case letters, however it was typed. */
export const foldWords = (text: string): string[] =>
  text
    .replace(/´/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(SILENT, '')
    .match(/[a-z0-9]+/g) ?? [];
