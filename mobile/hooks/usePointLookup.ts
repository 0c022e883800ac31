import type { Point } from '@nestwick/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { formatPoint } from '@/lib/format';
import { useIsSettled } from './useIsSettled';

const SETTLE_MS = 150;

/** The server's answer for this very point once it holds still. Never the one for the point before. */
export function usePointLookup<Answer>(
  name: string,
  point: Point | null,
  lookUp: (point: Point, signal: AbortSignal) => Promise<Answer>,
): Answer | undefined {
  const key = point ? formatPoint(point) : '';
  return useQuery({
    queryKey: ['geo', name, key],
    queryFn: point ? ({ signal }) => lookUp(point, signal) : skipToken,
    enabled: useIsSettled(key, SETTLE_MS),
    staleTime: Infinity,
  }).data;
}
