import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** Values by zoom. */
export type ZoomStops = Readonly<Record<number, number>>;

function flattenStops(stops: ZoomStops): number[] {
  return Object.entries(stops)
    .map(([zoom, value]) => [Number(zoom), value])
    .sort(([firstZoom], [secondZoom]) => firstZoom - secondZoom)
    .flat();
}

export function interpolateLinearly(stops: ZoomStops): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...flattenStops(stops)];
}

export function interpolateWidth(widthsDp: ZoomStops): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...flattenStops(widthsDp)];
}

export function matchProperty(name: string, values: string[]): ExpressionSpecification {
  return ['match', ['get', name], values, true, false];
}

export function matchGeometry(type: 'Point' | 'LineString' | 'Polygon'): ExpressionSpecification {
  return ['match', ['geometry-type'], [type, `Multi${type}`], true, false];
}
