import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesQuery } from '@/utils/search';

import { Fill } from './Layout';
import { SearchField } from './SearchField';
import { StateView } from './StateView';

interface SearchableListProps<Item> {
  items: Item[];
  searchPlaceholder: string;
  getKey: (item: Item) => string;
  getSearchText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A virtualized list that filters `items` on the phone. */
export function SearchableList<Item>({
  items,
  searchPlaceholder,
  getKey,
  getSearchText,
  renderItem,
}: SearchableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingItems = useMemo(
    () => (query === '' ? items : items.filter((item) => matchesQuery(getSearchText(item), query))),
    [items, getSearchText, query],
  );

  return (
    <Fill $gap={4}>
      <SearchField placeholder={searchPlaceholder} query={query} onChangeQuery={setQuery} />
      <FlashList
        data={matchingItems}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        ListEmptyComponent={
          <StateView icon="search" title={t('common.noMatches')} message={t('common.noMatchesHelp')} />
        }
      />
    </Fill>
  );
}
