// Accents, apostrophes, the Hawaiian ʻokina and invisible characters don't part words.
const SILENT = /[\u0300-\u036f]|['`´‘’ʻʼ′\u00ad\u200b-\u200f\u2060\ufeff]/g;

/** A name's words in plain lower-case letters, however it was typed. */
export const foldWords = (text: string): string[] =>
  text
    .replace(/[^ -~´]+/g, (beyondAscii) => beyondAscii.normalize('NFKD'))
    .toLowerCase()
    .replace(SILENT, '')
    .match(/[a-z0-9]+/g) ?? [];

/** True if one letter added, dropped, changed or swapped makes the two the same. */
export function isSlipFor(typed: string, key: string): boolean {
  if (Math.abs(typed.length - key.length) > 1) return false;
  let at = 0;
  while (at < key.length && typed[at] === key[at]) at++;
  const [left, right] = [typed.slice(at), key.slice(at)];
  return (
    [left.slice(1), left.charAt(1) + left.charAt(0) + left.slice(2)].includes(right) ||
    [left, left.slice(1)].includes(right.slice(1))
  );
}
