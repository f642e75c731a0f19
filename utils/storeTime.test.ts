import { CST } from '@/testing/builders';

import { formatRelativeTime, formatStoreDate, formatStoreDateTime, formatStoreTime, getStoreDate } from './storeTime';

// jest.config.js puts the phone in America/New_York.
const CDT = { abbreviation: 'CDT', utc_offset_minutes: -300 };
const MST = { abbreviation: 'MST', utc_offset_minutes: -420 };
const NOW = '2027-01-09T21:00:00Z';

it('labels the two occurrences of a repeated hour differently', () => {
  const labels = [formatStoreTime('2026-11-01T06:30:00Z', CDT), formatStoreTime('2026-11-01T07:30:00Z', CST)];

  expect(labels).toEqual(['1:30 AM CDT', '1:30 AM CST']);
});

it("shows the store's time and zone instead of the phone's", () => {
  expect(formatStoreDateTime('2027-01-09T20:41:00Z', CST, NOW)).toBe('Sat, Jan 9 · 2:41 PM CST');
});

it("shows a store time that the phone's own zone skips", () => {
  expect(formatStoreTime('2027-03-14T09:30:00Z', MST)).toBe('2:30 AM MST');
});

it('adds the year to a date in another year', () => {
  expect(formatStoreDate('2026-12-02T18:00:00Z', CST, NOW)).toBe('Dec 2, 2026');
});

it("returns the store's date when UTC has passed midnight", () => {
  expect(getStoreDate('2027-01-10T05:30:00Z', CST)).toBe('2027-01-09');
});

it.each([
  ['2027-01-09T20:59:01Z', 'Just now'],
  ['2027-01-09T20:58:00Z', '2 min ago'],
  ['2027-01-09T19:01:00Z', '1 h ago'],
  ['2027-01-06T20:00:00Z', '3 d ago'],
])('formats %s as "%s"', (instant, expected) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expected);
});

it('reads "Just now" when the phone clock is 5 minutes slow', () => {
  expect(formatRelativeTime('2027-01-09T21:05:00Z', NOW)).toBe('Just now');
});
