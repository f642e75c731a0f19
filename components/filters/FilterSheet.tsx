import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { WrappingRow } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { ALERT_TYPE_ICONS, ALERT_TYPES } from '@/constants/alertTypes';
import { useDraft } from '@/hooks/filters/useDraft';
import { useStores } from '@/hooks/useStores';
import { clearFilters, setFilters, useFilterStore } from '@/store/filterStore';
import { applyPreset } from '@/utils/dateRange';
import { FEED_DATE_PRESETS, toggleValue, type FeedFilters } from '@/utils/feed/filters';
import { listCurrencies } from '@/utils/feed/minimumAmount';

import { AmountField } from './AmountField';
import { CashierField } from './CashierField';
import { CustomDateFields } from './CustomDateFields';
import { StoreField } from './StoreField';

interface FilterSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function FilterSheet({ isVisible, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const filters = useFilterStore((state) => state.filters);
  const [draft, setDraft] = useDraft(filters, isVisible);

  function updateDraft(changes: Partial<FeedFilters>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function handleClear(): void {
    clearFilters();
    onClose();
  }

  function handleApply(): void {
    setFilters(draft);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <WrappingRow $gap={8}>
          <Button grows variant="secondary" label={t('filters.clear')} onPress={handleClear} />
          <Button grows label={t('filters.apply')} onPress={handleApply} />
        </WrappingRow>
      }
    >
      <FormField label={t('filters.alertType')}>
        <TypeChips>
          {ALERT_TYPES.map((type) => (
            <Chip
              key={type}
              role="checkbox"
              icon={ALERT_TYPE_ICONS[type]}
              label={t(`common.alertTypes.${type}`)}
              isSelected={draft.types.includes(type)}
              onPress={() => updateDraft({ types: toggleValue(draft.types, type) })}
            />
          ))}
        </TypeChips>
      </FormField>
      <CashierField
        cashier={draft.cashier}
        storeIds={draft.storeIds}
        onChange={(cashier) => updateDraft({ cashier })}
      />
      <FormField label={t('filters.dates')}>
        <SegmentedControl
          label={t('filters.dates')}
          options={FEED_DATE_PRESETS.map((value) => ({ value, label: t(`filters.shortPresets.${value}`) }))}
          value={draft.dates.preset}
          onChange={(preset) => updateDraft({ dates: applyPreset(draft.dates, preset, stores) })}
        />
        {draft.dates.preset === 'custom' && (
          <CustomDateFields range={draft.dates} onChange={(dates) => updateDraft({ dates })} />
        )}
      </FormField>
      {stores.length > 1 && <StoreField storeIds={draft.storeIds} onChange={(storeIds) => updateDraft({ storeIds })} />}
      <AmountField
        minAmountCents={draft.minAmountCents}
        currencies={listCurrencies(stores, draft.storeIds)}
        onChange={(minAmountCents) => updateDraft({ minAmountCents })}
      />
    </Sheet>
  );
}

// A chip's touch target extends 4 points above and below its outline.
const TypeChips = styled(WrappingRow)`
  column-gap: 8px;
  margin: -4px 0px;
`;
