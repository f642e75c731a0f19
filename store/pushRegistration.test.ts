import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { buildFakeServices, DEVICE_TOKEN } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';

import { startPushRegistration } from './pushRegistration';
import { usePushStore } from './pushStore';
import { useToastStore } from './toastStore';

const REGISTRATION = { ...DEVICE_TOKEN, muted_types: ['void'] };
let push;
let stopRegistration;

function waitForRegistrations(expected) {
  return waitFor(() => expect(mockApi.history.put.map(({ data }) => JSON.parse(data))).toEqual(expected));
}

beforeEach(() => {
  push = buildFakeServices().push;
  mockApi.onPut('/devices').reply(204);
  usePushStore.setState({ savedSettings: { isEnabled: true, mutedTypes: ['void'] } });
});

afterEach(() => stopRegistration());

it('sends the mutes with a rotated token, and ignores an unchanged one', async () => {
  stopRegistration = startPushRegistration(push);
  await waitForRegistrations([REGISTRATION]);
  const [emitToken] = push.onTokenChange.mock.lastCall;

  emitToken(DEVICE_TOKEN);
  emitToken({ ...DEVICE_TOKEN, token: 'rotated' });

  await waitForRegistrations([REGISTRATION, { ...REGISTRATION, token: 'rotated' }]);
});

it('repeats a failed registration on reconnect, without a message', async () => {
  mockApi.onPut('/devices').networkError();
  stopRegistration = startPushRegistration(push);
  await waitForRegistrations([REGISTRATION]);

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  await waitForRegistrations([REGISTRATION, REGISTRATION]);
  expect(useToastStore.getState().toast).toBeNull();
});

it('asks for permission only once', async () => {
  usePushStore.setState({ hasRequestedPermission: true });

  stopRegistration = startPushRegistration(push);

  await waitForRegistrations([REGISTRATION]);
  expect(push.requestPermission).not.toHaveBeenCalled();
});

it('records the failure in a build without push credentials', async () => {
  push.register.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  stopRegistration = startPushRegistration(push);

  await waitFor(() => expect(usePushStore.getState().failure).toBe('registrationFailed'));
});
