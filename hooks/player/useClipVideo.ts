import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { selectIsPaused } from '@/store/playbackStore';

import type { ClipFailure } from './useClipSource';
import { useFirstFrame } from './useFirstFrame';
import { usePlayback, usePlaybackStore } from './usePlayback';

export const TIME_UPDATE_INTERVAL_SECONDS = 0.25;
const BUFFERING_TIMEOUT_MS = { online: 15_000, offline: 1500 };
const FIRST_FRAME_TIMEOUT_MS = 5000;

export interface ClipVideoOptions {
  url: string;
  /** False while the video is preloading, covered by another screen, or hidden by the lock. */
  isVisible: boolean;
  rate: number;
  isMuted: boolean;
  onError: () => void;
  onTimeout: (cause: ClipFailure) => void;
}

interface ClipVideo {
  player: VideoPlayer;
  isBuffering: boolean;
  handleFirstFrame: () => void;
}

function configurePlayer(player: VideoPlayer, properties: Partial<VideoPlayer>): void {
  Object.assign(player, properties);
}

/** Creates a video player for `url` that follows the playback store, and reports its position back to it. */
export function useClipVideo({ url, isVisible, rate, isMuted, onError, onTimeout }: ClipVideoOptions): ClipVideo {
  const store = usePlaybackStore();
  // By default on iOS, even a muted clip stops the audio of other apps.
  const player = useVideoPlayer(url, (newPlayer) => configurePlayer(newPlayer, { audioMixingMode: 'auto' }));
  const { isFrameMissing, handleFirstFrame } = useFirstFrame(player);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isBufferEmpty, setIsBufferEmpty] = useState(true);
  const isPaused = usePlayback(selectIsPaused);
  const isScrubbing = usePlayback((playback) => playback.isScrubbing);
  const seekCount = usePlayback((playback) => playback.seekCount);
  const isPlaying = isLoaded && isVisible && !isPaused && !isScrubbing && !isFrameMissing;
  // iOS can report an empty buffer while paused, such as at the end of the file.
  const isBuffering = isFrameMissing || (isBufferEmpty && !(isLoaded && isPaused));
  const bufferingTimeoutMs = BUFFERING_TIMEOUT_MS[useIsOnline() ? 'online' : 'offline'];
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
    const timer = isFrameMissing
      ? setTimeout(() => handleTimeout('unplayable'), FIRST_FRAME_TIMEOUT_MS)
      : setTimeout(() => handleTimeout('unreachable'), bufferingTimeoutMs);
    return () => clearTimeout(timer);
  }, [isBuffering, isFrameMissing, isVisible, bufferingTimeoutMs]);

  return { player, isBuffering, handleFirstFrame };
}
