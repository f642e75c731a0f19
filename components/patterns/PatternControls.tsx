import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { PeriodDays } from '@/api/cashierStats';
import type { AlertType } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ALERT_TYPES } from '@/constants/alertTypes';
import { SPACING } from '@/constants/theme';

const PERIODS: PeriodDays[] = [7, 30];

interface PatternControlsProps {
  days: PeriodDays;
  /** Undefined for all types. */
  alertType: AlertType | undefined;
  onChangeDays: (days: PeriodDays) => void;
  onChangeAlertType: (alertType: AlertType | undefined) => void;
}

export function PatternControls({
  days,
  alertType,
  onChangeDays,
  onChangeAlertType,
}: PatternControlsProps): ReactElement {
  const { t } = useTranslation();
  const periodOptions = PERIODS.map((value) => ({ value, label: t('patterns.days', { days: value }) }));
  return (
    <Container>
      <Inset>
        <SegmentedControl label={t('patterns.period')} options={periodOptions} value={days} onChange={onChangeDays} />
      </Inset>
      <ChipRow>
        {[undefined, ...ALERT_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            role="radio"
            label={type ? t(`common.alertTypes.${type}`) : t('patterns.allTypes')}
            isSelected={type === alertType}
            onPress={() => onChangeAlertType(type)}
          />
        ))}
      </ChipRow>
    </Container>
  );
}

const Container = styled.View`
  gap: 8px;
  padding: 2px 0px 4px;
`;

const Inset = styled.View`
  padding: 0px ${SPACING.screen}px;
`;
