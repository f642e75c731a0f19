import { formatAmount, formatMills } from './money';

it.each([
  [4320, 'USD', '$43.20'],
  [0, 'USD', '$0.00'],
  [-179, 'USD', '-$1.79'],
  [-16_846_960, 'GBP', '-£168,469.60'],
  [1590, 'JPY', '¥1,590'],
  [1590, 'KWD', 'KWD\u00a01.590'],
  [159_000, 'HUF', 'HUF\u00a01,590.00'],
])('formats %d minor units of %s as %s', (amountCents, currency, expected) => {
  expect(formatAmount(amountCents, currency)).toBe(expected);
});

it('formats a fuel price in mills with a third decimal', () => {
  expect(formatMills(3499, 'USD')).toBe('$3.499');
});
