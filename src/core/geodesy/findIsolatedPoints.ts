import type { SlicedWork } from '../state/SlicedWork';
import { computeSphericalDistanceM } from './distance';
import type { LatLon } from './LatLon';

// Design decisions. A swapped, shifted or unsigned value moves a point by hundreds of kilometres.
const MINIMUM_ISOLATION_M = 100_000;
const MINIMUM_ISOLATION_TO_SPREAD_RATIO = 10;
/** More remote points than this are the file's content, not its mistakes. It also bounds the time. */
const MAXIMUM_REMOTE_COUNT = 200;
const MINIMUM_POINT_COUNT = 3;
const SAMPLE_COUNT = 500;

/** Always one of `values`, so that the median of longitudes is valid across the antimeridian. */
function selectLowerMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)];
}

/**
 * The points that have no neighbour within 100 km, and are over ten times as far from the median
 * position as the median point is.
 */
export function* findIsolatedPoints<Point extends LatLon>(
  points: readonly Point[],
): SlicedWork<Point[]> {
  if (points.length < MINIMUM_POINT_COUNT) {
    return [];
  }
  const sampleStride = Math.ceil(points.length / SAMPLE_COUNT);
  const sample = points.filter((_point, index) => index % sampleStride === 0);
  const center = {
    lat: selectLowerMedian(sample.map(({ lat }) => lat)),
    lon: selectLowerMedian(sample.map(({ lon }) => lon)),
  };
  const spreadM = selectLowerMedian(
    sample.map((point) => computeSphericalDistanceM(center, point)),
  );
  const isolationM = Math.max(MINIMUM_ISOLATION_M, MINIMUM_ISOLATION_TO_SPREAD_RATIO * spreadM);

  const remotePoints: Point[] = [];
  for (const point of points) {
    if (computeSphericalDistanceM(center, point) > isolationM) {
      remotePoints.push(point);
    }
    if (remotePoints.length > MAXIMUM_REMOTE_COUNT) {
      return [];
    }
    yield 1;
  }
  const possibleNeighbours = [...remotePoints, ...sample];
  const isolatedPoints: Point[] = [];
  for (const point of remotePoints) {
    const hasNeighbour = possibleNeighbours.some(
      (other) => other !== point && computeSphericalDistanceM(point, other) < MINIMUM_ISOLATION_M,
    );
    if (!hasNeighbour) {
      isolatedPoints.push(point);
    }
    yield 1;
  }
  return isolatedPoints;
}
