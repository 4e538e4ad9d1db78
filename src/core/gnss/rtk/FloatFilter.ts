import { convertEcefToEnu, convertEnuToEcef } from '../../geodesy/ecef';
import { addVectors, subtractVectors, type Vector3 } from '../../math/vector3';
import { createReceiverSite, type ReceiverSite } from '../orbit/satelliteGeometry';
import { applyDopplerUpdate } from '../single-point/dopplerUpdate';
import { getStateVector, POSITION_STATES, VELOCITY_STATES } from '../single-point/filterStates';
import { AmbiguityTracker } from './AmbiguityTracker';
import {
  createFloatStates,
  DISPLACEMENT_SINCE_FIX_STATES,
  predictFloatStates,
} from './floatStates';
import type { PositionEstimate } from './PositionEstimate';
import { applyPseudorangeUpdate } from './pseudorangeUpdate';
import { hasCarrierPhase, type SingleDifference } from './singleDifferences';
import { StateRegistry } from './StateRegistry';

const FIX_DEVIATION_FACTOR = 2;

export class FloatFilter {
  private readonly filter = createFloatStates();
  private readonly registry = new StateRegistry(this.filter);
  private readonly ambiguityTracker = new AmbiguityTracker(this.filter, this.registry);
  private site: ReceiverSite;
  private latestFixEcefM: Vector3 | null = null;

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

  applyDifferences(differences: readonly SingleDifference[], intervalS: number): number {
    applyDopplerUpdate(
      this.filter,
      differences.map(({ rover }) => rover),
    );
    this.ambiguityTracker.applyPhaseUpdate(differences.filter(hasCarrierPhase), intervalS);
    return applyPseudorangeUpdate(this.filter, this.registry, differences, intervalS);
  }

  getFloatEstimate(): PositionEstimate {
    return this.getEstimate(POSITION_STATES);
  }

  getVelocityEnuMps(): Vector3 {
    return getStateVector(this.filter, VELOCITY_STATES);
  }

  /** The latest fixed position plus the movement since. Null before the first `recordFix`. */
  getPropagatedFix(): PositionEstimate | null {
    if (this.latestFixEcefM === null) {
      return null;
    }
    const { positionEcefM, axes } = this.site;
    const fixOffsetEnuM = convertEcefToEnu(
      subtractVectors(this.latestFixEcefM, positionEcefM),
      axes,
    );
    const { offsetEnuM, covarianceM2 } = this.getEstimate(DISPLACEMENT_SINCE_FIX_STATES);
    return { offsetEnuM: addVectors(fixOffsetEnuM, offsetEnuM), covarianceM2 };
  }

  /** Leaves the float estimate unchanged, so that a false fix cannot corrupt it. */
  recordFix({ offsetEnuM, covarianceM2 }: PositionEstimate): void {
    this.latestFixEcefM = this.convertOffsetToEcef(offsetEnuM);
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
