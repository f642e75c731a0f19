import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/api/errors';

import { Button } from './Button';
import { StateView } from './StateView';

interface ErrorStateProps {
  /** Null for a query that is paused because the phone is offline. */
  error: Error | null;
  onRetry: () => void;
}

/** The state of a query that has no data to show. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const cause = error === null || isConnectionError(error) ? 'connection' : 'server';
  return (
    <StateView
      icon={cause === 'connection' ? 'wifi-off' : 'alert-triangle'}
      title={t(`common.errors.${cause}Title`)}
      message={t(`common.errors.${cause}Help`)}
    >
      <Button variant="secondary" icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
    </StateView>
  );
}
