import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { biometricService } from './biometricService';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { authenticateAsync, getEnrolledLevelAsync, supportedAuthenticationTypesAsync } =
  jest.mocked(LocalAuthentication);
const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;
const { NONE, SECRET, BIOMETRIC_STRONG } = LocalAuthentication.SecurityLevel;
const OPTIONS = { message: 'Unlock', cancelLabel: 'Cancel', allowsPasscode: false };

it.each([
  ['none', NONE, [FINGERPRINT]],
  ['passcode', SECRET, [FINGERPRINT]],
  [Platform.select({ ios: 'touchId', android: 'fingerprint' }), BIOMETRIC_STRONG, [FINGERPRINT]],
  [Platform.select({ ios: 'faceId', android: 'biometrics' }), BIOMETRIC_STRONG, [FACIAL_RECOGNITION]],
])('reports %s for security level %d and sensors %j', async (expected, level, sensorTypes) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  supportedAuthenticationTypesAsync.mockResolvedValue(sensorTypes);

  expect(await biometricService.getLockMethod()).toBe(expected);
});

it.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'passcodeRequired'],
  [{ success: false, error: 'user_fallback' }, 'passcodeRequired'],
  [{ success: false, error: 'authentication_failed' }, 'failure'],
  [{ success: false, error: 'unknown: -1004, User interaction required.' }, 'failure'],
])('converts %j to %s', async (nativeResult, expected) => {
  authenticateAsync.mockResolvedValue(nativeResult);

  expect(await biometricService.authenticate(OPTIONS)).toBe(expected);
});

it('reports a rejected prompt as a failure', async () => {
  authenticateAsync.mockRejectedValue(new Error('missing activity'));

  expect(await biometricService.authenticate(OPTIONS)).toBe('failure');
});

it.each([true, false])('passes allowsPasscode %s to the system prompt', async (allowsPasscode) => {
  await biometricService.authenticate({ ...OPTIONS, allowsPasscode });

  expect(authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBe(!allowsPasscode);
});
