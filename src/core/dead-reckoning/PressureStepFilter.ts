import { computeMedian, computeSum } from '../math/statistics';

// The thresholds are design choices for about one sample a second.
/** A pressure step changes the altitude by at least 0.7 m between two samples. */
const MINIMUM_STEP_M = 0.7;
/** With a noisy barometer, a smaller multiple of the noise can be part of a ride. */
const MINIMUM_STEP_NOISE_RATIO = 10;
/** The median filter removes no noise during a climb, so a step has to be larger there. */
const CLIMB_STEP_FACTOR = 1.3;
const INITIAL_NOISE_M = 0.05;
const NOISE_GAIN = 0.03;
const MAXIMUM_REST_CHANGE_M = 0.1;
/** The number of samples before and after a suspected step that show whether it is part of a ride. */
const CONTEXT_SAMPLE_COUNT = 3;
/**
 * The largest change of the context, relative to a step of one and of two samples. The shortest
 * elevator ride has 1.5 and 0.4.
 */
const MAXIMUM_CONTEXT_FRACTIONS = [0.45, 0.08];
/** Steps are not sought in an elevator, which climbs more than 0.5 m a sample. */
const MAXIMUM_WALKED_CHANGE_M = 0.5;
/** A walk up a ramp gains about 0.5 m in `CONTEXT_SAMPLE_COUNT` samples. */
const MINIMUM_TREND_M = 0.25;

/** Removes the steps that a fan or a door causes. No elevator starts and stops as abruptly. */
export class PressureStepFilter {
  private previousChangesM: number[] = [];
  /** An abrupt change and those after it, until they show whether the motion continues. */
  private deferredChangesM: number[] = [];
  /** The mean magnitude of the changes at rest. */
  private noiseM = INITIAL_NOISE_M;

  /** `changeM` is the altitude change of one sample. Returns the change that is due to motion. */
  filterChange(changeM: number): number {
    const meanChangeM =
      computeSum(this.previousChangesM.slice(-CONTEXT_SAMPLE_COUNT)) / CONTEXT_SAMPLE_COUNT;
    if (Math.abs(meanChangeM) < MAXIMUM_REST_CHANGE_M) {
      this.noiseM +=
        NOISE_GAIN * (Math.min(Math.abs(changeM), MAXIMUM_WALKED_CHANGE_M) - this.noiseM);
    }
    const isAbrupt =
      Math.abs(meanChangeM) <= MAXIMUM_WALKED_CHANGE_M &&
      Math.abs(changeM - meanChangeM) >= this.getMinimumStepM();
    if (this.deferredChangesM.length === 0 && !isAbrupt) {
      return this.acceptChanges([changeM]);
    }
    this.deferredChangesM.push(changeM);
    return this.deferredChangesM.length > CONTEXT_SAMPLE_COUNT
      ? this.acceptChanges(this.removeStep(this.deferredChangesM.splice(0)))
      : 0;
  }

  private getMinimumStepM(): number {
    return Math.max(MINIMUM_STEP_M, MINIMUM_STEP_NOISE_RATIO * this.noiseM);
  }

  /** Returns the change per sample of a climb that was under way well before `laterChangesM`, or 0. */
  private estimateTrendM(laterChangesM: readonly number[]): number {
    const { previousChangesM } = this;
    const sumsM = [
      previousChangesM.slice(0, -CONTEXT_SAMPLE_COUNT),
      previousChangesM.slice(-CONTEXT_SAMPLE_COUNT),
      laterChangesM,
    ].map(computeSum);
    const isClimb = Math.min(...sumsM) >= MINIMUM_TREND_M || Math.max(...sumsM) <= -MINIMUM_TREND_M;
    return isClimb ? computeMedian(sumsM) / CONTEXT_SAMPLE_COUNT : 0;
  }

  private removeStep(changesM: readonly number[]): number[] {
    const trendM = this.estimateTrendM(changesM.slice(1));
    const computeExcessM = (values: readonly number[]): number =>
      Math.abs(computeSum(values) - values.length * trendM);
    // During a climb, two abrupt samples can be the next ride of an elevator.
    const fractions = MAXIMUM_CONTEXT_FRACTIONS.slice(0, trendM === 0 ? 2 : 1);
    const lastStepIndex = fractions.findIndex((fraction, index) => {
      const stepM = computeExcessM(changesM.slice(0, index + 1));
      const contextM = computeExcessM([
        ...this.previousChangesM.slice(-CONTEXT_SAMPLE_COUNT),
        ...changesM.slice(index + 1),
      ]);
      return (
        stepM >= this.getMinimumStepM() * (trendM === 0 ? 1 : CLIMB_STEP_FACTOR) &&
        contextM <= fraction * stepM
      );
    });
    return changesM.map((changeM, index) => (index <= lastStepIndex ? trendM : changeM));
  }

  private acceptChanges(changesM: readonly number[]): number {
    this.previousChangesM = [...this.previousChangesM, ...changesM].slice(
      -2 * CONTEXT_SAMPLE_COUNT,
    );
    return computeSum(changesM);
  }
}
