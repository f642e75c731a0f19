import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { alertKeys, fetchAlert } from '@/api/alerts';
import { isAccessRefusal } from '@/api/transactions';
import type { Transaction } from '@/api/types';
import type { RootStackParamList } from '@/constants/routes';

import { useOptimisticReviews } from './useOptimisticReviews';
import { useTransaction } from './useTransaction';

interface TransactionDetail {
  /** Undefined until it has loaded, and again once the server refuses access to it. */
  transaction: Transaction | undefined;
  /** The query whose state explains a missing `transaction`. */
  query: UseQueryResult;
}

/** Loads the transaction with `transactionId`, or else the one that raised `alertId`. */
export function useTransactionDetail({
  transactionId,
  alertId,
}: RootStackParamList['TransactionDetail']): TransactionDetail {
  const alertQuery = useQuery({
    queryKey: alertKeys.byId(alertId ?? ''),
    queryFn: transactionId === undefined ? () => fetchAlert(alertId) : skipToken,
  });
  const resolvedId = transactionId ?? alertQuery.data?.transaction_id;
  const transactionQuery = useTransaction(resolvedId);
  const transaction = useOptimisticReviews(transactionQuery.data);

  return {
    transaction: isAccessRefusal(transactionQuery.error) ? undefined : transaction,
    query: resolvedId === undefined ? alertQuery : transactionQuery,
  };
}
