import type { ReactElement } from 'react';

import { Divider, Fill, Row } from '@/components/ui/Layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS, SIZE } from '@/constants/theme';

import { EvidenceCardFrame, THUMBNAIL_SIZE } from './EvidenceCard';

const CARD_COUNT = 3;

export function EvidenceListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <EvidenceCardFrame key={index}>
          <Row $gap={12}>
            <SkeletonBlock $width={THUMBNAIL_SIZE.width} $height={THUMBNAIL_SIZE.height} $radius={RADIUS.thumbnail} />
            <Fill $gap={8}>
              <SkeletonBlock $width="80%" $height={14} />
              <SkeletonBlock $width="55%" $height={11} />
            </Fill>
          </Row>
          <Divider />
          <SkeletonBlock $width="45%" $height={24} $radius={RADIUS.pill} />
          <SkeletonBlock $width="100%" $height={SIZE.touchTarget} $radius={RADIUS.input} />
        </EvidenceCardFrame>
      ))}
    </Skeleton>
  );
}
