import type { Locality, Point } from '@nestwick/contract';
import { getLocality } from '@/services/api/geo';
import { usePointLookup } from './usePointLookup';

const UNKNOWN: Locality = { city: null, state: null };

/** Blank while the point moves or is being looked up, and if that fails. */
export const useLocality = (point: Point | null): Locality =>
  usePointLookup('locality', point, getLocality) ?? UNKNOWN;
