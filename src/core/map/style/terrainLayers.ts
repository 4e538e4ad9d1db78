import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { CONTOUR_LAYER_NAME } from '../../terrain/contourTiles';
import { interpolateLinearly } from './expressions';
import {
  createLabelPaint,
  FONT_STACK_NAME,
  formatHeightExpression,
  type StyleAppearance,
} from './labelLayers';
import type { MapPalette } from './MapPalette';

const IS_INDEX_CONTOUR: ExpressionSpecification = ['==', ['get', 'isIndex'], true];

export function createHillshadeLayer(sourceId: string, palette: MapPalette): LayerSpecification {
  return {
    id: 'hillshade',
    type: 'hillshade',
    source: sourceId,
    paint: {
      'hillshade-method': 'igor',
      'hillshade-illumination-direction': 285,
      'hillshade-illumination-anchor': 'map',
      // It fades at street level, where MapLibre Native draws seams between overzoomed tiles.
      'hillshade-exaggeration': interpolateLinearly({ 10: 0.65, 13: 0.6, 14.5: 0.4, 16: 0.08 }),
      'hillshade-shadow-color': palette.shadow,
      'hillshade-highlight-color': palette.highlight,
    },
  };
}

export function createContourLayers(
  sourceId: string,
  { palette, units }: StyleAppearance,
): LayerSpecification[] {
  const commonFields = { source: sourceId, 'source-layer': CONTOUR_LAYER_NAME };
  return [
    {
      ...commonFields,
      id: `${sourceId}-lines`,
      type: 'line',
      filter: ['!', IS_INDEX_CONTOUR],
      paint: {
        'line-color': palette.contour,
        'line-width': 0.5,
        'line-opacity': interpolateLinearly({ 12: 0.1, 13: 0.22, 15: 0.36 }),
      },
    },
    {
      ...commonFields,
      id: `${sourceId}-index-lines`,
      type: 'line',
      filter: IS_INDEX_CONTOUR,
      paint: {
        'line-color': palette.contour,
        'line-width': 0.9,
        'line-opacity': interpolateLinearly({ 12: 0.25, 13: 0.38, 15: 0.55 }),
      },
    },
    {
      ...commonFields,
      id: `${sourceId}-labels`,
      type: 'symbol',
      minzoom: 12,
      filter: IS_INDEX_CONTOUR,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 160,
        'text-field': formatHeightExpression(units),
        'text-font': [FONT_STACK_NAME],
        'text-size': 11,
        'text-padding': 24,
      },
      paint: createLabelPaint(palette.contourLabel, palette.halo),
    },
  ];
}
