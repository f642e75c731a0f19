import { format, isSameYear, parseISO, subDays } from 'date-fns';

import type { Store, Zone } from '@/api/types';
import { i18n } from '@/locales/i18n';

import { getStoreDate, type Instant } from './storeTime';

const PRESET_DAY_COUNTS = { today: 1, last7Days: 7, last30Days: 30 };
const UTC_ZONE: Zone = { abbreviation: 'UTC', utc_offset_minutes: 0 };

/** Inclusive calendar dates (yyyy-MM-dd) in each store's time zone. An omitted bound is unbounded. */
export interface DateBounds {
  from?: string;
  to?: string;
}

export type CustomDateRange = { preset: 'custom' } & DateBounds;
export type DateRange = { preset: 'allDates' | keyof typeof PRESET_DAY_COUNTS } | CustomDateRange;
export type DatePreset = DateRange['preset'];

/** Returns the phone's calendar date at `date`, as yyyy-MM-dd. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the current date of the store that reaches midnight last. */
export function getEarliestCurrentDate(stores: Store[], now: Instant = Date.now()): string {
  const offsetsMinutes = stores.map((store) => store.current_zone.utc_offset_minutes);
  const westernmostStore = stores[offsetsMinutes.indexOf(Math.min(...offsetsMinutes))];
  return getStoreDate(now, westernmostStore?.current_zone ?? UTC_ZONE);
}

/** A preset has no `to`, so that it includes a current alert in every time zone. */
export function getDateBounds(range: DateRange, stores: Store[], now: Instant = Date.now()): DateBounds {
  if (range.preset === 'custom') return { from: range.from, to: range.to };
  if (range.preset === 'allDates') return {};
  const today = parseISO(getEarliestCurrentDate(stores, now));
  return { from: toCalendarDate(subDays(today, PRESET_DAY_COUNTS[range.preset] - 1)) };
}

/** Switching to `custom` starts from the bounds of `range`. */
export function applyPreset(range: DateRange, preset: DatePreset, stores: Store[]): DateRange {
  return preset === 'custom' ? { preset, ...getDateBounds(range, stores) } : { preset };
}

/** Sets `bound` to `date`. The other bound follows when `from` would be after `to`. */
export function setDateBound(range: CustomDateRange, bound: keyof DateBounds, date: string): CustomDateRange {
  const { from, to }: DateBounds = { ...range, [bound]: date };
  return from && to && from > to ? { preset: 'custom', from: date, to: date } : { preset: 'custom', from, to };
}

/** Returns a label such as "Jan 9", with the year when it isn't the current one. */
export function formatCalendarDate(calendarDate: string): string {
  const date = parseISO(calendarDate);
  return format(date, isSameYear(date, Date.now()) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatDateRange(range: DateRange): string {
  if (range.preset !== 'custom') return i18n.t(`filters.presets.${range.preset}`);
  const from = range.from && formatCalendarDate(range.from);
  const to = range.to && formatCalendarDate(range.to);
  if (from && to) return from === to ? from : `${from} – ${to}`;
  if (from) return i18n.t('filters.since', { date: from });
  return to ? i18n.t('filters.until', { date: to }) : i18n.t('filters.presets.allDates');
}
