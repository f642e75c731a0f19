import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/store/sessionStore';
import { mockApi } from '@/testing/mockApi';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { SignInForm } from './SignInForm';

function submitCredentials(phone = '(312) 555-0199', password = 'secret') {
  fireEvent.changeText(screen.getByLabelText('Phone number'), phone);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('sends the phone number in E.164', async () => {
  renderWithProviders(<SignInForm />);

  submitCredentials();

  await waitFor(() => expect(mockApi.history.post).toHaveLength(1));
  expect(JSON.parse(mockApi.history.post[0].data)).toEqual({ phone: '+13125550199', password: 'secret' });
});

it.each([
  [401, 'invalid_credentials', 'Wrong phone number or password'],
  [403, 'account_disabled', 'Account disabled — contact your organization'],
  [429, 'too_many_attempts', 'Too many attempts. Wait a few minutes, then try again.'],
  [503, 'unavailable', 'Couldn’t sign in right now. Try again in a moment.'],
])('shows the message for %d %s', async (status, code, expected) => {
  mockApi.onPost('/auth/login').reply(status, { code });
  renderWithProviders(<SignInForm />);

  submitCredentials();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('shows "No connection" when the server is unreachable', async () => {
  mockApi.onPost('/auth/login').networkError();
  renderWithProviders(<SignInForm />);

  submitCredentials();

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

it('shows a field error for an incomplete phone number', () => {
  renderWithProviders(<SignInForm />);

  submitCredentials('312 555');

  expect(screen.getByText('Check the number and the country')).toBeOnTheScreen();
});

it('selects the country of a pasted international number', () => {
  renderWithProviders(<SignInForm />);

  fireEvent.changeText(screen.getByLabelText('Phone number'), '+44 20 7946 0958');
  fireEvent(screen.getByLabelText('Phone number'), 'blur');

  expect(screen.getByText('GB +44')).toBeOnTheScreen();
});

it('finds a country by another of its names', async () => {
  renderWithProviders(<SignInForm />);
  fireEvent.press(screen.getByRole('button', { name: /^Country/ }));

  fireEvent.changeText(await screen.findByLabelText('Search by name or code'), 'great brit');

  expect(await screen.findByRole('radio', { name: 'United Kingdom, +44' })).toBeOnTheScreen();
});

it('explains that the previous session expired', () => {
  useSessionStore.setState({ endReason: 'sessionExpired' });

  renderWithProviders(<SignInForm />);

  expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});
