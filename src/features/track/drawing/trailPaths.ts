import {
  addPlaneVectors,
  computeLengthM,
  computePlaneBearingDeg,
  createPlaneVector,
  type PlaneVector,
  subtractPlaneVectors,
} from '../../../core/math/planeVector';
import type { PlaneBounds } from '../../../core/track/drawing/PlaneBounds';
import { simplifyPolyline } from '../../../core/track/drawing/simplifyPolyline';
import type { TrailPoint } from '../../../core/track/Trail';

// Each function returns SVG path data in metres, with x to the east and y to the south.

/** The trail's own line hides a band with a smaller radius. */
const ERROR_BAND_TOLERANCE_DP = 2.5;
const MAXIMUM_CHEVRON_COUNT = 60;
const CHEVRON_WING_ANGLE_DEG = 135;

/** Several times faster than `toFixed`. */
function roundToCentimetre(lengthM: number): number {
  return Math.round(lengthM * 100) / 100;
}

function formatPoint({ eastM, northM }: PlaneVector): string {
  return `${roundToCentimetre(eastM)} ${roundToCentimetre(-northM)}`;
}

export function createLinePath(polylines: readonly (readonly PlaneVector[])[]): string {
  return polylines.map((points) => `M${points.map(formatPoint).join('L')}`).join('');
}

export function createGridPath({ southWest, northEast }: PlaneBounds, spacingM: number): string {
  const listMultiples = (minimumM: number, maximumM: number): number[] =>
    Array.from(
      { length: Math.ceil((maximumM - minimumM) / spacingM) },
      (_, index) => (Math.ceil(minimumM / spacingM) + index) * spacingM,
    );
  return createLinePath([
    ...listMultiples(southWest.eastM, northEast.eastM).map((eastM) => [
      { ...southWest, eastM },
      { ...northEast, eastM },
    ]),
    ...listMultiples(southWest.northM, northEast.northM).map((northM) => [
      { ...southWest, northM },
      { ...northEast, northM },
    ]),
  ]);
}

function createErrorCircle(point: TrailPoint): string {
  const radius = roundToCentimetre(point.accuracyM);
  const west = formatPoint({ ...point, eastM: point.eastM - point.accuracyM });
  const east = formatPoint({ ...point, eastM: point.eastM + point.accuracyM });
  return `M${west}A${radius} ${radius} 0 0 1 ${east}A${radius} ${radius} 0 0 1 ${west}Z`;
}

function createErrorTrapezoid(start: TrailPoint, end: TrailPoint): string {
  const right = createPlaneVector(computePlaneBearingDeg(subtractPlaneVectors(end, start)) + 90, 1);
  const corners = [
    addPlaneVectors(start, right, -start.accuracyM),
    addPlaneVectors(end, right, -end.accuracyM),
    addPlaneVectors(end, right, end.accuracyM),
    addPlaneVectors(start, right, start.accuracyM),
  ];
  return `${createLinePath([corners])}Z`;
}

/** Every contour is clockwise, so a nonzero fill draws their union with one opacity. */
export function createErrorBandPath(
  polylines: readonly (readonly TrailPoint[])[],
  dpPerM: number,
): string {
  const toleranceM = ERROR_BAND_TOLERANCE_DP / dpPerM;
  return polylines
    .filter((points) => points.some(({ accuracyM }) => accuracyM > toleranceM))
    .map((points) => simplifyPolyline(points, toleranceM))
    .flatMap((points) => [
      ...points.map(createErrorCircle),
      ...points.slice(1).map((point, index) => createErrorTrapezoid(points[index], point)),
    ])
    .join('');
}

/** Chevrons that point along `points`, one every `spacingM`. */
export function createChevronPath(
  points: readonly PlaneVector[],
  spacingM: number,
  wingLengthM: number,
): string {
  const chevrons: PlaneVector[][] = [];
  let offsetM = spacingM;
  for (let index = 1; index < points.length; index++) {
    const segment = subtractPlaneVectors(points[index], points[index - 1]);
    const lengthM = computeLengthM(segment);
    const bearingDeg = computePlaneBearingDeg(segment);
    for (; offsetM < lengthM && chevrons.length < MAXIMUM_CHEVRON_COUNT; offsetM += spacingM) {
      const tip = addPlaneVectors(points[index - 1], segment, offsetM / lengthM);
      const createWing = (angleDeg: number): PlaneVector =>
        addPlaneVectors(tip, createPlaneVector(bearingDeg + angleDeg, wingLengthM));
      chevrons.push([createWing(-CHEVRON_WING_ANGLE_DEG), tip, createWing(CHEVRON_WING_ANGLE_DEG)]);
    }
    offsetM -= lengthM;
  }
  return createLinePath(chevrons);
}
