import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Text } from 'react-native';

import { dispatchLockEvent, readClocks, useLockStore } from '@/store/lockStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildFakeServices } from '@/testing/fakeServices';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { LockGate } from './LockGate';

let services;

async function renderColdStart(...promptResults) {
  promptResults.forEach((result) => services.biometrics.authenticate.mockResolvedValueOnce(result));
  dispatchLockEvent({ type: 'sessionRestored' });
  renderWithProviders(
    <LockGate>
      <Text>Content</Text>
    </LockGate>,
    services,
  );
  await act(async () => {});
}

const setAppStatus = (appStatus) =>
  act(async () => dispatchLockEvent({ type: 'appStatusChanged', appStatus, now: readClocks() }));

beforeEach(() => {
  services = buildFakeServices();
  useSessionStore.setState({ session: { token: 'token', userId: 'user-1' } });
  useLockStore.setState({ isEnabled: true });
});

it('keeps the content hidden after an interrupted prompt, and opens no other', async () => {
  await renderColdStart('cancelled');

  await setAppStatus('background');
  await setAppStatus('active');

  expect(screen.queryByText('Content')).toBeNull();
  expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
});

it('follows a biometric lockout with the passcode prompt', async () => {
  await renderColdStart('passcodeRequired', 'success');

  expect(services.biometrics.authenticate.mock.calls.map(([options]) => options.allowsPasscode)).toEqual([false, true]);
  expect(screen.getByText('Content')).toBeVisible();
});

it('prompts for the passcode on a phone without biometrics', async () => {
  services.biometrics.getLockMethod.mockResolvedValue('passcode');

  await renderColdStart('success');

  expect(services.biometrics.authenticate).toHaveBeenCalledWith(expect.objectContaining({ allowsPasscode: true }));
});

it('stays locked, and explains why, once the passcode has been removed', async () => {
  services.biometrics.getLockMethod.mockResolvedValue('none');

  await renderColdStart();

  expect(screen.getByText(/no longer has a passcode/)).toBeVisible();
  expect(screen.queryByText('Content')).toBeNull();
});

it('hides the content in the app switcher', async () => {
  await renderColdStart('success');

  await setAppStatus('inactive');

  expect(screen.queryByText('Content')).toBeNull();
  expect(services.appSwitcher.hideSnapshot).toHaveBeenCalled();
});

it("dismisses the keyboard and takes Android's Back when it locks", async () => {
  await renderColdStart('success', 'cancelled');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

  await act(async () => dispatchLockEvent({ type: 'sessionRestored' }));

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(addBackListener.mock.lastCall[1]()).toBe(true);
});
