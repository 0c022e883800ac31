import { useQuery } from '@tanstack/react-query';
import { BONDS_QUERY } from '@/lib/social/bonds';
import { useIsSuspended } from './useIsSuspended';

export const useBonds = () => useQuery({ ...BONDS_QUERY, enabled: !useIsSuspended() });

export function useIncomingCount() {
  const { data } = useBonds();
  return useIsSuspended() ? 0 : (data?.incoming.length ?? 0);
}
