import type { LatLon } from '../../geodesy/LatLon';
import { normalizeSignedDegrees, toRadians } from '../../math/angles';
import type { Vector3 } from '../../math/vector3';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../units/time';
import { computeAngularRadiusDeg, SUN_RADIUS_KM } from '../ephemeris';
import { computeSeparationDeg, convertEnuToHorizontal } from '../frames';
import { getBody } from '../SkyObject';
import { createIntervalAround, findMinimumTimeMs, findPositiveIntervals } from '../timeSearch';
import { createTopocentricTrajectory } from '../trajectory';
import type { ContactName, EclipseContact, LocalSolarEclipse } from './SkyEvent';
import { findVisiblePeakTimeMs } from './visibility';

/** 0.272281 Earth radii: the Moon's radius at its limb valleys, which pass the last sunlight. */
const MOON_LIMB_RADIUS_KM = 1736.65;
/** Every local contact is within this time of the greatest eclipse. */
const PARTIAL_SEARCH_RADIUS_MS = 4 * MS_PER_HOUR;
const CENTRAL_SEARCH_RADIUS_MS = 10 * MS_PER_MINUTE;
/** `grazingMargin` is in solar radii: the Moon moves less than 0.3 of them in half of `stepMs`. */
const SCAN_OPTIONS = { stepMs: 10 * MS_PER_MINUTE, grazingMargin: 0.3 };
const PEAK_TOLERANCE_MS = 100;

/** The distance between the centres of Sun and Moon, and the Moon's radius, in solar radii. */
interface Discs {
  readonly separation: number;
  readonly moonRadius: number;
}

function measureDiscs(sunKm: Vector3, moonKm: Vector3): Discs {
  const sunRadiusDeg = computeAngularRadiusDeg(SUN_RADIUS_KM, sunKm);
  return {
    separation: computeSeparationDeg(sunKm, moonKm) / sunRadiusDeg,
    moonRadius: computeAngularRadiusDeg(MOON_LIMB_RADIUS_KM, moonKm) / sunRadiusDeg,
  };
}

/** Positive while the discs overlap. */
function computePartialDepth({ separation, moonRadius }: Discs): number {
  return 1 + moonRadius - separation;
}

/** Positive while one disc is inside the other. */
function computeCentralDepth({ separation, moonRadius }: Discs): number {
  return Math.abs(1 - moonRadius) - separation;
}

/** Whether the eclipse is total or annular for the lines of sight `sunKm` and `moonKm`. */
export function isCentralPhase(sunKm: Vector3, moonKm: Vector3): boolean {
  return computeCentralDepth(measureDiscs(sunKm, moonKm)) > 0;
}

/** The area of the intersection, as the sum of two circular segments, over the area of the Sun. */
function computeObscuration(discs: Discs): number {
  const { separation, moonRadius } = discs;
  if (computeCentralDepth(discs) >= 0) {
    return Math.min(1, moonRadius ** 2);
  }
  function computeSegmentArea(radius: number, otherRadius: number): number {
    const cosine = (separation ** 2 + radius ** 2 - otherRadius ** 2) / (2 * separation * radius);
    const angleRad = 2 * Math.acos(Math.min(1, cosine));
    return (radius ** 2 * (angleRad - Math.sin(angleRad))) / 2;
  }
  return (computeSegmentArea(1, moonRadius) + computeSegmentArea(moonRadius, 1)) / Math.PI;
}

function describePhase(
  sunKm: Vector3,
  moonKm: Vector3,
): Pick<LocalSolarEclipse, 'type' | 'obscuration' | 'moonDisc'> {
  const discs = measureDiscs(sunKm, moonKm);
  const [sun, moon] = [sunKm, moonKm].map(convertEnuToHorizontal);
  const directionRad = Math.atan2(
    moon.airlessAltitudeDeg - sun.airlessAltitudeDeg,
    normalizeSignedDegrees(moon.azimuthDeg - sun.azimuthDeg) *
      Math.cos(toRadians(sun.airlessAltitudeDeg)),
  );
  const centralType = discs.moonRadius > 1 ? 'total' : 'annular';
  return {
    type: computeCentralDepth(discs) > 0 ? centralType : 'partial',
    obscuration: computeObscuration(discs),
    moonDisc: {
      right: discs.separation * Math.cos(directionRad),
      up: discs.separation * Math.sin(directionRad),
      radius: discs.moonRadius,
    },
  };
}

/**
 * Null when `location` sees no phase of the eclipse at `greatestTimeMs`. Astronomy Engine's local
 * search cannot test one eclipse: it runs on, for years, until it finds a visible one.
 */
export function computeLocalSolarEclipse(
  location: LatLon,
  greatestTimeMs: number,
): LocalSolarEclipse | null {
  const computeSunKm = createTopocentricTrajectory(getBody('sun'), location, greatestTimeMs);
  const computeMoonKm = createTopocentricTrajectory(getBody('moon'), location, greatestTimeMs);
  const computeDiscs = (timeMs: number): Discs =>
    measureDiscs(computeSunKm(timeMs), computeMoonKm(timeMs));
  const createContact = (name: ContactName, timeMs: number): EclipseContact => ({
    name,
    timeMs,
    position: convertEnuToHorizontal(computeSunKm(timeMs)),
  });

  const [partialPhase] = findPositiveIntervals(
    (timeMs) => computePartialDepth(computeDiscs(timeMs)),
    createIntervalAround(greatestTimeMs, PARTIAL_SEARCH_RADIUS_MS),
    SCAN_OPTIONS,
  );
  if (partialPhase === undefined) {
    return null;
  }
  const peakTimeMs = findMinimumTimeMs(
    (timeMs) => computeDiscs(timeMs).separation,
    partialPhase,
    PEAK_TOLERANCE_MS,
  );
  const visibleTimeMs = findVisiblePeakTimeMs(getBody('sun'), location, partialPhase, peakTimeMs);
  if (visibleTimeMs === null) {
    return null;
  }
  const centralPhases = findPositiveIntervals(
    (timeMs) => computeCentralDepth(computeDiscs(timeMs)),
    createIntervalAround(peakTimeMs, CENTRAL_SEARCH_RADIUS_MS),
    SCAN_OPTIONS,
  );
  return {
    timeMs: visibleTimeMs,
    ...describePhase(computeSunKm(visibleTimeMs), computeMoonKm(visibleTimeMs)),
    contacts: [
      createContact('partialStart', partialPhase.startTimeMs),
      ...centralPhases.map(({ startTimeMs }) => createContact('centralStart', startTimeMs)),
      createContact('maximum', peakTimeMs),
      ...centralPhases.map(({ endTimeMs }) => createContact('centralEnd', endTimeMs)),
      createContact('partialEnd', partialPhase.endTimeMs),
    ],
  };
}
