import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

/** Applies the top and side safe areas. Content scrolls under the bottom one, so lists and footers apply that. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return <Container $insets={insets}>{children}</Container>;
}

const Container = styled.View<{ $insets: EdgeInsets }>`
  flex: 1;
  padding: ${({ $insets }) => `${$insets.top}px ${$insets.right}px 0px ${$insets.left}px`};
  background-color: ${({ theme }) => theme.colors.background};
`;
