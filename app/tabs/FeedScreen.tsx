import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertList } from '@/components/feed/AlertList';
import { ViewSwitch } from '@/components/feed/ViewSwitch';
import { FilterButton } from '@/components/filters/FilterButton';
import { FilterChips } from '@/components/filters/FilterChips';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import type { RootNavigation } from '@/constants/routes';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Screen>
      <TabHeader title={t('feed.title')}>
        <IconButton
          icon="bar-chart-2"
          label={t('feed.cashierPatterns')}
          onPress={() => navigation.navigate('CashierPatterns')}
        />
        <FilterButton />
      </TabHeader>
      <ChipRow>
        <ViewSwitch />
        <FilterChips />
      </ChipRow>
      <AlertList />
    </Screen>
  );
}
