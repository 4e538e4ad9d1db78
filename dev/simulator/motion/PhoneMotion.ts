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
import type { SimulatorState } from '../SimulatorState';
import { AngleSpring } from './AngleSpring';
import { CarryPosition } from './CarryPosition';
import { convertAttitudeToQuaternion } from './convertAttitudeToQuaternion';
import { Elevator } from './Elevator';
import { Escalator } from './Escalator';
import { FigureEight } from './FigureEight';
import { Gait } from './Gait';
import { Sway } from './Sway';
import { NO_TRANSLATION, type Translation } from './Translation';
import { Vehicle } from './Vehicle';
import { Vibration } from './Vibration';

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

function createRestKinematics(deviceToEnu: Quaternion): Kinematics {
  return {
    deviceToEnu,
    angularVelocityRadPerS: ZERO_VECTOR,
    velocityMps: ZERO_VECTOR,
    accelerationMps2: ZERO_VECTOR,
    speedMps: 0,
    courseDeg: null,
  };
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

function addTranslations(a: Translation, b: Translation): Translation {
  return b === NO_TRANSLATION
    ? a
    : {
        velocityMps: addVectors(a.velocityMps, b.velocityMps),
        accelerationMps2: addVectors(a.accelerationMps2, b.accelerationMps2),
      };
}

/** Superimposes the motions of the hand, the pedestrian, the car, the elevator and the escalator. */
export class PhoneMotion {
  readonly elevator = new Elevator();
  readonly escalator = new Escalator();
  readonly figureEight = new FigureEight();
  readonly gait: Gait;
  private readonly vehicle = new Vehicle();
  private readonly carryPosition: CarryPosition;
  private readonly sway: Sway;
  private readonly vibration: Vibration;
  private readonly heading: AngleSpring;
  private readonly pitch: AngleSpring;
  private readonly roll: AngleSpring;
  private kinematics: Kinematics;

  constructor(state: SimulatorState, seed: number) {
    const isInView = state.carryMode === 'in_view';
    this.gait = new Gait(seed);
    this.carryPosition = new CarryPosition(state);
    this.sway = new Sway(seed);
    this.vibration = new Vibration(seed);
    this.heading = new AngleSpring(state.trueHeadingDeg);
    this.pitch = new AngleSpring(isInView ? state.pitchDeg : 0);
    this.roll = new AngleSpring(isInView ? state.rollDeg : 0);
    this.kinematics = createRestKinematics(this.advanceMeanRotation(state));
  }

  getKinematics(): Kinematics {
    return this.kinematics;
  }

  /** True during a motion that ends by itself. Continuous walking and driving do not count. */
  isManeuvering(): boolean {
    const motions = [
      this.heading,
      this.pitch,
      this.roll,
      this.carryPosition,
      this.figureEight,
      this.elevator,
      this.escalator,
    ];
    return this.gait.hasQueuedSteps() || motions.some((motion) => motion.isMoving());
  }

  advanceTick(state: SimulatorState): Kinematics {
    const isLyingStill =
      state.isPutDown && state.travelMode === 'still' && this.kinematics.speedMps === 0;
    this.kinematics = isLyingStill
      ? createRestKinematics(this.kinematics.deviceToEnu)
      : this.advanceMotions(state);
    return this.kinematics;
  }

  private advanceMotions(state: SimulatorState): Kinematics {
    const meanRotation = this.advanceMeanRotation(state);
    const forwardDeg = this.heading.angleDeg + state.courseOffsetDeg;
    const { velocityMps, accelerationMps2 } = this.advanceTranslation(state, forwardDeg);
    const swayRotation = this.sway.advanceTick(state, this.gait.getPhaseRad(), forwardDeg);
    const deviceToEnu = multiplyQuaternions(swayRotation, meanRotation);
    const speedMps = Math.sqrt(velocityMps.x * velocityMps.x + velocityMps.y * velocityMps.y);
    const courseDeg = normalizeDegrees(toDegrees(Math.atan2(velocityMps.x, velocityMps.y)));
    return {
      deviceToEnu,
      angularVelocityRadPerS: computeAngularVelocity(this.kinematics.deviceToEnu, deviceToEnu),
      velocityMps,
      accelerationMps2,
      speedMps,
      courseDeg: speedMps > 0 ? courseDeg : null,
    };
  }

  private advanceMeanRotation(state: SimulatorState): Quaternion {
    const isInView = state.carryMode === 'in_view';
    this.heading.advanceTick(state.trueHeadingDeg);
    this.pitch.advanceTick(isInView ? state.pitchDeg : 0);
    this.roll.advanceTick(isInView ? state.rollDeg : 0);
    const heldRotation = convertAttitudeToQuaternion({
      trueHeadingDeg: this.heading.angleDeg,
      pitchDeg: this.pitch.angleDeg,
      rollDeg: this.roll.angleDeg,
    });
    const restingRotation = multiplyQuaternions(
      heldRotation,
      this.carryPosition.advanceTick(state),
    );
    return multiplyQuaternions(restingRotation, this.figureEight.advanceTick());
  }

  private advanceTranslation(state: SimulatorState, forwardDeg: number): Translation {
    return [
      this.gait.advanceTick(state, forwardDeg),
      this.vehicle.advanceTick(state, forwardDeg),
      this.elevator.advanceTick(),
      this.escalator.advanceTick(forwardDeg),
      state.hasRealisticSensors ? this.advanceVibration() : NO_TRANSLATION,
    ].reduce(addTranslations);
  }

  private advanceVibration(): Translation {
    const isOnConveyor = this.elevator.isMoving() || this.escalator.isMoving();
    return {
      velocityMps: ZERO_VECTOR,
      accelerationMps2: this.vibration.advanceTick(this.vehicle.getSpeedMps(), isOnConveyor),
    };
  }
}
