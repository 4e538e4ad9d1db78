import { MovingStatistics } from '../math/MovingStatistics';
import { computeMedian } from '../math/statistics';
import { MS_PER_HOUR, MS_PER_SECOND } from '../units/time';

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
/** 4 m an hour equals 0.5 hPa an hour, which ordinary weather does not sustain. */
const MAXIMUM_UNOBSERVED_DRIFT_M_PER_HOUR = 4;

/** Returns the signed number of floors, never -0. */
export function computeFloorChange(heightChangeM: number, floorHeightM: number): number {
  return Math.sign(heightChangeM) * Math.round(Math.abs(heightChangeM) / floorHeightM) + 0;
}

/** The barometric formula of the International Standard Atmosphere's troposphere. */
function computePressureAltitudeM(pressureHpa: number): number {
  return 44330 * (1 - (pressureHpa / 1013.25) ** 0.1903);
}

/** Measures height changes with a barometer. A change too slow for a climb counts as weather. */
export class Altimeter {
  private readonly altitudeM = new MovingStatistics(SMOOTHING_TIME_CONSTANT_MS);
  private recentPressuresHpa: number[] = [];
  /** The pressure altitude at a height of 0. */
  private referenceAltitudeM = 0;
  private windowStart: { timestampMs: number; altitudeM: number } | null = null;

  /** Continues from `previousReading`, which was taken `gapDurationMs` before the first sample. */
  constructor(
    private readonly previousReading: AltimeterReading | null = null,
    private readonly gapDurationMs = 0,
  ) {}

  /** Returns null for an implausible pressure and for the first two samples. */
  addSample({ timestampMs, pressureHpa }: PressureSample): AltimeterReading | null {
    if (!(pressureHpa >= MINIMUM_PRESSURE_HPA && pressureHpa <= MAXIMUM_PRESSURE_HPA)) {
      return null;
    }
    this.recentPressuresHpa = [...this.recentPressuresHpa, pressureHpa].slice(-MEDIAN_SAMPLE_COUNT);
    if (this.recentPressuresHpa.length < MEDIAN_SAMPLE_COUNT) {
      return null;
    }
    const medianHpa = computeMedian(this.recentPressuresHpa);
    this.altitudeM.addValue(computePressureAltitudeM(medianHpa), timestampMs);
    const pressureAltitudeM = this.altitudeM.getMean();
    this.updateReference(pressureAltitudeM, timestampMs);
    return { heightM: pressureAltitudeM - this.referenceAltitudeM, pressureAltitudeM };
  }

  private updateReference(altitudeM: number, timestampMs: number): void {
    if (this.windowStart === null) {
      this.referenceAltitudeM = altitudeM - this.computeInitialHeightM(altitudeM);
      this.windowStart = { timestampMs, altitudeM };
    } else if (timestampMs - this.windowStart.timestampMs >= DRIFT_WINDOW_MS) {
      const changeM = altitudeM - this.windowStart.altitudeM;
      if (Math.abs(changeM) < (MAXIMUM_DRIFT_RATE_MPS * DRIFT_WINDOW_MS) / MS_PER_SECOND) {
        this.referenceAltitudeM += changeM;
      }
      this.windowStart = { timestampMs, altitudeM };
    }
  }

  /** A change during the gap counts as a climb only if the weather cannot explain it. */
  private computeInitialHeightM(altitudeM: number): number {
    if (this.previousReading === null) {
      return 0;
    }
    const changeM = altitudeM - this.previousReading.pressureAltitudeM;
    const maximumDriftM = (MAXIMUM_UNOBSERVED_DRIFT_M_PER_HOUR * this.gapDurationMs) / MS_PER_HOUR;
    return this.previousReading.heightM + (Math.abs(changeM) > maximumDriftM ? changeM : 0);
  }
}
