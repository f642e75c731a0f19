import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';

import { isAccessRefusal } from '@/api/transactions';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Column } from '@/components/ui/Layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { RADIUS, SPACING } from '@/constants/theme';
import { useReturnToFeed } from '@/hooks/useReturnToFeed';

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

function TransactionSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Blocks $gap={14}>
        <SkeletonBlock $width="100%" $height={114} $radius={RADIUS.card} />
        <SkeletonBlock $width="100%" $height={46} $radius={RADIUS.card} />
        <SkeletonBlock $width={56} $height={20} />
        <SkeletonBlock $width="100%" $height={150} $radius={RADIUS.input} />
        <SkeletonBlock $width={76} $height={20} />
        <SkeletonBlock $width="100%" $height={180} $radius={RADIUS.card} />
      </Blocks>
    </Skeleton>
  );
}

const Blocks = styled(Column)`
  padding: 4px ${SPACING.screen}px;
`;
