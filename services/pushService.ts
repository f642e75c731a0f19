import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Device } from '@/api/types';
import { i18n } from '@/locales/i18n';
import { isPushPayload, type PushPayload } from '@/utils/alertReference';

/** The server names this channel in each Android notification. */
const ANDROID_CHANNEL_ID = 'alerts';

export type DeviceToken = Pick<Device, 'token' | 'platform'>;
export type PushListener = (payload: PushPayload) => void;

/** Each `on` method returns the function that removes its listener. */
export interface PushService {
  requestPermission(): Promise<void>;
  hasPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Returns the APNs or FCM token. Rejects in a build without push credentials. */
  register(): Promise<DeviceToken>;
  /** Removes delivered notifications and invalidates the token. */
  unregister(): Promise<void>;
  /** Also fires after each `register`, with an unchanged token. */
  onTokenChange(listener: (deviceToken: DeviceToken) => void): () => void;
  /** Fires for a notification that arrives in the foreground. */
  onReceive(listener: PushListener): () => void;
  /** Fires once per tap, including the tap that launched the app. */
  onTap(listener: PushListener): () => void;
}

function convertToken({ data }: Notifications.DevicePushToken): DeviceToken {
  return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

function emitPayload(notification: Notifications.Notification, listener: PushListener): void {
  const { data } = notification.request.content;
  if (isPushPayload(data)) listener(data);
}

export const pushService: PushService = {
  async requestPermission() {
    // Android 13 shows no permission prompt until a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: i18n.t('settings.notifications.channelName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.requestPermissionsAsync();
  },

  async hasPermission() {
    const { status } = await Notifications.getPermissionsAsync();
    // Android users can block the channel while the app's permission stays granted.
    const channel =
      Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID) : null;
    return status === 'granted' && channel?.importance !== Notifications.AndroidImportance.NONE;
  },

  openSystemSettings: () => Linking.openSettings(),

  register: async () => convertToken(await Notifications.getDevicePushTokenAsync()),

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) => listener(convertToken(token)));
    return () => subscription.remove();
  },

  onReceive(listener) {
    // Without a handler, the system shows nothing while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      emitPayload(notification, listener),
    );
    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  onTap(listener) {
    let lastNotificationId: string | undefined;
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      // The launching tap can arrive both as the last response and as an event.
      if (notification.request.identifier === lastNotificationId) return;
      lastNotificationId = notification.request.identifier;
      emitPayload(notification, listener);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
