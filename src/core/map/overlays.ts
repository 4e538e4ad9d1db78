import type {
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection, GeoJsonProperties, Position } from 'geojson';

import { computeDestination, computeInitialBearingDeg } from '../geodesy/bearing';
import { computeSphericalDistanceM } from '../geodesy/distance';
import type { LatLon } from '../geodesy/LatLon';
import type { Graticule } from './computeGraticule';
import { createRectangleFeature } from './coverage';
import { UNDERLAY_ANCHOR_ID } from './style/createMapStyle';
import {
  computeMetresPerDp,
  type MapBounds,
  MAXIMUM_LATITUDE_DEG,
  MAXIMUM_ZOOM,
  unwrapLongitudeDeg,
} from './viewport';

const DEFAULT_LINE_WIDTH_DP = 4;
/** Added to the width of a line by the outline that separates it from the map. */
const CASING_WIDTH_DP = 3;
const ERROR_BAND_OPACITY = 0.11;
const SHADE_OPACITY = 0.45;
const GREAT_CIRCLE_STEP_M = 50_000;
/** Dash and gap lengths are in line widths. The round caps add one width to each dash. */
const PATTERN_PAINTS = {
  solid: {},
  dashed: { 'line-dasharray': [1.5, 2.25] },
  dotted: { 'line-dasharray': [0.01, 2.25] },
};

/** GeoJSON that is drawn with a style and can change without reloading it. */
export interface MapOverlay {
  /** The `source` of each of `layers`. */
  readonly id: string;
  readonly data: FeatureCollection;
  readonly layers: readonly (
    FillLayerSpecification | LineLayerSpecification | SymbolLayerSpecification
  )[];
  /** The style layer below which `layers` are drawn. By default they are on top. */
  readonly beforeId?: string;
}

export interface MapPolyline {
  readonly points: readonly LatLon[];
  readonly pattern: keyof typeof PATTERN_PAINTS;
  readonly color: string;
  readonly widthDp?: number;
  /** Draws a band that extends this far on each side of the line. */
  readonly errorM?: number;
}

export function createLineFeature(coordinates: Position[], properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

/** GeoJSON coordinates whose longitudes are continuous across the antimeridian. */
export function unwrapCoordinates(points: readonly LatLon[]): Position[] {
  let longitudeDeg = points[0].lon;
  return points.map(({ lat, lon }) => {
    longitudeDeg = unwrapLongitudeDeg(lon, longitudeDeg);
    return [longitudeDeg, lat];
  });
}

function createPolylineFeature(polyline: MapPolyline): Feature {
  const { points, pattern, color, widthDp = DEFAULT_LINE_WIDTH_DP, errorM = 0 } = polyline;
  const bandWidthAtZoom0Dp = (2 * errorM) / computeMetresPerDp({ center: points[0], zoom: 0 });
  return createLineFeature(unwrapCoordinates(points), {
    pattern,
    color,
    widthDp,
    bandWidthAtZoom0Dp,
  });
}

export function createPolylineOverlay(
  id: string,
  polylines: readonly MapPolyline[],
  casingColor: string,
): MapOverlay {
  const commonFields = {
    type: 'line',
    source: id,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  const bandLayer: LineLayerSpecification = {
    ...commonFields,
    id: `${id}-error-band`,
    filter: ['>', ['get', 'bandWidthAtZoom0Dp'], 0],
    paint: {
      'line-color': ['get', 'color'],
      'line-opacity': ERROR_BAND_OPACITY,
      'line-width': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        ['get', 'bandWidthAtZoom0Dp'],
        MAXIMUM_ZOOM,
        ['*', ['get', 'bandWidthAtZoom0Dp'], 2 ** MAXIMUM_ZOOM],
      ],
    },
  };
  const casingLayer: LineLayerSpecification = {
    ...commonFields,
    id: `${id}-casing`,
    paint: {
      'line-color': casingColor,
      'line-width': ['+', ['get', 'widthDp'], CASING_WIDTH_DP],
      'line-opacity': ['match', ['get', 'pattern'], 'solid', 1, 0.55],
    },
  };
  const lineLayers = Object.entries(PATTERN_PAINTS).map(
    ([pattern, paint]): LineLayerSpecification => ({
      ...commonFields,
      id: `${id}-${pattern}`,
      filter: ['==', ['get', 'pattern'], pattern],
      paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'widthDp'], ...paint },
    }),
  );
  const features = polylines.filter(({ points }) => points.length > 1).map(createPolylineFeature);
  return {
    id,
    data: { type: 'FeatureCollection', features },
    layers: [bandLayer, casingLayer, ...lineLayers],
  };
}

/** Points on the shortest path, close enough for straight segments to follow its curve. */
export function sampleGreatCircle(from: LatLon, to: LatLon): LatLon[] {
  const distanceM = computeSphericalDistanceM(from, to);
  const bearingDeg = computeInitialBearingDeg(from, to);
  const segmentCount = Math.ceil(distanceM / GREAT_CIRCLE_STEP_M);
  const points = Array.from({ length: segmentCount }, (_, index) =>
    computeDestination(from, bearingDeg, (distanceM * index) / segmentCount),
  );
  return [...points, to];
}

export function createGraticuleOverlay(graticule: Graticule, color: string): MapOverlay {
  const id = 'graticule';
  const { west, south, east, north } = graticule.bounds;
  const features = [
    ...graticule.parallels.map(({ angleDeg, isMajor }) =>
      createLineFeature(
        [west, east].map((lon) => [lon, angleDeg]),
        { isMajor },
      ),
    ),
    ...graticule.meridians.map(({ angleDeg, isMajor }) =>
      createLineFeature(
        [south, north].map((lat) => [angleDeg, lat]),
        { isMajor },
      ),
    ),
  ];
  return {
    id,
    beforeId: UNDERLAY_ANCHOR_ID,
    data: { type: 'FeatureCollection', features },
    layers: [
      {
        id,
        type: 'line',
        source: id,
        paint: {
          'line-color': color,
          'line-opacity': ['case', ['==', ['get', 'isMajor'], true], 1, 0.55],
        },
      },
    ],
  };
}

/** Dims the map within `areas`, and more where they overlap. */
export function createShadeOverlay(areas: readonly MapBounds[], color: string): MapOverlay {
  const id = 'shade';
  // Antialiasing would draw a seam between adjacent areas.
  const paint = { 'fill-color': color, 'fill-opacity': SHADE_OPACITY, 'fill-antialias': false };
  return {
    id,
    data: {
      type: 'FeatureCollection',
      features: areas.map((area) => createRectangleFeature(area, {})),
    },
    layers: [{ id, type: 'fill', source: id, paint }],
  };
}

/** Hides the world outline below online tiles, which have no land polygons. */
export function createLandOverlay(color: string): MapOverlay {
  const id = 'land-underlay';
  const world = {
    west: -180,
    south: -MAXIMUM_LATITUDE_DEG,
    east: 180,
    north: MAXIMUM_LATITUDE_DEG,
  };
  return {
    id,
    beforeId: UNDERLAY_ANCHOR_ID,
    data: { type: 'FeatureCollection', features: [createRectangleFeature(world, {})] },
    layers: [{ id, type: 'fill', source: id, paint: { 'fill-color': color } }],
  };
}
