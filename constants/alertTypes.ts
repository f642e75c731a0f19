import type { AlertType } from '@/api/types';

import type { IconName } from './icons';

export const ALERT_TYPES: AlertType[] = ['no_sale', 'void', 'refund', 'price_override'];

export const ALERT_TYPE_ICONS: Record<AlertType, IconName> = {
  no_sale: 'inbox',
  void: 'x-circle',
  refund: 'corner-up-left',
  price_override: 'tag',
};
