import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { Alert, Transaction } from '@/api/types';
import { CashierContextLine } from '@/components/patterns/CashierContextLine';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Column, ShrinkingText, WrappingRow } from '@/components/ui/Layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useRowLayout } from '@/hooks/useRowLayout';
import { formatAmount } from '@/utils/money';
import { formatStoreDateTime } from '@/utils/storeTime';

import { CashierRow } from './CashierRow';
import { TransactionAlerts } from './TransactionAlerts';

interface TransactionSummaryProps {
  transaction: Transaction;
  focusedAlert: Alert | undefined;
}

export function TransactionSummary({ transaction, focusedAlert }: TransactionSummaryProps): ReactElement {
  const { isCompact } = useRowLayout();
  return (
    <Column $gap={12}>
      <Panel $gap={8}>
        <Heading>
          <StoreColumn $gap={2}>
            <AppText variant="subtitle">{transaction.store_name}</AppText>
            <Caption>{formatStoreDateTime(transaction.started_at, transaction.started_at_zone)}</Caption>
          </StoreColumn>
          <ShrinkingText variant={isCompact ? 'figure' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
            {formatAmount(transaction.total_cents, transaction.currency)}
          </ShrinkingText>
        </Heading>
        {transaction.cashier_id === null ? (
          <CashierRow transaction={transaction} />
        ) : (
          <CashierContextLine
            transaction={transaction}
            cashierId={transaction.cashier_id}
            alertType={(focusedAlert ?? transaction.alerts[0])?.type}
          />
        )}
      </Panel>
      {transaction.alerts.length > 0 && <TransactionAlerts transaction={transaction} focusedAlert={focusedAlert} />}
    </Column>
  );
}

const Panel = styled(Column)`
  padding: ${SPACING.card}px ${SPACING.card}px 10px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

const Heading = styled(WrappingRow)`
  column-gap: 10px;
  row-gap: 4px;
`;

const StoreColumn = styled(Column)`
  flex-grow: 1;
  max-width: 100%;
`;
