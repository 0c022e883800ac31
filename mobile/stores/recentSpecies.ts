import { UNKNOWN_BIRD } from '@nestwick/contract/species';
import { uniqBy } from 'es-toolkit/array';
import { accountStore } from '@/lib/storage/accountStore';

const MOST_KEPT = 20;

/** The latest first. */
export const useRecentSpecies = accountStore('recentSpecies', { names: [] as string[] });

export function rememberSpecies(name: string) {
  // It is always on offer anyway.
  if (name === UNKNOWN_BIRD) return;
  useRecentSpecies.setState(({ names }) => ({
    names: uniqBy([name, ...names], (each) => each.toLowerCase()).slice(0, MOST_KEPT),
  }));
}
