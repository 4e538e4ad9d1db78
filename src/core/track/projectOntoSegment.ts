import { clampToRange } from '../math/numbers';
import type { PlaneVector } from '../math/planeVector';

export interface SegmentProjection {
  /** Position of the segment's nearest point: 0 at its start and 1 at its end. */
  readonly fraction: number;
  readonly distanceM: number;
}

export function projectOntoSegment(
  position: PlaneVector,
  start: PlaneVector,
  end: PlaneVector,
): SegmentProjection {
  const segmentEastM = end.eastM - start.eastM;
  const segmentNorthM = end.northM - start.northM;
  const eastM = position.eastM - start.eastM;
  const northM = position.northM - start.northM;
  const squaredLengthM2 = segmentEastM * segmentEastM + segmentNorthM * segmentNorthM;
  const fraction =
    squaredLengthM2 === 0
      ? 0
      : clampToRange((eastM * segmentEastM + northM * segmentNorthM) / squaredLengthM2, 0, 1);
  const offsetEastM = eastM - fraction * segmentEastM;
  const offsetNorthM = northM - fraction * segmentNorthM;
  return {
    fraction,
    distanceM: Math.sqrt(offsetEastM * offsetEastM + offsetNorthM * offsetNorthM),
  };
}
