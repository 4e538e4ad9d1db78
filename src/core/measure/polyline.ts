import { computeNorm, subtractVectors, type Vector3 } from '../math/vector3';

export interface Segment<Point> {
  readonly start: Point;
  readonly end: Point;
}

/** With `isClosed`, the last segment returns to the first point. */
export function listSegments<Point>(points: readonly Point[], isClosed: boolean): Segment<Point>[] {
  const startPoints = isClosed ? points : points.slice(0, -1);
  return startPoints.map((start, index) => ({ start, end: points[(index + 1) % points.length] }));
}

export function computeSegmentLengthM({ start, end }: Segment<Vector3>): number {
  return computeNorm(subtractVectors(end, start));
}

export function computePolylineLengthM(pointsM: readonly Vector3[], isClosed: boolean): number {
  return listSegments(pointsM, isClosed).reduce(
    (sumM, segment) => sumM + computeSegmentLengthM(segment),
    0,
  );
}
