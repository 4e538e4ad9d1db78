import { type SkCanvas, Skia, type SkPaint } from '@shopify/react-native-skia';

import type { ScreenPoint } from '../../../../core/projection/screenGeometry';
import type { SkyFrame } from '../../../../core/projection/sky/SkyFrame';
import type { AppTheme } from '../../../../ui/theme/AppTheme';
import type { SceneColorMapper } from '../../glyphs/glyphColors';
import type { PaintCache } from './PaintCache';
import type { SkyPalette } from './skyPalette';

export interface DrawingContext {
  readonly canvas: SkCanvas;
  readonly frame: SkyFrame;
  readonly paints: PaintCache;
  readonly palette: SkyPalette;
  readonly theme: AppTheme;
  /** For the colours of `glyphPalette`. */
  readonly mapColor: SceneColorMapper;
}

interface LocalFrame {
  readonly origin: ScreenPoint;
  readonly scale?: number;
  /** Clockwise. */
  readonly rotationDeg?: number;
}

export function drawTransformed(
  canvas: SkCanvas,
  { origin, scale = 1, rotationDeg = 0 }: LocalFrame,
  drawShape: () => void,
): void {
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.rotate(rotationDeg, 0, 0);
  canvas.scale(scale, scale);
  drawShape();
  canvas.restore();
}

export function drawGlow(
  { canvas, paints }: DrawingContext,
  origin: ScreenPoint,
  radius: number,
  color: string,
): void {
  drawTransformed(canvas, { origin, scale: radius }, () =>
    canvas.drawCircle(0, 0, 1, paints.getGlow(color)),
  );
}

export function drawSvgPath(canvas: SkCanvas, svgPath: string, paint: SkPaint): void {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (path === null) {
    throw new Error(`svgPath is not valid path data: "${svgPath}"`);
  }
  canvas.drawPath(path, paint);
  path.dispose();
}
