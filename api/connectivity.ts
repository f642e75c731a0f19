import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { isConnectionError } from './errors';
import { httpClient } from './httpClient';

const PROBE_TIMEOUT_MS = 10_000;

/** Makes `onlineManager` report whether the server at `apiBaseUrl` is reachable. */
export function monitorConnectivity(apiBaseUrl: string): void {
  NetInfo.configure({
    // The default probe and Android's native check both test a Google host, which a store network may block.
    useNativeReachability: false,
    reachabilityUrl: `${apiBaseUrl}/healthz`,
    reachabilityTest: async (response) => response.ok,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is null until a probe has finished.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );

  // iOS reports no network changes to an app in the background.
  focusManager.subscribe((isFocused) => {
    if (isFocused) void NetInfo.refresh();
  });
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isConnectionError(error) && onlineManager.isOnline()) void NetInfo.refresh();
    throw error;
  });
}

/** Calls `listener` when the connection returns or the app enters the foreground. Returns the unsubscribe function. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && listener());
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && listener());
  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
  };
}
