import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Transaction } from '@/api/types';
import type { RootNavigation } from '@/constants/routes';
import { useReviewQueue, type ReviewQueue } from '@/hooks/feed/useReviewQueue';
import { useTransaction } from '@/hooks/transaction/useTransaction';
import { hideToast } from '@/store/toastStore';

/** Gives the current clip the network and the JavaScript thread while it starts. */
const PRELOAD_DELAY_MS = 800;

export interface PlayerQueue extends ReviewQueue {
  /** The transaction of `nextAlert`, once it has loaded and its video may preload. */
  nextTransaction: Transaction | undefined;
  openNextAlert: () => void;
}

export function usePlayerQueue(transactionId: string): PlayerQueue {
  const navigation = useNavigation<RootNavigation>();
  const queue = useReviewQueue(transactionId);
  const nextTransactionId = queue.nextAlert?.transaction_id;
  const nextTransaction = useTransaction(nextTransactionId).data;
  const [startedTransactionId, setStartedTransactionId] = useState<string>();

  useEffect(() => {
    if (nextTransactionId === undefined) return undefined;
    const timer = setTimeout(() => setStartedTransactionId(transactionId), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [transactionId, nextTransactionId]);

  /** Keeps the player's route mounted, and drops the routes between it and the tabs so that one Back leaves. */
  function openNextAlert(): void {
    // "Marked reviewed" would seem to describe the next alert.
    hideToast();
    navigation.dispatch((state) => {
      const playerRoutes = state.routes
        .slice(-1)
        .map((route) => ({ ...route, params: { transactionId: nextTransactionId } }));
      return CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), ...playerRoutes] });
    });
  }

  return {
    ...queue,
    nextTransaction: startedTransactionId === transactionId ? nextTransaction : undefined,
    openNextAlert,
  };
}
