import { add } from 'date-fns/add';
import { sortBy } from 'es-toolkit/array';
import type { Offer, Period, Product } from '@/services/billing';
import { formatCount, formatDay } from '../format';

/** A product in the words that the paywall shows. */
export interface Plan {
  productId: string;
  name: string;
  price: string;
  /** "a year" */
  per: string;
  /** "Equals $2.50 a month", for a plan longer than that. */
  monthlyCost: string | null;
  savingPercent: number;
  offer: string | null;
  /** What is charged, and when. */
  charge: string;
  action: string;
}

const MONTHS = { day: 12 / 365, week: 12 / 52, month: 1, year: 12 };
const NAMES = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };

const monthsIn = ({ unit, count }: Period) => MONTHS[unit] * count;
const perMonth = ({ price, period }: Product) => price / monthsIn(period);
const lengthOf = ({ unit, count }: Period) => formatCount(count, unit);
const per = (period: Period) =>
  period.count === 1 ? `a ${period.unit}` : `every ${lengthOf(period)}`;

const formatPrice = (amount: number, currency: string) =>
  amount.toLocaleString('en-US', { style: 'currency', currency });

function offerEnd(offer: Offer, now: Date) {
  const count = offer.period.count * (offer.kind === 'trial' ? 1 : offer.payments);
  return formatDay(add(now, { [`${offer.period.unit}s`]: count }).toISOString());
}

function termsOf(product: Product, now: Date): Pick<Plan, 'offer' | 'charge' | 'action'> {
  const { offer, currency, period } = product;
  const price = formatPrice(product.price, currency);
  const regular = `${price} ${per(period)}`;
  if (!offer || !product.eligibleForOffer) {
    return { offer: null, charge: `${regular}, starting today.`, action: 'Subscribe' };
  }
  if (offer.kind === 'trial') {
    return {
      offer: `${lengthOf(offer.period)} free`,
      charge: `Free until ${offerEnd(offer, now)}, then ${regular}.`,
      action: 'Start free trial',
    };
  }

  const whole = { ...offer.period, count: offer.period.count * offer.payments };
  const payment = formatPrice(offer.price, currency);
  const reduced = offer.payments > 1 ? `${payment} ${per(offer.period)}` : payment;
  return {
    offer: `${reduced} for the first ${whole.count === 1 ? whole.unit : lengthOf(whole)}`,
    charge: `${reduced} until ${offerEnd(offer, now)}, then ${regular}.`,
    action: 'Subscribe',
  };
}

/** The best value comes first. A saving is rounded down, so that it is never overstated. */
export function plansOf(products: Product[], now: Date): Plan[] {
  const dearest = Math.max(...products.map(perMonth));
  return sortBy(products, [perMonth]).map((product) => {
    const { productId, period, currency } = product;
    return {
      productId,
      name: period.count === 1 ? NAMES[period.unit] : `${period.count}-${period.unit}`,
      price: formatPrice(product.price, currency),
      per: per(period),
      monthlyCost:
        monthsIn(period) > 1 ? `Equals ${formatPrice(perMonth(product), currency)} a month` : null,
      savingPercent: Math.floor(Math.round((1 - perMonth(product) / dearest) * 1e6) / 1e4),
      ...termsOf(product, now),
    };
  });
}
