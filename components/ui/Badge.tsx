import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { TONES, type Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';

import { Icon } from './Icon';
import { Row, ShrinkingText } from './Layout';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  return (
    <Container $gap={4} $tone={tone}>
      {icon && <Icon name={icon} size={12} color={TONES[tone].text} />}
      <ShrinkingText variant="badge" color={TONES[tone].text}>
        {label}
      </ShrinkingText>
    </Container>
  );
}

const Container = styled(Row)<{ $tone: Tone }>`
  flex-shrink: 1;
  padding: 4px 8px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;
