import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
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
  useAnnouncement(message);
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <Section $gap={SPACING.section}>
          <IconRing aria-hidden>
            <IconFill>
              <LockMethodIcon method={method} color={colors.primaryIcon} />
            </IconFill>
          </IconRing>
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
        {actions}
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

const IconRing = styled.View`
  align-self: center;
  padding: 10px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.primaryContainer};
  border-radius: 42px;
`;

const IconFill = styled.View`
  padding: 22px;
  border-radius: 30px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;
