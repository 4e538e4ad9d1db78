import { WGS84_SEMI_MAJOR_AXIS_M } from '../../geodesy/earthModel';
import { convertEcefToEnu } from '../../geodesy/ecef';
import type { LatLon } from '../../geodesy/LatLon';
import { normalizeSignedDegrees } from '../../math/angles';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  computeNorm,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '../../math/vector3';
import type { SlicedWork } from '../../state/SlicedWork';
import { METRES_PER_KILOMETRE } from '../../units/length';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../units/time';
import {
  computeAirlessAltitudeDeg,
  computeLineOfSightKm,
  convertEnuToHorizontal,
  createSite,
  type HorizontalPosition,
  type Site,
} from '../frames';
import { findDarkIntervals } from '../night';
import { getBody } from '../SkyObject';
import { findMinimumTimeMs, findPositiveIntervals, type TimeInterval } from '../timeSearch';
import { createTopocentricTrajectory, type Trajectory } from '../trajectory';
import { isFeatured } from './elementAge';
import { computeSatelliteEcefKm } from './propagation';
import type { Satellite } from './Satellite';

/** Design decision: haze and buildings usually hide a satellite below an altitude of 10°. */
const MINIMUM_PASS_ALTITUDE_DEG = 10;
const STEPS_PER_REVOLUTION = 12;
/** Limits `stepMs` so that the scan does not skip the fast perigee pass of an eccentric orbit. */
const MAXIMUM_STEP_MS = 20 * MS_PER_MINUTE;
/** Half a step from a peak altitude of 10°, even a satellite 200 km high is above -5°. */
const GRAZING_MARGIN_DEG = 15;
const SHADOW_SCAN_OPTIONS = { stepMs: 4 * MS_PER_MINUTE, grazingMargin: 100 };
const CULMINATION_TOLERANCE_MS = 500;
const EARTH_RADIUS_KM = WGS84_SEMI_MAJOR_AXIS_M / METRES_PER_KILOMETRE;
const NADIR: Vector3 = { x: 0, y: 0, z: -1 };

interface PassPoint extends HorizontalPosition {
  readonly timeMs: number;
}

/** An arc above 10°. One that continues past an end of the searched interval is cut there. */
export interface SatellitePass {
  readonly satellite: Satellite;
  readonly start: PassPoint;
  readonly peak: PassPoint;
  readonly end: PassPoint;
}

/** Design decision: a pass shorter than 30 s ends before an observer has found the satellite. */
const MINIMUM_PASS_DURATION_MS = 30 * MS_PER_SECOND;
/** Revolutions per day at a height of 2,000 km, the conventional limit of low Earth orbit. */
const MINIMUM_LOW_ORBIT_MEAN_MOTION = 11.25;

/** Design values: they allow for a docked craft whose elements are days older than its station's. */
const DOCKED_TIME_TOLERANCE_MS = MS_PER_MINUTE;
const DOCKED_ANGLE_TOLERANCE_DEG = 5;

/** Design value: about the length of one evening's passes. */
const FEATURED_PRECEDENCE_MS = 3 * MS_PER_HOUR;

/** Predicts passes over one place, within weeks of `referenceTimeMs`. */
export class PassPredictor {
  private readonly site: Site;
  /** From the centre of the Earth to the site, in the site's ENU frame. */
  private readonly siteOffsetKm: Vector3;
  private readonly computeSunKm: Trajectory;

  constructor(location: LatLon, referenceTimeMs: number) {
    this.site = createSite(location);
    this.siteOffsetKm = convertEcefToEnu(this.site.positionKm, this.site.axes);
    this.computeSunKm = createTopocentricTrajectory(getBody('sun'), location, referenceTimeMs);
  }

  /** Every pass in `interval`, including those in daylight or in the Earth's shadow. */
  findPasses(satellite: Satellite, interval: TimeInterval): SatellitePass[] {
    return this.findArcs(satellite, interval).map((arc) => this.createPass(satellite, arc));
  }

  /** The sunlit parts of the passes. They are visible when `interval` is dark. */
  findSunlitPasses(satellite: Satellite, interval: TimeInterval): SatellitePass[] {
    const computeClearanceKm = (timeMs: number): number =>
      this.computeShadowClearanceKm(satellite, timeMs);
    return this.findArcs(satellite, interval)
      .flatMap((arc) => findPositiveIntervals(computeClearanceKm, arc, SHADOW_SCAN_OPTIONS))
      .map((arc) => this.createPass(satellite, arc));
  }

  /** The parts of `interval` between civil dusk and civil dawn. */
  findDarkIntervals(interval: TimeInterval): TimeInterval[] {
    return findDarkIntervals(this.computeSunKm, 'civil', interval);
  }

  /** The least height of the ray from the satellite to the Sun's centre. Negative in shadow. */
  computeShadowClearanceKm(satellite: Satellite, unixTimeMs: number): number {
    const lineOfSightKm = this.computeSatelliteKm(satellite, unixTimeMs);
    const sunDirection = normalizeVector(
      subtractVectors(this.computeSunKm(unixTimeMs), lineOfSightKm),
    );
    const geocentricKm = addVectors(this.siteOffsetKm, lineOfSightKm);
    const isOnDaySide = computeDotProduct(geocentricKm, sunDirection) > 0;
    const distanceKm = computeNorm(
      isOnDaySide ? geocentricKm : computeCrossProduct(geocentricKm, sunDirection),
    );
    return distanceKm - EARTH_RADIUS_KM;
  }

  /** A satellite without a position counts as below the horizon. */
  private computeSatelliteKm(satellite: Satellite, unixTimeMs: number): Vector3 {
    const positionKm = computeSatelliteEcefKm(satellite, unixTimeMs);
    return positionKm === null ? NADIR : computeLineOfSightKm(this.site, positionKm);
  }

  private computeAltitudeDeg(satellite: Satellite, unixTimeMs: number): number {
    return computeAirlessAltitudeDeg(this.computeSatelliteKm(satellite, unixTimeMs));
  }

  private findArcs(satellite: Satellite, interval: TimeInterval): TimeInterval[] {
    const periodMs = MS_PER_DAY / satellite.elements.MEAN_MOTION;
    return findPositiveIntervals(
      (timeMs) => this.computeAltitudeDeg(satellite, timeMs) - MINIMUM_PASS_ALTITUDE_DEG,
      interval,
      {
        stepMs: Math.min(periodMs / STEPS_PER_REVOLUTION, MAXIMUM_STEP_MS),
        grazingMargin: GRAZING_MARGIN_DEG,
      },
    );
  }

  private createPass(satellite: Satellite, arc: TimeInterval): SatellitePass {
    const peakTimeMs = findMinimumTimeMs(
      (timeMs) => -this.computeAltitudeDeg(satellite, timeMs),
      arc,
      CULMINATION_TOLERANCE_MS,
    );
    const [start, peak, end] = [arc.startTimeMs, peakTimeMs, arc.endTimeMs].map((timeMs) => ({
      timeMs,
      ...convertEnuToHorizontal(this.computeSatelliteKm(satellite, timeMs)),
    }));
    return { satellite, start, peak, end };
  }
}

/** Satellites above low Earth orbit are too faint for the unaided eye. */
export function isInLowOrbit({ elements }: Satellite): boolean {
  return elements.MEAN_MOTION >= MINIMUM_LOW_ORBIT_MEAN_MOTION;
}

function isSamePass(first: SatellitePass, second: SatellitePass): boolean {
  return (['start', 'end'] as const).every(
    (stage) =>
      Math.abs(first[stage].timeMs - second[stage].timeMs) <= DOCKED_TIME_TOLERANCE_MS &&
      Math.abs(normalizeSignedDegrees(first[stage].azimuthDeg - second[stage].azimuthDeg)) <=
        DOCKED_ANGLE_TOLERANCE_DEG,
  );
}

/** Each module and docked craft of a station has its own catalogue number. */
function omitDockedCraft(passes: readonly SatellitePass[]): SatellitePass[] {
  const featuredPasses = passes.filter(({ satellite }) => isFeatured(satellite));
  return passes.filter(
    (pass) =>
      isFeatured(pass.satellite) || !featuredPasses.some((other) => isSamePass(pass, other)),
  );
}

/**
 * The arcs in which a low satellite is sunlit and above 10° in a dark sky, in time order. A station
 * and its docked craft give one pass.
 */
export function* findVisiblePasses(
  satellites: readonly Satellite[],
  location: LatLon,
  interval: TimeInterval,
): SlicedWork<SatellitePass[]> {
  const predictor = new PassPredictor(location, interval.startTimeMs);
  const darkIntervals = predictor.findDarkIntervals(interval);
  const lowSatellites = satellites.filter(isInLowOrbit);
  const passes: SatellitePass[] = [];
  for (let index = 0; index < lowSatellites.length; index++) {
    for (const darkInterval of darkIntervals) {
      passes.push(...predictor.findSunlitPasses(lowSatellites[index], darkInterval));
      yield index / lowSatellites.length;
    }
  }
  return omitDockedCraft(passes)
    .filter(({ start, end }) => end.timeMs - start.timeMs >= MINIMUM_PASS_DURATION_MS)
    .sort((first, second) => first.start.timeMs - second.start.timeMs);
}

/** The first of `passes`, unless a featured satellite, which is known to be bright, follows soon. */
export function selectLeadingPass(passes: readonly SatellitePass[]): SatellitePass | undefined {
  const featuredPass = passes.find(
    ({ satellite, start }) =>
      isFeatured(satellite) && start.timeMs - passes[0].start.timeMs <= FEATURED_PRECEDENCE_MS,
  );
  return featuredPass ?? passes[0];
}
