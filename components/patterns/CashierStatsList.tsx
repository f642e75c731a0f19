import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PeriodDays } from '@/api/cashierStats';
import { flattenPages } from '@/api/pagination';
import type { AlertType, CashierStats } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { StateView } from '@/components/ui/StateView';
import { SPACING } from '@/constants/theme';
import { useCashierStats } from '@/hooks/patterns/useCashierStats';
import { useOpenCashierAlerts } from '@/hooks/patterns/useOpenCashierAlerts';

import { CashierStatsRow } from './CashierStatsRow';
import { StatsSkeleton } from './StatsSkeleton';
import { StatsSummary } from './StatsSummary';

interface CashierStatsListProps {
  days: PeriodDays;
  alertType: AlertType | undefined;
  storeIds: string[];
}

function getRowKey({ cashier }: CashierStats): string {
  return `${cashier.store_id}:${cashier.id}`;
}

export function CashierStatsList({ days, alertType, storeIds }: CashierStatsListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openCashierAlerts = useOpenCashierAlerts(alertType);
  const query = useCashierStats({ days, type: alertType, stores: storeIds });
  // A cashier whose ratio falls between two page requests is on both pages.
  const rows = [...new Map(flattenPages(query.data).map((stats) => [getRowKey(stats), stats])).values()];
  const hasSummary = rows.length > 0 || query.isLoading;

  return (
    <PagedList
      query={query}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => (
        <CardSegment $isFirst={index === 0} $isLast={index === rows.length - 1}>
          <CashierStatsRow stats={item} alertType={alertType} onPress={openCashierAlerts} />
        </CardSegment>
      )}
      ListHeaderComponent={hasSummary ? <StatsSummary totals={query.data?.pages[0]} alertType={alertType} /> : null}
      skeleton={<StatsSkeleton />}
      emptyState={
        <StateView icon="bar-chart-2" title={t('patterns.emptyTitle')} message={t('patterns.emptyHelp', { days })}>
          <Button
            variant="secondary"
            icon="refresh-cw"
            label={t('patterns.refresh')}
            isBusy={query.isFetching}
            onPress={query.refetch}
          />
        </StateView>
      }
      bottomPadding={insets.bottom + SPACING.screen}
    />
  );
}
