import { buildMarkerAt } from '@/testing/playerBuilders';

import { clusterMarkers, getTappedMarker } from './clusters';

it('keeps distant markers apart, in time order', () => {
  const markers = [buildMarkerAt('scan', 4), buildMarkerAt('void', 18), buildMarkerAt('tender', 35)];

  expect(clusterMarkers(markers, 4).map((cluster) => cluster.anchor)).toEqual(markers);
});

it('groups 1,114 scans into a few clusters without losing one', () => {
  const markers = Array.from({ length: 1114 }, (_, index) => buildMarkerAt('scan', index / 25));

  const clusters = clusterMarkers(markers, 5);

  expect(clusters).toHaveLength(9);
  expect(clusters.flatMap((cluster) => cluster.markers)).toEqual(markers);
});

it('anchors a cluster on its flagged event', () => {
  const markers = [buildMarkerAt('scan', 17), buildMarkerAt('void', 18), buildMarkerAt('scan', 19)];

  expect(clusterMarkers(markers, 4)).toMatchObject([{ anchor: markers[1] }]);
});

it('cycles through the flagged events of a large cluster on repeated taps', () => {
  const [voided, scan, override] = [
    buildMarkerAt('void', 18),
    buildMarkerAt('scan', 19),
    buildMarkerAt('override', 20),
  ];
  const [cluster] = clusterMarkers([voided, scan, override, buildMarkerAt('tender', 21)], 4);

  const actual = [undefined, voided.event.id, override.event.id].map((eventId) => getTappedMarker(cluster, eventId));

  expect(actual).toEqual([voided, override, voided]);
});

it('reaches the drawer event beside a no-sale on the second tap', () => {
  const [noSale, drawerOpen] = [buildMarkerAt('no_sale', 10), buildMarkerAt('drawer_open', 11)];
  const [cluster] = clusterMarkers([noSale, drawerOpen], 4);

  expect(getTappedMarker(cluster, noSale.event.id)).toBe(drawerOpen);
});
