import { useEffect, useState } from 'react';

/** False from when `value` changes until it has held still for `waitMs`. */
export function useIsSettled(value: string, waitMs: number, before = value): boolean {
  const [settled, setSettled] = useState(before);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), waitMs);
    return () => clearTimeout(timer);
  }, [value, waitMs]);
  return settled === value;
}

/** False for the first `waitMs` after mounting. */
export const useHasWaited = (waitMs: number) => useIsSettled('mounted', waitMs, 'absent');
