import { toDegrees } from '../../../core/math/angles';
import { clampToRange } from '../../../core/math/numbers';
import { METRES_PER_FOOT, type UnitSystem } from '../../../core/units/length';
import { computePolarPoint } from '../../../ui/instruments/polarGeometry';

/** Each is divisible by 3, so every ring has a round distance. */
const RANGE_STEPS = [30, 60, 150];
const RELAXATION_STEP_COUNT = 30;
/** Pins on one point separate in directions this far apart. */
const GOLDEN_ANGLE_DEG = 137.5;

/** A north-up position on the radar. `radius` is in dp from the centre. */
export interface RadarPoint {
  readonly trueBearingDeg: number;
  readonly radius: number;
}

interface PinLimits {
  readonly spacing: number;
  readonly minimumRadius: number;
  readonly maximumRadius: number;
}

/** The smallest of 30, 60, 150, 300, 600… metres or feet that contains `distanceM`. */
export function selectRangeM(distanceM: number, units: UnitSystem): number {
  for (let scaleM = units === 'metric' ? 1 : METRES_PER_FOOT; ; scaleM *= 10) {
    const step = RANGE_STEPS.find((candidate) => candidate * scaleM >= distanceM);
    if (step !== undefined) {
      return step * scaleM;
    }
  }
}

/** Pushes overlapping pins apart. The result does not depend on the heading, so no pin jumps. */
export function spreadPins(
  points: readonly RadarPoint[],
  { spacing, minimumRadius, maximumRadius }: PinLimits,
): RadarPoint[] {
  const pins = points.map(({ trueBearingDeg, radius }, index) => {
    const point = computePolarPoint(trueBearingDeg, radius);
    const offset = computePolarPoint(index * GOLDEN_ANGLE_DEG, 0.1);
    return { x: point.x + offset.x, y: point.y + offset.y };
  });
  for (let stepIndex = 0; stepIndex < RELAXATION_STEP_COUNT; stepIndex++) {
    for (const pin of pins) {
      for (const other of pins) {
        const offsetX = pin.x - other.x;
        const offsetY = pin.y - other.y;
        const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
        if (distance > 0 && distance < spacing) {
          const fraction = (spacing - distance) / (2 * distance);
          pin.x += fraction * offsetX;
          pin.y += fraction * offsetY;
          other.x -= fraction * offsetX;
          other.y -= fraction * offsetY;
        }
      }
    }
    for (const pin of pins) {
      const radius = Math.hypot(pin.x, pin.y) || 1;
      const scale = clampToRange(radius, minimumRadius, maximumRadius) / radius;
      pin.x *= scale;
      pin.y *= scale;
    }
  }
  return pins.map(({ x, y }) => ({
    trueBearingDeg: toDegrees(Math.atan2(x, -y)),
    radius: Math.hypot(x, y),
  }));
}
