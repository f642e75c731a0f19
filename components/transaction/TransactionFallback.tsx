import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { isAccessRefusal } from '@/api/transactions';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { StateView } from '@/components/ui/StateView';
import { useReturnToFeed } from '@/hooks/useReturnToFeed';

import { TransactionSkeleton } from './TransactionSkeleton';

/** The no-access, error or loading state of a screen whose `query` has produced no transaction. */
export function TransactionFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const returnToFeed = useReturnToFeed();
  if (!query.isError && !query.isPaused) return <TransactionSkeleton />;

  return (
    <ScrollView>
      {isAccessRefusal(query.error) ? (
        <StateView icon="lock" title={t('common.noAccess')} message={t('transaction.noAccessHelp')}>
          <Button variant="secondary" label={t('transaction.backToFeed')} onPress={returnToFeed} />
        </StateView>
      ) : (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </ScrollView>
  );
}
