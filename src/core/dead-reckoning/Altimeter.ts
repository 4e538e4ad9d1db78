import { MovingStatistics } from '../math/MovingStatistics';
import { computeMedian, computeSum } from '../math/statistics';
import { MS_PER_HOUR, MS_PER_SECOND } from '../units/time';
import { PressureStepFilter } from './PressureStepFilter';

export interface PressureSample {
  /** Time of the measurement on the monotonic clock. */
  readonly timestampMs: number;
  readonly pressureHpa: number;
}

export interface AltimeterReading {
  /** Height above the start, without weather drift. */
  readonly heightM: number;
  /** Altitude of the measured pressure in the standard atmosphere. */
  readonly pressureAltitudeM: number;
}

export const DEFAULT_FLOOR_HEIGHT_M = 3;

// The range includes all air pressures on the ground: 200 hPa is about 12 km of altitude.
const MINIMUM_PRESSURE_HPA = 200;
const MAXIMUM_PRESSURE_HPA = 1500;
/** A median of 3 samples removes one outlier, such as a slammed door or a stale first sample. */
const MEDIAN_SAMPLE_COUNT = 3;
const SMOOTHING_TIME_CONSTANT_MS = 700;

const DRIFT_WINDOW_MS = 30_000;
/** 0.01 m/s equals 4 hPa an hour, and a quarter of a walker's climb rate on a 3% slope. */
const MAXIMUM_DRIFT_RATE_MPS = 0.01;
/** 17 m an hour equals 2 hPa an hour, which only a storm sustains. */
const MAXIMUM_UNOBSERVED_DRIFT_M_PER_HOUR = 17;
/** The ventilation of a building changes its pressure by up to 0.3 hPa, which equals 2.5 m. */
const MAXIMUM_UNOBSERVED_STEP_M = 2.5;

/** `PressureStepFilter` assumes about one sample a second, so faster samples are dropped. */
const MINIMUM_SAMPLE_INTERVAL_MS = 750;
// An escalator, the slowest ride, climbs 2.5 m in 10 s.
const RIDE_WINDOW_MS = 10_000;
const MINIMUM_RIDE_M = 1.5;

/** Returns the signed number of floors, never -0. */
export function computeFloorChange(heightChangeM: number, floorHeightM: number): number {
  return Math.sign(heightChangeM) * Math.round(Math.abs(heightChangeM) / floorHeightM) + 0;
}

/** The barometric formula of the International Standard Atmosphere's troposphere. */
function computePressureAltitudeM(pressureHpa: number): number {
  return 44330 * (1 - (pressureHpa / 1013.25) ** 0.1903);
}

interface AltitudeChange {
  readonly timestampMs: number;
  readonly changeM: number;
  isCounted: boolean;
}

/** Measures height with a barometer. A change counts only during travel or at the rate of a ride. */
export class Altimeter {
  private readonly smoothedChangeM = new MovingStatistics(SMOOTHING_TIME_CONSTANT_MS);
  /** The last `MEDIAN_SAMPLE_COUNT` altitudes, without pressure steps. */
  private recentAltitudesM: number[] = [];
  /** Those of the last `RIDE_WINDOW_MS`, oldest first. */
  private recentChanges: AltitudeChange[] = [];
  private timestampMs = -Infinity;
  /** Null, like `reading`, until the first median, because the first sample can be stale. */
  private stepFilter: PressureStepFilter | null = null;
  private reading: AltimeterReading | null = null;
  private driftWindowStart = { timestampMs: -Infinity, heightM: Infinity };
  private isAmbiguous = false;

  /** Continues from `previousReading`, which was taken `gapDurationMs` before the first sample. */
  constructor(
    private readonly previousReading: AltimeterReading | null = null,
    private readonly gapDurationMs = 0,
  ) {}

  /**
   * `isTravelling` is true while the user walks or drives. `canBeInElevator` is false if the
   * accelerometer excludes that. Returns null before the third plausible sample.
   */
  addSample(
    { timestampMs, pressureHpa }: PressureSample,
    isTravelling: boolean,
    canBeInElevator = true,
  ): AltimeterReading | null {
    this.isAmbiguous = false;
    const isPlausible = pressureHpa >= MINIMUM_PRESSURE_HPA && pressureHpa <= MAXIMUM_PRESSURE_HPA;
    if (!isPlausible || timestampMs - this.timestampMs < MINIMUM_SAMPLE_INTERVAL_MS) {
      return this.reading;
    }
    this.timestampMs = timestampMs;
    const pressureAltitudeM = computePressureAltitudeM(pressureHpa);
    const earlierAltitudesM = this.recentAltitudesM;
    const altitudeM =
      this.stepFilter?.filterAltitude(pressureAltitudeM, canBeInElevator) ?? pressureAltitudeM;
    this.recentAltitudesM = [...earlierAltitudesM, altitudeM].slice(-MEDIAN_SAMPLE_COUNT);
    const medianM = computeMedian(this.recentAltitudesM);
    if (this.reading !== null) {
      const climbM = this.countClimbM(medianM - computeMedian(earlierAltitudesM), isTravelling);
      const heightM = this.removeDrift(this.reading.heightM + climbM);
      this.reading = { heightM, pressureAltitudeM };
      this.isAmbiguous = this.stepFilter?.isResultAmbiguous() ?? false;
    } else if (this.recentAltitudesM.length === MEDIAN_SAMPLE_COUNT) {
      this.stepFilter = new PressureStepFilter(medianM);
      const heightM = this.removeDrift(this.computeInitialHeightM(medianM));
      const gapChangeM = medianM - (this.previousReading?.pressureAltitudeM ?? medianM);
      this.reading = { heightM, pressureAltitudeM: medianM };
      this.isAmbiguous = Math.abs(gapChangeM) >= MINIMUM_RIDE_M;
    }
    return this.reading;
  }

  /** Whether the last sample showed a change of about a floor that can be either a climb or air pressure. */
  isChangeAmbiguous(): boolean {
    return this.isAmbiguous;
  }

  /** The changes at the start of a ride are counted late, once they show it to be one. */
  private countClimbM(altitudeChangeM: number, isTravelling: boolean): number {
    const { timestampMs } = this;
    this.smoothedChangeM.addValue(altitudeChangeM, timestampMs);
    this.recentChanges = [
      ...this.recentChanges.filter((change) => timestampMs - change.timestampMs < RIDE_WINDOW_MS),
      { timestampMs, changeM: this.smoothedChangeM.getMean(), isCounted: false },
    ];
    const isRiding =
      Math.abs(computeSum(this.recentChanges.map(({ changeM }) => changeM))) >= MINIMUM_RIDE_M;
    let climbM = 0;
    for (const change of this.recentChanges) {
      if (!change.isCounted && (isRiding || (isTravelling && change.timestampMs === timestampMs))) {
        change.isCounted = true;
        climbM += change.changeM;
      }
    }
    return climbM;
  }

  /** During travel, a change that is too slow for a slope is weather. */
  private removeDrift(heightM: number): number {
    const { driftWindowStart: start, timestampMs } = this;
    if (timestampMs - start.timestampMs < DRIFT_WINDOW_MS) {
      return heightM;
    }
    const maximumDriftM = (MAXIMUM_DRIFT_RATE_MPS * DRIFT_WINDOW_MS) / MS_PER_SECOND;
    const isDrift = Math.abs(heightM - start.heightM) < maximumDriftM;
    this.driftWindowStart = { timestampMs, heightM: isDrift ? start.heightM : heightM };
    return this.driftWindowStart.heightM;
  }

  /** A change during the gap counts as a climb only if weather and ventilation cannot explain it. */
  private computeInitialHeightM(altitudeM: number): number {
    if (this.previousReading === null) {
      return 0;
    }
    const changeM = altitudeM - this.previousReading.pressureAltitudeM;
    const maximumDriftM = (MAXIMUM_UNOBSERVED_DRIFT_M_PER_HOUR * this.gapDurationMs) / MS_PER_HOUR;
    const isClimb = Math.abs(changeM) > maximumDriftM + MAXIMUM_UNOBSERVED_STEP_M;
    return this.previousReading.heightM + (isClimb ? changeM : 0);
  }
}
