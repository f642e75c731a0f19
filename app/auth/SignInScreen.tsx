import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { Brand } from '@/components/auth/Brand';
import { SignInForm } from '@/components/auth/SignInForm';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const isShortWindow = useIsShortWindow();

  useEffect(() => {
    // The form is the last child, so this puts both fields and the button above the keyboard.
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
          <Content $gap={SPACING.section} $bottomInset={insets.bottom}>
            <Brand isCompact={isShortWindow} />
            <Column $gap={8}>
              <AppText role="heading" variant="display">
                {t('signIn.title')}
              </AppText>
              <AppText color="textSecondary">{t('signIn.subtitle')}</AppText>
            </Column>
            <SignInForm />
          </Content>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
});

const Content = styled(Column)<{ $bottomInset: number }>`
  padding: ${SPACING.section}px ${SPACING.section}px ${({ $bottomInset }) => $bottomInset + 8}px;
`;
