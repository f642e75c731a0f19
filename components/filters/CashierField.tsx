import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/ui/Caption';
import { FormField } from '@/components/ui/FormField';
import { useIsVoiceOverEnabled } from '@/hooks/useIsVoiceOverEnabled';
import { formatCashierCaption } from '@/utils/feed/formatCashierCaption';

import { CashierDropdown, type CashierPickerProps } from './CashierDropdown';
import { CashierSheetPicker } from './CashierSheetPicker';

export function CashierField(props: CashierPickerProps): ReactElement {
  const { t } = useTranslation();
  // The dropdown wraps its list in one touchable, inside which VoiceOver reaches neither the search nor a cashier.
  const Picker = useIsVoiceOverEnabled() ? CashierSheetPicker : CashierDropdown;

  return (
    <FormField label={t('filters.cashier')}>
      <Picker {...props} />
      {props.cashier && <Caption>{formatCashierCaption(props.cashier)}</Caption>}
    </FormField>
  );
}
