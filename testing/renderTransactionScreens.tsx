import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Transaction } from '@/api/types';
import { ClipPlayerScreen } from '@/app/transaction/ClipPlayerScreen';
import { TransactionDetailScreen } from '@/app/transaction/TransactionDetailScreen';
import { usePendingReviewsStore } from '@/store/pendingReviewsStore';
import { useSessionStore } from '@/store/sessionStore';

import { buildAccount, TRANSACTION_ID } from './builders';
import { videoPlayers } from './fakeVideoPlayer';
import { mockApi } from './mockApi';
import { buildVoidedSale } from './playerBuilders';
import { renderWithProviders } from './renderWithProviders';

const Stack = createNativeStackNavigator();

/** Serves `transactions`, a feed of their alerts, and a new playback URL for each request. */
export function serveTransactions(...transactions: Transaction[]) {
  const items = transactions.flatMap((transaction) => transaction.alerts);
  let signatureCount = 0;
  mockApi.onGet('/me').reply(200, buildAccount());
  mockApi.onGet('/alerts').reply(200, { items, next_cursor: null, last_event_id: 0 });
  mockApi.onGet(/playback$/).reply(({ url }) => [200, { url: `${url}?signature=${++signatureCount}` }]);
  for (const transaction of transactions) mockApi.onGet(`/transactions/${transaction.id}`).reply(200, transaction);
}

export function renderRoute(name: string, params: object = { transactionId: TRANSACTION_ID }) {
  const orientation = { setOrientation: jest.fn() };
  useSessionStore.setState({ session: { token: 'token', userId: 'user-1' } });
  renderWithProviders(
    <Stack.Navigator initialRouteName={name}>
      <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} initialParams={params} />
      <Stack.Screen name="ClipPlayer" component={ClipPlayerScreen} initialParams={params} />
    </Stack.Navigator>,
    { orientation },
  );
  return { orientation };
}

export function findVideoPlayer(urlPart = 'clip-1') {
  return waitFor(() => {
    const player = [...videoPlayers].find(({ url }) => url.includes(urlPart));
    if (!player) throw new Error(`no video player has a URL that includes ${urlPart}`);
    return player;
  });
}

export async function loadVideo(urlPart?: string, fileDurationSeconds = 45) {
  const player = await findVideoPlayer(urlPart);
  await player.loadFile(fileDurationSeconds);
  return player;
}

/** Opens the clip player on `transaction`, and returns the loaded player of its default clip. */
export function playTransaction(transaction = buildVoidedSale(), fileDurationSeconds?: number) {
  serveTransactions(transaction);
  renderRoute('ClipPlayer');
  return loadVideo(undefined, fileDurationSeconds);
}

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByLabelText(name));
}

export function getPendingAlertIds() {
  return usePendingReviewsStore.getState().reviews.map((review) => review.alertId);
}
