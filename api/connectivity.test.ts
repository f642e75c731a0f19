import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { mockApi } from '@/testing/mockApi';

import { fetchAccount } from './account';
import { monitorConnectivity } from './connectivity';

beforeAll(() => monitorConnectivity('https://tillsight.test'));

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

it('probes again when a request gets no response', async () => {
  mockApi.onGet('/me').networkError();

  await expect(fetchAccount()).rejects.toThrow();

  expect(NetInfo.refresh).toHaveBeenCalled();
});
