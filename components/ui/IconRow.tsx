import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SIZE, SPACING } from '@/constants/theme';
import { useRowLayout } from '@/hooks/useRowLayout';

import { IconTile } from './IconTile';
import { Row } from './Layout';
import { RowText } from './RowText';

export interface IconRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
}

/** One row of a card. Its child is the trailing control. */
export function IconRow({ icon, tone, title, caption, children }: PropsWithChildren<IconRowProps>): ReactElement {
  const { showsDecoration } = useRowLayout();
  return (
    <Container $gap={12}>
      {showsDecoration && <IconTile icon={icon} tone={tone} size={34} />}
      <RowText variant="body" title={title} caption={caption} />
      {children}
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${SIZE.touchTarget}px;
  padding: 8px ${SPACING.card}px;
`;
