import { fireEvent, screen } from '@testing-library/react-native';

import { setFilters, useFilterStore } from '@/store/filterStore';
import { buildAccount, buildStore } from '@/testing/builders';
import { buildCashierStats, mockCashierStats } from '@/testing/cashierStats';
import { listRequestParams, mockApi } from '@/testing/mockApi';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { CashierPatternsScreen } from './CashierPatternsScreen';

const mockPopTo = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ popTo: mockPopTo }),
}));

function renderScreen(storeCount = 1) {
  const stores = Array.from({ length: storeCount }, (_, index) =>
    buildStore({ id: `store-${index}`, name: `Store ${index}` }),
  );
  mockApi.onGet('/me').reply(200, buildAccount({ stores }));
  renderWithProviders(<CashierPatternsScreen />);
}

it('shows the totals, and the ratio and label of an unusual cashier', async () => {
  mockCashierStats([buildCashierStats()]);

  renderScreen();

  expect(await screen.findByText('Unusually high')).toBeOnTheScreen();
  for (const text of ['3.1×', '1,212', '$2,318.00']) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('gives the reason instead of a ratio when there are too few transactions', async () => {
  mockCashierStats([buildCashierStats({ assessment: 'too_few_transactions', rate_ratio: null })]);

  renderScreen();

  expect(await screen.findByText('Too few transactions to compare')).toBeOnTheScreen();
  expect(screen.queryByText(/×|^Unusually high/)).toBeNull();
});

it('requests the selected period and type', async () => {
  mockCashierStats([buildCashierStats()]);
  renderScreen();

  fireEvent.press(screen.getByRole('radio', { name: '7 days' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Refund' }));

  expect(await screen.findByText(/14 refunds/)).toBeOnTheScreen();
  expect(listRequestParams('/cashiers/stats').at(-1)).toEqual({ days: 7, type: 'refund', stores: [] });
});

it('replaces every feed filter when a cashier is tapped', async () => {
  const stats = buildCashierStats();
  mockCashierStats([stats]);
  setFilters({ view: 'toReview', minAmountCents: 2000 });
  renderScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Void' }));
  fireEvent.press(await screen.findByRole('button', { name: /Dana R\./ }));

  expect(useFilterStore.getState().filters).toEqual({
    view: 'all',
    types: ['void'],
    cashier: stats.cashier,
    storeIds: [stats.cashier.store_id],
    dates: { preset: 'custom', from: stats.from },
    minAmountCents: 0,
  });
  expect(mockPopTo).toHaveBeenCalledWith('Tabs', { screen: 'Feed' });
});

it('asks a user with more than 100 stores to choose some', async () => {
  mockCashierStats([buildCashierStats()]);
  renderScreen(101);

  fireEvent.press(await screen.findByText('Choose stores'));
  fireEvent.press(await screen.findByText('Store 0'));
  fireEvent.press(screen.getByText('Done'));

  expect(await screen.findByText('Dana R.')).toBeOnTheScreen();
  expect(listRequestParams('/cashiers/stats').at(-1)).toMatchObject({ stores: ['store-0'] });
});

it('shows the empty state when no cashier has a transaction', async () => {
  mockCashierStats([]);

  renderScreen();

  expect(await screen.findByText('No cashier activity')).toBeOnTheScreen();
});
