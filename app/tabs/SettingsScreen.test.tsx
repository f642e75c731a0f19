import { act, fireEvent, screen } from '@testing-library/react-native';

import { useLockStore } from '@/store/lockStore';
import { enqueueReviews } from '@/store/pendingReviewsStore';
import { usePushStore } from '@/store/pushStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildAccount, buildStore } from '@/testing/builders';
import { buildFakeServices, DEVICE_TOKEN } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { SettingsScreen } from './SettingsScreen';

let services;

async function renderSettings(accountOverrides = {}) {
  mockApi.onGet('/me').reply(200, buildAccount(accountOverrides));
  renderWithProviders(<SettingsScreen />, services);
  await screen.findByText('Robin Park');
}

const getSwitch = (name) => screen.getByRole('switch', { name });
const pressSwitch = (name) => act(async () => fireEvent.press(getSwitch(name)));
const listSentMutes = () => mockApi.history.put.map(({ data }) => JSON.parse(data).muted_types);

beforeEach(() => {
  services = buildFakeServices();
  useSessionStore.setState({ session: { token: 'token', userId: 'user-1' } });
  usePushStore.setState({ deviceToken: DEVICE_TOKEN });
});

it('shows the phone number and the organization', async () => {
  await renderSettings();

  expect(screen.getByText('+1 312 555 0199')).toBeVisible();
  expect(screen.getByText('Reviewer at Test Markets')).toBeVisible();
});

it('finds one of 2,000 stores without mounting them all', async () => {
  const stores = Array.from({ length: 2000 }, (_, index) => buildStore({ id: `${index}`, name: `Market ${index}` }));
  await renderSettings({ stores });
  fireEvent.press(screen.getByRole('button', { name: '2,000 assigned stores' }));
  expect((await screen.findAllByText(/^Market/)).length).toBeLessThan(50);

  fireEvent.changeText(screen.getByLabelText('Search by name or number'), '1999');

  expect(await screen.findByText('Market 1999')).toBeOnTheScreen();
});

it.each([
  ['success', false],
  ['failure', true],
  ['cancelled', true],
])('after the prompt result %s for turning the lock off, isEnabled is %s', async (result, expected) => {
  useLockStore.setState({ isEnabled: true });
  services.biometrics.authenticate.mockResolvedValue(result);
  await renderSettings();

  await pressSwitch('Lock with Face ID');

  expect(useLockStore.getState().isEnabled).toBe(expected);
});

it('mutes every type with the master switch, and restores the earlier choices', async () => {
  mockApi.onPut('/devices').reply(204);
  await renderSettings();

  await pressSwitch('Void');
  await pressSwitch('Push notifications');
  await pressSwitch('Push notifications');

  expect(listSentMutes()).toEqual([['void'], ['no_sale', 'void', 'refund', 'price_override'], ['void']]);
});

it('applies a mute at once, and rolls it back with a message when the request fails', async () => {
  let failRequest;
  mockApi.onPut('/devices').reply(() => new Promise((resolve) => (failRequest = () => resolve([503]))));
  await renderSettings();
  await pressSwitch('Refund');
  expect(getSwitch('Refund')).not.toBeChecked();

  await act(async () => failRequest());

  expect(getSwitch('Refund')).toBeChecked();
  expect(screen.getByText('Couldn’t save. Check your connection.')).toBeOnTheScreen();
});

it('says that push is unavailable when the server has no gateway', async () => {
  await renderSettings({ push_enabled: false });

  expect(screen.getByText(/Push notifications are unavailable/)).toBeVisible();
  expect(getSwitch('Push notifications')).toBeDisabled();
});

it('warns that signing out discards unsent reviews', async () => {
  enqueueReviews(['alert-1', 'alert-2']);
  await renderSettings();

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/^2 reviews haven’t been sent/)).toBeOnTheScreen();
});
