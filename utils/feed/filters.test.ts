import { buildAlert, buildStore, CST } from '@/testing/builders';

import { DEFAULT_FILTERS, matchesFilters, toFilterParams, type FilterParams } from './filters';

afterEach(() => jest.useRealTimers());

it.each<[FilterParams, boolean]>([
  [{ types: [], stores: [] }, true],
  [{ types: ['refund', 'void'] }, true],
  [{ types: ['refund'] }, false],
  [{ cashier: 'cashier-1' }, true],
  [{ cashier: 'cashier-2' }, false],
  [{ stores: ['store-2'] }, false],
  [{ status: 'reviewed' }, false],
  [{ min_amount_cents: 500 }, true],
  [{ min_amount_cents: 501 }, false],
  [{ from: '2027-01-09', to: '2027-01-09' }, true],
  [{ from: '2027-01-10' }, false],
  [{ to: '2027-01-08' }, false],
])('matches a void of -$5.00 at 23:30 store time on January 9 against %j: %s', (params, expected) => {
  const alert = buildAlert({ amount_cents: -500, raised_at: '2027-01-10T05:30:00Z' });

  expect(matchesFilters(alert, params)).toBe(expected);
});

describe.each(['today', 'last7Days', 'last30Days'] as const)(
  'preset %s on a phone that is 5 minutes slow',
  (preset) => {
    const zones = [
      { abbreviation: 'JST', utc_offset_minutes: 540 },
      CST,
      { abbreviation: 'HST', utc_offset_minutes: -600 },
    ];
    const stores = zones.map((zone) => buildStore({ current_zone: zone }));

    it.each(['+09:00', 'Z', '-05:00', '-06:00', '-10:00'])("includes each store's alert at 00:02%s", (utcOffset) => {
      const raisedAt = `2027-01-10T00:02:00${utcOffset}`;
      jest.useFakeTimers({ now: Date.parse(raisedAt) - 5 * 60_000 });
      const alerts = zones.map((zone) => buildAlert({ raised_at: raisedAt, raised_at_zone: zone }));

      const params = toFilterParams({ ...DEFAULT_FILTERS, dates: { preset } }, stores);

      expect(alerts.filter((alert) => matchesFilters(alert, params))).toEqual(alerts);
    });
  },
);
