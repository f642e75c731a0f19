import { UTCDate } from '@date-fns/utc';
import { addMinutes, differenceInMinutes, format } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { Zone } from '@/api/types';
import { i18n } from '@/locales/i18n';

/** An RFC 3339 string, milliseconds since the epoch, or a Date. */
export type Instant = string | number | Date;

/** Formats `instant` with a date-fns `pattern` at the offset of `zone`, whatever the phone's time zone is. */
export function formatInZone(instant: Instant, zone: Zone, pattern: string): string {
  return format(addMinutes(new UTCDate(instant), zone.utc_offset_minutes), pattern);
}

/** Returns a label such as "2:41 PM CST". */
export function formatStoreTime(instant: Instant, zone: Zone): string {
  return `${formatInZone(instant, zone, 'h:mm a')} ${zone.abbreviation}`;
}

/** Returns a label such as "Jan 9", with the year when it differs from the year of `now`. */
export function formatStoreDate(instant: Instant, zone: Zone, now: Instant = Date.now()): string {
  const isCurrentYear = formatInZone(instant, zone, 'yyyy') === formatInZone(now, zone, 'yyyy');
  return formatInZone(instant, zone, isCurrentYear ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns a label such as "Sat, Jan 9 · 2:41 PM CST". */
export function formatStoreDateTime(instant: Instant, zone: Zone, now: Instant = Date.now()): string {
  return `${formatInZone(instant, zone, 'EEE')}, ${formatStoreDate(instant, zone, now)} · ${formatStoreTime(instant, zone)}`;
}

/** Returns the store's calendar date at `instant`, as yyyy-MM-dd. */
export function getStoreDate(instant: Instant, zone: Zone): string {
  return formatInZone(instant, zone, 'yyyy-MM-dd');
}

/** An `instant` after `now` reads "Just now", because the phone's clock may be behind the register's. */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  const elapsedMinutes = differenceInMinutes(now, instant);
  if (elapsedMinutes < 1) return i18n.t('common.time.justNow');
  if (elapsedMinutes < minutesInHour) return i18n.t('common.time.minutesAgo', { count: elapsedMinutes });
  if (elapsedMinutes < minutesInDay) {
    return i18n.t('common.time.hoursAgo', { count: Math.floor(elapsedMinutes / minutesInHour) });
  }
  return i18n.t('common.time.daysAgo', { count: Math.floor(elapsedMinutes / minutesInDay) });
}
