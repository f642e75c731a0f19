import { onlineManager } from '@tanstack/react-query';

import { refreshAfterReview } from '@/api/alertCache';
import { subscribeToResume } from '@/api/connectivity';
import { getErrorCode, isConnectionError } from '@/api/errors';
import { createReview } from '@/api/reviews';
import { createTaskQueue } from '@/utils/taskQueue';

import { removePendingReviews, usePendingReviewsStore } from './pendingReviewsStore';
import { useSessionStore } from './sessionStore';

const RETRY_INTERVAL_MS = 30_000;

async function sendPendingReviews(): Promise<void> {
  if (!onlineManager.isOnline()) return;
  for (const pendingReview of usePendingReviewsStore.getState().reviews) {
    // The session is read for each review, because it can change while a request is in flight.
    if (pendingReview.userId !== useSessionStore.getState().session?.userId) continue;
    try {
      const review = await createReview({ alert_id: pendingReview.alertId, reviewed_at: pendingReview.reviewedAt });
      refreshAfterReview(review.transaction_id);
    } catch (error) {
      if (isConnectionError(error)) return;
      // Only a deleted alert or a lost store makes the refusal permanent.
      if (getErrorCode(error) !== 'not_found') continue;
    }
    removePendingReviews((review) => review === pendingReview);
  }
}

/** Sends the signed-in user's pending reviews until the server has each one. Returns the function that stops. */
export function startReviewSender(): () => void {
  const enqueueTask = createTaskQueue();
  const scheduleSend = (): void => void enqueueTask(sendPendingReviews);

  scheduleSend();
  const retryTimer = setInterval(scheduleSend, RETRY_INTERVAL_MS);
  const unsubscribeResume = subscribeToResume(scheduleSend);
  const unsubscribeStore = usePendingReviewsStore.subscribe((state, previousState) => {
    if (state.reviews.length > previousState.reviews.length) scheduleSend();
  });
  return () => {
    clearInterval(retryTimer);
    unsubscribeResume();
    unsubscribeStore();
  };
}
