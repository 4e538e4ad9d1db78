import { computeGapErrorM } from './positionError';
import type { Trail, TrailPoint } from './Trail';

/** Appends a point for each end of the gap, so that their times give its duration. */
export function appendGap(
  trail: Trail,
  startUnixTimeMs: number | null,
  endUnixTimeMs: number,
): void {
  const start = { ...trail.getLastPoint(), unixTimeMs: startUnixTimeMs, isAfterGap: false };
  const end: TrailPoint = { ...start, unixTimeMs: endUnixTimeMs, source: 'dr', isAfterGap: true };
  trail.appendPoint(start);
  trail.appendPoint({
    ...end,
    accuracyM: Math.hypot(start.accuracyM, computeGapErrorM(start, end)),
  });
}
