import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertType } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Divider } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ALERT_TYPE_ICONS, ALERT_TYPES } from '@/constants/alertTypes';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { savePushSettings, selectPushSettings, usePushStore } from '@/store/pushStore';

import { SwitchRow } from './SwitchRow';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const { push } = useServices();
  const { data: account } = useAccount();
  const settings = usePushStore(selectPushSettings);
  const deviceFailure = usePushStore((state) => state.failure);
  const failure = account?.push_enabled === false ? 'serverDisabled' : deviceFailure;

  function handleTypeChange(type: AlertType, isOn: boolean): void {
    const otherTypes = settings.mutedTypes.filter((mutedType) => mutedType !== type);
    void savePushSettings({ ...settings, mutedTypes: isOn ? otherTypes : [...otherTypes, type] });
  }

  return (
    <Column $gap={SPACING.list}>
      {failure && (
        <Notice icon="bell-off" tone="primary" message={t(`settings.notifications.${failure}`)}>
          {failure === 'permissionDenied' && (
            <Button
              isCompact
              variant="secondary"
              label={t('settings.notifications.openSettings')}
              onPress={push.openSystemSettings}
            />
          )}
        </Notice>
      )}
      <Card>
        <SwitchRow
          icon="bell"
          title={t('settings.notifications.master')}
          isOn={settings.isEnabled}
          isDisabled={failure !== null}
          onChange={(isEnabled) => savePushSettings({ ...settings, isEnabled })}
        />
        {ALERT_TYPES.map((type) => (
          <Fragment key={type}>
            <Divider />
            <SwitchRow
              icon={ALERT_TYPE_ICONS[type]}
              tone={type}
              title={t(`common.alertTypes.${type}`)}
              isOn={!settings.mutedTypes.includes(type)}
              isDisabled={failure !== null || !settings.isEnabled}
              onChange={(isOn) => handleTypeChange(type, isOn)}
            />
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
