import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import { i18n } from '@/locales/i18n';
import type { PushListener, PushService } from '@/services/pushService';
import type { PushPayload } from '@/utils/alertReference';
import { formatAmount } from '@/utils/money';

import { apiBaseUrl } from './apiBaseUrl';
import { hideBanner, showBanner } from './system/NotificationBanner';
import { showSystemDialog } from './system/SystemDialog';

const PERMISSION_KEY = 'fakePush:permission';
const TOKEN_KEY = 'fakePush:token';
const RECONNECT_DELAY_MS = 2000;

const receiveListeners = new Set<PushListener>();
const tapListeners = new Set<PushListener>();
let connection: { token: Promise<string>; abortController: AbortController } | undefined;

function addListener(listeners: Set<PushListener>, listener: PushListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function hasPermission(): Promise<boolean> {
  return (await AsyncStorage.getItem(PERMISSION_KEY)) === 'granted';
}

async function askForPermission(): Promise<void> {
  const permission = await showSystemDialog({
    title: '“Tillsight” Would Like to Send You Notifications',
    message: 'Notifications may include alerts and sounds. These can be configured in Settings.',
    choices: [
      { label: 'Allow', result: 'granted' },
      { label: 'Don’t Allow', result: 'denied' },
    ],
  });
  await AsyncStorage.setItem(PERMISSION_KEY, permission);
}

async function emitPush(payload: PushPayload): Promise<void> {
  if (!(await hasPermission())) return;
  receiveListeners.forEach((listener) => listener(payload));
  showBanner({
    // The payload names no currency, and the demo stores use dollars.
    title: `${i18n.t(`common.alertTypes.${payload.type}`)} · ${formatAmount(payload.amountCents, 'USD')}`,
    body: payload.storeName,
    onPress: () => tapListeners.forEach((listener) => listener(payload)),
  });
}

/** Emits each push that the dev server's gateway relays to `token`, and reconnects until `signal` aborts. */
async function readGateway(token: string, signal: AbortSignal, onOpen: () => void): Promise<void> {
  const parser = createParser({ onEvent: ({ data }) => void emitPush(JSON.parse(data)) });
  const decoder = new TextDecoder();
  try {
    const reader = (await fetch(`${apiBaseUrl}/dev/push/${token}`, { signal })).body!.getReader();
    onOpen();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } catch {
    // The dev server is restarting, or the phone is offline.
  }
  if (!signal.aborted) setTimeout(() => void readGateway(token, signal, onOpen), RECONNECT_DELAY_MS);
}

/** Resolves with the device token once the gateway is listening for it. */
async function connectToGateway(signal: AbortSignal): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `fake-${Math.random().toString(36).slice(2)}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return new Promise((resolve) => void readGateway(token, signal, () => resolve(token)));
}

/** Shows the server's real dispatches as banners inside the app, without APNs or FCM. */
export const fakePush: PushService = {
  hasPermission,
  async requestPermission() {
    if ((await AsyncStorage.getItem(PERMISSION_KEY)) === null) await askForPermission();
  },
  async openSystemSettings() {
    // The real system settings put the app in the background.
    focusManager.setFocused(false);
    await askForPermission();
    focusManager.setFocused(true);
  },
  async register() {
    const abortController = new AbortController();
    connection ??= { token: connectToGateway(abortController.signal), abortController };
    return { token: await connection.token, platform: Platform.OS === 'android' ? 'android' : 'ios' };
  },
  async unregister() {
    hideBanner();
    connection?.abortController.abort();
    connection = undefined;
    await AsyncStorage.removeItem(TOKEN_KEY);
  },
  onTokenChange: () => () => undefined,
  onReceive: (listener) => addListener(receiveListeners, listener),
  onTap: (listener) => addListener(tapListeners, listener),
};
