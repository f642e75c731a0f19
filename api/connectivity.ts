import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { isConnectionError } from './errors';
import { httpClient } from './httpClient';

const PROBE_TIMEOUT_MS = 10_000;

/**
 * NetInfo emits Android's native result even with `useNativeReachability` off, and emits a probe's result only when it
 * differs from the previous probe's. A native `false` would therefore stand although every probe succeeds.
 */
async function recordProbeResponse(response: Response): Promise<boolean> {
  onlineManager.setOnline(response.ok);
  return response.ok;
}

/** Makes `onlineManager` report whether the server at `apiBaseUrl` is reachable. */
export function monitorConnectivity(apiBaseUrl: string): void {
  NetInfo.configure({
    // The default probe and Android's native check both test a Google host, which a store network may block.
    useNativeReachability: false,
    reachabilityUrl: `${apiBaseUrl}/healthz`,
    reachabilityTest: recordProbeResponse,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is null until a probe has finished.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );

  // iOS reports no network changes to an app in the background. A lost connection shows up as a failed request.
  focusManager.subscribe((isFocused) => {
    if (isFocused && !onlineManager.isOnline()) void NetInfo.refresh();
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

/** Calls `start` whenever the app becomes foreground and online, with a signal that aborts when it no longer is. */
export function runWhileActive(start: (signal: AbortSignal) => void): () => void {
  let controller = new AbortController();
  function restart(): void {
    controller.abort();
    controller = new AbortController();
    if (focusManager.isFocused() && onlineManager.isOnline()) start(controller.signal);
  }

  restart();
  const unsubscribeFromFocus = focusManager.subscribe(restart);
  const unsubscribeFromNetwork = onlineManager.subscribe(restart);
  return () => {
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    controller.abort();
  };
}
