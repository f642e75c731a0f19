import { useMemo, type ComponentProps, type ReactElement } from 'react';

import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { getEarliestCurrentDate } from '@/utils/dateRange';
import { groupByDay, type DayListEntry } from '@/utils/groupByDay';

import { PagedList } from './PagedList';
import { SectionLabel } from './SectionLabel';

export interface DayPosition {
  headingDate: string;
  isFirst: boolean;
  isLast: boolean;
}

type ListProps<Item> = ComponentProps<typeof PagedList<DayListEntry<Item>>>;

interface DayListProps<Item> extends Omit<ListProps<Item>, 'data' | 'renderItem'> {
  items: Item[];
  /** Returns the item's calendar date in its store's time zone. */
  getDate: (item: Item) => string;
  renderRow: (item: Item, position: DayPosition) => ReactElement;
}

/** A paged list with a heading above each day. */
export function DayList<Item extends { id: string }>({
  items,
  getDate,
  renderRow,
  ...listProps
}: DayListProps<Item>): ReactElement {
  const today = getEarliestCurrentDate(useStores(), useNow());
  const entries = useMemo(() => groupByDay(items, getDate, today), [items, getDate, today]);

  function renderEntry({ item: entry, index }: { item: DayListEntry<Item>; index: number }): ReactElement {
    if (entry.kind === 'heading') return <SectionLabel label={entry.label} />;
    return renderRow(entry.item, {
      headingDate: entry.headingDate,
      isFirst: entries[index - 1]?.kind !== 'item',
      isLast: entries[index + 1]?.kind !== 'item',
    });
  }

  return (
    <PagedList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={renderEntry}
      {...listProps}
    />
  );
}
