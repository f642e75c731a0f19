import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Layout';

interface StateViewProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** An empty or error state. Its children are the buttons that resolve it. */
export function StateView({ icon, title, message, tone, children }: StateViewProps): ReactElement {
  return (
    <Container $gap={18}>
      <IconTile icon={icon} tone={tone} size={68} />
      <Texts $gap={6}>
        <AppText role="heading" variant="header" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Texts>
      <Actions $gap={8}>{children}</Actions>
    </Container>
  );
}

const Container = styled(Column)`
  align-items: center;
  padding: 56px 16px 16px;
`;

const Texts = styled(Column)`
  max-width: 300px;
`;

const Actions = styled(Column)`
  min-width: 180px;
`;
