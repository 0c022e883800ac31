import { useQuery } from '@tanstack/react-query';
import { EMPTY_STORE_ACCOUNT, STORE_ACCOUNT_QUERY } from '@/lib/premium/storeAccount';

export const useStoreAccount = () => useQuery(STORE_ACCOUNT_QUERY).data ?? EMPTY_STORE_ACCOUNT;
