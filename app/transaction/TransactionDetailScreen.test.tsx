import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { transactionKeys } from '@/api/transactions';
import { buildAlert, buildClip, buildReview, buildTransaction, TRANSACTION_ID } from '@/testing/builders';
import { mockApi } from '@/testing/mockApi';
import { buildVoidedSale } from '@/testing/playerBuilders';
import { pressButton, renderRoute, serveTransactions } from '@/testing/renderTransactionScreens';

const ACCESS_MESSAGE = 'You no longer have access to this store.';

afterEach(() => jest.useRealTimers());

it('opens from an alert id alone, with that alert first and selected', async () => {
  const refund = buildAlert({ type: 'refund' });
  serveTransactions(buildVoidedSale({ alerts: [buildAlert(), refund] }));
  mockApi.onGet(`/alerts/${refund.id}`).reply(200, refund);

  renderRoute('TransactionDetail', { alertId: refund.id });

  const [firstAlert, secondAlert] = await screen.findAllByTestId('transaction-alert');
  expect(firstAlert).toHaveTextContent(/Refund/);
  expect(firstAlert).toBeSelected();
  expect(secondAlert).not.toBeSelected();
});

it('shows who reviewed an alert, in store time', async () => {
  const alert = buildAlert({ status: 'reviewed' });
  serveTransactions(buildVoidedSale({ alerts: [alert], reviews: [buildReview({ alert_id: alert.id })] }));

  renderRoute('TransactionDetail');

  expect(await screen.findByText(/^Reviewed by Robin Park · Jan 9.* 2:46 PM CST$/)).toBeOnTheScreen();
});

it('shows a no-sale without a cashier, lines, tenders or clips', async () => {
  serveTransactions(buildTransaction({ cashier_id: null, cashier_name: null, receipt_number: null, total_cents: 0 }));

  renderRoute('TransactionDetail');

  expect(await screen.findByText('No cashier · Register 2')).toBeOnTheScreen();
  expect(screen.getByText('No items')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, $0.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Watch clip')).toBeDisabled();
  expect(screen.queryByText(/null|NaN|undefined/)).not.toBeOnTheScreen();
});

it('polls a processing clip every 10 s until its thumbnail appears', async () => {
  jest.useFakeTimers();
  serveTransactions(buildVoidedSale({ clips: [buildClip({ status: 'processing' })] }));
  renderRoute('TransactionDetail');
  await screen.findByText('Processing…');

  serveTransactions(buildVoidedSale({ clips: [buildClip({ thumbnail_url: '/thumbnail.jpg' })] }));
  await act(() => jest.advanceTimersByTimeAsync(10_100));

  expect(screen.getByTestId('clip-thumbnail')).toBeOnTheScreen();
});

it('replaces a cached receipt with the access message once the server refuses it', async () => {
  queryClient.setQueryData(transactionKeys.byId(TRANSACTION_ID), buildVoidedSale(), { updatedAt: 1 });
  mockApi.onGet().reply(404, { code: 'not_found' });

  renderRoute('TransactionDetail');

  expect(await screen.findByText(ACCESS_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('1 × Carton')).not.toBeOnTheScreen();
});

it('explains that an uncached transaction needs a connection', async () => {
  onlineManager.setOnline(false);

  renderRoute('TransactionDetail');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

it('loads the transaction on a retry after a server error', async () => {
  mockApi.onGet(`/transactions/${TRANSACTION_ID}`).reply(500);
  renderRoute('TransactionDetail');
  await screen.findByText('Couldn’t load this');

  serveTransactions(buildVoidedSale());
  pressButton('Try again');

  expect(await screen.findByText('1 × Carton')).toBeOnTheScreen();
});
