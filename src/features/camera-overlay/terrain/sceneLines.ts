import type { Vector3 } from '../../../core/math/vector3';
import { convertAnglesToDirection, type ViewAngles } from '../../../core/projection/viewRotation';
import { type DailyPath, isClearAt } from '../../../core/terrain/DailyPath';
import {
  type Horizon,
  HORIZON_RAY_COUNT,
  HORIZON_STEP_DEG,
  isSkylineKnown,
  sampleAltitudeDeg,
} from '../../../core/terrain/Horizon';

/** Polylines of ENU directions. */
export interface SceneLine {
  readonly solidParts: readonly Vector3[][];
  readonly dottedParts: readonly Vector3[][];
}

/** `isSolid` decides for the segment that starts at a point. */
function splitLine<Point extends ViewAngles>(
  points: readonly Point[],
  isSolid: (point: Point) => boolean,
): SceneLine {
  const directions = points.map(convertAnglesToDirection);
  const solidParts: Vector3[][] = [];
  const dottedParts: Vector3[][] = [];
  let previousParts: Vector3[][] | null = null;
  for (let index = 0; index < points.length - 1; index++) {
    const parts = isSolid(points[index]) ? solidParts : dottedParts;
    if (parts !== previousParts) {
      parts.push([directions[index]]);
    }
    parts[parts.length - 1].push(directions[index + 1]);
    previousParts = parts;
  }
  return { solidParts, dottedParts };
}

/** Dotted where missing terrain or an inexact position leaves the skyline in doubt. */
export function createRidgeLine(horizon: Horizon, isPositionExact: boolean): SceneLine {
  const points = Array.from({ length: HORIZON_RAY_COUNT + 1 }, (_, index) => {
    const azimuthDeg = index * HORIZON_STEP_DEG;
    return { azimuthDeg, altitudeDeg: sampleAltitudeDeg(horizon.altitudesDeg, azimuthDeg) };
  });
  return splitLine(
    points,
    ({ azimuthDeg }) => isPositionExact && isSkylineKnown(horizon, azimuthDeg),
  );
}

/** Dotted while the body is hidden. */
export function createPathLine({ points, clearIntervals }: DailyPath): SceneLine {
  return splitLine(points, ({ timeMs }) => isClearAt(clearIntervals, timeMs));
}
