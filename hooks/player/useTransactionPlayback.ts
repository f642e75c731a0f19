import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Transaction } from '@/api/types';
import { createPlaybackStore, type PlaybackStore } from '@/store/playbackStore';
import { findDefaultClip } from '@/utils/player/clips';

/** Creates the playback store of `transaction`, and keeps its source in step with the selected camera. */
export function useTransactionPlayback(transaction: Transaction, initialClipId: string | undefined): PlaybackStore {
  const [store] = useState(() => createPlaybackStore(initialClipId));
  const selectedClipId = useStore(store, (playback) => playback.selectedClipId);
  const clip = transaction.clips.find(({ id }) => id === selectedClipId) ?? findDefaultClip(transaction);
  const events = transaction.journal_events;

  useLayoutEffect(() => {
    if (clip) store.getState().setSource({ clip, events });
  }, [store, clip, events]);

  return store;
}
