import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewFilters } from '@/api/reviews';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import type { RootNavigation } from '@/constants/routes';
import { setFilters } from '@/store/filterStore';

export interface ReviewLogEmptyStateProps {
  filters: ReviewFilters;
  onClearDates: () => void;
}

export function ReviewLogEmptyState({ filters, onClearDates }: ReviewLogEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();

  function handleOpenQueue(): void {
    setFilters({ view: 'toReview' });
    navigation.navigate('Tabs', { screen: 'Feed' });
  }

  if (filters.dates.preset !== 'allDates') {
    return (
      <StateView icon="calendar" title={t('reviewLog.empty.datesTitle')} message={t('reviewLog.empty.datesHelp')}>
        <Button variant="secondary" label={t('reviewLog.empty.showAllDates')} onPress={onClearDates} />
      </StateView>
    );
  }
  return (
    <StateView icon="check-square" title={t(`reviewLog.empty.${filters.scope}`)} message={t('reviewLog.empty.help')}>
      <Button label={t('reviewLog.empty.openQueue')} trailingIcon="arrow-right" onPress={handleOpenQueue} />
    </StateView>
  );
}
