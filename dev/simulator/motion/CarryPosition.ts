import { IDENTITY_QUATERNION, type Quaternion } from '../../../src/core/math/quaternion';
import { interpolateRotations } from '../../../src/core/projection/viewRotation';
import { TICK_INTERVAL_S } from '../SimulatedClock';
import type { SimulatorState } from '../SimulatorState';
import type { Attitude } from '../state/motionState';
import { convertAttitudeToQuaternion } from './convertAttitudeToQuaternion';
import { getGaitProfile } from './GaitProfile';

const TRANSITION_DURATION_S = 1.5;

/** Null for a phone in view, whose attitude is that of the state. */
function getCarriedAttitude(state: SimulatorState): Attitude | null {
  return state.carryMode === 'in_view' ? null : getGaitProfile(state).attitude;
}

function convertToRotation(attitude: Attitude | null): Quaternion {
  return attitude === null ? IDENTITY_QUATERNION : convertAttitudeToQuaternion(attitude);
}

/** Turns the phone to the mean attitude of its carry mode, as when it is put in a pocket. */
export class CarryPosition {
  private attitude: Attitude | null;
  private rotation: Quaternion;
  private startRotation = IDENTITY_QUATERNION;
  private elapsedS = TRANSITION_DURATION_S;

  constructor(state: SimulatorState) {
    this.attitude = getCarriedAttitude(state);
    this.rotation = convertToRotation(this.attitude);
  }

  isMoving(): boolean {
    return this.elapsedS < TRANSITION_DURATION_S;
  }

  /** Returns the rotation of the phone relative to a flat one that points forward. */
  advanceTick(state: SimulatorState): Quaternion {
    const attitude = getCarriedAttitude(state);
    if (attitude !== this.attitude) {
      this.attitude = attitude;
      this.startRotation = this.rotation;
      this.elapsedS = 0;
    }
    if (this.isMoving()) {
      this.elapsedS = Math.min(TRANSITION_DURATION_S, this.elapsedS + TICK_INTERVAL_S);
      const fraction = (1 - Math.cos((Math.PI * this.elapsedS) / TRANSITION_DURATION_S)) / 2;
      this.rotation = interpolateRotations(
        this.startRotation,
        convertToRotation(attitude),
        fraction,
      );
    }
    return this.rotation;
  }
}
