import { convertEnuToHorizontal } from '../astronomy/frames';
import { computeDiscRadiusDeg, findIntervalsAboveHorizon } from '../astronomy/riseAndSet';
import { getBody } from '../astronomy/SkyObject';
import { containsTime, findPositiveIntervals, type TimeInterval } from '../astronomy/timeSearch';
import { createTopocentricTrajectory } from '../astronomy/trajectory';
import type { LatLon } from '../geodesy/LatLon';
import type { ViewAngles } from '../projection/viewRotation';
import { MS_PER_MINUTE } from '../units/time';
import { type Horizon, isSkylineKnown, sampleAltitudeDeg } from './Horizon';

/** The Sun and the Moon move by at most their own diameter in one step. */
const RIDGE_SCAN_OPTIONS = { stepMs: 2 * MS_PER_MINUTE, grazingMargin: 0 };
const POINT_INTERVAL_MS = 10 * MS_PER_MINUTE;

export const PATH_BODY_IDS = ['sun', 'moon'] as const;
export type PathBodyId = (typeof PATH_BODY_IDS)[number];

/** The apparent direction of the body's centre. */
export interface PathPoint extends ViewAngles {
  readonly timeMs: number;
}

/** The instant at which the upper limb appears or disappears. */
export interface Crossing extends PathPoint {
  readonly direction: 'rise' | 'set';
  /** `level` is the sea-level horizon of an almanac. */
  readonly reference: 'ridge' | 'level';
}

export interface DailyPath {
  readonly bodyId: PathBodyId;
  /** In time order. They include both ends of each of `clearIntervals`. */
  readonly points: readonly PathPoint[];
  /** When the upper limb is above the known terrain, or without any, above the level horizon. */
  readonly clearIntervals: readonly TimeInterval[];
  /** Whether no missing terrain could shorten `clearIntervals`. */
  readonly isTerrainKnown: boolean;
  /** Those of the ridge where the skyline is known, and those of the level horizon elsewhere. */
  readonly crossings: readonly Crossing[];
  readonly levelCrossings: readonly Crossing[];
}

function listPointTimesMs(day: TimeInterval, crossings: readonly Crossing[]): number[] {
  const timesMs = crossings.map(({ timeMs }) => timeMs);
  for (let timeMs = day.startTimeMs; timeMs <= day.endTimeMs; timeMs += POINT_INTERVAL_MS) {
    timesMs.push(timeMs);
  }
  return timesMs.sort((first, second) => first - second);
}

export function isClearAt(clearIntervals: readonly TimeInterval[], timeMs: number): boolean {
  return clearIntervals.some((interval) => containsTime(interval, timeMs));
}

/** The path of the Sun or the Moon during `day`. `horizon` is null without terrain. */
export function computeDailyPath(
  bodyId: PathBodyId,
  location: LatLon,
  day: TimeInterval,
  horizon: Horizon | null,
): DailyPath {
  const body = getBody(bodyId);
  const computeVectorKm = createTopocentricTrajectory(body, location, day.startTimeMs);

  function computePoint(timeMs: number): PathPoint {
    const { azimuthDeg, altitudeDeg } = convertEnuToHorizontal(computeVectorKm(timeMs));
    return { timeMs, azimuthDeg, altitudeDeg };
  }

  function listCrossings(intervals: TimeInterval[], reference: Crossing['reference']): Crossing[] {
    return intervals
      .flatMap(({ startTimeMs, endTimeMs }): Crossing[] => [
        { ...computePoint(startTimeMs), direction: 'rise', reference },
        { ...computePoint(endTimeMs), direction: 'set', reference },
      ])
      .filter(({ timeMs }) => timeMs > day.startTimeMs && timeMs < day.endTimeMs);
  }

  const levelIntervals = findIntervalsAboveHorizon(body, location, day);
  const levelCrossings = listCrossings(levelIntervals, 'level');
  if (horizon === null) {
    return {
      bodyId,
      points: listPointTimesMs(day, levelCrossings).map(computePoint),
      clearIntervals: levelIntervals,
      isTerrainKnown: false,
      crossings: levelCrossings,
      levelCrossings,
    };
  }

  const radiusDeg = computeDiscRadiusDeg(body, computeVectorKm(day.startTimeMs));
  const clearIntervals = findPositiveIntervals(
    (timeMs) => {
      const { azimuthDeg, altitudeDeg } = computePoint(timeMs);
      return altitudeDeg + radiusDeg - sampleAltitudeDeg(horizon.altitudesDeg, azimuthDeg);
    },
    day,
    RIDGE_SCAN_OPTIONS,
  );
  const ridgeCrossings = listCrossings(clearIntervals, 'ridge');
  const points = listPointTimesMs(day, ridgeCrossings).map(computePoint);
  const isPointKnown = ({ azimuthDeg, altitudeDeg }: PathPoint): boolean =>
    isSkylineKnown(horizon, azimuthDeg) ||
    altitudeDeg > sampleAltitudeDeg(horizon.upperBoundsDeg, azimuthDeg);
  const clearPoints = points.filter(({ timeMs }) => isClearAt(clearIntervals, timeMs));
  const unknownDirections = ridgeCrossings
    .filter((crossing) => !isPointKnown(crossing))
    .map(({ direction }) => direction);
  return {
    bodyId,
    points,
    clearIntervals,
    isTerrainKnown: unknownDirections.length === 0 && clearPoints.every(isPointKnown),
    crossings: [
      ...ridgeCrossings.filter(isPointKnown),
      ...levelCrossings.filter(({ direction }) => unknownDirections.includes(direction)),
    ],
    levelCrossings,
  };
}
