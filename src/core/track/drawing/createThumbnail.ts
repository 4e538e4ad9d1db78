import { roundToDecimals } from '../../math/numbers';
import type { Trail, TrailPoint } from '../Trail';
import { computeBounds } from './PlaneBounds';
import { simplifyPolyline } from './simplifyPolyline';

/** One polyline of [x, y] per part between gaps, centred in the unit square. y points south. */
export type Thumbnail = [number, number][][];

/** 200 samples are about one per dp of line. The limit matters: startup parses every thumbnail. */
const MAXIMUM_SAMPLE_COUNT = 200;
const RELATIVE_TOLERANCE = 0.01;
/** The square spans at least 10 m, so that a trail of a few steps does not fill it. */
const MINIMUM_EXTENT_M = 10;

function sampleParts(trail: Trail): TrailPoint[][] {
  const pointCount = trail.getPointCount();
  const stride = Math.ceil(pointCount / MAXIMUM_SAMPLE_COUNT);
  const parts: TrailPoint[][] = [];
  let isPartStart = true;
  for (let index = 0; index < pointCount; index++) {
    const isPartEnd = index === pointCount - 1 || trail.isAfterGap(index + 1);
    if (isPartStart) {
      parts.push([]);
    }
    if (isPartStart || isPartEnd || index % stride === 0) {
      parts[parts.length - 1].push(trail.getPoint(index));
    }
    isPartStart = isPartEnd;
  }
  return parts;
}

/** The result is small JSON, to be stored with the track so that a list loads no points. */
export function createThumbnail(trail: Trail): Thumbnail {
  const parts = sampleParts(trail);
  const { southWest, northEast } = computeBounds(parts.flat());
  const centerEastM = (southWest.eastM + northEast.eastM) / 2;
  const centerNorthM = (southWest.northM + northEast.northM) / 2;
  const extentM = Math.max(
    MINIMUM_EXTENT_M,
    northEast.eastM - southWest.eastM,
    northEast.northM - southWest.northM,
  );
  const normalizeOffset = (offsetM: number): number => roundToDecimals(0.5 + offsetM / extentM, 3);
  return parts.map((points) =>
    simplifyPolyline(points, RELATIVE_TOLERANCE * extentM).map(({ eastM, northM }) => [
      normalizeOffset(eastM - centerEastM),
      normalizeOffset(centerNorthM - northM),
    ]),
  );
}
