import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Alert, Review, Transaction } from '@/api/types';
import { SelectionBar } from '@/components/receipt/SelectionBar';
import { AlertTypeBadge } from '@/components/ui/AlertTypeBadge';
import { Badge } from '@/components/ui/Badge';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Column, Divider, ShrinkingText, WrappingRow } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { formatAmount } from '@/utils/money';
import { formatStoreDate, formatStoreTime } from '@/utils/storeTime';

interface TransactionAlertsProps {
  transaction: Transaction;
  focusedAlert: Alert | undefined;
}

interface AlertItemProps {
  alert: Alert;
  reviews: Review[];
  isFocused: boolean;
}

/** Lists `focusedAlert` first, so that it is on screen however many alerts the transaction has. */
export function TransactionAlerts({ transaction, focusedAlert }: TransactionAlertsProps): ReactElement {
  const otherAlerts = transaction.alerts.filter((alert) => alert !== focusedAlert);
  const alerts = focusedAlert ? [focusedAlert, ...otherAlerts] : otherAlerts;
  return (
    <Card>
      {alerts.map((alert, index) => (
        <Fragment key={alert.id}>
          {index > 0 && <Divider />}
          <AlertItem
            alert={alert}
            reviews={transaction.reviews.filter((review) => review.alert_id === alert.id)}
            isFocused={alert === focusedAlert}
          />
        </Fragment>
      ))}
    </Card>
  );
}

function AlertItem({ alert, reviews, isFocused }: AlertItemProps): ReactElement {
  const { t } = useTranslation();
  const isReviewed = alert.status === 'reviewed';
  return (
    <Item testID="transaction-alert" accessible aria-selected={isFocused} $gap={6}>
      <WrappingRow $gap={8}>
        <AlertTypeBadge type={alert.type} />
        <Amount variant="label">{formatAmount(alert.amount_cents, alert.currency)}</Amount>
        <Badge
          label={t(`common.alertStatus.${alert.status}`)}
          tone={isReviewed ? 'success' : 'primary'}
          icon={isReviewed ? 'check' : undefined}
        />
      </WrappingRow>
      {reviews.map(({ id, user_display_name, reviewed_at, reviewed_at_zone }) => (
        <Caption key={id}>
          {t('transaction.reviewedBy', {
            name: user_display_name,
            date: formatStoreDate(reviewed_at, reviewed_at_zone),
            time: formatStoreTime(reviewed_at, reviewed_at_zone),
          })}
        </Caption>
      ))}
      {isFocused && <SelectionBar />}
    </Item>
  );
}

const Item = styled(Column)`
  padding: 11px ${SPACING.card}px;
`;

const Amount = styled(ShrinkingText)`
  flex-grow: 1;
`;
