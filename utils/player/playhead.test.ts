import { advancePlayhead, computeReviewProgress, NO_WATCH_TIME } from './playhead';

const playhead = { offsetSeconds: 10, sampledAtMs: 0, ...NO_WATCH_TIME };

describe('advancePlayhead', () => {
  it.each([
    ['normal playback', { offsetSeconds: 10.25, sampledAtMs: 250 }, 1, 0.25],
    ['playback at 4×', { offsetSeconds: 11, sampledAtMs: 250 }, 4, 1],
    ['playback at 0.25×', { offsetSeconds: 10.25, sampledAtMs: 1000 }, 0.25, 0.25],
    ['playback during a delayed update', { offsetSeconds: 13, sampledAtMs: 3000 }, 1, 3],
    ['a stall', { offsetSeconds: 10, sampledAtMs: 8000 }, 1, 0],
    ['a jump forward', { offsetSeconds: 30, sampledAtMs: 2000 }, 1, 0],
    ['a jump back', { offsetSeconds: 2, sampledAtMs: 2000 }, 1, 0],
  ])('counts the media time of %s', (_, sample, rate, expectedSeconds) => {
    expect(advancePlayhead(playhead, sample, rate)).toMatchObject({ ...sample, playedSeconds: expectedSeconds });
  });

  it('ignores the old position that a player reports just after a seek', () => {
    expect(advancePlayhead(playhead, { offsetSeconds: 30, sampledAtMs: 100 }, 1)).toBe(playhead);
  });
});

describe('computeReviewProgress', () => {
  it.each([
    [4.9, 45, false],
    [5, 45, true],
    [2, 3, false],
    [2.96, 3, true],
    [0, 0, false],
    [4, undefined, false],
  ])('after %d s of a %s s file, is complete: %s', (playedSeconds, fileDurationSeconds, expected) => {
    const watchTime = { playedSeconds, clipPlayedSeconds: playedSeconds };

    expect(computeReviewProgress(watchTime, fileDurationSeconds) === 1).toBe(expected);
  });
});
