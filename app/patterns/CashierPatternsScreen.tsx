import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function CashierPatternsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('common.appName')} />
    </Screen>
  );
}
