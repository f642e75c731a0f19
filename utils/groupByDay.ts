import { differenceInCalendarDays, format, parseISO } from 'date-fns';

import { i18n } from '@/locales/i18n';

import { formatCalendarDate } from './dateRange';

export type DayListEntry<Item> =
  { kind: 'heading'; key: string; label: string } | { kind: 'item'; key: string; item: Item; headingDate: string };

function formatDayHeading(date: string, today: string): string {
  const elapsedDays = differenceInCalendarDays(parseISO(today), parseISO(date));
  if (elapsedDays === 0) return i18n.t('common.time.today');
  if (elapsedDays === 1) return i18n.t('common.time.yesterday');
  return `${format(parseISO(date), 'EEEE')}, ${formatCalendarDate(date)}`;
}

/**
 * Inserts a heading before each day of `items`, which are newest first. Stores in different time zones alternate
 * between two dates around midnight, so a heading appears only when the date is earlier than the previous heading's.
 */
export function groupByDay<Item extends { id: string }>(
  items: Item[],
  getDate: (item: Item) => string,
  today: string,
): DayListEntry<Item>[] {
  const entries: DayListEntry<Item>[] = [];
  let headingDate: string | undefined;
  for (const item of items) {
    const date = getDate(item);
    if (headingDate === undefined || date < headingDate) {
      headingDate = date < today ? date : today;
      // A list anchors its scroll position to a key. A constant first key keeps it at the top when a day is added.
      const key = entries.length === 0 ? 'firstHeading' : headingDate;
      entries.push({ kind: 'heading', key, label: formatDayHeading(headingDate, today) });
    }
    entries.push({ kind: 'item', key: item.id, item, headingDate });
  }
  return entries;
}
