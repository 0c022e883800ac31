import type { Point } from '@nestwick/contract';
import { useMemo } from 'react';
import { guessTimeZone } from '@/lib/places/guessTimeZone';
import { getTimeZone } from '@/services/api/geo';
import { usePointLookup } from './usePointLookup';

/** The device's guess at once, then the server's exact answer. */
export function useTimeZone({ lat, lng }: Point): string {
  const guess = useMemo(() => guessTimeZone({ lat, lng }), [lat, lng]);
  return usePointLookup('timeZone', { lat, lng }, getTimeZone)?.timeZone ?? guess;
}
