import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';

import { AppText } from './AppText';
import { Fill, Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';

// Keeps the line's height while the account loads, so that the title doesn't move.
const NO_BREAK_SPACE = '\u00a0';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
}

/** The header of a tab screen, with the offline banner. Its children are its buttons. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  const { data: account } = useAccount();
  return (
    <>
      <Container $gap={8}>
        <Fill>
          <AppText
            variant="overline"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}
          >
            {account?.organization.name ?? NO_BREAK_SPACE}
          </AppText>
          <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>
            {title}
          </AppText>
        </Fill>
        {children}
      </Container>
      <OfflineBanner />
    </>
  );
}

const Container = styled(Row)`
  padding: 12px ${SPACING.screen}px 8px;
`;
