import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

/** An active filter. */
export function RemovableChip({ label, onRemove }: RemovableChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      isSelected
      selectedStyle="tinted"
      label={label}
      accessibilityLabel={t('filters.remove', { label })}
      trailingIcon="x"
      onPress={onRemove}
    />
  );
}
