import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import { NO_BREAK_SPACE } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';

import { AppText, ChromeTextScale } from './AppText';
import { Fill, Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
}

/** The header of a tab screen, with the offline banner. Its children are its buttons. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  const { data: account } = useAccount();
  return (
    <ChromeTextScale>
      <Container $gap={8}>
        <Fill>
          <AppText variant="overline" color="textSecondary" numberOfLines={1}>
            {/* The space keeps the line's height while the account loads, so that the title doesn't move. */}
            {account?.organization.name ?? NO_BREAK_SPACE}
          </AppText>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
        </Fill>
        {children}
      </Container>
      <OfflineBanner />
    </ChromeTextScale>
  );
}

const Container = styled(Row)`
  padding: 12px ${SPACING.screen}px 8px;
`;
