import type { PlaneVector } from '../../math/planeVector';

/** A rectangle in the trail frame. */
export interface PlaneBounds {
  readonly southWest: PlaneVector;
  readonly northEast: PlaneVector;
}

/** The bounds of no points are the point (0, 0). */
export function computeBounds(points: readonly PlaneVector[]): PlaneBounds {
  const southWest = { eastM: points[0]?.eastM ?? 0, northM: points[0]?.northM ?? 0 };
  const northEast = { ...southWest };
  points.forEach(({ eastM, northM }) => {
    southWest.eastM = Math.min(southWest.eastM, eastM);
    southWest.northM = Math.min(southWest.northM, northM);
    northEast.eastM = Math.max(northEast.eastM, eastM);
    northEast.northM = Math.max(northEast.northM, northM);
  });
  return { southWest, northEast };
}

export function hasIntersection(a: PlaneBounds, b: PlaneBounds): boolean {
  return (
    a.southWest.eastM <= b.northEast.eastM &&
    b.southWest.eastM <= a.northEast.eastM &&
    a.southWest.northM <= b.northEast.northM &&
    b.southWest.northM <= a.northEast.northM
  );
}
