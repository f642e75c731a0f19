import { buildClip } from '@/testing/builders';
import { buildMarkerAt, buildVoidedSale, getTimeAtOffset } from '@/testing/playerBuilders';

import {
  buildMarkers,
  computeMarkerOffset,
  findActiveMarker,
  findNextMarker,
  findPreviousMarker,
  hasClockMismatch,
  indexMarkersByRowId,
} from './markers';

const markers = [buildMarkerAt('scan', 4), buildMarkerAt('void', 18), buildMarkerAt('scan', 18.1)];
const [firstScan, voided, secondScan] = markers;

describe('computeMarkerOffset', () => {
  it.each([
    [-10, { offsetSeconds: 0, isClamped: true }],
    [0, { offsetSeconds: 0, isClamped: false }],
    [18.5, { offsetSeconds: 18.5, isClamped: false }],
    [45, { offsetSeconds: 45, isClamped: false }],
    [46, { offsetSeconds: 45, isClamped: true }],
  ])('maps an event %d s into a 45 s clip to %o', (eventSeconds, expected) => {
    expect(computeMarkerOffset(getTimeAtOffset(eventSeconds), buildClip())).toEqual(expected);
  });
});

describe('hasClockMismatch', () => {
  it.each([
    ['every event is outside the clip', [buildMarkerAt('scan', 424)], true],
    ['a flagged event is outside the clip', [firstScan, buildMarkerAt('void', 60)], true],
    ['only an early scan is outside the clip', [buildMarkerAt('scan', -2), voided], false],
    ['there are no events', [], false],
  ])('when %s', (_, testMarkers, expected) => {
    expect(hasClockMismatch(testMarkers)).toBe(expected);
  });
});

describe('findActiveMarker', () => {
  it('finds nothing before the first event', () => {
    expect(findActiveMarker(markers, 3)).toBeUndefined();
  });

  it('finds a marker when a seek lands just before it', () => {
    expect(findActiveMarker(markers, 3.99)).toBe(firstScan);
  });

  it('keeps a flagged event active although a scan follows at once', () => {
    expect(findActiveMarker(markers, 19)).toBe(voided);
  });

  it('moves on from a flagged event after 1.5 s', () => {
    expect(findActiveMarker(markers, 20)).toBe(secondScan);
  });

  it('prefers the selected event among events with one timestamp', () => {
    const refunds = [buildMarkerAt('refund', 5), buildMarkerAt('refund', 5), buildMarkerAt('refund', 5)];

    expect(findActiveMarker(refunds, 30, refunds[1].event.id)).toBe(refunds[1]);
  });
});

describe('findNextMarker', () => {
  it('steps through every marker in order', () => {
    const actual = [undefined, ...markers].map((activeMarker) => findNextMarker(markers, activeMarker));

    expect(actual).toEqual([...markers, undefined]);
  });
});

describe('findPreviousMarker', () => {
  it('returns the earlier event while playback is at the active one', () => {
    expect(findPreviousMarker(markers, voided, 18.5)).toBe(firstScan);
  });

  it('returns the active event once playback is well past it', () => {
    expect(findPreviousMarker(markers, firstScan, 10)).toBe(firstScan);
  });
});

describe('indexMarkersByRowId', () => {
  it('maps a line that was scanned and then voided to its void', () => {
    const sale = buildVoidedSale();

    const markersByRowId = indexMarkersByRowId(buildMarkers(sale.journal_events, buildClip()), sale);

    expect(markersByRowId.get('carton').event.kind).toBe('void');
  });
});
