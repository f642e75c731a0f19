import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { SPACING } from '@/constants/theme';
import { showToast } from '@/store/toastStore';

import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { Spinner } from './Spinner';

interface PagedListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  query: UseInfiniteQueryResult;
  skeleton: ReactElement;
  emptyState: ReactElement;
  bottomPadding: number;
  /** Replaces `query.refetch` as the pull-to-refresh action. */
  refresh?: () => Promise<{ isError: boolean }>;
}

/** A list on an infinite query, with its loading, empty and error states, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  skeleton,
  emptyState,
  bottomPadding,
  refresh = query.refetch,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    const { isError } = await refresh();
    setIsRefreshing(false);
    if (isError) showToast(t('common.errors.refresh'), 'error');
  }

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderEmptyState(): ReactElement {
    if (query.data !== undefined) return emptyState;
    if (query.isError || query.isPaused) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return skeleton;
  }

  return (
    <FlashList
      contentContainerStyle={{ paddingHorizontal: SPACING.screen, paddingBottom: bottomPadding }}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1.5}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={handleRefresh}
          tintColor={colors.primaryIcon}
          colors={[colors.primaryIcon]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      {...listProps}
    />
  );
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactElement {
  const { t } = useTranslation();
  const hasFailed = query.isPaused || (query.isFetchNextPageError && !query.isFetching);
  return (
    <Footer>
      {hasFailed ? (
        <>
          <AppText color="textSecondary">{t('common.errors.loadMore')}</AppText>
          <Button isCompact variant="link" label={t('common.retry')} onPress={query.fetchNextPage} />
        </>
      ) : (
        <Spinner />
      )}
    </Footer>
  );
}

const Footer = styled.View`
  align-items: center;
  justify-content: center;
  min-height: 80px;
`;
