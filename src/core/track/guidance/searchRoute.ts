import {
  computeComponentM,
  computeLengthM,
  computePlaneDistanceM,
  type PlaneVector,
  subtractPlaneVectors,
} from '../../math/planeVector';
import { projectOntoSegment } from '../projectOntoSegment';
import type { Route } from './Route';

/** An interval of a route's progress. */
export interface RouteSection {
  readonly startM: number;
  readonly endM: number;
}

export interface ProjectionRequest {
  readonly position: PlaneVector;
  /** A vector of any length in the direction of travel. The zero vector if that is unknown. */
  readonly course: PlaneVector;
  /** The expected distance of `position` from the route. */
  readonly deviationM: number;
  /** The last known progress, and the distance travelled since. */
  readonly history?: { readonly progressM: number; readonly travelM: number };
}

export interface RouteProjection {
  readonly progressM: number;
  /** The cosine of the angle between `course` and the route: 1 forward, -1 backward, 0 unknown. */
  readonly courseCosine: number;
}

// The parameters are design choices.
/** Bounds the work of a projection where vertices are dense. */
const MAXIMUM_SEGMENT_COUNT = 100;
/** The weight of an unexplained change of progress, relative to a distance from the route. */
const PROGRESS_JUMP_COST_FACTOR = 0.05;

const MINIMUM_SAMPLE_INTERVAL_M = 2;
/** Bounds the work of a search on a route that stays near the position for most of its length. */
const MAXIMUM_SAMPLE_COUNT = 5000;
/** The route cannot come nearer than half of its distance before the next sample. */
const SAMPLE_INTERVAL_FRACTION = 0.5;

/** Finds the point of `section` that fits the position, the course and the distance travelled best. */
export function projectOntoRoute(
  route: Route,
  section: RouteSection,
  { position, course, deviationM, history }: ProjectionRequest,
): RouteProjection {
  const courseLengthM = computeLengthM(course);
  const progressM =
    history?.progressM ?? Math.max(section.startM, (section.startM + section.endM) / 2);
  const currentIndex = route.findVertexIndex(progressM);
  const lastIndex = Math.min(
    route.findVertexIndex(section.endM),
    currentIndex + MAXIMUM_SEGMENT_COUNT,
    route.getLastIndex() - 1,
  );
  let index = Math.max(route.findVertexIndex(section.startM), currentIndex - MAXIMUM_SEGMENT_COUNT);
  let startM = Math.max(route.getProgressM(index), section.startM);
  let start = route.getPositionAt(startM);
  let best: RouteProjection = { progressM, courseCosine: 0 };
  let bestCostM2 = Infinity;
  for (; index <= lastIndex; index++) {
    const endM = Math.min(route.getProgressM(index + 1), section.endM);
    if (endM <= startM) {
      continue;
    }
    const end =
      index < lastIndex ? route.vertices.getPosition(index + 1) : route.getPositionAt(endM);
    const { fraction, distanceM } = projectOntoSegment(position, start, end);
    if (distanceM * distanceM < bestCostM2) {
      const candidateM = startM + fraction * (endM - startM);
      const courseCosine =
        courseLengthM === 0
          ? 0
          : computeComponentM(course, subtractPlaneVectors(end, start)) / courseLengthM;
      const jumpM = history ? candidateM - (progressM + courseCosine * history.travelM) : 0;
      const costM2 =
        distanceM * distanceM +
        PROGRESS_JUMP_COST_FACTOR * jumpM * jumpM +
        deviationM * deviationM * (1 - courseCosine);
      if (costM2 < bestCostM2) {
        bestCostM2 = costM2;
        best = { progressM: Math.min(candidateM, endM), courseCosine };
      }
    }
    start = end;
    startM = endM;
  }
  return best;
}

/** Returns one section around each local minimum of the distance from `position` to `section`. */
export function findPasses(
  route: Route,
  section: RouteSection,
  position: PlaneVector,
): RouteSection[] {
  const minimumIntervalM = Math.max(
    MINIMUM_SAMPLE_INTERVAL_M,
    route.getLengthM() / MAXIMUM_SAMPLE_COUNT,
  );
  const passes: RouteSection[] = [];
  let previousM = section.startM;
  let sampleM = section.startM;
  let distanceM = computePlaneDistanceM(position, route.getPositionAt(sampleM));
  let isClosing = true;
  while (sampleM < section.endM) {
    const intervalM = Math.max(minimumIntervalM, SAMPLE_INTERVAL_FRACTION * distanceM);
    const nextM = Math.min(sampleM + intervalM, section.endM);
    const nextDistanceM = computePlaneDistanceM(position, route.getPositionAt(nextM));
    if (isClosing && nextDistanceM > distanceM) {
      passes.push({ startM: previousM, endM: nextM });
    }
    isClosing = nextDistanceM <= distanceM;
    previousM = sampleM;
    sampleM = nextM;
    distanceM = nextDistanceM;
  }
  return isClosing ? [...passes, { startM: previousM, endM: section.endM }] : passes;
}
