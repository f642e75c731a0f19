import { addSeconds } from 'date-fns';

import type { Clip, JournalEvent, Transaction } from '@/api/types';
import { isFlaggedEvent } from '@/utils/journal';

import { computeMarkerOffset } from './markers';

const PRE_ROLL_SECONDS = 3;
const MIN_REMAINING_SECONDS = 6;

/** Returns the offset 3 s before the first flagged event, and at least 6 s before the end of `clip`. */
export function computeStartOffset(events: JournalEvent[], clip: Clip): number {
  const flaggedEvent = events.find(isFlaggedEvent);
  if (!flaggedEvent) return 0;
  const { offsetSeconds } = computeMarkerOffset(flaggedEvent.at, clip);
  return Math.max(Math.min(offsetSeconds - PRE_ROLL_SECONDS, clip.duration_s - MIN_REMAINING_SECONDS), 0);
}

/** Returns the wall-clock time of the frame at `offsetSeconds`. */
export function getClipTime(clip: Clip, offsetSeconds: number): Date {
  return addSeconds(clip.starts_at, offsetSeconds);
}

/** Returns `clip` with a duration that its file covers. A `duration_s` of 0 means that the platform didn't know it. */
export function limitClipToFile(clip: Clip, fileDurationSeconds: number | undefined): Clip {
  if (fileDurationSeconds === undefined) return clip;
  return { ...clip, duration_s: Math.min(clip.duration_s || Infinity, fileDurationSeconds) };
}

/** Prefers a ready clip that shows the first flagged event, then any ready clip, then a processing one. */
export function findDefaultClip({ clips, journal_events }: Transaction): Clip | undefined {
  const flaggedEvent = journal_events.find(isFlaggedEvent);
  const readyClips = clips.filter((clip) => clip.status === 'ready');
  const coveringClip = flaggedEvent && readyClips.find((clip) => !computeMarkerOffset(flaggedEvent.at, clip).isClamped);
  return coveringClip ?? readyClips[0] ?? clips.find((clip) => clip.status === 'processing') ?? clips[0];
}
