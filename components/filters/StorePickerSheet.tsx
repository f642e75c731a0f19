import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { WrappingRow } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDraft } from '@/hooks/filters/useDraft';
import { useStores } from '@/hooks/useStores';
import { showToast } from '@/store/toastStore';
import { MAX_SELECTED_STORE_COUNT, toggleValue } from '@/utils/feed/filters';

import { StoreList } from './StoreList';

interface StorePickerSheetProps {
  isVisible: boolean;
  /** An empty list means all stores. */
  storeIds: string[];
  onApply: (storeIds: string[]) => void;
  onClose: () => void;
}

export function StorePickerSheet({ isVisible, storeIds, onApply, onClose }: StorePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [selectedIds, setSelectedIds] = useDraft(storeIds, isVisible);
  // The applied selection comes first. The draft doesn't affect the order, so that a tapped row stays where it is.
  const orderedStores = useMemo(() => {
    const appliedIds = new Set(storeIds);
    return [...stores.filter(({ id }) => appliedIds.has(id)), ...stores.filter(({ id }) => !appliedIds.has(id))];
  }, [stores, storeIds]);

  function handleStorePress(storeId: string): void {
    const nextIds = toggleValue(selectedIds, storeId);
    if (nextIds.length <= MAX_SELECTED_STORE_COUNT) setSelectedIds(nextIds);
    else showToast(t('filters.storeLimitReached', { limit: MAX_SELECTED_STORE_COUNT }), 'primary');
  }

  function handleApply(appliedIds: string[]): void {
    onApply(appliedIds);
    onClose();
  }

  const summaryKey = stores.length > MAX_SELECTED_STORE_COUNT ? 'selectedStoresWithLimit' : 'selectedStores';
  return (
    <Sheet
      isFullHeight
      isVisible={isVisible}
      title={t('filters.stores')}
      onClose={onClose}
      footer={
        <>
          <AppText variant="control" color="textSecondary" align="center" aria-live="polite">
            {t(`filters.${summaryKey}`, { count: selectedIds.length, limit: MAX_SELECTED_STORE_COUNT })}
          </AppText>
          <WrappingRow $gap={8}>
            <Button grows variant="secondary" label={t('filters.allStores')} onPress={() => handleApply([])} />
            <Button grows label={t('filters.done')} onPress={() => handleApply(selectedIds)} />
          </WrappingRow>
        </>
      }
    >
      <StoreList
        stores={orderedStores}
        renderRow={(store, caption) => (
          <OptionRow
            role="checkbox"
            title={store.name}
            caption={caption}
            isSelected={selectedIds.includes(store.id)}
            onPress={() => handleStorePress(store.id)}
          />
        )}
      />
    </Sheet>
  );
}
