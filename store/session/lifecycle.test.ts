import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { fetchAccount } from '@/api/account';
import { httpClient } from '@/api/httpClient';
import { getEvidenceDraft, updateEvidenceDraft } from '@/store/evidenceDraftStore';
import { initializeApp } from '@/store/initializeApp';
import { dispatchLockEvent, useLockStore } from '@/store/lockStore';
import { enqueueReviews, usePendingReviewsStore } from '@/store/pendingReviewsStore';
import { savePushSettings, usePushStore } from '@/store/pushStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildAccount, buildAlert, buildUser } from '@/testing/builders';
import { getCachedFeed, setCachedFeed } from '@/testing/cachedFeed';
import { buildFakeServices } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';

import { endSession, eraseDisabledAccount, signOut, startSession } from './lifecycle';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const ALERT = buildAlert();
let services;

const signIn = (token, userId = 'user-1') => startSession(services, { token, user: buildUser({ id: userId }) });
const readStorage = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
const readStorageText = async () => JSON.stringify(await readStorage());
const listSignOutTokens = () =>
  mockApi.history.post.filter(({ url }) => url === '/auth/logout').map(({ headers }) => headers.Authorization);

async function refuseRequest(status, code) {
  mockApi.resetHandlers();
  mockApi.onGet('/me').reply(status, { code });
  await expect(fetchAccount()).rejects.toThrow();
}

/** Stops the session's timers and listeners, and leaves the phone's secret storage as it is. */
async function stopApp() {
  await endSession(buildFakeServices(), 'sessionExpired');
  httpClient.interceptors.request.clear();
  httpClient.interceptors.response.clear();
}

async function relaunchApp(changeStorage = async () => {}) {
  await stopApp();
  const entries = await readStorage();
  for (const store of [useSessionStore, useLockStore, usePendingReviewsStore, usePushStore]) {
    await store.setState(store.getInitialState());
  }
  await AsyncStorage.multiSet(entries);
  await changeStorage();
  await initializeApp(services);
}

beforeEach(async () => {
  jest.clearAllMocks();
  services = buildFakeServices();
  mockApi.onAny().networkError();
  await initializeApp(services);
  await signIn('token-1');
  dispatchLockEvent({ type: 'settingChanged', isEnabled: true });
  await savePushSettings({ isEnabled: true, mutedTypes: ['void'] });
  setCachedFeed([ALERT]);
  enqueueReviews(['alert-1']);
});

afterEach(stopApp);

describe('a cold start', () => {
  it('restores the session, locked, with its data while the server is unreachable', async () => {
    await relaunchApp();

    expect(useSessionStore.getState().session).toEqual({ token: 'token-1', userId: 'user-1' });
    expect(useLockStore.getState().isLocked).toBe(true);
    expect(getCachedFeed()).toEqual([ALERT]);
    expect(usePendingReviewsStore.getState().reviews).toHaveLength(1);
    expect(usePushStore.getState().savedSettings.mutedTypes).toEqual(['void']);
  });

  it('discards and ends a session that survived a reinstall', async () => {
    await relaunchApp(AsyncStorage.clear);

    expect(useSessionStore.getState()).toMatchObject({ isRestored: true, session: null });
    await waitFor(() => expect(listSignOutTokens()).toContain('Bearer token-1'));
  });

  it('discards the session when the lock setting is unreadable', async () => {
    await relaunchApp(() => AsyncStorage.setItem('lock_enabled', '{'));

    expect(useSessionStore.getState().session).toBeNull();
  });
});

describe('after a 401', () => {
  beforeEach(() => refuseRequest(401, 'unauthenticated'));

  it('reports that the session expired', () => {
    expect(useSessionStore.getState()).toMatchObject({ session: null, endReason: 'sessionExpired' });
  });

  it("returns the same user's cache and pending reviews at sign-in", async () => {
    await signIn('token-2');

    expect(getCachedFeed()).toEqual([ALERT]);
    expect(usePendingReviewsStore.getState().reviews).toHaveLength(1);
  });

  it('keeps the lock on, and accepts the password in place of an unlock', async () => {
    useLockStore.setState({ isLocked: true });

    await signIn('token-2');

    expect(useLockStore.getState()).toMatchObject({ isEnabled: true, isLocked: false });
  });

  it('erases the cache and settings before another user is signed in', async () => {
    await signIn('token-2', 'user-2');

    expect(getCachedFeed()).toEqual([]);
    expect(useLockStore.getState().isEnabled).toBeNull();
    expect(usePushStore.getState().savedSettings.mutedTypes).toEqual([]);
  });

  it.each([
    [buildUser().phone, false],
    ['+13125550100', true],
  ])('when sign-in finds %s disabled, the cache is kept: %s', async (phone, expected) => {
    await eraseDisabledAccount(services, phone);

    expect((await readStorageText()).includes(ALERT.id)).toBe(expected);
  });
});

it('erases the stored cache on account_disabled', async () => {
  await relaunchApp();

  await refuseRequest(403, 'account_disabled');

  expect(useSessionStore.getState().endReason).toBe('accountDisabled');
  await waitFor(async () => expect(await readStorageText()).not.toContain(ALERT.id));
});

describe('an offline sign-out', () => {
  it("erases the user's data", async () => {
    updateEvidenceDraft('transaction-1', { note: 'Private note' });

    await signOut(services);

    expect(await readStorageText()).not.toMatch(/Lakeview|user-1|void/);
    expect(useLockStore.getState().isEnabled).toBeNull();
    expect(getEvidenceDraft('transaction-1').note).toBe('');
    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(services.sharing.deleteDownloads).toHaveBeenCalled();
    expect(services.push.unregister).toHaveBeenCalled();
  });

  it('ends the session on the server at a later launch, then forgets its token', async () => {
    await signOut(services);
    await waitFor(() => expect(listSignOutTokens()).toHaveLength(1));
    mockApi.reset();
    mockApi.onPost('/auth/logout').reply(204);

    await relaunchApp();

    await waitFor(async () => expect(await services.secretStorage.getItem('pending_sign_outs')).toBe('[]'));
    expect(listSignOutTokens()).toEqual(['Bearer token-1']);
    expect(useSessionStore.getState().session).toBeNull();
  });
});

describe('a sign-out with a failing keystore', () => {
  it('restores no session from a token that could not be deleted', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(services.secretStorage, 'removeItem').mockRejectedValueOnce(new Error('DeleteException'));

    await signOut(services);
    await relaunchApp();

    expect(useSessionStore.getState().session).toBeNull();
    expect(await readStorageText()).not.toContain(ALERT.id);
  });

  it('ends the session on the server when the earlier sign-outs cannot be read', async () => {
    jest.spyOn(services.secretStorage, 'getItem').mockRejectedValueOnce(new Error('DecryptException'));

    await signOut(services);

    await waitFor(() => expect(listSignOutTokens()).toEqual(['Bearer token-1']));
  });
});

it.each([
  [200, buildAccount()],
  [401, { code: 'unauthenticated' }],
  [403, { code: 'account_disabled' }],
])('discards a late %d response to an earlier session', async (status, body) => {
  let sendResponse;
  mockApi.resetHandlers();
  mockApi.onGet('/me').reply(() => new Promise((resolve) => (sendResponse = resolve)));
  const request = fetchAccount();
  await signOut(services);
  await signIn('token-2', 'user-2');

  sendResponse([status, body]);

  await expect(request).rejects.toThrow('the session that requested /me has ended');
  expect(useSessionStore.getState().session.token).toBe('token-2');
});
