import type { MapBounds } from './viewport';

/** Design decision: a file that covers at most 25% of the view does not replace online tiles. */
const MINIMUM_ONLINE_COVERAGE = 0.25;

/** The fraction of `view` that lies within `bounds`. */
function computeCoverage(bounds: MapBounds, view: MapBounds): number {
  const widthDeg = Math.max(0, Math.min(bounds.east, view.east) - Math.max(bounds.west, view.west));
  const heightDeg = Math.max(
    0,
    Math.min(bounds.north, view.north) - Math.max(bounds.south, view.south),
  );
  return (widthDeg * heightDeg) / ((view.east - view.west) * (view.north - view.south));
}

/** The map that covers most of `view`; among equals, the most detailed. Null when none serves. */
export function selectOfflineMap<OfflineMap extends MapBounds & { readonly maximumZoom: number }>(
  maps: readonly OfflineMap[],
  view: MapBounds,
  hasOnlineTiles: boolean,
): OfflineMap | null {
  const minimumCoverage = hasOnlineTiles ? MINIMUM_ONLINE_COVERAGE : 0;
  const candidates = maps
    .map((map) => ({ map, coverage: computeCoverage(map, view) }))
    .filter(({ coverage }) => coverage > minimumCoverage)
    .sort(
      (first, second) =>
        second.coverage - first.coverage || second.map.maximumZoom - first.map.maximumZoom,
    );
  return candidates[0]?.map ?? null;
}
