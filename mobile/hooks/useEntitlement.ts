import { useQuery } from '@tanstack/react-query';
import { ENTITLEMENT_QUERY } from '@/lib/premium/entitlement';

export const useEntitlement = () => useQuery(ENTITLEMENT_QUERY);
