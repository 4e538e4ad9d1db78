// The functions in this file are worklets, so instruments can call them on the UI thread.

export function toRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}

/** Wraps `angleDeg` into [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps `angleDeg` into [-180, 180). For a difference of bearings, positive is clockwise. */
export function normalizeSignedDegrees(angleDeg: number): number {
  'worklet';
  return normalizeDegrees(angleDeg + 180) - 180;
}
