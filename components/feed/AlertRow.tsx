import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Alert } from '@/api/types';
import { AlertTypeBadge } from '@/components/ui/AlertTypeBadge';
import { Caption } from '@/components/ui/Caption';
import { ClipThumbnail } from '@/components/ui/ClipThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row, ShrinkingText } from '@/components/ui/Layout';
import { RowLine } from '@/components/ui/RowLine';
import { Touchable } from '@/components/ui/Touchable';
import type { RootNavigation } from '@/constants/routes';
import { RADIUS } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useRowLayout } from '@/hooks/useRowLayout';
import { formatCashierLine } from '@/utils/formatCashierLine';
import { formatAmount } from '@/utils/money';
import { formatRelativeTime, formatStoreDateTime } from '@/utils/storeTime';

import { AlertCard } from './AlertCard';

export const AlertRow = memo(function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { thumbnailSize, isLargeText, isCompact } = useRowLayout();
  const amount = formatAmount(alert.amount_cents, alert.currency);
  const clipStatus = alert.clip_status ?? 'missing';
  const labelParts = [
    t(`common.alertTypes.${alert.type}`),
    amount,
    alert.store_name,
    alert.register_label,
    alert.cashier_name ?? t('common.noCashier'),
    formatStoreDateTime(alert.raised_at, alert.raised_at_zone),
    ...(clipStatus === 'ready' ? [] : [t(`common.clip.${clipStatus}`)]),
    t(`common.alertStatus.${alert.status}`),
  ];

  return (
    <Touchable
      testID="alert-row"
      aria-label={labelParts.join(', ')}
      onPress={() =>
        navigation.navigate('TransactionDetail', { transactionId: alert.transaction_id, alertId: alert.id })
      }
    >
      <AlertCard>
        <ClipThumbnail
          clipId={alert.clip_id}
          status={alert.clip_status}
          thumbnailUrl={alert.thumbnail_url}
          style={thumbnailSize}
        />
        <Texts $gap={4}>
          <Line $wraps>
            <AlertTypeBadge type={alert.type} />
            <ShrinkingText variant="amount">{amount}</ShrinkingText>
          </Line>
          <Line $wraps={false}>
            <ShrinkingText variant="subtitle" numberOfLines={isLargeText ? undefined : 1} ellipsizeMode="middle">
              {alert.store_name}
            </ShrinkingText>
            {alert.status === 'reviewed' ? (
              <Icon name="check-circle" size={17} color="successText" />
            ) : (
              <UnreviewedDot />
            )}
          </Line>
          <RowLine variant="caption" color="textSecondary" text={formatCashierLine(alert)} isStacked={isCompact}>
            <RelativeTime instant={alert.raised_at} />
          </RowLine>
        </Texts>
      </AlertCard>
    </Touchable>
  );
});

/** A component of its own, so that a clock tick doesn't re-render the row. */
function RelativeTime({ instant }: { instant: string }): ReactElement {
  return <Caption>{formatRelativeTime(instant, useNow())}</Caption>;
}

const Texts = styled(Fill)`
  align-self: center;
`;

const Line = styled(Row)<{ $wraps: boolean }>`
  flex-wrap: ${({ $wraps }) => ($wraps ? 'wrap' : 'nowrap')};
  justify-content: space-between;
  column-gap: 6px;
  row-gap: 2px;
`;

const UnreviewedDot = styled.View`
  width: 9px;
  height: 9px;
  margin: 4px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.primaryIcon};
`;
