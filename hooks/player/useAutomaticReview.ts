import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { applyOwnReview } from '@/api/alertCache';
import type { Transaction } from '@/api/types';
import { enqueueReviews } from '@/store/pendingReviewsStore';
import { selectReviewProgress, type PlaybackStore } from '@/store/playbackStore';
import { useSessionStore } from '@/store/sessionStore';
import { showToast } from '@/store/toastStore';

/** Reviews every alert of `transaction` that the user hasn't reviewed, each time enough video has played. */
export function useAutomaticReview(transaction: Transaction, store: PlaybackStore): void {
  const enqueuedAlertIds = useRef<string[]>([]);
  const { t } = useTranslation();

  const reviewAlerts = useEffectEvent(() => {
    const userId = useSessionStore.getState().session?.userId;
    const ownReviews = transaction.reviews.filter((review) => review.user_id === userId);
    const reviewedAlertIds = [...ownReviews.map((review) => review.alert_id), ...enqueuedAlertIds.current];
    const alerts = transaction.alerts.filter((alert) => !reviewedAlertIds.includes(alert.id));
    if (alerts.length === 0) return;

    const alertIds = alerts.map((alert) => alert.id);
    enqueuedAlertIds.current.push(...alertIds);
    enqueueReviews(alertIds);
    applyOwnReview(alerts);
    showToast(t('player.markedReviewed'));
    void impactAsync(ImpactFeedbackStyle.Light);
  });

  useEffect(
    () =>
      store.subscribe((playback) => {
        if (selectReviewProgress(playback) < 1) return;
        // An alert that is raised later needs watch time of its own.
        playback.resetWatchTime();
        reviewAlerts();
      }),
    [store],
  );
}
