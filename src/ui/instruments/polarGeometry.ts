import { toRadians } from '../../core/math/angles';

// Instruments are drawn around (0, 0) with y down. Angles run clockwise from the top.

export function computePolarPoint(angleDeg: number, radius: number): { x: number; y: number } {
  'worklet';
  const angleRad = toRadians(angleDeg);
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

/** The SVG `viewBox` of a square of `size` that is centred on (0, 0). */
export function createCenteredViewBox(size: number): string {
  return `${-size / 2} ${-size / 2} ${size} ${size}`;
}

/** The multiples of `stepDeg` in [0, 360), without the multiples of `skippedStepDeg`. */
export function listTickAngles(stepDeg: number, skippedStepDeg?: number): number[] {
  const anglesDeg = Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
  return skippedStepDeg === undefined
    ? anglesDeg
    : anglesDeg.filter((angleDeg) => angleDeg % skippedStepDeg !== 0);
}

/** One SVG path of radial ticks that run inward from `outerRadius`. */
export function createTickPath(
  anglesDeg: readonly number[],
  outerRadius: number,
  length: number,
): string {
  'worklet';
  return anglesDeg
    .map((angleDeg) => {
      const outer = computePolarPoint(angleDeg, outerRadius);
      const inner = computePolarPoint(angleDeg, outerRadius - length);
      return `M${outer.x.toFixed(2)} ${outer.y.toFixed(2)}L${inner.x.toFixed(2)} ${inner.y.toFixed(2)}`;
    })
    .join('');
}

/** The keys of `units.cardinals`, at 0°, 90°, 180° and 270°. */
export const CARDINALS = ['north', 'east', 'south', 'west'] as const;
