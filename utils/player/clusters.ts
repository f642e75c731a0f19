import { isFlaggedMarker, type Marker } from './markers';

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

/** Repeated taps cycle through the flagged markers of `cluster`, or through all of them when none is flagged. */
export function getTappedMarker(cluster: MarkerCluster, selectedEventId: string | undefined): Marker {
  const targets = isFlaggedMarker(cluster.anchor) ? cluster.markers.filter(isFlaggedMarker) : cluster.markers;
  const selectedIndex = targets.findIndex((marker) => marker.event.id === selectedEventId);
  return targets[selectedIndex + 1] ?? cluster.anchor;
}
