import type { InfiniteData } from '@tanstack/react-query';

/** The paging options of an infinite query on a `{items, next_cursor}` list. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { next_cursor: string | null }): string | null => page.next_cursor,
};

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Returns `data` with the items of each page replaced by the result of `mapItems`. */
export function mapPageItems<Page extends { items: unknown[] }>(
  data: InfiniteData<Page> | undefined,
  mapItems: (items: Page['items']) => Page['items'],
): InfiniteData<Page> | undefined {
  return data && { ...data, pages: data.pages.map((page) => ({ ...page, items: mapItems(page.items) })) };
}
