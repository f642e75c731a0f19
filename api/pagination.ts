import type { InfiniteData } from '@tanstack/react-query';

/** The paging options of an infinite query on a `{items, next_cursor}` list. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { next_cursor: string | null }): string | null => page.next_cursor,
};

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
