import { computeMean, computeMedian, computeSum } from '../math/statistics';

// The thresholds are design choices for about one sample a second.
/** A pressure step changes the altitude by at least 0.6 m, and by 5.5 times the noise. */
const MINIMUM_STEP_M = 0.6;
const MINIMUM_STEP_NOISE_RATIO = 5.5;
/** Noise can hide a part of a step, so a change of 0.7 times the minimum is examined. */
const ABRUPT_CHANGE_FRACTION = 0.7;
/** A step over two samples resembles a ride of one floor, so it has to be 3 times as large. */
const TWO_SAMPLE_STEP_FACTOR = 3;
// The share of the surrounding change that a step has within one sample, and within two. The
// shortest elevator ride has 0.5 and 0.7.
const MINIMUM_ONE_SAMPLE_FRACTION = 0.82;
const MINIMUM_TWO_SAMPLE_FRACTION = 0.88;
/** The start of stairs or an escalator resembles a step of less than 1.3 m. */
const MAXIMUM_CLIMB_START_M = 1.3;
/** A change that is larger than 1.7 times the lasting one is an outlier. */
const MAXIMUM_STEP_FRACTION = 1.7;
/**
 * Stairs and escalators climb less than 0.4 m a sample. No step is sought in an elevator, where a
 * lost or repeated sample looks like one.
 */
const MAXIMUM_SLOW_CLIMB_M = 0.4;
/** In a ride, a change that differs from its neighbours by 1.5 m can be a step of one floor. */
const MINIMUM_IRREGULAR_CHANGE_M = 1.5;

// The samples on each side of an abrupt change that show whether it is part of a climb.
const EARLIER_SAMPLE_COUNT = 8;
const LATER_SAMPLE_COUNT = 4;
/** The last samples before an abrupt change can be the start of a ride. */
const RIDE_START_SAMPLE_COUNT = 2;

const INITIAL_NOISE_M = 0.18;
const NOISE_GAIN = 0.03;
/** The mean magnitude of the second difference of white noise, over its standard deviation. */
const SECOND_DIFFERENCE_NOISE_RATIO = 1.95;
/** A larger deviation is motion or an outlier. */
const MAXIMUM_NOISE_M = 0.7;

/** Returns the least-squares change per sample that all of `series` have in common. */
function fitTrendM(...series: (readonly number[])[]): number {
  const points = series.flatMap((altitudesM) =>
    altitudesM.map((altitudeM, index) => ({
      altitudeM,
      centredIndex: index - (altitudesM.length - 1) / 2,
    })),
  );
  return (
    computeSum(points.map(({ altitudeM, centredIndex }) => altitudeM * centredIndex)) /
    computeSum(points.map(({ centredIndex }) => centredIndex ** 2))
  );
}

/** Returns how much more than `trendM` a sample the consecutive `earlierM` and `laterM` differ. */
function computeOffsetM(
  earlierM: readonly number[],
  laterM: readonly number[],
  trendM: number,
): number {
  const centreDistance = (earlierM.length + laterM.length) / 2;
  return computeMean(laterM) - computeMean(earlierM) - trendM * centreDistance;
}

function isStepFraction(fraction: number, minimumFraction: number): boolean {
  return fraction >= minimumFraction && fraction <= MAXIMUM_STEP_FRACTION;
}

interface PressureStep {
  readonly sizeM: number;
  /** Otherwise only its size shows that it is no motion. */
  readonly isAbrupt: boolean;
}

/** Finds a step on a level, on stairs, on a ramp or on an escalator. */
function findSlowMotionStep(
  earlierM: readonly number[],
  laterM: readonly number[],
  minimumStepM: number,
  canBeInElevator: boolean,
): PressureStep | null {
  const trendM = fitTrendM(earlierM, laterM);
  const sizeM = computeOffsetM(earlierM, laterM, trendM);
  const earlierTrendM = fitTrendM(earlierM.slice(0, -RIDE_START_SAMPLE_COUNT));
  const isAbrupt = [0, earlierTrendM].some((rateM) => {
    const jumpM = computeOffsetM(earlierM.slice(-1), laterM.slice(0, 1), rateM);
    const lastingChangeM = computeOffsetM(earlierM.slice(-LATER_SAMPLE_COUNT), laterM, rateM);
    return isStepFraction(jumpM / lastingChangeM, MINIMUM_ONE_SAMPLE_FRACTION);
  });
  // The median keeps a single outlier from counting.
  const lastingSizeM = sizeM + computeMedian(laterM) - computeMean(laterM);
  const isStep =
    (isAbrupt && Math.abs(sizeM) >= minimumStepM) ||
    (!canBeInElevator &&
      Math.min(Math.abs(sizeM), Math.abs(lastingSizeM)) >= MAXIMUM_CLIMB_START_M);
  return isStep && Math.abs(trendM) <= MAXIMUM_SLOW_CLIMB_M ? { sizeM, isAbrupt } : null;
}

/** Finds the first half of a step that the sensor's own filter has spread over two samples. */
function findTwoSampleStep(
  earlierM: readonly number[],
  laterM: readonly number[],
  minimumStepM: number,
): PressureStep | null {
  const stepM = computeOffsetM(earlierM, laterM.slice(2), 0);
  const fraction = computeOffsetM(earlierM.slice(-1), laterM.slice(1, 2), 0) / stepM;
  return isStepFraction(fraction, MINIMUM_TWO_SAMPLE_FRACTION) &&
    Math.abs(stepM) >= TWO_SAMPLE_STEP_FACTOR * minimumStepM
    ? { sizeM: laterM[0] - earlierM[earlierM.length - 1], isAbrupt: true }
    : null;
}

/** Removes the steps that a fan or a door causes. No elevator starts and stops as abruptly. */
export class PressureStepFilter {
  /** The last `EARLIER_SAMPLE_COUNT` results, oldest first. */
  private filteredAltitudesM: number[];
  /** The samples since an abrupt change, until they show whether it was motion. */
  private readonly pendingAltitudesM: number[] = [];
  private stepSumM = 0;
  /** The standard deviation of one sample. */
  private noiseM = INITIAL_NOISE_M;
  private canBeInElevator = true;
  private isAmbiguous = false;

  constructor(initialAltitudeM: number) {
    this.filteredAltitudesM = Array.from({ length: EARLIER_SAMPLE_COUNT }, () => initialAltitudeM);
  }

  /** Returns the altitude without steps. After an abrupt change, it is up to three samples old. */
  filterAltitude(altitudeM: number, canBeInElevator: boolean): number {
    const { pendingAltitudesM } = this;
    this.canBeInElevator = canBeInElevator;
    this.isAmbiguous = false;
    pendingAltitudesM.push(altitudeM);
    while (pendingAltitudesM.length > 0) {
      const laterM = pendingAltitudesM.map((pendingM) => pendingM - this.stepSumM);
      const isAbrupt = this.isAbruptChange(laterM[0]);
      if (isAbrupt && laterM.length < LATER_SAMPLE_COUNT) {
        break;
      }
      const step = isAbrupt ? this.findStep(laterM) : null;
      this.stepSumM += step?.sizeM ?? 0;
      this.appendAltitude(laterM[0] - (step?.sizeM ?? 0));
      const isStepDoubtful = step !== null && (canBeInElevator || !step.isAbrupt);
      this.isAmbiguous ||= isStepDoubtful || this.isRideIrregular();
      pendingAltitudesM.shift();
    }
    return this.getLastAltitudeM();
  }

  /** Whether the last result may omit a ride or include a step, and so be wrong by a floor. */
  isResultAmbiguous(): boolean {
    return this.isAmbiguous;
  }

  private getLastAltitudeM(): number {
    return this.filteredAltitudesM[EARLIER_SAMPLE_COUNT - 1];
  }

  private getMinimumStepM(): number {
    return Math.max(MINIMUM_STEP_M, MINIMUM_STEP_NOISE_RATIO * this.noiseM);
  }

  private isRideIrregular(): boolean {
    const [firstM, secondM, thirdM, fourthM] = this.filteredAltitudesM.slice(-4);
    const expectedChangeM = (secondM - firstM + fourthM - thirdM) / 2;
    const isRepeatedSample = thirdM === secondM;
    return (
      !isRepeatedSample &&
      (this.canBeInElevator ||
        Math.abs(fitTrendM(this.filteredAltitudesM)) > MAXIMUM_SLOW_CLIMB_M) &&
      Math.abs(thirdM - secondM - expectedChangeM) >= MINIMUM_IRREGULAR_CHANGE_M
    );
  }

  /** False once an elevator is clearly under way, so that its ride is not delayed. */
  private isAbruptChange(altitudeM: number): boolean {
    const trendM = fitTrendM(this.filteredAltitudesM.slice(-1 - RIDE_START_SAMPLE_COUNT));
    const changeM = Math.abs(altitudeM - this.getLastAltitudeM());
    return (
      Math.abs(trendM) <= 2 * MAXIMUM_SLOW_CLIMB_M &&
      changeM >= ABRUPT_CHANGE_FRACTION * this.getMinimumStepM()
    );
  }

  /** Returns the step just before the first of `laterM`. */
  private findStep(laterM: readonly number[]): PressureStep | null {
    const earlierM = this.filteredAltitudesM;
    const minimumStepM = this.getMinimumStepM();
    const step = findSlowMotionStep(earlierM, laterM, minimumStepM, this.canBeInElevator);
    return step?.isAbrupt ? step : (findTwoSampleStep(earlierM, laterM, minimumStepM) ?? step);
  }

  private appendAltitude(altitudeM: number): void {
    const [firstM, secondM] = this.filteredAltitudesM.slice(-2);
    const deviationM = Math.abs(altitudeM - 2 * secondM + firstM) / SECOND_DIFFERENCE_NOISE_RATIO;
    this.noiseM += NOISE_GAIN * (Math.min(deviationM, MAXIMUM_NOISE_M) - this.noiseM);
    this.filteredAltitudesM = [...this.filteredAltitudesM.slice(1), altitudeM];
  }
}
