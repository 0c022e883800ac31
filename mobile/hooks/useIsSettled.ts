import { useEffect, useState } from 'react';

/** False from when `value` changes until it has held still for `waitMs`. */
export function useIsSettled(value: string, waitMs: number): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), waitMs);
    return () => clearTimeout(timer);
  }, [value, waitMs]);
  return settled === value;
}
