import type { Store } from '@/api/types';
import { i18n } from '@/locales/i18n';

/** An empty `storeIds` selects all `stores`. */
export function formatStoreSelection(storeIds: string[], stores: Store[]): string {
  if (storeIds.length === 0) return i18n.t('filters.allStoresWithCount', { count: stores.length });
  const onlyStore = storeIds.length === 1 ? stores.find((store) => store.id === storeIds[0]) : undefined;
  return onlyStore?.name ?? i18n.t('filters.storeCount', { count: storeIds.length });
}
