import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, GeoJsonProperties } from 'geojson';

import { computeDestination } from '../geodesy/bearing';
import type { LatLon } from '../geodesy/LatLon';
import { createLineFeature, type MapOverlay, unwrapCoordinates } from './overlays';
import type { NameSide } from './selectNameSides';
import { UNDERLAY_ANCHOR_ID } from './style/createMapStyle';
import { createLabelPaint, FONT_STACK_NAME } from './style/labelLayers';
import type { MapPalette } from './style/MapPalette';

const RING_STEP_DEG = 3;
const TICK_STEP_DEG = 10;
/** The ring that carries the ticks and the cardinal points. */
const SCALE_RING_NUMBER = 2;
/** The distances are written towards the south-west, away from the buttons. */
const DISTANCE_LABEL_BEARING_DEG = 208;

export interface NamedPoint extends LatLon {
  readonly name: string;
}

export interface DistanceRings {
  readonly center: LatLon;
  readonly spacingM: number;
  readonly ringCount: number;
  /** For the inner rings, from the innermost. */
  readonly distanceLabels: readonly string[];
  /** North, east, south and west. */
  readonly cardinalLabels: readonly string[];
}

function createPointFeature({ lat, lon }: LatLon, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

function createNameLayer(
  sourceId: string,
  { layout, paint }: Pick<SymbolLayerSpecification, 'layout' | 'paint'>,
): SymbolLayerSpecification {
  return {
    id: `${sourceId}-names`,
    type: 'symbol',
    source: sourceId,
    filter: ['has', 'name'],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [FONT_STACK_NAME],
      'text-size': 12,
      ...layout,
    },
    paint,
  };
}

function createNameOverlay(
  id: string,
  points: readonly NamedPoint[],
  appearance: Pick<SymbolLayerSpecification, 'layout' | 'paint'>,
): MapOverlay {
  const features = points.map((point) => createPointFeature(point, { name: point.name }));
  return {
    id,
    data: { type: 'FeatureCollection', features },
    layers: [createNameLayer(id, appearance)],
  };
}

export function createRingOverlay(
  { center, spacingM, ringCount, distanceLabels, cardinalLabels }: DistanceRings,
  palette: MapPalette,
): MapOverlay {
  const id = 'distance-rings';
  const locatePoint = (bearingDeg: number, ringNumber: number): LatLon =>
    computeDestination(center, bearingDeg, ringNumber * spacingM);
  const rings = Array.from({ length: ringCount }, (_ring, index) => {
    const points = Array.from({ length: 360 / RING_STEP_DEG + 1 }, (_, step) =>
      locatePoint(step * RING_STEP_DEG, index + 1),
    );
    return createLineFeature(unwrapCoordinates(points), { opacity: index % 2 === 1 ? 1 : 0.55 });
  });
  const ticks = Array.from({ length: 360 / TICK_STEP_DEG }, (_, step) => {
    const innerRingNumber = SCALE_RING_NUMBER - (step % 3 === 0 ? 0.16 : 0.08);
    const ends = [innerRingNumber, SCALE_RING_NUMBER].map((ringNumber) =>
      locatePoint(step * TICK_STEP_DEG, ringNumber),
    );
    return createLineFeature(unwrapCoordinates(ends), { opacity: 1 });
  });
  const labels = [
    ...distanceLabels.map((name, index) =>
      createPointFeature(locatePoint(DISTANCE_LABEL_BEARING_DEG, index + 1), { name }),
    ),
    ...cardinalLabels.map((name, index) =>
      createPointFeature(locatePoint(90 * index, SCALE_RING_NUMBER - 0.38), { name }),
    ),
  ];
  return {
    id,
    beforeId: UNDERLAY_ANCHOR_ID,
    data: { type: 'FeatureCollection', features: [...rings, ...ticks, ...labels] },
    layers: [
      {
        id,
        type: 'line',
        source: id,
        filter: ['has', 'opacity'],
        paint: { 'line-color': palette.border, 'line-opacity': ['get', 'opacity'] },
      },
      createNameLayer(id, {
        paint: { ...createLabelPaint(palette.caption, palette.background), 'text-halo-width': 3 },
      }),
    ],
  };
}

/** Names `places` where there are no tiles. */
export function createLandmarkOverlay(
  places: readonly NamedPoint[],
  palette: MapPalette,
): MapOverlay {
  const overlay = createNameOverlay('landmarks', places, {
    layout: {
      'icon-image': 'dot',
      'text-anchor': 'top',
      'text-offset': [0, 0.6],
      'text-max-width': 8,
      'text-padding': 8,
    },
    paint: createLabelPaint(palette.caption, palette.background),
  });
  return { ...overlay, beforeId: UNDERLAY_ANCHOR_ID };
}

export interface MarkerLabel extends NamedPoint {
  /** Null for a marker whose name is not shown. */
  readonly side: NameSide | null;
}

/** Invisible symbols below the markers and their names, which make the map's labels yield to them. */
export function createClearanceOverlay(labels: readonly MarkerLabel[]): MapOverlay {
  const id = 'marker-clearance';
  const features = labels.map((label) =>
    createPointFeature(label, { name: label.side === null ? '' : label.name, side: label.side }),
  );
  const layer = createNameLayer(id, {
    layout: {
      'icon-image': 'dot',
      'icon-size': 1.5,
      'icon-allow-overlap': true,
      'text-allow-overlap': true,
      'text-size': 15,
      'text-max-width': 30,
      'text-anchor': [
        'match',
        ['get', 'side'],
        'right',
        'left',
        'left',
        'right',
        'bottom',
        'top',
        'bottom',
      ],
      'text-radial-offset': 1.5,
    },
    paint: { 'icon-opacity': 0, 'text-opacity': 0 },
  });
  return { id, data: { type: 'FeatureCollection', features }, layers: [layer] };
}
