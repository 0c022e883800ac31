/** Where `text` is, or would go, in a sorted list. */
function positionOf(sorted: string[], text: string): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] ?? '') < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

export type Range = [start: number, end: number];

function rangeFrom(sorted: string[], text: string, afterLast: string): Range {
  const start = positionOf(sorted, text);
  return [start, sorted[start]?.startsWith(text) ? positionOf(sorted, text + afterLast) : start];
}

export const rangeStartingWith = (sorted: string[], text: string) =>
  rangeFrom(sorted, text, '\x7f');
export const rangeEqualTo = (sorted: string[], text: string) => rangeFrom(sorted, text, '\0');

/** Each letter that follows `prefix` somewhere in a sorted list. */
export function lettersAfter(sorted: string[], prefix: string): string[] {
  const letters: string[] = [];
  let next = sorted[positionOf(sorted, `${prefix}\0`)];
  while (next?.startsWith(prefix)) {
    const letter = next.charAt(prefix.length);
    letters.push(letter);
    next = sorted[positionOf(sorted, `${prefix}${letter}\x7f`)];
  }
  return letters;
}
