export const REVIEW_THRESHOLD_SECONDS = 5;

/** Time updates that queue behind a busy JavaScript thread arrive closer together than they were sampled. */
const MAX_JITTER_SECONDS = 0.5;
/** A native player can report its old position for this long after a seek. */
const SEEK_TIMEOUT_SECONDS = 1;
/** The last reported position of a file is slightly less than its duration. */
const PLAYED_THROUGH_RATIO = 0.95;

export interface PositionSample {
  offsetSeconds: number;
  sampledAtMs: number;
}

export interface Playhead extends PositionSample {
  /** Media time played. Seeks and stalls add nothing. */
  playedSeconds: number;
}

/** Moves `playhead` to `sample`, counting the step only when playback at `rate` could have covered it. */
export function advancePlayhead(playhead: Playhead, sample: PositionSample, rate: number): Playhead {
  const elapsedSeconds = (sample.sampledAtMs - playhead.sampledAtMs) / 1000;
  const stepSeconds = sample.offsetSeconds - playhead.offsetSeconds;
  const isContinuous = stepSeconds >= 0 && stepSeconds <= (elapsedSeconds + MAX_JITTER_SECONDS) * rate;
  if (isContinuous) return { ...sample, playedSeconds: playhead.playedSeconds + stepSeconds };
  return elapsedSeconds < SEEK_TIMEOUT_SECONDS ? playhead : { ...playhead, ...sample };
}

/** Returns the progress towards a review, in [0, 1]. A file of 5 s or less counts once it has played through. */
export function computeReviewProgress(playedSeconds: number, fileDurationSeconds: number | undefined): number {
  const isShortFile = fileDurationSeconds !== undefined && fileDurationSeconds <= REVIEW_THRESHOLD_SECONDS;
  const requiredSeconds = isShortFile ? fileDurationSeconds * PLAYED_THROUGH_RATIO : REVIEW_THRESHOLD_SECONDS;
  return playedSeconds === 0 ? 0 : Math.min(playedSeconds / requiredSeconds, 1);
}
