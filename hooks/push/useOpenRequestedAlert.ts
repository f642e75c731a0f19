import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootNavigation } from '@/constants/routes';
import { selectIsContentHidden, useLockStore } from '@/store/lockStore';
import { useRequestedAlertStore } from '@/store/requestedAlertStore';
import { closeAllSheets } from '@/store/sheetStore';

/** Opens the requested alert directly above the tabs once the app is unlocked, which closes any playing clip. */
export function useOpenRequestedAlert(): void {
  const navigation = useNavigation<RootNavigation>();
  const alertId = useRequestedAlertStore((state) => state.alertId);
  const isContentHidden = useLockStore(selectIsContentHidden);

  useEffect(() => {
    if (alertId === null || isContentHidden) return;
    useRequestedAlertStore.setState({ alertId: null });
    closeAllSheets();
    navigation.popTo('Tabs');
    navigation.push('TransactionDetail', { alertId });
  }, [alertId, isContentHidden, navigation]);
}
