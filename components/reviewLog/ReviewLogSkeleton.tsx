import type { ReactElement } from 'react';

import { PaddedCard } from '@/components/ui/Card';
import { DaySkeleton } from '@/components/ui/DaySkeleton';
import { Fill, Row } from '@/components/ui/Layout';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS } from '@/constants/theme';

const ROW_COUNT = 7;

export function ReviewLogSkeleton(): ReactElement {
  return (
    <DaySkeleton>
      <PaddedCard $gap={26}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} $gap={12}>
            <SkeletonBlock $width={38} $height={38} $radius={RADIUS.pill} />
            <Fill $gap={8}>
              <SkeletonBlock $width="56%" $height={13} />
              <SkeletonBlock $width="72%" $height={10} />
            </Fill>
            <SkeletonBlock $width={64} $height={20} $radius={RADIUS.pill} />
          </Row>
        ))}
      </PaddedCard>
    </DaySkeleton>
  );
}
