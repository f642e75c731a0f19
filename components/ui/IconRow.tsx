import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SIZE, SPACING } from '@/constants/theme';

import { IconTile } from './IconTile';
import { Row } from './Layout';
import { RowText } from './RowText';

/** Above this text size, the title needs the icon's width to keep its words whole. */
const MAX_FONT_SCALE_WITH_ICON = 1.5;

export interface IconRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
}

/** One row of a card. Its child is the trailing control. */
export function IconRow({ icon, tone, title, caption, children }: PropsWithChildren<IconRowProps>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Container $gap={12}>
      {fontScale <= MAX_FONT_SCALE_WITH_ICON && <IconTile icon={icon} tone={tone} size={34} />}
      <RowText variant="body" title={title} caption={caption} />
      {children}
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${SIZE.touchTarget}px;
  padding: 8px ${SPACING.card}px;
`;
