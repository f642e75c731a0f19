import { buildStore } from '@/testing/builders';

import { formatDateRange, getDateBounds, setDateBound } from './dateRange';

it.each([
  ['today', '2027-01-09'],
  ['last7Days', '2027-01-03'],
  ['last30Days', '2026-12-11'],
] as const)("starts preset %s on %s, counted from the stores' earliest current date", (preset, expectedFrom) => {
  const stores = [buildStore({ current_zone: { abbreviation: 'JST', utc_offset_minutes: 540 } }), buildStore()];

  expect(getDateBounds({ preset }, stores, '2027-01-10T05:30:00Z')).toEqual({ from: expectedFrom });
});

it('moves `to` when `from` is set after it', () => {
  const range = setDateBound({ preset: 'custom', from: '2020-03-01', to: '2020-03-05' }, 'from', '2020-03-08');

  expect(range).toEqual({ preset: 'custom', from: '2020-03-08', to: '2020-03-08' });
});

it.each([
  [{ from: '2020-03-01', to: '2020-03-05' }, 'Mar 1, 2020 – Mar 5, 2020'],
  [{ from: '2020-03-01', to: '2020-03-01' }, 'Mar 1, 2020'],
  [{ from: '2020-03-01' }, 'Since Mar 1, 2020'],
  [{ to: '2020-03-05' }, 'Until Mar 5, 2020'],
])('formats the custom range %j as "%s"', (bounds, expected) => {
  expect(formatDateRange({ preset: 'custom', ...bounds })).toBe(expected);
});
