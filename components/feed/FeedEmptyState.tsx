import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { useAccount } from '@/hooks/useAccount';
import { clearFilters, setFilters } from '@/store/filterStore';
import { countActiveFilters, type FeedFilters } from '@/utils/feed/filters';

export function FeedEmptyState({ filters }: { filters: FeedFilters }): ReactElement {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const hasActiveFilters = countActiveFilters(filters) > 0;
  const clearButton = <Button variant="secondary" icon="x" label={t('feed.empty.clear')} onPress={clearFilters} />;

  if (account?.stores.length === 0) {
    return <StateView icon="map-pin" title={t('common.noStores.title')} message={t('common.noStores.help')} />;
  }
  if (filters.view === 'toReview') {
    const message = t(hasActiveFilters ? 'feed.caughtUp.filteredHelp' : 'feed.caughtUp.help');
    return (
      <StateView icon="check-circle" tone="success" title={t('feed.caughtUp.title')} message={message}>
        {hasActiveFilters && clearButton}
        <Button variant="secondary" label={t('feed.caughtUp.showAll')} onPress={() => setFilters({ view: 'all' })} />
      </StateView>
    );
  }
  if (hasActiveFilters) {
    return (
      <StateView icon="search" title={t('feed.empty.title')} message={t('feed.empty.filteredHelp')}>
        {clearButton}
      </StateView>
    );
  }
  return (
    <StateView icon="bell" title={t('feed.empty.title')} message={t('feed.empty.help')}>
      <Button
        variant="secondary"
        icon="calendar"
        label={t('feed.empty.showLast30Days')}
        onPress={() => setFilters({ dates: { preset: 'last30Days' } })}
      />
    </StateView>
  );
}
