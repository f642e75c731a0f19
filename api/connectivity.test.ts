import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { mockApi } from '@/testing/mockApi';

import { fetchAccount } from './account';
import { monitorConnectivity } from './connectivity';

beforeAll(() => monitorConnectivity('https://tillsight.test'));
beforeEach(() => jest.mocked(NetInfo.refresh).mockClear());

it("probes the app's own server on both platforms", () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://tillsight.test/healthz', useNativeReachability: false }),
  );
});

it.each([
  [[null], true],
  [[false, null], false],
  [[false, null, true], true],
])('after the reachability values %j, isOnline is %s', (values, expected) => {
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  values.forEach((isInternetReachable) => emitState({ isInternetReachable }));

  expect(onlineManager.isOnline()).toBe(expected);
});

it('is online after a successful probe on a network that Android reports as having no internet', async () => {
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall;

  emitState({ isConnected: true, isInternetReachable: false });
  await reachabilityTest({ ok: true });

  expect(onlineManager.isOnline()).toBe(true);
});

it('probes again when an offline app enters the foreground', () => {
  onlineManager.setOnline(false);

  focusManager.onFocus();

  expect(NetInfo.refresh).toHaveBeenCalled();
});

it('probes again when a request gets no response', async () => {
  mockApi.onGet('/me').networkError();

  await expect(fetchAccount()).rejects.toThrow();

  expect(NetInfo.refresh).toHaveBeenCalled();
});
