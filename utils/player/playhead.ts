const REVIEW_THRESHOLD_SECONDS = 5;

/** Time updates that queue behind a busy JavaScript thread arrive closer together than they were sampled. */
const MAX_JITTER_SECONDS = 0.5;
/** A native player can report its old position for this long after a seek. */
const SEEK_TIMEOUT_SECONDS = 1;
/** The last reported position of a file is slightly less than its duration. */
const PLAYED_THROUGH_RATIO = 0.95;

interface PositionSample {
  offsetSeconds: number;
  sampledAtMs: number;
}

/** Media time played. Seeks and stalls add nothing. */
interface WatchTime {
  /** Across the transaction's clips. */
  playedSeconds: number;
  /** Since the current clip was selected. */
  clipPlayedSeconds: number;
}

export type Playhead = PositionSample & WatchTime;

export const NO_WATCH_TIME: WatchTime = { playedSeconds: 0, clipPlayedSeconds: 0 };

/** Moves `playhead` to `sample`, counting the step only when playback at `rate` could have covered it. */
export function advancePlayhead(playhead: Playhead, sample: PositionSample, rate: number): Playhead {
  const elapsedSeconds = (sample.sampledAtMs - playhead.sampledAtMs) / 1000;
  const stepSeconds = sample.offsetSeconds - playhead.offsetSeconds;
  const isContinuous = stepSeconds >= 0 && stepSeconds <= (elapsedSeconds + MAX_JITTER_SECONDS) * rate;
  if (!isContinuous) return elapsedSeconds < SEEK_TIMEOUT_SECONDS ? playhead : { ...playhead, ...sample };
  return {
    ...sample,
    playedSeconds: playhead.playedSeconds + stepSeconds,
    clipPlayedSeconds: playhead.clipPlayedSeconds + stepSeconds,
  };
}

/** Returns the progress towards a review, in [0, 1]. A file of 5 s or less also counts once it has played through. */
export function computeReviewProgress(watchTime: WatchTime, fileDurationSeconds = Infinity): number {
  const isShortFile = fileDurationSeconds > 0 && fileDurationSeconds <= REVIEW_THRESHOLD_SECONDS;
  const fileProgress = isShortFile ? watchTime.clipPlayedSeconds / (fileDurationSeconds * PLAYED_THROUGH_RATIO) : 0;
  return Math.min(Math.max(watchTime.playedSeconds / REVIEW_THRESHOLD_SECONDS, fileProgress), 1);
}
