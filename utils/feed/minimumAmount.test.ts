import { buildStore } from '@/testing/builders';

import { formatMinimumAmount, listCurrencies } from './minimumAmount';

it.each([
  [['USD'], '$20+'],
  [['JPY'], '¥2,000+'],
  [['USD', 'CAD'], '20+'],
  [['USD', 'JPY'], '$20+ / ¥2,000+'],
  [[], '20+'],
])('labels 2000 minor units of %j as "%s"', (currencies, expected) => {
  expect(formatMinimumAmount(2000, currencies)).toBe(expected);
});

it('lists the known currencies of the selected stores only', () => {
  const stores = [
    buildStore(),
    buildStore({ id: 'tokyo', currency: 'JPY' }),
    buildStore({ id: 'unopened', currency: null }),
  ];

  expect(listCurrencies(stores, ['tokyo', 'unopened'])).toEqual(['JPY']);
});
