import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { AlertType, CashierStats } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { Column, Fill, Row, WrappingRow } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { describeCounts, formatRateRatio, getComparisonNote } from '@/utils/patterns/describeStats';

import { RateBar } from './RateBar';

interface CashierStatsRowProps {
  stats: CashierStats;
  alertType: AlertType | undefined;
  onPress: (stats: CashierStats) => void;
}

export function CashierStatsRow({ stats, alertType, onPress }: CashierStatsRowProps): ReactElement {
  const { t } = useTranslation();
  const { cashier, rate_ratio: rateRatio } = stats;
  const isUnusuallyHigh = stats.assessment === 'unusually_high';
  const counts = describeCounts(t, stats, alertType);
  const note = getComparisonNote(t, stats);
  const accessibilityLabel = [
    cashier.name,
    cashier.store_name,
    rateRatio === null ? counts : t('patterns.context.ratio', { summary: counts, ratio: formatRateRatio(rateRatio) }),
    isUnusuallyHigh && t('patterns.unusuallyHigh'),
    note,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Container aria-label={accessibilityLabel} onPress={() => onPress(stats)}>
      <Heading $gap={8}>
        <Identity $gap={8}>
          <Names>
            <AppText variant="label">{cashier.name}</AppText>
            <Caption>{cashier.store_name}</Caption>
          </Names>
          {isUnusuallyHigh && <Badge tone="primary" label={t('patterns.unusuallyHigh')} />}
        </Identity>
        {rateRatio !== null && <AppText variant="amount">{formatRateRatio(rateRatio)}</AppText>}
      </Heading>
      {rateRatio !== null && <RateBar rateRatio={rateRatio} isHighlighted={isUnusuallyHigh} />}
      <Row $gap={8}>
        <Fill $gap={2}>
          {note !== undefined && <AppText variant="caption">{note}</AppText>}
          <Caption>{counts}</Caption>
        </Fill>
        <Icon name="chevron-right" size={16} color="textSecondary" />
      </Row>
    </Container>
  );
}

const Container = styled(Touchable)`
  gap: 9px;
  padding: ${SPACING.card}px;
`;

const Heading = styled(Row)`
  align-items: flex-start;
`;

const Identity = styled(WrappingRow)`
  flex: 1;
  align-items: flex-start;
`;

const Names = styled(Column)`
  flex-grow: 1;
  max-width: 100%;
`;
