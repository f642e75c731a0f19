import { buildClip } from '@/testing/builders';
import { buildEventAt, buildVoidedSale, getTimeAtOffset } from '@/testing/playerBuilders';

import { computeStartOffset, findDefaultClip, limitClipToFile } from './clips';

describe('computeStartOffset', () => {
  it.each([
    [
      '3 s before the first flagged event',
      [buildEventAt('scan', 4), buildEventAt('void', 18), buildEventAt('refund', 30)],
      15,
    ],
    ['at 0 for an event in the first 3 s', [buildEventAt('no_sale', 1)], 0],
    ['6 s before the end for a late event', [buildEventAt('void', 44)], 39],
    ['at 0 without a flagged event', [buildEventAt('scan', 20)], 0],
  ])('starts %s', (_, events, expected) => {
    expect(computeStartOffset(events, buildClip())).toBe(expected);
  });

  it('starts a clip under 6 s at 0', () => {
    expect(computeStartOffset([buildEventAt('void', 4)], buildClip({ duration_s: 4 }))).toBe(0);
  });
});

describe('limitClipToFile', () => {
  it.each([
    [45, 8, 8],
    [45, 60, 45],
    [0, 60, 60],
  ])('gives duration_s %d and a file of %d s a duration of %d s', (duration_s, fileDurationSeconds, expected) => {
    expect(limitClipToFile(buildClip({ duration_s }), fileDurationSeconds).duration_s).toBe(expected);
  });
});

describe('findDefaultClip', () => {
  it('prefers the ready clip that shows the flagged event', () => {
    const clips = [buildClip({ status: 'processing' }), buildClip({ starts_at: getTimeAtOffset(30) }), buildClip()];

    expect(findDefaultClip(buildVoidedSale({ clips }))).toBe(clips[2]);
  });

  it('prefers a processing clip to a failed one', () => {
    const clips = [buildClip({ status: 'failed' }), buildClip({ status: 'processing' })];

    expect(findDefaultClip(buildVoidedSale({ clips }))).toBe(clips[1]);
  });
});
