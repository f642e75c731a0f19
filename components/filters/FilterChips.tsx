import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useStores } from '@/hooks/useStores';
import { setFilters, useFilterStore } from '@/store/filterStore';
import { formatDateRange } from '@/utils/dateRange';
import { DEFAULT_FILTERS, FEED_DATE_PRESETS, toggleValue } from '@/utils/feed/filters';
import { formatStoreSelection } from '@/utils/feed/formatStoreSelection';
import { formatMinimumAmount, listCurrencies } from '@/utils/feed/minimumAmount';

import { DateRangeSheet } from './DateRangeSheet';
import { RemovableChip } from './RemovableChip';
import { StorePickerSheet } from './StorePickerSheet';

/** A removable chip for each active filter, then the date and store chips, which open their pickers. */
export function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { types, cashier, minAmountCents, dates, storeIds } = useFilterStore((state) => state.filters);
  const [openSheet, setOpenSheet] = useState<'dates' | 'stores' | null>(null);

  return (
    <>
      {types.map((type) => (
        <RemovableChip
          key={type}
          label={t(`common.alertTypes.${type}`)}
          onRemove={() => setFilters({ types: toggleValue(types, type) })}
        />
      ))}
      {cashier && <RemovableChip label={cashier.name} onRemove={() => setFilters({ cashier: null })} />}
      {minAmountCents > 0 && (
        <RemovableChip
          label={formatMinimumAmount(minAmountCents, listCurrencies(stores, storeIds))}
          onRemove={() => setFilters({ minAmountCents: 0 })}
        />
      )}
      <Chip
        label={formatDateRange(dates)}
        trailingIcon="chevron-down"
        selectedStyle="tinted"
        isSelected={dates.preset !== DEFAULT_FILTERS.dates.preset}
        onPress={() => setOpenSheet('dates')}
      />
      {(stores.length > 1 || storeIds.length > 0) && (
        <Chip
          label={storeIds.length > 0 ? formatStoreSelection(storeIds, stores) : t('filters.allStores')}
          trailingIcon="chevron-down"
          selectedStyle="tinted"
          isSelected={storeIds.length > 0}
          onPress={() => setOpenSheet('stores')}
        />
      )}
      <DateRangeSheet
        isVisible={openSheet === 'dates'}
        presets={FEED_DATE_PRESETS}
        range={dates}
        onApply={(range) => setFilters({ dates: range })}
        onClose={() => setOpenSheet(null)}
      />
      <StorePickerSheet
        isVisible={openSheet === 'stores'}
        storeIds={storeIds}
        onApply={(selectedIds) => setFilters({ storeIds: selectedIds })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
