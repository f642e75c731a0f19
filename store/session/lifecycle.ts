import { queryClient } from '@/api/queryClient';
import type { Session } from '@/api/types';
import type { DeviceServices } from '@/services/deviceServices';
import { startCacheEviction } from '@/store/cache/eviction';
import { restoreCache, startCachePersistence } from '@/store/cache/persistence';
import { startReceiptPrefetch } from '@/store/cache/receiptPrefetch';
import { dispatchLockEvent, useLockStore } from '@/store/lockStore';
import { removePendingReviews } from '@/store/pendingReviewsStore';
import { startReviewSender } from '@/store/reviewSender';
import { useSessionStore, type ActiveSession, type SessionEndReason } from '@/store/sessionStore';
import { createTaskQueue } from '@/utils/taskQueue';

import { enqueueSignOut } from './pendingSignOuts';
import { claimUserData, eraseUserData, readDataOwner } from './userData';

const SESSION_KEY = 'session';

// A sign-in waits until the previous sign-out has finished erasing.
const enqueueTransition = createTaskQueue();
let taskCleanups: (() => void)[] = [];

async function activateSession(session: ActiveSession): Promise<void> {
  await restoreCache();
  useSessionStore.setState({ session, endReason: null });
  taskCleanups = [startCachePersistence(), startCacheEviction(), startReceiptPrefetch(), startReviewSender()];
}

function deactivateSession(endReason: SessionEndReason | null): void {
  taskCleanups.splice(0).forEach((stopTask) => stopTask());
  useSessionStore.setState({ session: null, endReason });
  dispatchLockEvent({ type: 'sessionChanged' });
  queryClient.clear();
}

/** A failure must not stop the erasure that follows. The next launch discards a token that has no data owner. */
async function deleteStoredSession({ secretStorage }: DeviceServices): Promise<void> {
  await secretStorage.removeItem(SESSION_KEY).catch((error) => console.warn('Deleting the session failed.', error));
}

/** Resumes the stored session without contacting the server. The lock store must have been rehydrated. */
export async function restoreSession(services: DeviceServices): Promise<void> {
  const session: ActiveSession | null = JSON.parse((await services.secretStorage.getItem(SESSION_KEY)) ?? 'null');
  if (!session) return;

  // The iOS keychain survives a reinstall and the lock setting doesn't, so a token alone must not open the app.
  const owner = await readDataOwner();
  if (owner?.id === session.userId && useLockStore.persist.hasHydrated()) {
    await activateSession(session);
    dispatchLockEvent({ type: 'sessionRestored' });
  } else {
    await deleteStoredSession(services);
    await enqueueSignOut(services.secretStorage, session.token);
  }
}

export function startSession(services: DeviceServices, { token, user }: Session): Promise<void> {
  return enqueueTransition(async () => {
    const session = { token, userId: user.id };
    await claimUserData(services, user);
    await services.secretStorage.setItem(SESSION_KEY, JSON.stringify(session));
    dispatchLockEvent({ type: 'sessionChanged' });
    await activateSession(session);
  });
}

/** Handles the server's refusal of the session. Expiry keeps the user's data for their next sign-in. */
export function endSession(services: DeviceServices, endReason: SessionEndReason): Promise<void> {
  deactivateSession(endReason);
  return enqueueTransition(async () => {
    await deleteStoredSession(services);
    if (endReason === 'accountDisabled') await eraseUserData(services);
  });
}

/** Erases the data that an expired session left behind, if it belongs to the disabled account with `phone`. */
export function eraseDisabledAccount(services: DeviceServices, phone: string): Promise<void> {
  return enqueueTransition(async () => {
    if ((await readDataOwner())?.phone === phone) await eraseUserData(services);
  });
}

/** Erases the user's data at once, and ends the session on the server when it is reachable. */
export async function signOut(services: DeviceServices): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  deactivateSession(null);
  removePendingReviews((review) => review.userId === session.userId);
  await enqueueTransition(async () => {
    // The token goes before the lock setting, so that an interrupted sign-out never leaves an unlocked session.
    await deleteStoredSession(services);
    await Promise.all([enqueueSignOut(services.secretStorage, session.token), eraseUserData(services)]);
  });
}
