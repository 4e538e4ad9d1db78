import { normalizeDegrees, toDegrees } from '../../../src/core/math/angles';
import {
  invertQuaternion,
  multiplyQuaternions,
  type Quaternion,
} from '../../../src/core/math/quaternion';
import {
  addVectors,
  computeNorm,
  scaleVector,
  type Vector3,
  ZERO_VECTOR,
} from '../../../src/core/math/vector3';
import { TICK_INTERVAL_S } from '../SimulatedClock';
import type { Attitude, MotionState } from '../state/motionState';
import { AngleSpring } from './AngleSpring';
import { convertAttitudeToQuaternion } from './convertAttitudeToQuaternion';
import { Elevator } from './Elevator';
import { FigureEight } from './FigureEight';
import { Gait } from './Gait';
import { NO_TRANSLATION, type Translation } from './Translation';
import { Vehicle } from './Vehicle';

/** The ground truth that fake sensors measure. */
export interface Kinematics extends Translation {
  /** From device axes to east, true north and up. */
  readonly deviceToEnu: Quaternion;
  /** Mean over the last tick, in device axes. */
  readonly angularVelocityRadPerS: Vector3;
  /** Horizontal speed. */
  readonly speedMps: number;
  /** Direction of travel, clockwise from true north; null when `speedMps` is 0. */
  readonly courseDeg: number | null;
}

function computeAngularVelocity(previous: Quaternion, current: Quaternion): Vector3 {
  const change = multiplyQuaternions(invertQuaternion(previous), current);
  const halfAngleSine = computeNorm(change);
  if (halfAngleSine === 0) {
    return ZERO_VECTOR;
  }
  // atan, unlike atan2, gives the same rotation vector for `change` and its negation.
  const angleRad = 2 * Math.atan(halfAngleSine / change.w);
  return scaleVector(change, angleRad / halfAngleSine / TICK_INTERVAL_S);
}

/** Superimposes the motions of the hand, the pedestrian, the car and the elevator. */
export class PhoneMotion {
  readonly elevator = new Elevator();
  readonly figureEight = new FigureEight();
  readonly gait = new Gait();
  private readonly vehicle = new Vehicle();
  private readonly heading: AngleSpring;
  private readonly pitch: AngleSpring;
  private readonly roll: AngleSpring;
  private kinematics: Kinematics;

  constructor(attitude: Attitude) {
    this.heading = new AngleSpring(attitude.trueHeadingDeg);
    this.pitch = new AngleSpring(attitude.pitchDeg);
    this.roll = new AngleSpring(attitude.rollDeg);
    this.kinematics = {
      ...NO_TRANSLATION,
      deviceToEnu: convertAttitudeToQuaternion(attitude),
      angularVelocityRadPerS: ZERO_VECTOR,
      speedMps: 0,
      courseDeg: null,
    };
  }

  getKinematics(): Kinematics {
    return this.kinematics;
  }

  /** True during a motion that ends by itself. Continuous walking and driving do not count. */
  isManeuvering(): boolean {
    const motions = [this.heading, this.pitch, this.roll, this.figureEight, this.elevator];
    return this.gait.hasQueuedSteps() || motions.some((motion) => motion.isMoving());
  }

  advanceTick(state: MotionState): Kinematics {
    const deviceToEnu = this.advanceRotation(state);
    const { velocityMps, accelerationMps2 } = this.advanceTranslation(state);
    const speedMps = Math.hypot(velocityMps.x, velocityMps.y);
    const courseDeg = normalizeDegrees(toDegrees(Math.atan2(velocityMps.x, velocityMps.y)));
    this.kinematics = {
      deviceToEnu,
      angularVelocityRadPerS: computeAngularVelocity(this.kinematics.deviceToEnu, deviceToEnu),
      velocityMps,
      accelerationMps2,
      speedMps,
      courseDeg: speedMps > 0 ? courseDeg : null,
    };
    return this.kinematics;
  }

  private advanceRotation(setPoint: Attitude): Quaternion {
    this.heading.advanceTick(setPoint.trueHeadingDeg);
    this.pitch.advanceTick(setPoint.pitchDeg);
    this.roll.advanceTick(setPoint.rollDeg);
    const restingRotation = convertAttitudeToQuaternion({
      trueHeadingDeg: this.heading.angleDeg,
      pitchDeg: this.pitch.angleDeg,
      rollDeg: this.roll.angleDeg,
    });
    return multiplyQuaternions(restingRotation, this.figureEight.advanceTick());
  }

  private advanceTranslation(state: MotionState): Translation {
    const courseDeg = this.heading.angleDeg + state.courseOffsetDeg;
    const vehicleSpeedMps = state.travelMode === 'driving' ? state.drivingSpeedMps : 0;
    const translations = [
      this.gait.advanceTick(state.travelMode === 'walking', courseDeg),
      this.vehicle.advanceTick(vehicleSpeedMps, courseDeg),
      this.elevator.advanceTick(),
    ];
    return translations.reduce((sum, translation) => ({
      velocityMps: addVectors(sum.velocityMps, translation.velocityMps),
      accelerationMps2: addVectors(sum.accelerationMps2, translation.accelerationMps2),
    }));
  }
}
