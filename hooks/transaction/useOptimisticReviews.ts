import { useMemo, useState } from 'react';

import type { Transaction } from '@/api/types';
import { usePendingReviewsStore } from '@/store/pendingReviewsStore';
import { useSessionStore } from '@/store/sessionStore';

/**
 * Marks each alert of `transaction` reviewed once the signed-in user has a pending review of it, until unmount.
 * Reviews are sent one at a time, so a refetch between two of them still reports the later alerts as new.
 */
export function useOptimisticReviews(transaction: Transaction | undefined): Transaction | undefined {
  const userId = useSessionStore((state) => state.session?.userId);
  const pendingReviews = usePendingReviewsStore((state) => state.reviews);
  const [alertIds, setAlertIds] = useState<string[]>([]);
  const newAlertIds = pendingReviews
    .filter((review) => review.userId === userId && !alertIds.includes(review.alertId))
    .map((review) => review.alertId);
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
