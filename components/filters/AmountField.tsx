import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/ui/Caption';
import { FormField } from '@/components/ui/FormField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatMinimumAmount, formatShortAmount } from '@/utils/feed/minimumAmount';

const MINIMUM_AMOUNTS_CENTS = [500, 2000, 5000];

interface AmountFieldProps {
  minAmountCents: number;
  currencies: string[];
  onChange: (minAmountCents: number) => void;
}

export function AmountField({ minAmountCents, currencies, onChange }: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: 0, label: t('filters.anyAmount') },
    ...MINIMUM_AMOUNTS_CENTS.map((value) => ({ value, label: formatMinimumAmount(value, currencies, '\n') })),
  ];
  const amounts = currencies.map((currency) => formatShortAmount(minAmountCents, currency)).join(' · ');
  return (
    <FormField label={t('filters.amount')}>
      <SegmentedControl label={t('filters.amount')} options={options} value={minAmountCents} onChange={onChange} />
      {currencies.length > 1 && (
        <Caption>
          {minAmountCents > 0 ? t('filters.storeCurrencyAmounts', { amounts }) : t('filters.storeCurrency')}
        </Caption>
      )}
    </FormField>
  );
}
