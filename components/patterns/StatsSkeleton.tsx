import type { ReactElement } from 'react';

import { PaddedCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const ROW_COUNT = 4;

export function StatsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <PaddedCard $gap={32}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Column key={index} $gap={9}>
            <SkeletonBlock $width="30%" $height={15} />
            <SkeletonBlock $width="42%" $height={12} />
            <SkeletonBlock $width="100%" $height={8} />
            <SkeletonBlock $width="68%" $height={12} />
          </Column>
        ))}
      </PaddedCard>
    </Skeleton>
  );
}
