import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import { formatCashierLine } from '@/utils/formatCashierLine';

interface PlayerHeaderProps {
  transaction: Transaction;
  onCreateEvidence: () => void;
}

export function PlayerHeader({ transaction, onCreateEvidence }: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackHeader title={transaction.store_name} subtitle={formatCashierLine(transaction)}>
      <IconButton icon="link" label={t('transaction.createEvidence')} onPress={onCreateEvidence} />
    </StackHeader>
  );
}
