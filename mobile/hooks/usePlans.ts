import { useQuery } from '@tanstack/react-query';
import { plansOf } from '@/lib/premium/plans';
import { PRODUCTS_QUERY } from '@/lib/premium/storeAccount';

export const usePlans = () =>
  useQuery({ ...PRODUCTS_QUERY, select: (products) => plansOf(products, new Date()) });
