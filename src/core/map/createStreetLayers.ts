import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Language } from '../locale/Language';
import type { VectorSchema } from './tileSchemas';

export interface MapPalette {
  /** Behind the coordinate grid, where nothing is known about the ground. */
  readonly background: string;
  readonly grid: string;
  readonly land: string;
  readonly water: string;
  readonly vegetation: string;
  readonly building: string;
  readonly path: string;
  readonly minorRoad: string;
  readonly majorRoad: string;
  readonly border: string;
  readonly label: string;
  readonly placeLabel: string;
  readonly waterLabel: string;
}

export const TILE_SOURCE_ID = 'tiles';
/** The name of a directory in `assets/map`. */
export const FONT_STACK_NAME = 'noto-sans';

type FeatureKind = keyof VectorSchema;

/** Interpolates between the widths in dp at zoom 7, 14 and 19. */
function interpolateWidth([region, town, street]: number[]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.6], ['zoom'], 7, region, 14, town, 19, street];
}

/** The street map, bottom layer first. It has no icons, so it needs no sprite sheet. */
export function createStreetLayers(
  schema: VectorSchema,
  palette: MapPalette,
  language: Language,
): LayerSpecification[] {
  function createFill(kind: FeatureKind, color: string): LayerSpecification {
    return {
      id: kind,
      type: 'fill',
      source: TILE_SOURCE_ID,
      ...schema[kind],
      paint: { 'fill-color': color },
    };
  }

  function createLine(
    kind: FeatureKind,
    color: string,
    widthsDp: number[],
    paint?: LineLayerSpecification['paint'],
  ): LayerSpecification {
    return {
      id: kind,
      type: 'line',
      source: TILE_SOURCE_ID,
      ...schema[kind],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': color, 'line-width': interpolateWidth(widthsDp), ...paint },
    };
  }

  function createLabel(
    kind: FeatureKind,
    color: string,
    layout?: SymbolLayerSpecification['layout'],
  ): LayerSpecification {
    return {
      id: `${kind}-labels`,
      type: 'symbol',
      source: TILE_SOURCE_ID,
      ...schema[kind],
      layout: {
        'text-field': ['coalesce', ['get', `name:${language}`], ['get', 'name']],
        'text-font': [FONT_STACK_NAME],
        'text-size': 11,
        'text-max-width': 8,
        ...layout,
      },
      paint: { 'text-color': color, 'text-halo-color': palette.land, 'text-halo-width': 1.25 },
    };
  }

  return [
    ...(schema.land ? [createFill('land', palette.land)] : []),
    createFill('vegetation', palette.vegetation),
    createFill('water', palette.water),
    createLine('rivers', palette.water, [0.5, 1.5, 8]),
    { ...createFill('buildings', palette.building), minzoom: 14 },
    {
      ...createLine('paths', palette.path, [0, 0.6, 2], { 'line-dasharray': [2, 2.5] }),
      minzoom: 13,
    },
    createLine('railways', palette.path, [0.3, 0.8, 2], { 'line-dasharray': [6, 3] }),
    createLine('minorRoads', palette.minorRoad, [0, 1.4, 18]),
    createLine('majorRoads', palette.majorRoad, [0.6, 3, 26]),
    createLine('borders', palette.border, [0.8, 1, 1.5], { 'line-dasharray': [3, 3] }),
    createLabel('rivers', palette.waterLabel, { 'symbol-placement': 'line' }),
    { ...createLabel('pointsOfInterest', palette.label, { 'text-padding': 16 }), minzoom: 16 },
    { ...createLabel('roadNames', palette.label, { 'symbol-placement': 'line' }), minzoom: 14 },
    { ...createLabel('peaks', palette.label), minzoom: 10 },
    {
      ...createLabel('districts', palette.label, { 'text-size': 12, 'text-padding': 8 }),
      maxzoom: 16,
    },
    {
      ...createLabel('towns', palette.placeLabel, { 'text-size': 13, 'text-padding': 10 }),
      maxzoom: 15,
    },
    {
      ...createLabel('countries', palette.label, { 'text-size': 13, 'text-padding': 6 }),
      maxzoom: 7,
    },
  ];
}
