import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { Transaction } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { RowText } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE } from '@/constants/theme';
import { formatCashierLine } from '@/utils/formatCashierLine';

interface CashierRowProps {
  transaction: Transaction;
  caption?: string;
  onPress?: () => void;
}

export function CashierRow({ transaction, caption, onPress }: CashierRowProps): ReactElement {
  const title = formatCashierLine(transaction);
  const content = (
    <Container $gap={10}>
      {transaction.cashier_name === null ? (
        <Icon name="user-x" color="primaryText" />
      ) : (
        <Avatar name={transaction.cashier_name} fill="surface" />
      )}
      <RowText title={title} caption={caption} />
      {onPress && <Icon name="chevron-right" />}
    </Container>
  );

  if (!onPress) return content;
  return (
    <Touchable aria-label={caption ? `${title}, ${caption}` : title} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const Container = styled(Row)`
  min-height: ${SIZE.touchTarget}px;
`;
