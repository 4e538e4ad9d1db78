import { PointMode, type SkPaint } from '@shopify/react-native-skia';

import type { Star } from '../../../../core/astronomy/SkyObject';
import type { ProjectedSymbol } from '../../../../core/projection/sky/SkyFrame';
import { selectStarColor, STARLIGHT_COLOR } from '../../glyphs/glyphColors';
import { drawGlow, type DrawingContext, drawSvgPath, drawTransformed } from './DrawingContext';

const FIGURE_OPACITY = 0.27;
const FEATURED_FIGURE_OPACITY = 0.7;
const MAXIMUM_GLOW_MAGNITUDE = 2.6;
const GLOW_RADIUS_RATIO = 5;
const CORE_RADIUS_RATIO = 0.72;
const CORE_OPACITY = 0.75;
/** Stars within this many magnitudes of the limit are dimmed, so that the figures stand out. */
const FAINT_MAGNITUDE_RANGE = 1.2;
const FAINT_STAR_OPACITY = 0.62;
const DEEP_SKY_DASH_INTERVALS = [0.5, 2.64];
const SATELLITE_PATH = 'M-1.5 -2h3v4h-3ZM-7 -1.5h4.5v3h-4.5ZM2.5 -1.5h4.5v3h-4.5Z';

export function drawFigures({ canvas, frame, paints, palette }: DrawingContext): void {
  const groups = [
    { points: frame.figurePoints, opacity: FIGURE_OPACITY },
    { points: frame.featuredFigurePoints, opacity: FEATURED_FIGURE_OPACITY },
  ];
  // The native `drawPoints` rejects an empty list.
  for (const { points, opacity } of groups.filter(({ points }) => points.length > 0)) {
    canvas.drawPoints(PointMode.Lines, points, paints.getStroke(palette.figure, 1, opacity));
  }
}

function drawStarDiscs(
  { canvas, paints, mapColor }: DrawingContext,
  stars: readonly ProjectedSymbol<Star>[],
  opacity: number,
): void {
  const paintsByColor: Partial<Record<string, SkPaint>> = {};
  for (const { object, x, y, radius } of stars) {
    const color = selectStarColor(object.colorIndex);
    paintsByColor[color] ??= paints.getFill(mapColor(color), opacity);
    canvas.drawCircle(x, y, radius, paintsByColor[color]);
  }
}

export function drawStars(context: DrawingContext): void {
  const { canvas, frame, paints, mapColor } = context;
  const brightStars = frame.stars.filter(({ object }) => object.magnitude < MAXIMUM_GLOW_MAGNITUDE);
  for (const star of brightStars) {
    drawGlow(
      context,
      star,
      star.radius * GLOW_RADIUS_RATIO,
      mapColor(selectStarColor(star.object.colorIndex)),
    );
  }
  const faintMagnitude = frame.magnitudeLimit - FAINT_MAGNITUDE_RANGE;
  const faintStars = frame.stars.filter(({ object }) => object.magnitude > faintMagnitude);
  drawStarDiscs(context, faintStars, FAINT_STAR_OPACITY);
  drawStarDiscs(context, frame.stars.slice(0, frame.stars.length - faintStars.length), 1);
  const corePaint = paints.getFill(mapColor(STARLIGHT_COLOR), CORE_OPACITY);
  brightStars.forEach(({ x, y, radius }) =>
    canvas.drawCircle(x, y, radius * CORE_RADIUS_RATIO, corePaint),
  );
}

export function drawDeepSkyObjects(context: DrawingContext): void {
  const { canvas, frame, paints, palette } = context;
  const ringPaint = paints.getStroke(palette.deepSky, 1, 0.75, DEEP_SKY_DASH_INTERVALS);
  for (const symbol of frame.deepSkyObjects) {
    drawGlow(context, symbol, symbol.radius * 1.2, palette.deepSky);
    canvas.drawCircle(symbol.x, symbol.y, symbol.radius, ringPaint);
  }
}

export function drawSatellites({ canvas, frame, paints, palette }: DrawingContext): void {
  for (const origin of frame.satellites) {
    drawTransformed(canvas, { origin, rotationDeg: -35 }, () =>
      drawSvgPath(canvas, SATELLITE_PATH, paints.getFill(palette.satellite)),
    );
  }
}

export function drawHorizonTicks({ canvas, frame, paints, palette }: DrawingContext): void {
  const paint = paints.getStroke(palette.horizonLine, 1, 0.8);
  for (const { azimuthDeg, point, normal } of frame.horizonTicks) {
    const length = azimuthDeg % 15 === 0 ? 7 : 4;
    canvas.drawLine(
      point.x,
      point.y,
      point.x + normal.x * length,
      point.y + normal.y * length,
      paint,
    );
  }
}
