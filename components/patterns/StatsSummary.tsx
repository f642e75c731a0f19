import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { AlertType, CashierStatsPage } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { PaddedCard } from '@/components/ui/Card';
import { Column, Divider, Row, ShrinkingText, WrappingRow } from '@/components/ui/Layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { formatAmounts } from '@/utils/patterns/describeStats';

import { RateBar } from './RateBar';

const NO_AMOUNT = '—';

interface StatsSummaryProps {
  /** Undefined while loading. */
  totals: CashierStatsPage | undefined;
  alertType: AlertType | undefined;
}

/** The totals of the selected stores, the method, and the legend of the bars. */
export function StatsSummary({ totals, alertType }: StatsSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Container $gap={12}>
      <PaddedCard $gap={12}>
        <Figures>
          <Figure
            label={t(`patterns.countLabels.${alertType ?? 'all'}`)}
            figure={totals?.alert_count.toLocaleString('en-US')}
          />
          <Figure
            label={t(`patterns.amountLabels.${alertType ?? 'all'}`)}
            figure={totals && (formatAmounts(totals.amounts).join('\n') || NO_AMOUNT)}
          />
        </Figures>
        <Divider />
        <Caption>{t('patterns.method')}</Caption>
      </PaddedCard>
      <Row $gap={8}>
        <LegendSample>
          <RateBar rateRatio={2.5} isHighlighted={false} />
        </LegendSample>
        <ShrinkingText variant="caption" color="textSecondary">
          {t('patterns.legend')}
        </ShrinkingText>
      </Row>
    </Container>
  );
}

function Figure({ label, figure }: { label: string; figure: string | undefined }): ReactElement {
  return (
    <FigureColumn $gap={2}>
      <Caption>{label}</Caption>
      {figure === undefined ? (
        <Skeleton>
          <SkeletonBlock $width={80} $height={TYPOGRAPHY.figure.lineHeight ?? 0} />
        </Skeleton>
      ) : (
        <AppText variant="figure">{figure}</AppText>
      )}
    </FigureColumn>
  );
}

const Container = styled(Column)`
  padding: 4px 0px ${SPACING.list}px;
`;

const LegendSample = styled.View`
  width: 44px;
`;

const Figures = styled(WrappingRow)`
  align-items: flex-start;
  column-gap: 20px;
  row-gap: 8px;
`;

const FigureColumn = styled(Column)`
  flex-grow: 1;
  max-width: 100%;
`;
