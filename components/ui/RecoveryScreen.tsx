import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Button } from './Button';
import { Fill } from './Layout';
import { Screen } from './Screen';
import { StateView } from './StateView';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Centered>
        <StateView icon="alert-triangle" title={t('common.errors.crashTitle')} message={t('common.errors.crashHelp')}>
          <Button icon="refresh-cw" label={t('common.errors.restart')} onPress={resetErrorBoundary} />
        </StateView>
      </Centered>
    </Screen>
  );
}

const Centered = styled(Fill)`
  justify-content: center;
  padding-bottom: 96px;
`;
