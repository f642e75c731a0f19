import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { useLockMethod } from '@/hooks/lock/useLockMethod';
import { useServices } from '@/hooks/useServices';
import { changeLockSetting } from '@/store/lockActions';
import { useLockStore } from '@/store/lockStore';

import { SwitchRow } from './SwitchRow';

export function LockSetting(): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const method = useLockMethod() ?? 'biometrics';
  const isEnabled = useLockStore((state) => state.isEnabled === true);

  return (
    <Card>
      <SwitchRow
        icon="lock"
        title={t('settings.security.lock', { method: t(`lock.methods.${method}`) })}
        caption={method === 'none' ? t('settings.security.unavailable') : undefined}
        isOn={isEnabled}
        isDisabled={method === 'none'}
        onChange={(isOn) => changeLockSetting(biometrics, isOn)}
      />
    </Card>
  );
}
