import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import { TONES, type Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill, Row } from './Layout';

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
      <Icon name={icon} color={TONES[tone].text} />
      <Fill $gap={8}>
        <AppText variant="control" color={TONES[tone].text}>
          {message}
        </AppText>
        {children}
      </Fill>
    </Container>
  );
}

const Container = styled(Row)<{ $tone: Tone }>`
  padding: 11px 14px;
  border-radius: ${RADIUS.input}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;
