import { i18n } from '@/locales/i18n';
import type { BiometricService } from '@/services/biometricService';
import type { PromptResult } from '@/utils/lockMachine';

import { dispatchLockEvent, readClocks, useLockStore } from './lockStore';
import { useSessionStore } from './sessionStore';
import { showToast } from './toastStore';

async function showPrompt(
  biometrics: BiometricService,
  message: string,
  allowsPasscode: boolean,
): Promise<PromptResult> {
  if (useLockStore.getState().promptStatus === 'open') return 'cancelled';
  const { session } = useSessionStore.getState();
  dispatchLockEvent({ type: 'promptOpened' });
  const result = await biometrics.authenticate({ message, cancelLabel: i18n.t('common.cancel'), allowsPasscode });
  if (useSessionStore.getState().session !== session) return 'cancelled';
  dispatchLockEvent({ type: 'promptClosed', result, now: readClocks() });
  return result;
}

/** Prompts to unlock. If the system refuses biometrics, or the user asks it for the passcode, that prompt follows. */
export async function unlockApp(biometrics: BiometricService, allowsPasscode: boolean): Promise<void> {
  const result = await showPrompt(biometrics, i18n.t('lock.prompts.unlock'), allowsPasscode);
  if (result === 'passcodeRequired' && !allowsPasscode) await unlockApp(biometrics, true);
}

/** Turns the lock on or off, once the phone has verified its owner. */
export async function changeLockSetting(biometrics: BiometricService, isEnabled: boolean): Promise<void> {
  const result = await showPrompt(biometrics, i18n.t(isEnabled ? 'lock.prompts.enable' : 'lock.prompts.disable'), true);
  if (result === 'success') dispatchLockEvent({ type: 'settingChanged', isEnabled });
  else if (result !== 'cancelled') showToast(i18n.t('lock.settingUnchanged'), 'error');
}
