import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { useStores } from '@/hooks/useStores';
import { formatStoreSelection } from '@/utils/feed/formatStoreSelection';

import { StorePickerSheet } from './StorePickerSheet';

interface StoreFieldProps {
  storeIds: string[];
  onChange: (storeIds: string[]) => void;
}

export function StoreField({ storeIds, onChange }: StoreFieldProps): ReactElement {
  const { t } = useTranslation();
  const value = formatStoreSelection(storeIds, useStores());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FormField label={t('filters.stores')}>
      <SelectField
        accessibilityLabel={t('filters.fieldValue', { field: t('filters.stores'), value })}
        icon="map-pin"
        value={value}
        onPress={() => setIsOpen(true)}
      />
      <StorePickerSheet isVisible={isOpen} storeIds={storeIds} onApply={onChange} onClose={() => setIsOpen(false)} />
    </FormField>
  );
}
