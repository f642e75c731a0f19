import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { PromptResult } from '@/utils/lockMachine';

/** The most convenient way that the phone can verify its owner. */
export type LockMethod = 'faceId' | 'touchId' | 'fingerprint' | 'biometrics' | 'passcode' | 'none';

interface PromptOptions {
  message: string;
  cancelLabel: string;
  allowsPasscode: boolean;
}

export interface BiometricService {
  getLockMethod(): Promise<LockMethod>;
  authenticate(options: PromptOptions): Promise<PromptResult>;
}

const RESULTS_BY_ERROR: Partial<Record<LocalAuthentication.LocalAuthenticationError, PromptResult>> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'passcodeRequired',
  user_fallback: 'passcodeRequired',
  not_available: 'passcodeRequired',
  not_enrolled: 'passcodeRequired',
};

async function getLockMethod(): Promise<LockMethod> {
  const { AuthenticationType, SecurityLevel } = LocalAuthentication;
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'none';
  if (level === SecurityLevel.SECRET) return 'passcode';

  const sensorTypes = await LocalAuthentication.supportedAuthenticationTypesAsync();
  const hasOnlyFingerprint = sensorTypes.length === 1 && sensorTypes[0] === AuthenticationType.FINGERPRINT;
  if (Platform.OS === 'ios') return hasOnlyFingerprint ? 'touchId' : 'faceId';
  // Android lists the sensors, not which of them the user enrolled.
  return hasOnlyFingerprint ? 'fingerprint' : 'biometrics';
}

async function authenticate({ message, cancelLabel, allowsPasscode }: PromptOptions): Promise<PromptResult> {
  try {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: !allowsPasscode,
      requireConfirmation: false,
    });
    return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failure');
  } catch {
    // Android rejects when the activity is destroyed before the prompt opens.
    return 'failure';
  }
}

export const biometricService: BiometricService = { getLockMethod, authenticate };
