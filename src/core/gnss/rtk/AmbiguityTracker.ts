import type { KalmanFilter } from '../../math/KalmanFilter';
import { computeCauchyWeight } from '../../math/statistics';
import { computeDotProduct } from '../../math/vector3';
import { fitEquations } from '../estimation/robustUpdate';
import {
  CLOCK_STATE,
  DISPLACEMENT_STATES,
  getStateVector,
  POSITION_STATES,
  removeClockTerm,
} from '../single-point/filterStates';
import { countSatellites, type PhaseDifference } from './singleDifferences';
import type { StateRegistry } from './StateRegistry';

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.

/** One ambiguity per satellite determines the position. A second band only covers cycle slips. */
const MAXIMUM_AMBIGUITY_COUNT = 16;
/** The atmosphere and multipath errors in an ambiguity drift by 1 standard deviation in 25 s. */
const AMBIGUITY_DRIFT_TIME_S = 25;

// A phase residual has half weight at 2 standard deviations, and is a cycle slip above 4.
const HALF_WEIGHT_RESIDUAL = 2;
const MAXIMUM_PHASE_RESIDUAL = 4;
/** The 4 unknowns (displacement and clock) plus 1 redundant satellite to detect a cycle slip. */
const MINIMUM_CONSISTENT_SATELLITE_COUNT = 5;

function isPhaseContinuous(current: PhaseDifference, previous: PhaseDifference): boolean {
  return (['rover', 'base'] as const).every((receiver) => {
    const { hasCycleSlip, hasHalfCycleAmbiguity } = current[receiver].observation;
    return (
      !hasCycleSlip &&
      hasHalfCycleAmbiguity === previous[receiver].observation.hasHalfCycleAmbiguity
    );
  });
}

function computePhaseDeviationM({ noise }: PhaseDifference): number {
  return Math.sqrt(noise.carrierPhaseM ** 2 + noise.rangeM ** 2);
}

/**
 * Keeps one filter state, in m, for each continuously tracked carrier phase:
 * phase = gradient · position + clock + ambiguity.
 */
export class AmbiguityTracker {
  private trackedPhases: PhaseDifference[] = [];

  constructor(
    private readonly filter: KalmanFilter,
    private readonly registry: StateRegistry,
  ) {}

  applyPhaseUpdate(phases: readonly PhaseDifference[], intervalS: number): void {
    const phasesById = new Map(phases.map((phase) => [phase.signalId, phase]));
    const continuousPhases = this.rejectCycleSlips(
      this.trackedPhases.flatMap((previous) => {
        const current = phasesById.get(previous.signalId);
        return current !== undefined && isPhaseContinuous(current, previous) ? current : [];
      }),
    );
    const continuousIds = new Set(continuousPhases.map(({ signalId }) => signalId));
    this.trackedPhases
      .filter(({ signalId }) => !continuousIds.has(signalId))
      .forEach(({ signalId }) => this.registry.removeState(signalId));
    continuousPhases.forEach((phase) => this.applyPhase(phase, intervalS));
    this.trackedPhases = continuousPhases;
    this.addAmbiguities(phases.filter(({ signalId }) => !continuousIds.has(signalId)));
  }

  private removePositionTerm({ carrierPhaseM, gradientEnu }: PhaseDifference): number {
    return (
      carrierPhaseM - computeDotProduct(gradientEnu, getStateVector(this.filter, POSITION_STATES))
    );
  }

  /**
   * Receivers do not flag every slip. The phases without one agree on a displacement and a clock
   * change. Also restarts the clock state for the phase updates.
   */
  private rejectCycleSlips(phases: readonly PhaseDifference[]): PhaseDifference[] {
    const { filter, registry } = this;
    if (phases.length === 0) {
      filter.resetState(CLOCK_STATE, 0, 0);
      return [];
    }
    const equations = phases.map((phase) => ({
      coefficients: [phase.gradientEnu.x, phase.gradientEnu.y, phase.gradientEnu.z, 1],
      innovation:
        this.removePositionTerm(phase) - filter.getState(registry.getIndex(phase.signalId)),
      standardDeviation: computePhaseDeviationM(phase),
    }));
    const { normalizedResiduals } = fitEquations(filter, {
      stateIndices: [...DISPLACEMENT_STATES, CLOCK_STATE],
      equations: removeClockTerm(filter, equations),
      computeWeight: (residual) => computeCauchyWeight(residual, HALF_WEIGHT_RESIDUAL),
    });
    const inliers = phases.filter(
      (_phase, index) => Math.abs(normalizedResiduals[index]) <= MAXIMUM_PHASE_RESIDUAL,
    );
    return inliers.length === phases.length ||
      countSatellites(inliers) >= MINIMUM_CONSISTENT_SATELLITE_COUNT
      ? inliers
      : [];
  }

  private applyPhase(phase: PhaseDifference, intervalS: number): void {
    const { filter } = this;
    const ambiguityState = this.registry.getIndex(phase.signalId);
    filter.addProcessNoise(
      ambiguityState,
      computePhaseDeviationM(phase) / Math.sqrt(AMBIGUITY_DRIFT_TIME_S),
      intervalS,
    );
    const jacobian = new Array<number>(filter.stateCount).fill(0);
    jacobian[POSITION_STATES[0]] = phase.gradientEnu.x;
    jacobian[POSITION_STATES[1]] = phase.gradientEnu.y;
    jacobian[POSITION_STATES[2]] = phase.gradientEnu.z;
    jacobian[CLOCK_STATE] = 1;
    jacobian[ambiguityState] = 1;
    const innovationM =
      this.removePositionTerm(phase) -
      filter.getState(CLOCK_STATE) -
      filter.getState(ambiguityState);
    filter.applyMeasurement(jacobian, innovationM, computePhaseDeviationM(phase) ** 2);
  }

  /** Adds states up to `MAXIMUM_AMBIGUITY_COUNT`: new satellites first, then by rising noise. */
  private addAmbiguities(untrackedPhases: PhaseDifference[]): void {
    const satelliteIds = new Set(
      this.trackedPhases.map(({ rover }) => rover.observation.satelliteId),
    );
    const firstBands: PhaseDifference[] = [];
    const otherBands: PhaseDifference[] = [];
    for (const phase of untrackedPhases.sort(
      (a, b) => a.noise.carrierPhaseM - b.noise.carrierPhaseM,
    )) {
      const { satelliteId } = phase.rover.observation;
      (satelliteIds.has(satelliteId) ? otherBands : firstBands).push(phase);
      satelliteIds.add(satelliteId);
    }
    [...firstBands, ...otherBands]
      .slice(0, MAXIMUM_AMBIGUITY_COUNT - this.trackedPhases.length)
      .forEach((phase) => this.addAmbiguity(phase));
  }

  /** The new state is the phase minus the position and clock terms, and inherits their errors. */
  private addAmbiguity(phase: PhaseDifference): void {
    const { filter, registry } = this;
    const { signalId, carrierPhaseM, gradientEnu } = phase;
    registry.addState(signalId, carrierPhaseM, computePhaseDeviationM(phase));
    const state = registry.getIndex(signalId);
    filter.addScaledState(state, POSITION_STATES[0], -gradientEnu.x);
    filter.addScaledState(state, POSITION_STATES[1], -gradientEnu.y);
    filter.addScaledState(state, POSITION_STATES[2], -gradientEnu.z);
    filter.addScaledState(state, CLOCK_STATE, -1);
    this.trackedPhases.push(phase);
  }
}
