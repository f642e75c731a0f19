import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Fill, Row } from '@/components/ui/Layout';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SIZE, SPACING } from '@/constants/theme';

/** Above this text size, the title needs the icon's width to keep its words whole. */
const MAX_FONT_SCALE_WITH_ICON = 1.5;

export interface SettingsRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
}

/** One row of a card. Its child is the trailing control. */
export function SettingsRow({
  icon,
  tone,
  title,
  caption,
  children,
}: PropsWithChildren<SettingsRowProps>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Container $gap={12}>
      {fontScale <= MAX_FONT_SCALE_WITH_ICON && <IconTile icon={icon} tone={tone} size={34} />}
      <Fill $gap={1}>
        <AppText>{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Fill>
      {children}
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${SIZE.touchTarget}px;
  padding: 8px ${SPACING.card}px;
`;
