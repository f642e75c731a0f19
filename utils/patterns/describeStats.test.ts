import { i18n } from '@/locales/i18n';
import { buildCashierStats } from '@/testing/cashierStats';

import { describeContext, describeCounts, formatRateRatio } from './describeStats';

it.each([
  [1.99, '1.9×'],
  [2, '2.0×'],
  [0, '0.0×'],
])('formats a ratio of %d as %s', (rateRatio, expected) => {
  expect(formatRateRatio(rateRatio)).toBe(expected);
});

it('names the flagged transactions when one has several alerts', () => {
  const stats = buildCashierStats({ alert_count: 10, flagged_transaction_count: 1, transaction_count: 1452 });

  expect(describeCounts(i18n.t, stats, 'void')).toBe('10 voids in 1 of 1,452 transactions · $388.12');
});

it('lists the amount of each currency, and omits an amount of 0', () => {
  const amounts = [
    { currency: 'CAD', amount_cents: 0 },
    { currency: 'JPY', amount_cents: 1200 },
    { currency: 'USD', amount_cents: 150 },
  ];

  expect(describeCounts(i18n.t, buildCashierStats({ amounts }), undefined)).toBe(
    '14 alerts in 452 transactions · ¥1,200 · $1.50',
  );
});

it.each([
  ['unusually_high', 3.11, '14 voids in 30 days, 3.1× other cashiers'],
  ['typical', 1.2, '14 voids in 30 days, 1.2× other cashiers'],
  ['typical', 2.5, '14 voids in 30 days, 2.5× other cashiers · Could be chance'],
  ['typical', null, '14 voids in 30 days · None for other cashiers'],
  ['too_few_transactions', null, '14 voids in 30 days · Too few transactions to compare'],
  ['no_other_cashiers', null, '14 voids in 30 days · No other cashier to compare'],
] as const)('describes assessment %s with ratio %s', (assessment, rateRatio, expected) => {
  expect(describeContext(i18n.t, buildCashierStats({ assessment, rate_ratio: rateRatio }), 'void')).toBe(expected);
});

it('describes a cashier with no transactions in the period', () => {
  expect(describeContext(i18n.t, undefined, 'refund')).toBe('0 refunds in 30 days');
});
