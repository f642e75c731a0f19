import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertType, Transaction } from '@/api/types';
import { CashierRow } from '@/components/transaction/CashierRow';
import { useCashierStats } from '@/hooks/patterns/useCashierStats';
import { useOpenCashierAlerts } from '@/hooks/patterns/useOpenCashierAlerts';
import { CONTEXT_PERIOD_DAYS, describeContext } from '@/utils/patterns/describeStats';

interface CashierContextLineProps {
  transaction: Transaction;
  cashierId: string;
  alertType: AlertType | undefined;
}

/** The cashier of `transaction`, with a caption that loads on its own, so that it never delays the receipt. */
export function CashierContextLine({ transaction, cashierId, alertType }: CashierContextLineProps): ReactElement {
  const { t } = useTranslation();
  const openCashierAlerts = useOpenCashierAlerts(alertType);
  const days = CONTEXT_PERIOD_DAYS;
  const query = useCashierStats({ days, type: alertType, stores: [transaction.store_id], cashier: cashierId });

  if (!query.data) {
    const status = query.isLoading ? t('patterns.context.loading', { days }) : t('patterns.context.unavailable');
    return <CashierRow transaction={transaction} caption={status} />;
  }
  const stats = query.data.pages[0]?.items.at(0);
  return (
    <CashierRow
      transaction={transaction}
      caption={describeContext(t, stats, alertType)}
      onPress={stats && (() => openCashierAlerts(stats))}
    />
  );
}
