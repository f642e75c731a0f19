import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useSessionStore } from './sessionStore';

interface PendingReview {
  userId: string;
  alertId: string;
  reviewedAt: string;
}

interface PendingReviewsState {
  reviews: PendingReview[];
}

/** Reviews that the server hasn't confirmed, oldest first. */
export const usePendingReviewsStore = create<PendingReviewsState>()(
  persist((): PendingReviewsState => ({ reviews: [] }), {
    name: 'pending_reviews',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Queues the signed-in user's review of each of `alertIds` that isn't queued already. */
export function enqueueReviews(alertIds: string[]): void {
  const userId = useSessionStore.getState().session?.userId;
  if (userId === undefined) return;
  const { reviews } = usePendingReviewsStore.getState();
  const newReviews = alertIds
    .filter((alertId) => !reviews.some((review) => review.userId === userId && review.alertId === alertId))
    .map((alertId) => ({ userId, alertId, reviewedAt: new Date().toISOString() }));
  usePendingReviewsStore.setState({ reviews: [...reviews, ...newReviews] });
}

export function removePendingReviews(shouldRemove: (review: PendingReview) => boolean): void {
  usePendingReviewsStore.setState(({ reviews }) => ({ reviews: reviews.filter((review) => !shouldRemove(review)) }));
}
