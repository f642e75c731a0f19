import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionActions } from '@/components/transaction/TransactionActions';
import { TransactionContent } from '@/components/transaction/TransactionContent';
import { TransactionFallback } from '@/components/transaction/TransactionFallback';
import { Fill } from '@/components/ui/Layout';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { RootScreenProps } from '@/constants/routes';
import { useTransactionDetail } from '@/hooks/transaction/useTransactionDetail';

export function TransactionDetailScreen({ navigation, route }: RootScreenProps<'TransactionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { transaction, query } = useTransactionDetail(route.params);
  const receiptNumber = transaction?.receipt_number;

  return (
    <Screen>
      <StackHeader
        title={t('transaction.title')}
        subtitle={receiptNumber ? t('transaction.receiptNumber', { number: receiptNumber }) : undefined}
      />
      {transaction ? (
        <Fill key={transaction.id}>
          <OfflineBanner />
          <TransactionContent
            transaction={transaction}
            focusedAlertId={route.params.alertId}
            onOpenClip={(clipId) => navigation.navigate('ClipPlayer', { transactionId: transaction.id, clipId })}
          />
          <TransactionActions
            transaction={transaction}
            onWatchClip={() => navigation.navigate('ClipPlayer', { transactionId: transaction.id })}
          />
        </Fill>
      ) : (
        <TransactionFallback query={query} />
      )}
    </Screen>
  );
}
