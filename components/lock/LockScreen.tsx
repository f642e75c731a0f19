import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/settings/SignOutButton';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import type { LockMethod } from '@/services/biometricService';
import { unlockApp } from '@/store/lockActions';
import { useLockStore } from '@/store/lockStore';
import { useRequestedAlertStore } from '@/store/requestedAlertStore';

import { LockLayout } from './LockLayout';

export function LockScreen({ method }: { method: LockMethod }): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const isPromptDue = useLockStore((state) => state.promptStatus === 'due' && state.appStatus === 'active');
  const isPasscodeOffered = useLockStore((state) => state.isPasscodeOffered);
  const hasFailed = useLockStore((state) => state.failureCount > 0);
  const isAlertWaiting = useRequestedAlertStore((state) => state.alertId !== null);

  const canUnlock = method !== 'none';
  const isPasscodeOnly = method === 'passcode';
  const hasPasscodeButton = canUnlock && isPasscodeOffered && !isPasscodeOnly;

  useEffect(() => {
    if (isPromptDue && canUnlock) void unlockApp(biometrics, isPasscodeOnly);
  }, [biometrics, canUnlock, isPasscodeOnly, isPromptDue]);

  function getMessage(): string {
    if (!canUnlock) return t('lock.messages.passcodeRemoved');
    if (hasPasscodeButton) return t('lock.messages.passcodeOffered');
    if (hasFailed) return t('lock.messages.failed');
    return t(isAlertWaiting ? 'lock.messages.alertWaiting' : 'lock.messages.locked');
  }

  return (
    <LockLayout
      method={method}
      title={t('lock.title')}
      message={getMessage()}
      actions={
        <>
          {canUnlock && (
            <Button
              label={t('lock.unlock', { method: t(`lock.methods.${method}`) })}
              onPress={() => unlockApp(biometrics, isPasscodeOnly)}
            />
          )}
          {hasPasscodeButton && (
            <Button variant="secondary" label={t('lock.usePasscode')} onPress={() => unlockApp(biometrics, true)} />
          )}
          <SignOutButton variant="link" />
        </>
      }
    />
  );
}
