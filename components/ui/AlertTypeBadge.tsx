import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertType } from '@/api/types';
import { ALERT_TYPE_ICONS } from '@/constants/alertTypes';

import { Badge } from './Badge';

export function AlertTypeBadge({ type }: { type: AlertType }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.alertTypes.${type}`)} tone={type} icon={ALERT_TYPE_ICONS[type]} />;
}
