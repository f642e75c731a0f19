import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import type { CashierSearch } from '@/hooks/filters/useCashierSearch';

interface CashierSearchStatusProps {
  search: CashierSearch;
  hasResults: boolean;
}

/** The last row of the cashier list: why it is empty or incomplete. */
export function CashierSearchStatus({ search, hasResults }: CashierSearchStatusProps): ReactElement | null {
  const { t } = useTranslation();
  if (search.isPaused || search.isError) {
    return (
      <Container>
        <AppText color="textSecondary" align="center">
          {t(search.isPaused ? 'filters.cashiersOffline' : 'filters.cashiersFailed')}
        </AppText>
        {!search.isPaused && <Button isCompact variant="link" label={t('common.retry')} onPress={search.refetch} />}
      </Container>
    );
  }
  const isComplete = !search.hasNextPage && (hasResults || !search.isFetching);
  if (isComplete && hasResults) return null;
  return (
    <Container>
      {isComplete ? (
        <>
          <AppText variant="label">{t('common.noMatches')}</AppText>
          <AppText color="textSecondary" align="center">
            {t('common.noMatchesHelp')}
          </AppText>
        </>
      ) : (
        <Spinner />
      )}
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
  gap: 4px;
  padding: 16px 16px 28px;
`;
