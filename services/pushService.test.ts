import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushService } from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const native = jest.mocked(Notifications);
const PAYLOAD = { alertId: '0b6f6c1a-2d3e-4f50-8a9b-1c2d3e4f5a6b', type: 'refund', storeName: 'Elm', amountCents: 500 };

function buildResponse(data = PAYLOAD) {
  return { notification: { request: { identifier: 'notification-1', content: { data } } } };
}

afterEach(() =>
  Object.values(native)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset()),
);

it('creates the Android channel before asking for permission', async () => {
  const calls = [];
  native.setNotificationChannelAsync.mockImplementation(async (channelId) => calls.push(channelId));
  native.requestPermissionsAsync.mockImplementation(async () => calls.push('permission'));

  await pushService.requestPermission();

  expect(calls).toEqual(Platform.select({ ios: ['permission'], android: ['alerts', 'permission'] }));
});

it.each([
  ['granted', true],
  ['denied', false],
])('reports the permission status %s as %s', async (status, expected) => {
  native.getPermissionsAsync.mockResolvedValue({ status });

  expect(await pushService.hasPermission()).toBe(expected);
});

it('treats a blocked channel as no permission on Android only', async () => {
  native.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  native.getNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });

  expect(await pushService.hasPermission()).toBe(Platform.OS === 'ios');
});

it('registers with the native device token', async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });

  expect(await pushService.register()).toEqual({ token: 'native-token', platform: Platform.OS });
});

it('removes delivered notifications even when the token cannot be deleted', async () => {
  native.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));

  await expect(pushService.unregister()).rejects.toThrow('offline');

  expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports a rotated token', () => {
  const listener = jest.fn();
  pushService.onTokenChange(listener);

  native.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'rotated-token' });

  expect(listener).toHaveBeenCalledWith({ token: 'rotated-token', platform: Platform.OS });
});

it('shows and reports a notification that arrives in the foreground', async () => {
  const listener = jest.fn();
  pushService.onReceive(listener);

  native.addNotificationReceivedListener.mock.lastCall[0](buildResponse().notification);
  const behavior = await native.setNotificationHandler.mock.lastCall[0].handleNotification();

  expect(listener).toHaveBeenCalledWith(PAYLOAD);
  expect(behavior.shouldShowBanner).toBe(true);
});

it('reports the tap that launched the app once', () => {
  const listener = jest.fn();
  native.getLastNotificationResponse.mockReturnValue(buildResponse());

  pushService.onTap(listener);
  expect(listener).toHaveBeenCalledWith(PAYLOAD);
  native.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse());

  expect(listener).toHaveBeenCalledTimes(1);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

it('ignores a tap with an invalid payload', () => {
  const listener = jest.fn();
  pushService.onTap(listener);

  native.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse({ alertId: 42 }));

  expect(listener).not.toHaveBeenCalled();
});
