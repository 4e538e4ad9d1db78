import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import { type DownloadArea, listTilesAtZoom } from './tiles/downloadArea';
import { computeRangeBounds, computeTileRange } from './tiles/tileGrid';
import type { MapBounds } from './viewport';

/** Each map adds about 50 style layers. */
const MAXIMUM_DRAWN_MAP_COUNT = 8;

interface MapExtent extends MapBounds {
  readonly maximumZoom: number;
  readonly area?: DownloadArea;
}

/** The fraction of `view` that lies within `bounds`. */
function computeCoverage(bounds: MapBounds, view: MapBounds): number {
  const widthDeg = Math.max(0, Math.min(bounds.east, view.east) - Math.max(bounds.west, view.west));
  const heightDeg = Math.max(
    0,
    Math.min(bounds.north, view.north) - Math.max(bounds.south, view.south),
  );
  return (widthDeg * heightDeg) / ((view.east - view.west) * (view.north - view.south));
}

function computeTileRectangles(map: MapExtent, zoom: number): MapBounds[] {
  const ranges = map.area?.route
    ? listTilesAtZoom(map.area, zoom).map(({ x, y }) => ({
        zoom,
        left: x,
        top: y,
        right: x,
        bottom: y,
      }))
    : [computeTileRange(map.area?.bounds ?? map, zoom)];
  return ranges.map(computeRangeBounds);
}

/** Cached, because every render tests the coverage and a route has hundreds of tiles. */
const rectanglesByMap = new WeakMap<MapExtent, MapBounds[][]>();

/** The ground that the tiles of `map` cover at the integer `zoom`. */
function listTileRectangles(map: MapExtent, zoom: number): MapBounds[] {
  const rectanglesByZoom = rectanglesByMap.get(map) ?? [];
  rectanglesByMap.set(map, rectanglesByZoom);
  rectanglesByZoom[zoom] ??= computeTileRectangles(map, zoom);
  return rectanglesByZoom[zoom];
}

export function createRectangleFeature(
  { west, south, east, north }: MapBounds,
  properties: GeoJsonProperties,
): Feature {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
}

/** The ground that `map` covers at each zoom, as polygons with the property `zoom`. */
export function createFootprint(map: MapExtent): FeatureCollection {
  const features = Array.from({ length: map.maximumZoom + 1 }, (_, zoom) =>
    listTileRectangles(map, zoom).map((rectangle) => createRectangleFeature(rectangle, { zoom })),
  );
  return { type: 'FeatureCollection', features: features.flat() };
}

/** The maps that overlap `view`: the most detailed first, and among equals the one that covers most. */
export function selectVisibleMaps<OfflineMap extends MapExtent>(
  maps: readonly OfflineMap[],
  view: MapBounds,
): OfflineMap[] {
  return maps
    .map((map) => ({ map, coverage: computeCoverage(map, view) }))
    .filter(({ coverage }) => coverage > 0)
    .sort(
      (first, second) =>
        second.map.maximumZoom - first.map.maximumZoom || second.coverage - first.coverage,
    )
    .slice(0, MAXIMUM_DRAWN_MAP_COUNT)
    .map(({ map }) => map);
}

/** The parts of `view` outside `cover`. */
export function subtractBounds(view: MapBounds, cover: MapBounds): MapBounds[] {
  if (computeCoverage(cover, view) === 0) {
    return [view];
  }
  const west = Math.max(view.west, cover.west);
  const east = Math.min(view.east, cover.east);
  return [
    { ...view, east: west },
    { ...view, west: east },
    { west, east, south: view.south, north: cover.south },
    { west, east, south: cover.north, north: view.north },
  ].filter((part) => part.west < part.east && part.south < part.north);
}

/** Whether the tiles of `maps` together fill `view` at `zoom`. */
export function isViewCovered(maps: readonly MapExtent[], view: MapBounds, zoom: number): boolean {
  let uncoveredParts = [view];
  for (const map of maps) {
    for (const rectangle of listTileRectangles(map, Math.min(Math.floor(zoom), map.maximumZoom))) {
      uncoveredParts = uncoveredParts.flatMap((part) => subtractBounds(part, rectangle));
    }
  }
  return uncoveredParts.length === 0;
}
