import { focusManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { monitorConnectivity, subscribeToResume } from '@/api/connectivity';
import { httpClient } from '@/api/httpClient';
import type { DeviceServices } from '@/services/deviceServices';

import { dispatchLockEvent, readClocks, useLockStore } from './lockStore';
import { usePendingReviewsStore } from './pendingReviewsStore';
import { usePushStore } from './pushStore';
import { authorizeRequests } from './session/authorizeRequests';
import { endSession, restoreSession } from './session/lifecycle';
import { sendPendingSignOuts } from './session/pendingSignOuts';
import { useSessionStore } from './sessionStore';

function handleAppState(status: AppStateStatus): void {
  const appStatus = status === 'background' || status === 'inactive' ? status : 'active';
  dispatchLockEvent({ type: 'appStatusChanged', appStatus, now: readClocks() });
  // A system prompt makes the app inactive, which is no reason to refetch or to close the event stream.
  focusManager.setFocused(appStatus !== 'background');
}

/** Connects the stores to the phone and the server, and restores what the last run saved. Runs once per launch. */
export async function initializeApp(services: DeviceServices): Promise<void> {
  httpClient.defaults.baseURL = services.apiBaseUrl;
  monitorConnectivity(services.apiBaseUrl);
  authorizeRequests((endReason) => void endSession(services, endReason));

  // A store writes on every change, so nothing may change one before it has been read.
  await Promise.all([useLockStore, usePendingReviewsStore, usePushStore].map((store) => store.persist.rehydrate()));
  handleAppState(AppState.currentState);
  AppState.addEventListener('change', handleAppState);

  try {
    await restoreSession(services);
  } catch (error) {
    console.warn('Restoring the session failed; showing Sign-in.', error);
  }
  useSessionStore.setState({ isRestored: true });

  void sendPendingSignOuts(services.secretStorage);
  subscribeToResume(() => void sendPendingSignOuts(services.secretStorage));
}
