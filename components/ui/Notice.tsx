import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import { TONES, type Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Column, Row, ShrinkingText } from './Layout';

interface NoticeProps extends PropsWithChildren {
  message: string;
  tone: Tone;
  icon?: IconName;
}

/** A tinted message, with an optional action as its child. An error is announced to screen readers. */
export function Notice({ message, tone, icon = 'alert-circle', children }: NoticeProps): ReactElement {
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <Container role={isError ? 'alert' : undefined} $gap={10} $tone={tone}>
      <Row $gap={10}>
        <Icon name={icon} color={TONES[tone].text} />
        <ShrinkingText variant="control" color={TONES[tone].text}>
          {message}
        </ShrinkingText>
      </Row>
      {children}
    </Container>
  );
}

const Container = styled(Column)<{ $tone: Tone }>`
  padding: 11px 14px;
  border-radius: ${RADIUS.input}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;
