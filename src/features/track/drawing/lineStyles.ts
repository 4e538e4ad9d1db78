import type { MapPolyline } from '../../../core/map/overlays';
import type { TrailPolyline } from '../../../core/track/drawing/TrailSimplifier';
import { POSITION_SOURCES } from '../../../core/track/Trail';
import type { ColorToken } from '../../../ui/theme/colors';
import type { RouteParts } from './TrailScene';

interface LineStyle {
  readonly color: ColorToken;
  readonly widthDp: number;
  /** The lengths of a dash and of the space after it, without their round caps. */
  readonly dashDp: readonly [number, number] | null;
  readonly mapPattern: MapPolyline['pattern'];
}

export const LINE_STYLE_NAMES = [...POSITION_SOURCES, 'gap'] as const;

export const LINE_STYLES: Readonly<Record<TrailPolyline['style'], LineStyle>> = {
  gnss: { color: 'primary', widthDp: 4, dashDp: null, mapPattern: 'solid' },
  fused: { color: 'primary', widthDp: 4, dashDp: [8, 9], mapPattern: 'dashed' },
  dr: { color: 'primary', widthDp: 4.5, dashDp: [0.1, 9], mapPattern: 'dotted' },
  gap: { color: 'outline', widthDp: 1.5, dashDp: [4, 5], mapPattern: 'dashed' },
};

/** The recorded trail below a route. */
export const MUTED_LINE_STYLE: LineStyle = {
  color: 'outline',
  widthDp: 2,
  dashDp: null,
  mapPattern: 'solid',
};
export const LATER_LEGS_WIDTH_DP = 3;
export const CURRENT_LEG_WIDTH_DP = 13;
export const SHORTCUT_STROKE = { widthDp: 6, dashDp: [8, 13] } as const;

export function getCurrentLegColor({ isConfirmed }: RouteParts): ColorToken {
  return isConfirmed ? 'primary' : 'onSurface';
}
