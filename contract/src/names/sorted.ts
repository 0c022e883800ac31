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

export function startingWith(sorted: string[], prefix: string): string[] {
  const first = positionOf(sorted, prefix);
  if (!sorted[first]?.startsWith(prefix)) return [];
  return sorted.slice(first, positionOf(sorted, `${prefix}\uffff`));
}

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
