import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Button, Platform, View } from 'react-native';

import type { CalendarProps } from '@/services/datePicker';
import { setFilters, useFilterStore } from '@/store/filterStore';
import { useLockStore } from '@/store/lockStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildAccount, buildStore } from '@/testing/builders';
import { listRequestParams, mockApi } from '@/testing/mockApi';
import { buildAlertPage, mockFeedApi, renderFeed } from '@/testing/renderFeed';
import { DEFAULT_FILTERS } from '@/utils/feed/filters';

const cashier = { id: 'cashier-2', name: 'José Núñez', pos_code: '0522', store_id: 'store-1', store_name: 'Elm & 5th' };

function FakeCalendar({ onChange }: CalendarProps) {
  return <Button title="Pick March 8" onPress={() => onChange(new Date(2020, 2, 8, 23, 30))} />;
}

async function openFilterSheet(stores = [buildStore()]) {
  // The dropdown opens only after it has measured its field.
  jest.mocked(View.prototype.measureInWindow).mockImplementation((callback) => callback(20, 400, 350, 52));
  useLockStore.setState({ isLocked: false });
  mockFeedApi(buildAlertPage([]), buildAccount({ stores }));
  mockApi.onGet('/cashiers').reply(({ params }) => [200, { items: params.query ? [cashier] : [], next_cursor: null }]);
  renderFeed({ datePicker: { Calendar: FakeCalendar } });
  await screen.findByText('No alerts for these filters.');
  fireEvent.press(screen.getByLabelText(/^Filters/));
  await screen.findByText('Show alerts');
}

async function closeSheet(buttonLabel: string) {
  fireEvent.press(screen.getByLabelText(buttonLabel));
  await waitFor(() => expect(screen.queryAllByText('Show alerts').length).toBe(0));
}

it('finds a cashier through the server, and filters by the id', async () => {
  await openFilterSheet();

  fireEvent.press(screen.getByLabelText('Cashier: All cashiers'));
  fireEvent.changeText(screen.getByLabelText('Search by name or POS code'), '0522');
  fireEvent.press(await screen.findByText('Elm & 5th · 0522'));
  await closeSheet('Show alerts');

  await waitFor(() => expect(listRequestParams('/alerts').at(-1)).toMatchObject({ cashier: cashier.id }));
});

it('gives a screen reader each cashier as a control of its own', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await openFilterSheet();
  fireEvent.press(screen.getByLabelText('Cashier: All cashiers'));
  fireEvent.changeText(await screen.findByLabelText('Search by name or POS code'), '0522');

  // TalkBack reaches the dropdown's items, which have no role.
  const name = 'José Núñez, Elm & 5th · 0522';
  fireEvent.press(await (Platform.OS === 'ios' ? screen.findByRole('radio', { name }) : screen.findByLabelText(name)));

  expect(await screen.findByLabelText('Cashier: José Núñez')).toBeOnTheScreen();
});

it("sends the picked calendar date, whatever the phone's UTC offset", async () => {
  await openFilterSheet();

  fireEvent.press(screen.getByText('Custom'));
  fireEvent.press(screen.getByText(/^From/));
  fireEvent.press(screen.getByText(/Pick March 8/i));
  await closeSheet('Show alerts');

  await waitFor(() => expect(listRequestParams('/alerts').at(-1)).toMatchObject({ from: '2020-03-08' }));
});

it('applies nothing when it is closed', async () => {
  await openFilterSheet();

  fireEvent.press(screen.getByText('Void'));
  await closeSheet('Close');

  expect(useFilterStore.getState().filters).toEqual(DEFAULT_FILTERS);
});

it('dismisses the cashier list when the app locks', async () => {
  await openFilterSheet();
  fireEvent.press(screen.getByLabelText('Cashier: All cashiers'));
  await screen.findByText('No matches');

  act(() => void useLockStore.setState({ isLocked: true }));

  expect(screen.queryByLabelText('Search by name or POS code')).toBeNull();
});

it('dismisses the calendar, and keeps the draft, when the app locks', async () => {
  await openFilterSheet();
  fireEvent.press(screen.getByText('Custom'));
  fireEvent.press(screen.getByText(/^From/));

  act(() => void useLockStore.setState({ isLocked: true }));

  expect(screen.queryByText(/Pick March 8/i)).toBeNull();
  expect(screen.getByLabelText('Custom')).toBeChecked();
});

it('refuses a 101st store, and says why', async () => {
  const stores = Array.from({ length: 2000 }, (_, index) =>
    buildStore({ id: `store-${index}`, name: `Site ${index}` }),
  );
  setFilters({ storeIds: stores.slice(0, 100).map((store) => store.id) });
  await openFilterSheet(stores);

  fireEvent.press(screen.getByLabelText('Stores: 100 stores'));
  fireEvent.changeText(await screen.findByLabelText('Search by name or number'), '1999');
  fireEvent.press(await screen.findByText('Site 1999'));

  expect(screen.getByText('You can choose up to 100 stores.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Site 1999/)).not.toBeChecked();
});

it('returns to the default filters when the session ends', () => {
  setFilters({ cashier });

  useSessionStore.setState({ session: null });

  expect(useFilterStore.getState().filters).toEqual(DEFAULT_FILTERS);
});
