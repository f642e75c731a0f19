import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import type { ColorName } from '@/constants/colors';

interface ScreenProps extends PropsWithChildren {
  background?: ColorName;
}

/** Applies the top and side safe areas. Content scrolls under the bottom one, so lists and footers apply that. */
export function Screen({ background = 'background', children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Container $insets={insets} $background={background}>
      {children}
    </Container>
  );
}

const Container = styled.View<{ $insets: EdgeInsets; $background: ColorName }>`
  flex: 1;
  padding: ${({ $insets }) => `${$insets.top}px ${$insets.right}px 0px ${$insets.left}px`};
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;
