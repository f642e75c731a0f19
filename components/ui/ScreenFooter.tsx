import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { SPACING } from '@/constants/theme';

import { ChromeTextScale } from './AppText';

const VERTICAL_PADDING = 12;

/** The bar that holds a stack screen's main actions, above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Container $bottomPadding={Math.max(insets.bottom, VERTICAL_PADDING)}>
      <ChromeTextScale>{children}</ChromeTextScale>
    </Container>
  );
}

const Container = styled.View<{ $bottomPadding: number }>`
  gap: 8px;
  padding: ${VERTICAL_PADDING}px ${SPACING.screen}px ${({ $bottomPadding }) => $bottomPadding}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.borderSubtle};
  background-color: ${({ theme }) => theme.colors.surface};
`;
