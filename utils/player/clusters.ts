import { isFlaggedMarker, type Marker } from './markers';

const MAX_TAP_CYCLE_LENGTH = 3;

export interface MarkerCluster {
  /** Gives the cluster its position and icon. */
  anchor: Marker;
  /** Includes `anchor`, as the first element. */
  markers: Marker[];
}

/** Groups `markers` so that anchors are at least `minGapSeconds` apart. Flagged markers become anchors first. */
export function clusterMarkers(markers: Marker[], minGapSeconds: number): MarkerCluster[] {
  const clusters: MarkerCluster[] = [];
  const unflaggedMarkers = markers.filter((marker) => !isFlaggedMarker(marker));
  for (const marker of [...markers.filter(isFlaggedMarker), ...unflaggedMarkers]) {
    const cluster = clusters.find(
      ({ anchor }) => Math.abs(anchor.offsetSeconds - marker.offsetSeconds) < minGapSeconds,
    );
    if (cluster) cluster.markers.push(marker);
    else clusters.push({ anchor: marker, markers: [marker] });
  }
  return clusters.sort((left, right) => left.anchor.offsetSeconds - right.anchor.offsetSeconds);
}

/** Repeated taps cycle through `cluster`. A large one skips to its flagged markers, which must stay a tap away. */
export function getTappedMarker(cluster: MarkerCluster, selectedEventId: string | undefined): Marker {
  const isFlaggedOnly = cluster.markers.length > MAX_TAP_CYCLE_LENGTH && isFlaggedMarker(cluster.anchor);
  const targets = isFlaggedOnly ? cluster.markers.filter(isFlaggedMarker) : cluster.markers;
  const selectedIndex = targets.findIndex((marker) => marker.event.id === selectedEventId);
  return targets[selectedIndex + 1] ?? cluster.anchor;
}
