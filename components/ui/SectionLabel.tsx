import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from './AppText';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <Container>
      <AppText role="heading" variant="overline" color="textSecondary">
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled.View`
  padding: 14px 0px 10px;
`;
