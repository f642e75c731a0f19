import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import styled from 'styled-components/native';

import type { Cashier } from '@/api/types';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/OptionRow';
import { SearchField } from '@/components/ui/SearchField';
import { useCashierSearch } from '@/hooks/filters/useCashierSearch';
import { useDropdownAppearance } from '@/hooks/filters/useDropdownAppearance';
import { useOnContentHidden } from '@/hooks/lock/useOnContentHidden';
import { formatCashierCaption } from '@/utils/feed/formatCashierCaption';

import { CashierSearchStatus } from './CashierSearchStatus';

interface CashierOption {
  id: string;
  name: string;
  accessibilityLabel: string;
  cashier: Cashier;
}

export interface CashierPickerProps {
  cashier: Cashier | null;
  /** Limits the search, unless it is empty. */
  storeIds: string[];
  onChange: (cashier: Cashier | null) => void;
}

/** The dropdown mutates its items, so it must not receive the cached records. */
function toOption(cashier: Cashier): CashierOption {
  return {
    id: cashier.id,
    name: cashier.name,
    accessibilityLabel: `${cashier.name}, ${formatCashierCaption(cashier)}`,
    cashier,
  };
}

export function CashierDropdown({ cashier, storeIds, onChange }: CashierPickerProps): ReactElement {
  const { t } = useTranslation();
  const appearance = useDropdownAppearance();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const { cashiers, search, loadNextPage } = useCashierSearch(query.trim(), storeIds, isOpen);
  const options = useMemo(() => cashiers.map(toOption), [cashiers]);
  const displayedValue = cashier?.name ?? t('filters.allCashiers');
  useOnContentHidden(() => dropdownRef.current?.close());

  function handleClose(): void {
    setIsOpen(false);
    setQuery('');
  }

  return (
    <FieldFrame>
      <Icon name="search" color="textSecondary" />
      <Dropdown
        {...appearance}
        ref={dropdownRef}
        accessibilityLabel={t('filters.fieldValue', { field: t('filters.cashier'), value: displayedValue })}
        data={options}
        valueField="id"
        labelField="name"
        itemAccessibilityLabelField="accessibilityLabel"
        value={cashier?.id}
        // The selected cashier isn't always among the current results, and then the placeholder shows the name.
        placeholder={displayedValue}
        onChange={(option: CashierOption) => onChange(option.cashier)}
        onFocus={() => setIsOpen(true)}
        onBlur={handleClose}
        search
        renderInputSearch={() => (
          <SearchBar>
            <SearchField placeholder={t('filters.searchCashiers')} query={query} onChangeQuery={setQuery} />
          </SearchBar>
        )}
        renderItem={(option: CashierOption) => (
          <OptionInset>
            <ListRow title={option.name} caption={formatCashierCaption(option.cashier)}>
              <SelectionMark role="radio" isSelected={option.id === cashier?.id} />
            </ListRow>
          </OptionInset>
        )}
        renderRightIcon={() => <Trailing>{!cashier && <Icon name="chevron-down" />}</Trailing>}
        flatListProps={{
          accessibilityLabel: t('filters.cashier'),
          keyboardDismissMode: 'on-drag',
          onEndReached: loadNextPage,
          ListFooterComponent: <CashierSearchStatus search={search} hasResults={options.length > 0} />,
        }}
      />
      {cashier && <IconButton isPlain icon="x" label={t('filters.clearCashier')} onPress={() => onChange(null)} />}
    </FieldFrame>
  );
}

const SearchBar = styled.View`
  padding: 12px;
`;

const OptionInset = styled.View`
  padding: 0px 16px;
`;

// Its height sets the height of the dropdown's touch target.
const Trailing = styled(Row)`
  min-height: 48px;
  padding-right: 8px;
`;
