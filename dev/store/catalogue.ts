import { add } from 'date-fns/add';
import type { Period, Product } from '../../mobile/services/billing';

export const APP_ID = 'com.nestwick.app';
export const MONTHLY = 'nestwick.premium.monthly';
export const YEARLY = 'nestwick.premium.yearly';
export const PRODUCT_IDS = [MONTHLY, YEARLY] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const CATALOGUE: Record<ProductId, Omit<Product, 'productId' | 'eligibleForOffer'>> = {
  [MONTHLY]: {
    price: 3.99,
    currency: 'USD',
    period: { unit: 'month', count: 1 },
    offer: { kind: 'introductory', price: 1.99, period: { unit: 'month', count: 1 }, payments: 1 },
  },
  [YEARLY]: {
    price: 29.99,
    currency: 'USD',
    period: { unit: 'year', count: 1 },
    offer: { kind: 'trial', period: { unit: 'day', count: 7 } },
  },
};

export const timeAfter = (time: number, { unit, count }: Period) =>
  add(time, { [`${unit}s`]: count }).getTime();
