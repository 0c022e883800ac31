import { plansOf } from '@/lib/premium/plans';
import { standingOf } from '@/lib/premium/standing';

const TODAY = new Date(2027, 0, 31, 12);
const MONTH = { unit: 'month', count: 1 };
const YEAR = { unit: 'year', count: 1 };

const product = (fields) => ({
  productId: 'monthly',
  price: 5,
  currency: 'USD',
  period: MONTH,
  offer: null,
  eligibleForOffer: true,
  ...fields,
});

test.each([
  [{}, '$5.00 a month, starting today.'],
  [
    { currency: 'JPY', price: 1500, period: { unit: 'month', count: 3 } },
    '¥1,500 every 3 months, starting today.',
  ],
  [
    { offer: { kind: 'trial', period: { unit: 'week', count: 2 } } },
    'Free until Feb 14, 2027, then $5.00 a month.',
  ],
  [
    { offer: { kind: 'trial', period: MONTH }, eligibleForOffer: false },
    '$5.00 a month, starting today.',
  ],
  [
    { offer: { kind: 'introductory', price: 1, period: MONTH, payments: 1 } },
    '$1.00 until Feb 28, 2027, then $5.00 a month.',
  ],
  [
    { offer: { kind: 'introductory', price: 1, period: MONTH, payments: 3 } },
    '$1.00 a month until Apr 30, 2027, then $5.00 a month.',
  ],
])('what is charged, and when, comes from product data (%#)', (fields, charge) => {
  expect(plansOf([product(fields)], TODAY)[0].charge).toBe(charge);
});

test.each([
  [48, 20],
  [48.01, 19],
  [60, 0],
])('a year at $%d against $5 a month saves %d percent', (price, savingPercent) => {
  const plans = plansOf(
    [product({}), product({ productId: 'yearly', price, period: YEAR })],
    TODAY,
  );
  expect(Object.fromEntries(plans.map((plan) => [plan.name, plan.savingPercent]))).toEqual({
    Yearly: savingPercent,
    Monthly: 0,
  });
});

const noon = (day) => new Date(2027, 2, day, 12).toISOString();

test.each([
  [{ state: 'trial' }, 'Free trial: Trial ends on Mar 1, 2027'],
  [{ state: 'trial', autoRenew: false }, 'Canceled: Ends on Mar 1, 2027'],
  [{ state: 'active' }, 'Active: Renews on Mar 1, 2027'],
  [
    { state: 'active', paymentProblem: true, graceUntil: noon(17) },
    'Payment problem: Premium stays on until Mar 17, 2027',
  ],
  [
    { state: 'expired', paymentProblem: true, graceUntil: noon(17) },
    'Payment problem: Premium is on hold',
  ],
  [{ state: 'expired', pausedUntil: noon(29) }, 'Paused: Resumes on Mar 29, 2027'],
  [{ state: 'expired' }, 'Expired: Expired on Mar 1, 2027'],
  [{ state: 'revoked' }, 'Refunded: Premium ended with your refund'],
])('a subscription’s state reads in plain words (%#)', (fields, words) => {
  const { badge, headline } = standingOf({
    store: 'google',
    expiresAt: noon(1),
    autoRenew: true,
    ...fields,
  });
  expect(`${badge}: ${headline}`).toBe(words);
});
