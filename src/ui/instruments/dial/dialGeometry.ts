import type { SharedValue } from 'react-native-reanimated';

/** The space around the dial's radius, in dp, for the index and the lock pin. */
export const DIAL_MARGIN = 24;

export interface DialPartProps {
  /** The radius of the tick ring, in dp. */
  readonly radius: number;
}

export interface RotatingPartProps extends DialPartProps {
  readonly trueHeadingDeg: SharedValue<number>;
}

export function computeDialSize(radius: number): number {
  return 2 * (radius + DIAL_MARGIN);
}

export function computeFaceRadius(radius: number): number {
  return 0.7 * radius;
}
