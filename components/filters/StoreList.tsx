import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Store } from '@/api/types';
import { SearchableList } from '@/components/ui/SearchableList';

interface StoreListProps {
  stores: Store[];
  renderRow: (store: Store, caption: string | undefined) => ReactElement;
}

function getStoreSearchText(store: Store): string {
  return `${store.name} ${store.code ?? ''}`;
}

/** A list of `stores`, searchable by name and store number. */
export function StoreList({ stores, renderRow }: StoreListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchableList
      items={stores}
      searchPlaceholder={t('filters.searchStores')}
      getKey={(store) => store.id}
      getSearchText={getStoreSearchText}
      renderItem={(store) => renderRow(store, store.code ? t('filters.storeNumber', { code: store.code }) : undefined)}
    />
  );
}
