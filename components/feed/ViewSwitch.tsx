import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { useAlertCount } from '@/hooks/feed/useAlertCount';
import { setFilters, useFilterStore } from '@/store/filterStore';
import { formatCount } from '@/utils/formatCount';

/** The "All / To review" switch, with the live count of unreviewed alerts. */
export function ViewSwitch(): ReactElement {
  const { t } = useTranslation();
  const filters = useFilterStore((state) => state.filters);
  const counts = useAlertCount({ ...filters, view: 'toReview' });
  return (
    <Row role="radiogroup" aria-label={t('feed.views.label')} $gap={8}>
      <Chip
        role="radio"
        label={t('feed.views.all')}
        isSelected={filters.view === 'all'}
        onPress={() => setFilters({ view: 'all' })}
      />
      <Chip
        role="radio"
        label={t('feed.views.toReview')}
        count={counts && formatCount(counts.count, counts.is_capped)}
        isSelected={filters.view === 'toReview'}
        onPress={() => setFilters({ view: 'toReview' })}
      />
    </Row>
  );
}
