import { PaintStyle, Skia, type SkPaint, StrokeCap, TileMode } from '@shopify/react-native-skia';

/** Opacity by fraction of the radius. */
const GLOW_STOPS = [
  { position: 0, opacity: 0.7 },
  { position: 0.3, opacity: 0.3 },
  { position: 0.6, opacity: 0.09 },
  { position: 1, opacity: 0 },
];

/** Creates each Skia paint once. Callers must not modify the results. */
export class PaintCache {
  private readonly paints = new Map<string, SkPaint>();

  getFill(color: string, opacity = 1): SkPaint {
    return this.getPaint(`fill ${color} ${opacity}`, (paint) => {
      paint.setColor(Skia.Color(color));
      paint.setAlphaf(opacity);
    });
  }

  /** `dashIntervals` are the alternating lengths of dashes and gaps. */
  getStroke(color: string, width: number, opacity = 1, dashIntervals?: number[]): SkPaint {
    return this.getPaint(`stroke ${color} ${width} ${opacity} ${dashIntervals}`, (paint) => {
      paint.setColor(Skia.Color(color));
      paint.setAlphaf(opacity);
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(width);
      paint.setStrokeCap(StrokeCap.Round);
      if (dashIntervals) {
        paint.setPathEffect(Skia.PathEffect.MakeDash(dashIntervals, 0));
      }
    });
  }

  /** Fades from (0, 0) to a radius of 1. */
  getGlow(color: string): SkPaint {
    return this.getPaint(`glow ${color}`, (paint) => {
      const [red, green, blue] = Skia.Color(color);
      const colors = GLOW_STOPS.map(({ opacity }) => Float32Array.of(red, green, blue, opacity));
      const positions = GLOW_STOPS.map(({ position }) => position);
      paint.setShader(
        Skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, 1, colors, positions, TileMode.Clamp),
      );
    });
  }

  private getPaint(key: string, configurePaint: (paint: SkPaint) => void): SkPaint {
    let paint = this.paints.get(key);
    if (paint === undefined) {
      paint = Skia.Paint();
      configurePaint(paint);
      this.paints.set(key, paint);
    }
    return paint;
  }
}
