import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Transaction } from '@/api/types';
import { ReceiptRowView } from '@/components/receipt/ReceiptRowView';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { buildReceiptRows } from '@/utils/receipt';

import { ClipGrid } from './ClipGrid';
import { TransactionSummary } from './TransactionSummary';

interface TransactionContentProps {
  transaction: Transaction;
  focusedAlertId: string | undefined;
  onOpenClip: (clipId: string) => void;
}

export function TransactionContent({ transaction, focusedAlertId, onOpenClip }: TransactionContentProps): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => buildReceiptRows(transaction), [transaction]);
  const focusedAlert = transaction.alerts.find((alert) => alert.id === focusedAlertId);

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <ReceiptRowView row={item} isFirst={index === 0} isLast={index === rows.length - 1} />
      )}
      contentContainerStyle={{ paddingHorizontal: SPACING.screen, paddingTop: 4, paddingBottom: SPACING.section }}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <TransactionSummary transaction={transaction} focusedAlert={focusedAlert} />
          <Heading>{t('transaction.clips')}</Heading>
          <ClipGrid clips={transaction.clips} onOpenClip={onOpenClip} />
          <Heading>{t('transaction.receipt.title')}</Heading>
        </>
      }
    />
  );
}

const Heading = styled(AppText).attrs({ role: 'heading', variant: 'subtitle' })`
  margin: 16px 0px 10px;
`;
