import { computeDistanceM } from '../../../core/geodesy/distance';
import { getFixRank, type Solution } from '../../../core/gnss/model/Solution';
import type { NmeaFix } from '../../../core/gnss/nmea/NmeaDecoder';
import { normalizeDegrees, toDegrees } from '../../../core/math/angles';
import { MS_PER_SECOND } from '../../../core/units/time';
import type { RoverFix } from './GnssState';

/** Below this speed, the direction of the velocity is mostly noise. */
const MINIMUM_COURSE_SPEED_MPS = 0.5;
/** Design value. Receivers keep reporting a fix for a minute or more after the last correction. */
const MAXIMUM_CORRECTION_AGE_S = 30;
/** Design value: the least error of a position whose corrections are older. */
const STALE_CORRECTION_ACCURACY_M = 0.2;

export function convertSolutionToFix(solution: Solution, timestampMs: number): RoverFix {
  const { position, fixType, accuracyM, verticalAccuracyM } = solution;
  const { x: eastMps, y: northMps } = solution.velocityEnuMps;
  const speedMps = Math.hypot(eastMps, northMps);
  const courseDeg = normalizeDegrees(toDegrees(Math.atan2(eastMps, northMps)));
  return {
    ...position,
    timestampMs,
    fixType,
    usedSatelliteCount: solution.satellites.filter(({ isUsed }) => isUsed).length,
    accuracyM,
    verticalAccuracyM,
    speedMps,
    courseDeg: speedMps >= MINIMUM_COURSE_SPEED_MPS ? courseDeg : null,
    courseAccuracyDeg: null,
  };
}

/** `earlierFix` gives the speed of a receiver that sends neither RMC nor VTG. */
export function convertNmeaToFix(
  nmeaFix: NmeaFix,
  timestampMs: number,
  earlierFix: RoverFix | null,
): RoverFix {
  const { lat, lon, ellipsoidHeightM, fixType, accuracyM, verticalAccuracyM, usedSatelliteCount } =
    nmeaFix;
  const hasStaleCorrections =
    fixType !== 'single' && (nmeaFix.correctionAgeS ?? 0) > MAXIMUM_CORRECTION_AGE_S;
  const speedMps =
    nmeaFix.speedMps ??
    (earlierFix &&
      (computeDistanceM(earlierFix, nmeaFix) * MS_PER_SECOND) /
        (timestampMs - earlierFix.timestampMs));
  return {
    lat,
    lon,
    ellipsoidHeightM,
    timestampMs,
    fixType: hasStaleCorrections ? 'float' : fixType,
    usedSatelliteCount,
    accuracyM: hasStaleCorrections ? Math.max(accuracyM, STALE_CORRECTION_ACCURACY_M) : accuracyM,
    isAccuracyAssumed: !nmeaFix.isAccuracyReported,
    verticalAccuracyM,
    speedMps,
    courseDeg: (speedMps ?? 0) >= MINIMUM_COURSE_SPEED_MPS ? nmeaFix.courseDeg : null,
    courseAccuracyDeg: null,
  };
}

/** The receiver knows its own hardware, so the engine replaces it only with a better fix type. */
export function selectRoverFix(
  nmeaFix: RoverFix | null,
  engineFix: RoverFix | null,
): RoverFix | null {
  if (nmeaFix === null || engineFix === null) {
    return nmeaFix ?? engineFix;
  }
  return getFixRank(engineFix.fixType) > getFixRank(nmeaFix.fixType) ? engineFix : nmeaFix;
}
