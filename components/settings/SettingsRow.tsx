import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Fill, Row } from '@/components/ui/Layout';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SIZE, SPACING } from '@/constants/theme';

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
  return (
    <Container $gap={12}>
      <IconTile icon={icon} tone={tone} size={34} />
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
