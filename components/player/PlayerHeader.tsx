import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import type { RootNavigation } from '@/constants/routes';

export function PlayerHeader({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <StackHeader
      title={transaction.store_name}
      subtitle={`${transaction.register_label} · ${transaction.cashier_name ?? t('common.noCashier')}`}
    >
      <IconButton
        icon="file-text"
        label={t('player.details')}
        onPress={() => navigation.navigate('TransactionDetail', { transactionId: transaction.id })}
      />
    </StackHeader>
  );
}
