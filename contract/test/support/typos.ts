import fc from 'fast-check';

const slips = fc.constantFrom(
  (rest) => rest.slice(1),
  (rest, letter) => letter + rest,
  (rest, letter) => letter + rest.slice(1),
  (rest) => rest.charAt(1) + rest.charAt(0) + rest.slice(2),
);

/** Functions that drop, add, change or swap one letter of a text. */
export const typos = fc
  .tuple(slips, fc.nat(), fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'))
  .map(([slip, place, letter]) => (text) => {
    const at = place % text.length;
    return text.slice(0, at) + slip(text.slice(at), letter);
  });
