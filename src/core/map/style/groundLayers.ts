import type {
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { interpolateLinearly, interpolateWidth, type ZoomStops } from './expressions';
import type { MapPalette } from './MapPalette';
import type { FeatureKind } from './tileSchemas';

type Appearance<Layer> = Omit<Layer, 'id' | 'source'>;

/** How one kind of feature is drawn, in any source and schema. */
export type LayerTemplate = { readonly kind: FeatureKind } & (
  | Appearance<FillLayerSpecification>
  | Appearance<LineLayerSpecification>
  | Appearance<SymbolLayerSpecification>
);

const CASING_WIDTH_DP = 1.3;
const SERVICE_ROAD_WIDTHS_DP = { 13: 0.6, 16: 3.5, 19: 12 };
const MINOR_ROAD_WIDTHS_DP = { 10: 0.5, 13: 1.7, 16: 7, 19: 24 };
const MAJOR_ROAD_WIDTHS_DP = { 5: 0.3, 10: 1.1, 13: 3, 16: 11, 19: 32 };
const TRAIL_WIDTHS_DP = { 13: 1.1, 16: 2.2 };
const TRAIL_UNDERLAY_WIDTHS_DP = { 13: 2.8, 16: 4.6 };

interface LineOptions {
  readonly minzoom?: number;
  readonly opacity?: number;
  /** The lengths of a dash and a gap, in line widths. */
  readonly dash?: number[];
  /** To the right of the line's direction. */
  readonly offsetDp?: number;
}

function createFill(
  kind: FeatureKind,
  color: string,
  opacities: ZoomStops = { 0: 1 },
): LayerTemplate {
  return {
    kind,
    type: 'fill',
    paint: { 'fill-color': color, 'fill-opacity': interpolateLinearly(opacities) },
  };
}

function createLine(
  kind: FeatureKind,
  color: string,
  widthsDp: ZoomStops,
  { minzoom = 0, opacity = 1, dash, offsetDp = 0 }: LineOptions = {},
): LayerTemplate {
  return {
    kind,
    type: 'line',
    minzoom,
    layout: { 'line-cap': dash ? 'butt' : 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateWidth(widthsDp),
      'line-opacity': opacity,
      'line-offset': offsetDp,
      ...(dash && { 'line-dasharray': dash }),
    },
  };
}

function addCasingWidth(widthsDp: ZoomStops): ZoomStops {
  return Object.fromEntries(
    Object.entries(widthsDp).map(([zoom, widthDp]) => [zoom, widthDp + CASING_WIDTH_DP]),
  );
}

/** What lies below the hillshade, bottom layer first. */
export function listLandcoverLayers(palette: MapPalette): LayerTemplate[] {
  return [
    createFill('builtUpAreas', palette.building, { 12: 0.9, 15: 0.2 }),
    createFill('grass', palette.grass),
    createFill('scrub', palette.forest, { 0: 0.55 }),
    createFill('forest', palette.forest),
    createFill('rock', palette.rock),
    createFill('ice', palette.water, { 0: 0.4 }),
    {
      kind: 'scree',
      type: 'fill',
      minzoom: 12,
      paint: { 'fill-pattern': 'scree', 'fill-opacity': 0.4 },
    },
  ];
}

/** What lies between the contours and the labels, bottom layer first. */
export function listWaterAndWayLayers(palette: MapPalette): LayerTemplate[] {
  const { caption, casing, halo } = palette;
  return [
    createLine('cliffs', caption, { 0: 0.6 }, { minzoom: 13, opacity: 0.35 }),
    createLine(
      'cliffs',
      caption,
      { 0: 3 },
      { minzoom: 13, opacity: 0.35, dash: [0.25, 1.25], offsetDp: 1.5 },
    ),
    createLine('streams', palette.stream, { 12: 0.5, 16: 1.6 }, { minzoom: 12, opacity: 0.7 }),
    createLine('rivers', palette.water, { 6: 0.6, 10: 2, 16: 6 }),
    createFill('water', palette.water),
    { ...createFill('buildings', palette.building), minzoom: 13 },
    createLine('buildings', palette.shadow, { 0: 0.5 }, { minzoom: 15, opacity: 0.5 }),
    createLine('footways', palette.track, { 14: 0.7, 16: 1, 19: 2 }, { minzoom: 14, dash: [2, 2] }),
    createLine('tracks', halo, TRAIL_UNDERLAY_WIDTHS_DP, { minzoom: 12, opacity: 0.6 }),
    createLine('paths', halo, TRAIL_UNDERLAY_WIDTHS_DP, { minzoom: 12, opacity: 0.6 }),
    createLine('tracks', palette.track, TRAIL_WIDTHS_DP, { minzoom: 12 }),
    createLine('paths', palette.path, TRAIL_WIDTHS_DP, { minzoom: 12, dash: [3, 1.5] }),
    createLine('serviceRoads', casing, addCasingWidth(SERVICE_ROAD_WIDTHS_DP), { minzoom: 14 }),
    createLine('minorRoads', casing, addCasingWidth(MINOR_ROAD_WIDTHS_DP), { minzoom: 12 }),
    createLine('majorRoads', casing, addCasingWidth(MAJOR_ROAD_WIDTHS_DP), { minzoom: 9 }),
    createLine('serviceRoads', palette.minorRoad, SERVICE_ROAD_WIDTHS_DP, { minzoom: 14 }),
    createLine('minorRoads', palette.minorRoad, MINOR_ROAD_WIDTHS_DP, { minzoom: 10 }),
    createLine('majorRoads', palette.majorRoad, MAJOR_ROAD_WIDTHS_DP),
    createLine(
      'railways',
      caption,
      { 10: 0.6, 16: 1.6 },
      { minzoom: 10, opacity: 0.6, dash: [6, 2] },
    ),
    createLine('lifts', caption, { 0: 0.9 }, { minzoom: 12, opacity: 0.8 }),
    createLine('lifts', caption, { 0: 5 }, { minzoom: 12, opacity: 0.8, dash: [0.2, 3.5] }),
    createLine('borders', palette.border, { 7: 0.8, 19: 1.5 }, { dash: [4, 2] }),
  ];
}
