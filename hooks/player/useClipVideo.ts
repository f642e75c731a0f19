import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { selectIsPaused } from '@/store/playbackStore';

import { usePlayback, usePlaybackStore } from './usePlayback';

export const TIME_UPDATE_INTERVAL_SECONDS = 0.25;
const BUFFERING_TIMEOUT_MS = { online: 15_000, offline: 1500 };

export interface ClipVideoOptions {
  url: string;
  /** False while the video is preloading, covered by another screen, or hidden by the lock. */
  isVisible: boolean;
  rate: number;
  isMuted: boolean;
  onError: () => void;
  onTimeout: () => void;
}

type PlayerProperties = Pick<VideoPlayer, 'currentTime' | 'muted' | 'playbackRate' | 'timeUpdateEventInterval'>;

function configurePlayer(player: VideoPlayer, properties: Partial<PlayerProperties>): void {
  Object.assign(player, properties);
}

/** Creates a video player for `url` that follows the playback store, and reports its position back to it. */
export function useClipVideo({ url, isVisible, rate, isMuted, onError, onTimeout }: ClipVideoOptions): {
  player: VideoPlayer;
  isBuffering: boolean;
} {
  const store = usePlaybackStore();
  const player = useVideoPlayer(url);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isBufferEmpty, setIsBufferEmpty] = useState(true);
  const isPaused = usePlayback(selectIsPaused);
  const isScrubbing = usePlayback((playback) => playback.isScrubbing);
  const seekCount = usePlayback((playback) => playback.seekCount);
  const isPlaying = isLoaded && isVisible && !isPaused && !isScrubbing;
  // iOS can report an empty buffer while paused, such as at the end of the file.
  const isBuffering = isBufferEmpty && !(isLoaded && isPaused);
  const timeoutMs = BUFFERING_TIMEOUT_MS[useIsOnline() ? 'online' : 'offline'];
  const handleTimeout = useEffectEvent(onTimeout);

  function handleReady(): void {
    const { source, setFileDuration, selectClip } = store.getState();
    if (!source) return;
    // A fragmented file may not declare its duration.
    setFileDuration(Number.isFinite(player.duration) && player.duration > 0 ? player.duration : source.clip.duration_s);
    // Another camera that becomes ready must not replace the one being watched.
    selectClip(source.clip.id);
    setIsLoaded(true);
  }

  useEventListener(player, 'statusChange', ({ status }) => {
    // Android reports `idle` at the end of the file.
    setIsBufferEmpty(status !== 'readyToPlay' && !(status === 'idle' && isLoaded));
    if (status === 'readyToPlay') handleReady();
    if (status === 'error') onError();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isPlaying) store.getState().recordPosition(currentTime, rate);
  });
  useEventListener(player, 'playToEnd', () => {
    if (isPlaying) store.getState().finishPlayback(rate);
  });

  useLayoutEffect(() => configurePlayer(player, { muted: isMuted }), [player, isMuted]);

  useLayoutEffect(() => {
    if (isLoaded) configurePlayer(player, { currentTime: store.getState().playhead.offsetSeconds });
  }, [player, store, isLoaded, seekCount]);

  // On unmount, a layout effect is cleaned up before `useVideoPlayer` releases the native player.
  useLayoutEffect(() => {
    if (!isPlaying) return undefined;
    // On iOS, setting the rate also starts playback, so it is never set while paused.
    configurePlayer(player, { playbackRate: rate, timeUpdateEventInterval: TIME_UPDATE_INTERVAL_SECONDS });
    player.play();
    return () => {
      player.pause();
      configurePlayer(player, { timeUpdateEventInterval: 0 });
    };
  }, [player, isPlaying, rate]);

  useLayoutEffect(() => () => store.getState().setFileDuration(undefined), [store]);

  useEffect(() => {
    if (!isBuffering || !isVisible) return undefined;
    const timer = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [isBuffering, isVisible, timeoutMs]);

  return { player, isBuffering };
}
