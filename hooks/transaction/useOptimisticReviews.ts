import { useMemo, useState } from 'react';

import type { Transaction } from '@/api/types';
import { usePendingReviewsStore } from '@/store/pendingReviewsStore';

/**
 * Returns `transaction` with every alert reviewed whose review has been pending since the caller mounted.
 * Reviews are sent one at a time, so a refetch between two of them still reports the later alerts as new.
 */
export function useOptimisticReviews(transaction: Transaction | undefined): Transaction | undefined {
  const pendingReviews = usePendingReviewsStore((state) => state.reviews);
  const [alertIds, setAlertIds] = useState<string[]>([]);
  const newAlertIds = pendingReviews.map((review) => review.alertId).filter((id) => !alertIds.includes(id));
  if (newAlertIds.length > 0) setAlertIds([...alertIds, ...newAlertIds]);

  return useMemo(
    () =>
      transaction && {
        ...transaction,
        alerts: transaction.alerts.map((alert) =>
          alertIds.includes(alert.id) ? { ...alert, status: 'reviewed' } : alert,
        ),
      },
    [transaction, alertIds],
  );
}
