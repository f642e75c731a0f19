import { useNavigation } from '@react-navigation/native';

import type { AlertType, CashierStats } from '@/api/types';
import type { RootNavigation } from '@/constants/routes';
import { reloadFeed } from '@/hooks/feed/useAlertFeed';
import { setFilters } from '@/store/filterStore';
import { DEFAULT_FILTERS, type FeedFilters } from '@/utils/feed/filters';

/** Returns a function that opens the feed on exactly the alerts that its argument counts. */
export function useOpenCashierAlerts(alertType: AlertType | undefined): (stats: CashierStats) => void {
  const navigation = useNavigation<RootNavigation>();
  return ({ cashier, from }) => {
    const filters: FeedFilters = {
      ...DEFAULT_FILTERS,
      types: alertType ? [alertType] : [],
      cashier,
      storeIds: [cashier.store_id],
      // A preset would count from the earliest date among the user's stores, which can be a day before this store's.
      dates: { preset: 'custom', from },
    };
    setFilters(filters);
    // The feed may already have these filters, with rows that are older than the count.
    void reloadFeed(filters);
    navigation.popTo('Tabs', { screen: 'Feed' });
  };
}
