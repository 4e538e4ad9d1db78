import { IDENTITY_QUATERNION, type Quaternion } from '../../../src/core/math/quaternion';
import { TICK_INTERVAL_S } from '../SimulatedClock';
import { convertAttitudeToQuaternion } from './convertAttitudeToQuaternion';

const DURATION_S = 20;
const RAMP_DURATION_S = 1;
const LOOP_PERIOD_S = 2.5;

/** The calibration gesture. It ends in the attitude in which it started. */
export class FigureEight {
  private elapsedS = DURATION_S;

  startWave(): void {
    if (!this.isMoving()) {
      this.elapsedS = 0;
    }
  }

  isMoving(): boolean {
    return this.elapsedS < DURATION_S;
  }

  /** Returns the rotation of the phone relative to its resting attitude. */
  advanceTick(): Quaternion {
    if (!this.isMoving()) {
      return IDENTITY_QUATERNION;
    }
    this.elapsedS = Math.min(DURATION_S, this.elapsedS + TICK_INTERVAL_S);
    const rampS = Math.min(this.elapsedS, DURATION_S - this.elapsedS, RAMP_DURATION_S);
    const envelope = (1 - Math.cos((Math.PI * rampS) / RAMP_DURATION_S)) / 2;
    const phaseRad = (2 * Math.PI * this.elapsedS) / LOOP_PERIOD_S;
    // The three frequencies have no small common multiple, so each loop covers new directions.
    return convertAttitudeToQuaternion({
      trueHeadingDeg: envelope * 130 * Math.sin(0.43 * phaseRad),
      pitchDeg: envelope * 75 * Math.sin(1.37 * phaseRad),
      rollDeg: envelope * 180 * Math.sin(0.61 * phaseRad),
    });
  }
}
