import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockLayout } from '@/components/lock/LockLayout';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { Divider } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useLockMethod } from '@/hooks/lock/useLockMethod';
import { useServices } from '@/hooks/useServices';
import { changeLockSetting } from '@/store/lockActions';
import { dispatchLockEvent } from '@/store/lockStore';

function declineLock(): void {
  dispatchLockEvent({ type: 'settingChanged', isEnabled: false });
}

export function BiometricSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const method = useLockMethod();

  if (method === undefined) return <Screen />;
  if (method === 'none') {
    return (
      <LockLayout
        method={method}
        title={t('lock.setup.unavailableTitle')}
        message={t('lock.setup.unavailableMessage')}
        actions={<Button label={t('lock.setup.continue')} onPress={declineLock} />}
      />
    );
  }

  const methodName = t(`lock.methods.${method}`);
  return (
    <LockLayout
      method={method}
      title={t('lock.setup.title', { method: methodName })}
      message={t('lock.setup.message')}
      actions={
        <>
          <Button
            label={t('lock.setup.enable', { method: methodName })}
            onPress={() => changeLockSetting(biometrics, true)}
          />
          <Button variant="link" label={t('lock.setup.decline')} onPress={declineLock} />
        </>
      }
    >
      <Card>
        <IconRow icon="clock" title={t('lock.setup.timeoutBenefit')} />
        <Divider />
        <IconRow icon="eye-off" title={t('lock.setup.switcherBenefit')} />
        <Divider />
        <IconRow icon="settings" title={t('lock.setup.settingsBenefit')} />
      </Card>
    </LockLayout>
  );
}
