import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <StateView icon="alert-triangle" title={t('common.errors.crashTitle')} message={t('common.errors.crashHelp')}>
          <Button icon="refresh-cw" label={t('common.errors.restart')} onPress={resetErrorBoundary} />
        </StateView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1, justifyContent: 'center', paddingBottom: 120 } });
