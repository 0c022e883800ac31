const lengths = new WeakMap<object, number>();

/** Characters that a value takes when stored. Cached data is immutable, so each is measured once. */
export function storedLength(value: object): number {
  const length = lengths.get(value) ?? JSON.stringify(value).length;
  lengths.set(value, length);
  return length;
}
