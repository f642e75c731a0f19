import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { useSessionStore } from '@/store/sessionStore';
import { buildFakeServices } from '@/testing/fakeServices';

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
