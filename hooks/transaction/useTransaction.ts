import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchTransaction, transactionKeys } from '@/api/transactions';
import type { Transaction } from '@/api/types';

const PROCESSING_POLL_INTERVAL_MS = 10_000;

/** Polls while a clip is processing, as the fallback for the event stream. Idle while `transactionId` is undefined. */
export function useTransaction(transactionId: string | undefined): UseQueryResult<Transaction> {
  return useQuery({
    queryKey: transactionKeys.byId(transactionId ?? ''),
    queryFn: transactionId === undefined ? skipToken : () => fetchTransaction(transactionId),
    refetchInterval: ({ state }) =>
      state.data?.clips.some((clip) => clip.status === 'processing') ? PROCESSING_POLL_INTERVAL_MS : false,
  });
}
