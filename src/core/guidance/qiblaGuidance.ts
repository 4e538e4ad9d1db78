import { computeHorizontalPosition } from '../astronomy/horizontalPosition';
import { computeMoonPhase } from '../astronomy/moonPhase';
import { getBody } from '../astronomy/SkyObject';
import { computeDestination } from '../geodesy/bearing';
import { computeDistanceM, computeSphericalDistanceM } from '../geodesy/distance';
import { MEAN_EARTH_RADIUS_M } from '../geodesy/earthModel';
import type { LatLon } from '../geodesy/LatLon';
import { computeQiblaBearingDeg, KAABA_POSITION } from '../geodesy/qibla';
import { normalizeSignedDegrees, toDegrees } from '../math/angles';
import { clampToRange } from '../math/numbers';
import { computeReachM } from '../position/PositionEstimator';
import { classifyAngle } from './certainty';
import type { CourseTolerance } from './onCourse';

/** An `enterDeg` of 3° is a product requirement; `exitDeg` adds 1° of hysteresis. */
export const QIBLA_TOLERANCE: CourseTolerance = { enterDeg: 3, exitDeg: 4 };

/** The building and the Hijr beside it lie within 20 m of `KAABA_POSITION`. */
const KAABA_RADIUS_M = 20;
/** Design value: with `positionErrorM` above 50, the user may be outside the courtyard. */
const MAXIMUM_AT_KAABA_ERROR_M = 50;
/** Applies to a chosen city, a stored position and an approximate location. */
export const STORED_PLACE_ERROR_M = 3000;
/** Design value: without a sign of a journey, the user is within 100 km of a stored place. */
const MAXIMUM_LOCAL_TRAVEL_M = 100_000;
/** Design value: above an altitude of 75°, a person cannot judge the azimuth of a body. */
const MAXIMUM_REFERENCE_ALTITUDE_DEG = 75;
/** Design value: a Moon that is less than 10% illuminated is hard to find. */
const MINIMUM_MOON_ILLUMINATED_FRACTION = 0.1;

/** A map draws each segment straight, so the first ones must be short to keep the bearing. */
const FIRST_LINE_SEGMENT_M = 20;
const MAXIMUM_LINE_SEGMENT_M = 100_000;

export interface Qibla {
  readonly trueBearingDeg: number;
  readonly distanceM: number;
  /** The largest change of `trueBearingDeg` within the position error, at most 90. */
  readonly bearingErrorDeg: number;
  /** Set when the position error includes the Kaaba or its antipode, so that no bearing applies. */
  readonly singularity: 'atKaaba' | 'nearKaaba' | 'antipode' | null;
}

export function computeQibla(position: LatLon, positionErrorM: number): Qibla {
  const arcRad = computeSphericalDistanceM(position, KAABA_POSITION) / MEAN_EARTH_RADIUS_M;
  // The axis is the Earth's diameter through the Kaaba. All bearings converge at both of its ends.
  const axisDistanceM = MEAN_EARTH_RADIUS_M * Math.sin(arcRad);
  const nearSingularity = positionErrorM <= MAXIMUM_AT_KAABA_ERROR_M ? 'atKaaba' : 'nearKaaba';
  const singularity = arcRad < Math.PI / 2 ? nearSingularity : 'antipode';
  const hasBearing = axisDistanceM > KAABA_RADIUS_M + positionErrorM;
  return {
    trueBearingDeg: computeQiblaBearingDeg(position),
    distanceM: computeDistanceM(position, KAABA_POSITION),
    bearingErrorDeg: hasBearing ? toDegrees(Math.asin(positionErrorM / axisDistanceM)) : 90,
    singularity: hasBearing ? null : singularity,
  };
}

/** The Qibla of a stored `place`. Its error covers local travel during `unconfirmedMs`. */
export function computeStoredQibla(place: LatLon, unconfirmedMs: number): Qibla {
  const travelM = clampToRange(
    computeReachM(unconfirmedMs, 0),
    STORED_PLACE_ERROR_M,
    MAXIMUM_LOCAL_TRAVEL_M,
  );
  const { bearingErrorDeg } = computeQibla(place, travelM);
  return { ...computeQibla(place, STORED_PLACE_ERROR_M), bearingErrorDeg };
}

/** Whether the compass and the position together are accurate enough to confirm the direction. */
export function canConfirmQibla({ bearingErrorDeg }: Qibla, headingErrorDeg: number): boolean {
  return classifyAngle(Math.hypot(headingErrorDeg, bearingErrorDeg)) === 'exact';
}

/** The great circle from `origin` to the Kaaba. It leaves `origin` at the bearing of the Qibla. */
export function listQiblaLinePoints(origin: LatLon): LatLon[] {
  const points = [origin];
  let point = origin;
  let segmentM = FIRST_LINE_SEGMENT_M;
  while (computeSphericalDistanceM(point, KAABA_POSITION) > segmentM) {
    point = computeDestination(point, computeQiblaBearingDeg(point), segmentM);
    points.push(point);
    segmentM = Math.min(2 * segmentM, MAXIMUM_LINE_SEGMENT_M);
  }
  return [...points, KAABA_POSITION];
}

export interface CelestialReference {
  readonly bodyId: 'sun' | 'moon';
  /** From the body's azimuth to the bearing, in [-180, 180), positive to the right. */
  readonly turnDeg: number;
}

/** Relates `trueBearingDeg` to the Sun, or else to the Moon. Null while neither is usable. */
export function findCelestialReference(
  trueBearingDeg: number,
  position: LatLon,
  unixTimeMs: number,
): CelestialReference | null {
  const isMoonBright =
    computeMoonPhase(unixTimeMs).illuminatedFraction >= MINIMUM_MOON_ILLUMINATED_FRACTION;
  const bodyIds: CelestialReference['bodyId'][] = isMoonBright ? ['sun', 'moon'] : ['sun'];
  for (const bodyId of bodyIds) {
    const { altitudeDeg, azimuthDeg } = computeHorizontalPosition(
      getBody(bodyId),
      position,
      unixTimeMs,
    );
    if (altitudeDeg > 0 && altitudeDeg <= MAXIMUM_REFERENCE_ALTITUDE_DEG) {
      return { bodyId, turnDeg: normalizeSignedDegrees(trueBearingDeg - azimuthDeg) };
    }
  }
  return null;
}
