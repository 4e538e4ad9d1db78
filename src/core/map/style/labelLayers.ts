import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Language } from '../../locale/Language';
import { METRES_PER_FOOT, type UnitSystem } from '../../units/length';
import { listFeatureClasses, type PlaceKind } from '../places/MapPlace';
import { interpolateLinearly } from './expressions';
import type { LayerTemplate } from './groundLayers';
import type { MapPalette } from './MapPalette';
import type { FeatureKind } from './tileSchemas';

/** The name of a directory in `assets/map`. */
export const FONT_STACK_NAME = 'noto-sans';
/** The kinds that have a round icon of that name in the sprite sheets. */
export const ICON_KINDS = [
  'hut',
  'shelter',
  'campsite',
  'drinkingWater',
  'lift',
  'station',
  'stop',
  'parking',
  'food',
  'lodging',
  'health',
  'shop',
  'worship',
  'sight',
  'park',
] as const satisfies PlaceKind[];

export interface StyleAppearance {
  readonly palette: MapPalette;
  readonly language: Language;
  readonly units: UnitSystem;
}

type Layout = SymbolLayerSpecification['layout'];

const ALONG_LINE: Layout = { 'symbol-placement': 'line' };
const BESIDE_ICON: Layout = {
  'text-variable-anchor': ['top', 'left', 'right', 'bottom'],
  'text-radial-offset': 1,
  'text-justify': 'auto',
};
const HEIGHT_M: ExpressionSpecification = [
  'to-number',
  ['coalesce', ['get', 'ele'], ['get', 'elevation'], 0],
];

/** The feature's height as a whole number of metres or feet. */
export function formatHeightExpression(units: UnitSystem): ExpressionSpecification {
  return ['to-string', ['round', ['/', HEIGHT_M, units === 'metric' ? 1 : METRES_PER_FOOT]]];
}

export function createLabelPaint(
  color: string,
  haloColor: string,
): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': haloColor, 'text-halo-width': 1.4 };
}

function matchIcon(
  featureClass: ExpressionSpecification,
  fallback: ExpressionSpecification | string,
): ExpressionSpecification {
  const cases = ICON_KINDS.flatMap((kind) => [listFeatureClasses(kind), kind]);
  // The specification's types cannot express a computed list of cases.
  return ['match', featureClass, ...cases, fallback] as unknown as ExpressionSpecification;
}

/** Lowest priority first. */
export function listLabelLayers({ palette, language, units }: StyleAppearance): LayerTemplate[] {
  const { caption, label, waterLabel } = palette;
  const name: ExpressionSpecification = ['coalesce', ['get', `name:${language}`], ['get', 'name']];
  const withIcon: Layout = {
    ...BESIDE_ICON,
    'icon-image': matchIcon(
      ['get', 'subclass'],
      matchIcon(['coalesce', ['get', 'class'], ['get', 'kind']], 'dot'),
    ),
    'text-padding': 8,
  };
  const heightLine: ExpressionSpecification = [
    'case',
    ['>', HEIGHT_M, 0],
    ['concat', '\n', formatHeightExpression(units)],
    '',
  ];

  function createLabel(
    kind: FeatureKind,
    minzoom: number,
    color: string,
    layout?: Layout,
  ): LayerTemplate {
    return {
      kind,
      type: 'symbol',
      minzoom,
      layout: {
        'text-field': name,
        'text-font': [FONT_STACK_NAME],
        'text-size': 11,
        'text-max-width': 8,
        ...layout,
      },
      paint: createLabelPaint(color, palette.halo),
    };
  }

  return [
    createLabel('rivers', 11, waterLabel, { ...ALONG_LINE, 'text-size': 12 }),
    createLabel('streams', 14, waterLabel, { ...ALONG_LINE, 'text-size': 12 }),
    createLabel('lakeNames', 11, waterLabel, { 'text-size': 12 }),
    createLabel('pointsOfInterest', 17, caption, withIcon),
    createLabel('amenities', 15, caption, withIcon),
    createLabel('roadNames', 14, label, ALONG_LINE),
    createLabel('sights', 15, caption, withIcon),
    createLabel('landmarks', 14, caption, withIcon),
    createLabel('drinkingWater', 14, waterLabel, {
      'icon-image': 'drinkingWater',
      'icon-padding': 8,
      'text-field': '',
    }),
    createLabel('stations', 14, label, withIcon),
    createLabel('hamlets', 13, caption),
    createLabel('saddles', 13, caption),
    {
      ...createLabel('districts', 12, caption, {
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-padding': 8,
      }),
      maxzoom: 16,
    },
    createLabel('huts', 14, palette.hutLabel, { ...withIcon, 'text-size': 12, 'text-padding': 2 }),
    createLabel('villages', 9, label, {
      'text-size': interpolateLinearly({ 10: 11, 14: 15 }),
      'text-padding': 8,
    }),
    createLabel('peaks', 9, label, {
      ...BESIDE_ICON,
      'icon-image': 'peak',
      'symbol-sort-key': ['-', 0, HEIGHT_M],
      'text-field': ['format', name, {}, heightLine, { 'text-color': caption }],
      'text-size': interpolateLinearly({ 10: 11, 14: 13 }),
      'text-radial-offset': 0.7,
      'text-padding': interpolateLinearly({ 10: 18, 14: 4 }),
    }),
    {
      ...createLabel('towns', 4, label, {
        'text-size': interpolateLinearly({ 6: 11, 10: 13, 14: 17 }),
        'text-padding': 8,
      }),
      maxzoom: 15,
    },
    {
      ...createLabel('cities', 3, label, {
        'text-size': interpolateLinearly({ 4: 12, 10: 17, 14: 21 }),
        'text-padding': 8,
      }),
      maxzoom: 15,
    },
    { ...createLabel('countries', 0, caption, { 'text-size': 13, 'text-padding': 6 }), maxzoom: 7 },
  ];
}
