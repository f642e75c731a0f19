import { createStore, type StoreApi } from 'zustand';

import type { Clip, JournalEvent } from '@/api/types';
import { computeStartOffset, getClipTime, limitClipToFile } from '@/utils/player/clips';
import { buildMarkers, computeMarkerOffset, findActiveMarker, type Marker } from '@/utils/player/markers';
import { advancePlayhead, computeReviewProgress, NO_WATCH_TIME, type Playhead } from '@/utils/player/playhead';

const END_TOLERANCE_SECONDS = 0.1;

interface PlaybackSource {
  clip: Clip;
  events: JournalEvent[];
}

export interface PlaybackState {
  /** The camera that the user chose, or whose video has loaded. */
  selectedClipId?: string;
  source?: PlaybackSource;
  /** The source's clip. While its video is loaded, its duration is limited to the file's. */
  clip?: Clip;
  /** Defined while the video is loaded. */
  fileDurationSeconds?: number;
  markers: Marker[];
  playhead: Playhead;
  /** The wall-clock time of the last seek or played frame, which a camera switch keeps. */
  positionAt?: Date;
  /** Increments each time the video has to move to the playhead. */
  seekCount: number;
  selectedEventId?: string;
  isPaused: boolean;
  isScrubbing: boolean;
}

interface PlaybackActions {
  setSource(source: PlaybackSource): void;
  selectClip(clipId: string): void;
  setFileDuration(fileDurationSeconds: number | undefined): void;
  recordPosition(offsetSeconds: number, rate: number): void;
  finishPlayback(rate: number): void;
  seekToOffset(offsetSeconds: number, selectedEventId?: string): void;
  seekToMarker(marker: Marker): void;
  togglePlayback(): void;
  setScrubbing(isScrubbing: boolean): void;
  resetWatchTime(): void;
}

export type Playback = PlaybackState & PlaybackActions;
export type PlaybackStore = StoreApi<Playback>;

/** Creates the playback state of one transaction. Watch time accumulates across its cameras. */
export function createPlaybackStore(initialClipId: string | undefined): PlaybackStore {
  return createStore<Playback>((set, get) => {
    function movePlayhead(offsetSeconds: number): Playhead {
      return { ...get().playhead, offsetSeconds, sampledAtMs: performance.now() };
    }

    function setPosition(playhead: Playhead, changes?: Partial<PlaybackState>): void {
      const { clip } = get();
      set({ playhead, positionAt: clip && getClipTime(clip, playhead.offsetSeconds), ...changes });
    }

    function applySource(source: PlaybackSource, fileDurationSeconds: number | undefined): void {
      const { positionAt } = get();
      const clip = limitClipToFile(source.clip, fileDurationSeconds);
      const offsetSeconds = positionAt
        ? computeMarkerOffset(positionAt, clip).offsetSeconds
        : computeStartOffset(source.events, clip);
      const markers = buildMarkers(source.events, clip);
      set({ source, clip, markers, fileDurationSeconds, playhead: movePlayhead(offsetSeconds) });
    }

    return {
      selectedClipId: initialClipId,
      markers: [],
      playhead: { offsetSeconds: 0, sampledAtMs: 0, ...NO_WATCH_TIME },
      seekCount: 0,
      isPaused: false,
      isScrubbing: false,

      setSource(source) {
        const { clip, fileDurationSeconds, playhead } = get();
        const isSameClip = source.clip.id === clip?.id;
        if (!isSameClip) set({ playhead: { ...playhead, clipPlayedSeconds: 0 } });
        applySource(source, isSameClip ? fileDurationSeconds : undefined);
      },
      selectClip: (selectedClipId) => set({ selectedClipId }),
      setFileDuration(fileDurationSeconds) {
        const { source } = get();
        if (source && fileDurationSeconds !== get().fileDurationSeconds) applySource(source, fileDurationSeconds);
      },
      recordPosition(offsetSeconds, rate) {
        setPosition(advancePlayhead(get().playhead, { offsetSeconds, sampledAtMs: performance.now() }, rate));
      },
      finishPlayback(rate) {
        const { fileDurationSeconds, recordPosition } = get();
        if (fileDurationSeconds === undefined) return;
        recordPosition(fileDurationSeconds, rate);
        set({ isPaused: true });
      },
      seekToOffset(offsetSeconds, selectedEventId) {
        const { clip, seekCount } = get();
        const playhead = movePlayhead(Math.min(Math.max(offsetSeconds, 0), clip?.duration_s ?? 0));
        setPosition(playhead, { selectedEventId, seekCount: seekCount + 1 });
      },
      seekToMarker: ({ offsetSeconds, event }) => get().seekToOffset(offsetSeconds, event.id),
      togglePlayback() {
        const isPaused = selectIsPaused(get());
        const { playhead, fileDurationSeconds = Infinity, seekToOffset } = get();
        if (isPaused && playhead.offsetSeconds >= fileDurationSeconds - END_TOLERANCE_SECONDS) seekToOffset(0);
        set({ isPaused: !isPaused });
      },
      setScrubbing: (isScrubbing) => set({ isScrubbing }),
      resetWatchTime: () => set({ playhead: { ...get().playhead, ...NO_WATCH_TIME } }),
    };
  });
}

export function selectActiveMarker({ markers, playhead, selectedEventId }: PlaybackState): Marker | undefined {
  return findActiveMarker(markers, playhead.offsetSeconds, selectedEventId);
}

export function selectReviewProgress({ playhead, fileDurationSeconds }: PlaybackState): number {
  return computeReviewProgress(playhead, fileDurationSeconds);
}

/** A seek to the end also stops playback, although the video player may not report that it has ended. */
export function selectIsPaused({ isPaused, playhead, fileDurationSeconds = Infinity }: PlaybackState): boolean {
  return isPaused || playhead.offsetSeconds >= fileDurationSeconds;
}

export function selectIsVideoLoaded(state: PlaybackState): boolean {
  return state.fileDurationSeconds !== undefined;
}
