import { convertEcefToEnu, convertEnuToEcef } from '../../geodesy/ecef';
import { KalmanFilter } from '../../math/KalmanFilter';
import { addVectors, subtractVectors, type Vector3 } from '../../math/vector3';
import { selectMedian } from '../estimation/quantiles';
import { createReceiverSite, type ReceiverSite } from '../orbit/satelliteGeometry';
import { applyDopplerUpdate } from '../single-point/dopplerUpdate';
import {
  CLOCK_STATE,
  DISPLACEMENT_STATES,
  getStateVector,
  POSITION_STATES,
  predictAxisMotion,
  VELOCITY_STATES,
} from '../single-point/filterStates';
import {
  OBSTRUCTED_VARIANCE_FACTOR,
  ObstructionDetector,
} from '../single-point/ObstructionDetector';
import { AmbiguityResolver } from './AmbiguityResolver';
import { AmbiguityTracker } from './AmbiguityTracker';
import type { PositionEstimate } from './PositionEstimate';
import {
  applyPseudorangeUpdate,
  type MedianResiduals,
  selectDirectSignals,
} from './pseudorangeUpdate';
import { hasCarrierPhase, type SingleDifference } from './singleDifferences';
import { StateRegistry } from './StateRegistry';

// The float filter has the motion and clock states of the single-point filter, followed by
// `DISPLACEMENT_SINCE_FIX_STATES` and the states of a `StateRegistry`.

/** The movement since the latest fixed solution, east, north and up, in m. */
const DISPLACEMENT_SINCE_FIX_STATES = [CLOCK_STATE + 1, CLOCK_STATE + 2, CLOCK_STATE + 3];
const PERMANENT_STATE_COUNT = CLOCK_STATE + 4;

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.

/** The initial standard deviation of the position (100 m) and of the velocity (100 m/s). */
const INITIAL_DEVIATION = 100;
/** The process noise of the east, north and up velocity, in m/s per √s. */
const ACCELERATION_NOISE_DENSITIES = [1.5, 1.5, 0.3];

function createFloatStates(): KalmanFilter {
  const filter = new KalmanFilter(PERMANENT_STATE_COUNT);
  for (const state of [...POSITION_STATES, ...VELOCITY_STATES]) {
    filter.resetState(state, 0, INITIAL_DEVIATION);
  }
  return filter;
}

/** The position has no process noise of its own, which keeps it correlated with the ambiguities. */
function predictFloatStates(filter: KalmanFilter, intervalS: number): void {
  ACCELERATION_NOISE_DENSITIES.forEach((noiseDensity, axis) => {
    predictAxisMotion(filter, axis, noiseDensity, intervalS);
    filter.addScaledState(DISPLACEMENT_SINCE_FIX_STATES[axis], DISPLACEMENT_STATES[axis], 1);
  });
}

/** A fixed rover needs pseudoranges only after it loses the fix, so they are processed less often. */
export const FIXED_PSEUDORANGE_INTERVAL_S = 4.5;

// Pseudoranges within the correlation time count as one measurement. That time grows from 4 s to
// 15 s, because tracking noise averages out in seconds and multipath remains.
const INITIAL_CORRELATION_TIME_S = 4;
const FINAL_CORRELATION_TIME_S = 15;

// Some pseudorange errors never average out. A covariance without them favours wrong integers.
const PERSISTENT_ERROR_M = 0.15;
/** Position error per metre of median pseudorange residual. */
const MULTIPATH_ERROR_FACTOR = 1.5;
/** Position error per metre of ionosphere error, which grows with the baseline. */
const IONOSPHERE_ERROR_FACTOR = 2;
const RESIDUAL_AVERAGING_TIME_S = 30;
/** Multipliers of the persistent position error along east, north and up. */
const AXIS_ERROR_FACTORS = [1, 1, 2];

const MAXIMUM_FIX_AGE_S = 60;
/** Doubles the standard deviation of the previous fix, because consecutive fixes share multipath. */
const FIX_DEVIATION_FACTOR = 2;

/**
 * The Kalman filter of the single differences, with real-valued ambiguities. Every `intervalS` is the
 * time since the previous epoch, and 0 in the first.
 */
export class FloatFilter {
  private readonly filter = createFloatStates();
  private readonly registry = new StateRegistry(this.filter);
  private readonly ambiguityTracker = new AmbiguityTracker(this.filter, this.registry);
  private readonly ambiguityResolver = new AmbiguityResolver();
  private readonly obstructionDetector = new ObstructionDetector();
  private elapsedS = 0;
  private pseudorangeElapsedS = 0;
  private ionosphereErrorM = 0;
  private readonly meanResidualsM: MedianResiduals = { allSignals: 0, strongSignals: 0 };
  private site: ReceiverSite;
  private latestFix: { readonly positionEcefM: Vector3; readonly elapsedS: number } | null = null;

  constructor(initialPositionEcefM: Vector3) {
    this.site = createReceiverSite(initialPositionEcefM);
  }

  /** Returns the predicted site, to which the next single differences and estimates refer. */
  predictSite(intervalS: number): ReceiverSite {
    predictFloatStates(this.filter, intervalS);
    const [x, y, z] = POSITION_STATES.map((state) => this.filter.consumeState(state));
    this.site = createReceiverSite(this.convertOffsetToEcef({ x, y, z }));
    return this.site;
  }

  applyDifferences(differences: readonly SingleDifference[], intervalS: number): void {
    const roverSignals = differences.map(({ rover }) => rover);
    const isObstructed = this.obstructionDetector.detectObstruction(roverSignals, intervalS);
    if (!isObstructed) {
      applyDopplerUpdate(this.filter, roverSignals);
    }
    this.ambiguityTracker.applyPhaseUpdate(differences.filter(hasCarrierPhase), intervalS);
    const wasFixed = this.latestFix?.elapsedS === this.elapsedS;
    this.elapsedS += intervalS;
    if (!wasFixed || this.elapsedS - this.pseudorangeElapsedS >= FIXED_PSEUDORANGE_INTERVAL_S) {
      this.applyPseudoranges(differences, isObstructed);
    }
  }

  private applyPseudoranges(differences: readonly SingleDifference[], isObstructed: boolean): void {
    const intervalS = this.elapsedS - this.pseudorangeElapsedS;
    this.pseudorangeElapsedS = this.elapsedS;
    const correlationTimeS = Math.min(
      INITIAL_CORRELATION_TIME_S + this.elapsedS,
      FINAL_CORRELATION_TIME_S,
    );
    const correlatedEpochCount = intervalS === 0 ? 1 : Math.max(1, correlationTimeS / intervalS);
    const residualsM = applyPseudorangeUpdate(this.filter, this.registry, differences, {
      intervalS,
      varianceFactor: correlatedEpochCount * (isObstructed ? OBSTRUCTED_VARIANCE_FACTOR : 1),
    });
    const fraction =
      intervalS === 0
        ? 1
        : intervalS / (Math.min(this.elapsedS, RESIDUAL_AVERAGING_TIME_S) + intervalS);
    this.ionosphereErrorM = selectMedian(differences.map(({ noise }) => noise.ionosphereM));
    for (const signals of ['allSignals', 'strongSignals'] as const) {
      this.meanResidualsM[signals] +=
        fraction * (residualsM[signals] - this.meanResidualsM[signals]);
    }
  }

  /** The residuals of `strongSignals` give the likely error, and those of `allSignals` a cautious one. */
  getFloatEstimate(signals: keyof MedianResiduals): PositionEstimate {
    const { offsetEnuM, covarianceM2 } = this.getEstimate(POSITION_STATES);
    const errorM = Math.hypot(
      PERSISTENT_ERROR_M,
      MULTIPATH_ERROR_FACTOR * this.meanResidualsM[signals],
      IONOSPHERE_ERROR_FACTOR * this.ionosphereErrorM,
    );
    return {
      offsetEnuM,
      covarianceM2: covarianceM2.map((row, axis) =>
        row.map((element, column) =>
          column === axis ? element + (errorM * AXIS_ERROR_FACTORS[axis]) ** 2 : element,
        ),
      ),
    };
  }

  getVelocityEnuMps(): Vector3 {
    return getStateVector(this.filter, VELOCITY_STATES);
  }

  /** Call after `applyDifferences`. Returns the position with confirmed integers, or null. */
  resolveFix(differences: readonly SingleDifference[]): PositionEstimate | null {
    const resolution = this.ambiguityResolver.resolveAmbiguities(
      selectDirectSignals(this.filter, this.registry, differences).filter(hasCarrierPhase),
      this.getFloatEstimate('strongSignals'),
      this.getPropagatedFix(),
    );
    if (resolution === null) {
      return null;
    }
    this.recordFix(resolution.position);
    return resolution.isConfirmed ? resolution.position : null;
  }

  /** The latest fixed position plus the movement since. Null without a recent fix. */
  private getPropagatedFix(): PositionEstimate | null {
    if (this.latestFix === null || this.elapsedS - this.latestFix.elapsedS > MAXIMUM_FIX_AGE_S) {
      return null;
    }
    const { positionEcefM, axes } = this.site;
    const fixOffsetEnuM = convertEcefToEnu(
      subtractVectors(this.latestFix.positionEcefM, positionEcefM),
      axes,
    );
    const { offsetEnuM, covarianceM2 } = this.getEstimate(DISPLACEMENT_SINCE_FIX_STATES);
    return { offsetEnuM: addVectors(fixOffsetEnuM, offsetEnuM), covarianceM2 };
  }

  /** Leaves the float estimate unchanged, so that a false fix cannot corrupt it. */
  private recordFix({ offsetEnuM, covarianceM2 }: PositionEstimate): void {
    this.latestFix = {
      positionEcefM: this.convertOffsetToEcef(offsetEnuM),
      elapsedS: this.elapsedS,
    };
    DISPLACEMENT_SINCE_FIX_STATES.forEach((state, axis) =>
      this.filter.resetState(state, 0, FIX_DEVIATION_FACTOR * Math.sqrt(covarianceM2[axis][axis])),
    );
  }

  convertOffsetToEcef(offsetEnuM: Vector3): Vector3 {
    return addVectors(this.site.positionEcefM, convertEnuToEcef(offsetEnuM, this.site.axes));
  }

  private getEstimate(states: readonly number[]): PositionEstimate {
    return {
      offsetEnuM: getStateVector(this.filter, states),
      covarianceM2: states.map((row) =>
        states.map((column) => this.filter.getCovariance(row, column)),
      ),
    };
  }
}
