import { useEffect } from 'react';

import { alertKeys, fetchAlert } from '@/api/alerts';
import { queryClient } from '@/api/queryClient';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { startPushRegistration } from '@/store/pushRegistration';
import type { PushPayload } from '@/utils/alertReference';

function prefetchAlert({ alertId }: PushPayload): void {
  void queryClient.prefetchQuery({ queryKey: alertKeys.byId(alertId), queryFn: () => fetchAlert(alertId) });
}

/** Keeps the device registered while the server has a push gateway, and loads each pushed alert ahead of its tap. */
export function usePushNotifications(): void {
  const { push } = useServices();
  const isPushEnabled = useAccount().data?.push_enabled === true;

  useEffect(() => (isPushEnabled ? startPushRegistration(push) : undefined), [isPushEnabled, push]);
  useEffect(() => push.onReceive(prefetchAlert), [push]);
}
