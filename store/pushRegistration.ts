import { subscribeToResume } from '@/api/connectivity';
import type { PushService } from '@/services/pushService';

import { waitUntilContentVisible } from './lockStore';
import { saveDeviceToken, usePushStore } from './pushStore';

async function requestPermissionOnce(push: PushService): Promise<void> {
  if (usePushStore.getState().hasRequestedPermission) return;
  await waitUntilContentVisible();
  await push.requestPermission();
  usePushStore.setState({ hasRequestedPermission: true });
}

/**
 * Asks for permission, then registers the device now, on every foreground or reconnect, and when its token rotates.
 * Returns the function that stops.
 */
export function startPushRegistration(push: PushService): () => void {
  let isStopped = false;
  const permissionRequest = requestPermissionOnce(push);

  async function registerDevice(): Promise<void> {
    try {
      await permissionRequest;
      const hasPermission = await push.hasPermission();
      if (isStopped) return;
      usePushStore.setState({ failure: hasPermission ? null : 'permissionDenied' });
      // Registering without permission lets pushes start as soon as the user allows them in system settings.
      const deviceToken = await push.register();
      if (!isStopped) await saveDeviceToken(deviceToken);
    } catch {
      if (!isStopped) usePushStore.setState(({ failure }) => ({ failure: failure ?? 'registrationFailed' }));
    }
  }

  void registerDevice();
  const unsubscribeResume = subscribeToResume(() => void registerDevice());
  const unsubscribeToken = push.onTokenChange((deviceToken) => {
    if (deviceToken.token !== usePushStore.getState().deviceToken?.token) void saveDeviceToken(deviceToken);
  });
  return () => {
    isStopped = true;
    unsubscribeResume();
    unsubscribeToken();
  };
}
