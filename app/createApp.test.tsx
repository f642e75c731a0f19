import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { useLockStore } from '@/store/lockStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildFakeServices } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';
import { buildVoidedSale } from '@/testing/playerBuilders';
import { serveTransactions } from '@/testing/renderTransactionScreens';

import { createApp } from './createApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: jest.fn() }));

async function launchApp(fontState = [true, null]) {
  jest.mocked(Font.useFonts).mockReturnValue(fontState);
  const services = buildFakeServices();
  const App = createApp(services);
  render(<App />);
  await waitFor(() => expect(useSessionStore.getState().isRestored).toBe(true));
  return { App, services };
}

beforeEach(() => jest.clearAllMocks());

it('keeps the splash screen while the icon font loads', async () => {
  await launchApp([false, null]);

  expect(SplashScreen.hide).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});

it.each([
  ['has loaded', [true, null]],
  ['has failed to load', [false, new Error('font not found')]],
])('shows Sign-in once the icon font %s', async (_, fontState) => {
  await launchApp(fontState);

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('sets portrait each time the root component mounts', async () => {
  const { App, services } = await launchApp();

  await act(async () => screen.rerender(<App key="secondActivity" />));

  expect(services.orientation.setOrientation.mock.calls.flat()).toEqual(['portrait', 'portrait']);
});

it('opens a notification that was tapped while signed out once, after the sign-in', async () => {
  const sale = buildVoidedSale();
  serveTransactions(sale);
  mockApi.onGet('/alerts/alert-1').reply(200, sale.alerts[0]);
  const { services } = await launchApp();
  const [emitTap] = services.push.onTap.mock.lastCall;

  act(() => emitTap({ alertId: 'alert-1' }));
  await act(async () => {
    useLockStore.setState({ isEnabled: false });
    useSessionStore.setState({ session: { token: 'token', userId: 'user-1' } });
  });

  expect(await screen.findAllByText('1 × Carton', { includeHiddenElements: true })).toHaveLength(1);
});
