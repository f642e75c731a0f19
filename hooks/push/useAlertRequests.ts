import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import type { PushService } from '@/services/pushService';
import { useRequestedAlertStore } from '@/store/requestedAlertStore';
import { parseAlertLink } from '@/utils/alertReference';

function handleLink(url: string | null): void {
  const alertId = url && parseAlertLink(url);
  if (alertId) useRequestedAlertStore.setState({ alertId });
}

/** Records notification taps and alert links, including the one that launched the app. */
export function useAlertRequests(push: PushService): void {
  useEffect(() => push.onTap(({ alertId }) => useRequestedAlertStore.setState({ alertId })), [push]);

  useEffect(() => {
    void Linking.getInitialURL().then(handleLink);
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, []);
}
