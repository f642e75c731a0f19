import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Playback, PlaybackStore } from '@/store/playbackStore';

export const PlaybackContext = createContext<PlaybackStore | null>(null);

export function usePlaybackStore(): PlaybackStore {
  const store = useContext(PlaybackContext);
  if (!store) throw new Error('usePlaybackStore requires a PlaybackContext provider');
  return store;
}

/** The playhead changes several times a second, so `selector` should return only what the caller displays. */
export function usePlayback<Selection>(selector: (playback: Playback) => Selection): Selection {
  return useStore(usePlaybackStore(), selector);
}
