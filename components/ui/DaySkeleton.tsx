import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import { Skeleton, SkeletonBlock } from './Skeleton';

/** The skeleton of a `DayList`: a day heading above `children`. */
export function DaySkeleton({ children }: PropsWithChildren): ReactElement {
  return (
    <Skeleton>
      <Heading $width={56} $height={10} />
      {children}
    </Skeleton>
  );
}

const Heading = styled(SkeletonBlock)`
  margin: 16px 0px 12px;
`;
