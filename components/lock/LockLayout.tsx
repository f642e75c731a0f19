import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { AppText, ChromeTextScale } from '@/components/ui/AppText';
import { Tile, TileRing } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { LockMethod } from '@/services/biometricService';

import { LockMethodIcon } from './LockMethodIcon';

interface LockLayoutProps extends PropsWithChildren {
  method: LockMethod;
  title: string;
  message: string;
  actions: ReactNode;
}

/** The layout that Biometric setup and the Lock screen share. */
export function LockLayout({ method, title, message, actions, children }: LockLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const tileSize = isShortWindow ? 76 : 96;
  useAnnouncement(message);
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <Section $gap={isShortWindow ? 16 : SPACING.section}>
          <TileRing aria-hidden $tone="primary" $tileSize={tileSize}>
            <Tile $tone="primary" $size={tileSize}>
              <LockMethodIcon method={method} color={colors.primaryIcon} />
            </Tile>
          </TileRing>
          <Column $gap={8}>
            <AppText role="heading" variant="title" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          </Column>
          {children}
        </Section>
      </ScrollView>
      <Section $gap={8} style={{ marginBottom: insets.bottom }}>
        <ChromeTextScale>{actions}</ChromeTextScale>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1, justifyContent: 'center' } });

const Section = styled(Column)`
  align-self: center;
  width: 100%;
  max-width: 440px;
  padding: 12px ${SPACING.section}px;
`;
