import type { ReactElement } from 'react';

import { DaySkeleton } from '@/components/ui/DaySkeleton';
import { Fill } from '@/components/ui/Layout';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS } from '@/constants/theme';
import { useRowLayout } from '@/hooks/useRowLayout';

import { AlertCard } from './AlertCard';

const ROW_COUNT = 6;

export function FeedSkeleton(): ReactElement {
  const { thumbnailSize } = useRowLayout();
  return (
    <DaySkeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <AlertCard key={index}>
          <SkeletonBlock $width={thumbnailSize.width} $height={thumbnailSize.height} $radius={RADIUS.thumbnail} />
          <Fill $gap={10}>
            <SkeletonBlock $width="36%" $height={20} $radius={RADIUS.pill} />
            <SkeletonBlock $width="64%" $height={14} />
            <SkeletonBlock $width="86%" $height={10} />
          </Fill>
        </AlertCard>
      ))}
    </DaySkeleton>
  );
}
