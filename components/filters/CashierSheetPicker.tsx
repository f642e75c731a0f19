import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cashier } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Fill } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchField } from '@/components/ui/SearchField';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useCashierSearch } from '@/hooks/filters/useCashierSearch';
import { formatCashierCaption } from '@/utils/feed/formatCashierCaption';

import type { CashierPickerProps } from './CashierDropdown';
import { CashierSearchStatus } from './CashierSearchStatus';

export function CashierSheetPicker({ cashier, storeIds, onChange }: CashierPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const value = cashier?.name ?? t('filters.allCashiers');

  function handleChange(selectedCashier: Cashier | null): void {
    onChange(selectedCashier);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        accessibilityLabel={t('filters.fieldValue', { field: t('filters.cashier'), value })}
        icon="search"
        value={value}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isFullHeight
        isVisible={isOpen}
        title={t('filters.cashier')}
        onClose={() => setIsOpen(false)}
        footer={<Button variant="secondary" label={t('filters.allCashiers')} onPress={() => handleChange(null)} />}
      >
        <CashierList cashier={cashier} storeIds={storeIds} onChange={handleChange} />
      </Sheet>
    </>
  );
}

function CashierList({ cashier, storeIds, onChange }: CashierPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { cashiers, search, loadNextPage } = useCashierSearch(query.trim(), storeIds, true);

  return (
    <Fill $gap={4}>
      <SearchField placeholder={t('filters.searchCashiers')} query={query} onChangeQuery={setQuery} />
      <FlashList
        data={cashiers}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <OptionRow
            role="radio"
            title={item.name}
            caption={formatCashierCaption(item)}
            isSelected={item.id === cashier?.id}
            onPress={() => onChange(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        ListFooterComponent={<CashierSearchStatus search={search} hasResults={cashiers.length > 0} />}
      />
    </Fill>
  );
}
