import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { PaddedCard } from '@/components/ui/Card';
import { Column, Fill, Row } from '@/components/ui/Layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS, SPACING } from '@/constants/theme';

const RECEIPT_ROW_COUNT = 3;

export function TransactionSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Container $gap={12}>
        <PaddedCard $gap={12}>
          <AmountRow amountWidth={96} amountHeight={26} />
          <Row $gap={10}>
            <SkeletonBlock $width={38} $height={38} $radius={RADIUS.pill} />
            <SkeletonBlock $width="55%" $height={14} />
          </Row>
        </PaddedCard>
        <PaddedCard>
          <SkeletonBlock $width="40%" $height={16} />
        </PaddedCard>
        <Heading $width={48} $height={16} />
        <SkeletonBlock $width="100%" $height={150} $radius={RADIUS.input} />
        <Heading $width={68} $height={16} />
        <PaddedCard $gap={24}>
          {Array.from({ length: RECEIPT_ROW_COUNT }, (_, index) => (
            <AmountRow key={index} amountWidth={52} amountHeight={14} />
          ))}
        </PaddedCard>
      </Container>
    </Skeleton>
  );
}

function AmountRow({ amountWidth, amountHeight }: { amountWidth: number; amountHeight: number }): ReactElement {
  return (
    <Row>
      <Fill $gap={10}>
        <SkeletonBlock $width="64%" $height={15} />
        <SkeletonBlock $width="40%" $height={11} />
      </Fill>
      <SkeletonBlock $width={amountWidth} $height={amountHeight} />
    </Row>
  );
}

const Container = styled(Column)`
  padding: 4px ${SPACING.screen}px;
`;

const Heading = styled(SkeletonBlock)`
  margin-top: 7px;
`;
