import { LockMethodIcon } from '@/components/lock/LockMethodIcon';
import { SYSTEM_ACCENT_COLOR } from '@/dev/system/systemColors';
import { showSystemDialog } from '@/dev/system/SystemDialog';
import type { BiometricService, LockMethod } from '@/services/biometricService';
import type { PromptResult } from '@/utils/lockMachine';

const METHOD_KEY = 'fakeBiometricService:method';

export const METHOD_TITLES: Record<LockMethod, string> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  fingerprint: 'Fingerprint',
  biometrics: 'Face or fingerprint',
  passcode: 'Passcode',
  none: 'No passcode',
};

export function getFakeLockMethod(): LockMethod {
  return (localStorage.getItem(METHOD_KEY) as LockMethod | null) ?? 'faceId';
}

export function setFakeLockMethod(method: LockMethod): void {
  localStorage.setItem(METHOD_KEY, method);
}

export const fakeBiometricService: BiometricService = {
  getLockMethod: async () => getFakeLockMethod(),
  authenticate({ message, cancelLabel, allowsPasscode }) {
    const method = getFakeLockMethod();
    const hasFallback = allowsPasscode && method !== 'passcode';
    return showSystemDialog<PromptResult>({
      icon: <LockMethodIcon method={method} color={SYSTEM_ACCENT_COLOR} />,
      title: hasFallback ? `${METHOD_TITLES[method]} or Passcode` : METHOD_TITLES[method],
      message,
      choices: [
        { label: 'Simulate a match', result: 'success' },
        { label: 'Simulate a mismatch', result: 'failure' },
        { label: cancelLabel, result: 'cancelled' },
      ],
    });
  },
};
