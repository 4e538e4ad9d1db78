import { computePlaneDistanceM, type PlaneVector } from '../../math/planeVector';
import { projectOntoSegment } from '../projectOntoSegment';

function removeClosePoints<Point extends PlaneVector>(
  points: readonly Point[],
  spacingM: number,
): Point[] {
  let keptPoint = points[0];
  return points.filter((point, index) => {
    const isEnd = index === 0 || index === points.length - 1;
    const isKept = isEnd || computePlaneDistanceM(keptPoint, point) > spacingM;
    keptPoint = isKept ? point : keptPoint;
    return isKept;
  });
}

/** Douglas–Peucker: appends the significant points after `startIndex`, up to `endIndex`. */
function appendVertices<Point extends PlaneVector>(
  vertices: Point[],
  points: readonly Point[],
  [startIndex, endIndex]: readonly [number, number],
  toleranceM: number,
): void {
  let farthestIndex = startIndex;
  let farthestDistanceM = toleranceM;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const { distanceM } = projectOntoSegment(points[index], points[startIndex], points[endIndex]);
    if (distanceM > farthestDistanceM) {
      farthestIndex = index;
      farthestDistanceM = distanceM;
    }
  }
  if (farthestIndex === startIndex) {
    vertices.push(points[endIndex]);
  } else {
    appendVertices(vertices, points, [startIndex, farthestIndex], toleranceM);
    appendVertices(vertices, points, [farthestIndex, endIndex], toleranceM);
  }
}

/** Returns a subset of `points`, both ends included, that passes within `toleranceM` of each. */
export function simplifyPolyline<Point extends PlaneVector>(
  points: readonly Point[],
  toleranceM: number,
): Point[] {
  const candidates = removeClosePoints(points, toleranceM / 2);
  if (candidates.length <= 2) {
    return candidates;
  }
  const vertices = [candidates[0]];
  appendVertices(vertices, candidates, [0, candidates.length - 1], toleranceM / 2);
  return vertices;
}
