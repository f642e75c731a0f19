import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Text } from 'react-native';

import type { Alert, AlertPage } from '@/api/types';
import { FeedScreen } from '@/app/tabs/FeedScreen';
import type { DeviceServices } from '@/services/deviceServices';
import { useSessionStore } from '@/store/sessionStore';

import { buildAccount, buildAlert } from './builders';
import { mockApi } from './mockApi';
import { mockEventStream } from './mockEventStream';
import { renderWithProviders } from './renderWithProviders';

const Stack = createNativeStackNavigator();

/** Builds an alert of the present moment. `name` is its id, its transaction's id and its visible store name. */
export function buildNamedAlert(name: string, overrides: Partial<Alert> = {}) {
  return buildAlert({
    id: name,
    transaction_id: name,
    store_name: name,
    raised_at: new Date().toISOString(),
    ...overrides,
  });
}

export function buildAlertPage(items: Alert[], overrides: Partial<AlertPage> = {}): AlertPage {
  return { items, next_cursor: null, last_event_id: 0, ...overrides };
}

export function mockFeedApi(firstPage: AlertPage, account = buildAccount()) {
  mockApi.onGet('/me').reply(200, account);
  mockApi.onGet('/alerts').reply(200, firstPage);
  mockApi.onGet('/alerts/count').reply(200, { count: firstPage.items.length, no_video_count: 0, is_capped: false });
}

export function renderTab(component: ComponentType, services?: Partial<DeviceServices>) {
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={component} />
      <Stack.Screen name="TransactionDetail">{({ route }) => <Text>{JSON.stringify(route.params)}</Text>}</Stack.Screen>
    </Stack.Navigator>,
    services,
  );
}

/** Renders the feed for a signed-in user. The returned `sendMessage` writes to its event stream. */
export function renderFeed(services?: Partial<DeviceServices>) {
  const connections = mockEventStream();
  useSessionStore.setState({ session: { token: 'token', userId: 'user-1' } });
  renderTab(FeedScreen, services);

  async function sendMessage(message: { id: number; type: string }) {
    await waitFor(() => expect(connections.at(-1)?.signal.aborted).toBe(false));
    await act(async () => connections.at(-1)!.sendMessage(message));
  }
  return { connections, sendMessage };
}

export function queryPill() {
  return screen.queryByText(/^\d+\+? new$/);
}
