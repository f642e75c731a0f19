import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Review } from '@/api/types';
import { AlertTypeBadge } from '@/components/ui/AlertTypeBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Caption } from '@/components/ui/Caption';
import { CardSegment } from '@/components/ui/Card';
import type { DayPosition } from '@/components/ui/DayList';
import { Fill } from '@/components/ui/Layout';
import { RowLine } from '@/components/ui/RowLine';
import { Touchable } from '@/components/ui/Touchable';
import type { RootNavigation } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { useRowLayout } from '@/hooks/useRowLayout';
import { showToast } from '@/store/toastStore';
import { formatStoreDate, formatStoreDateTime, formatStoreTime, getStoreDate } from '@/utils/storeTime';

interface ReviewRowProps extends DayPosition {
  review: Review;
}

export const ReviewRow = memo(function ReviewRow({
  review,
  headingDate,
  isFirst,
  isLast,
}: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { isLargeText } = useRowLayout();
  const { reviewed_at: reviewedAt, reviewed_at_zone: zone } = review;
  const time = formatStoreTime(reviewedAt, zone);
  // Around midnight, a store in another time zone is on a different date than the heading.
  const isOnHeadingDate = getStoreDate(reviewedAt, zone) === headingDate;
  const labelParts = [
    review.user_display_name,
    t(`common.alertTypes.${review.alert_type}`),
    review.store_name,
    formatStoreDateTime(reviewedAt, zone),
  ];

  function handlePress(): void {
    if (review.transaction_deleted) showToast(t('common.transactionDeleted'), 'primary');
    else navigation.navigate('TransactionDetail', { transactionId: review.transaction_id, alertId: review.alert_id });
  }

  return (
    <CardSegment $isFirst={isFirst} $isLast={isLast}>
      <Container testID="review-row" aria-label={labelParts.join(', ')} onPress={handlePress}>
        <Avatar name={review.user_display_name} />
        <Fill $gap={3}>
          <RowLine variant="label" text={review.user_display_name} isStacked={isLargeText}>
            <AlertTypeBadge type={review.alert_type} />
          </RowLine>
          <RowLine variant="caption" color="textSecondary" text={review.store_name} isStacked={isLargeText}>
            <Caption>{isOnHeadingDate ? time : `${formatStoreDate(reviewedAt, zone)}, ${time}`}</Caption>
          </RowLine>
        </Fill>
      </Container>
    </CardSegment>
  );
});

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 11px ${SPACING.card}px;
`;
