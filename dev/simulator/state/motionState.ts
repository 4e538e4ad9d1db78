import type { Vector3 } from '../../../src/core/math/vector3';

/** Euler angles, applied in the order heading, pitch, roll. */
export interface Attitude {
  /** Clockwise from true north: the top edge of a flat phone, the camera of an upright one. */
  readonly trueHeadingDeg: number;
  /** 0 is flat with the screen up, 90 is upright, and at 180 the camera faces the zenith. */
  readonly pitchDeg: number;
  /** Positive lowers the right edge. */
  readonly rollDeg: number;
}

export type TravelMode = 'still' | 'walking' | 'driving';

export const CARRY_MODES = [
  'in_view',
  'front_pocket',
  'back_pocket',
  'bag',
  'at_ear',
  'swinging',
] as const;
export type CarryMode = (typeof CARRY_MODES)[number];

/** The attitude is a set point: the phone rotates to it smoothly, within about 2 s. */
export interface MotionState extends Attitude {
  readonly travelMode: TravelMode;
  /** Except `in_view`, a mode has its own attitude, and `trueHeadingDeg` is where the user faces. */
  readonly carryMode: CarryMode;
  /** While `travelMode` is `still`, the phone lies on a table and does not sway. */
  readonly isPutDown: boolean;
  /** Selects one of the two recordings of each carry mode. */
  readonly gaitProfileIndex: 0 | 1;
  /** Scales the acceleration of a step, which is also proportional to the walking speed. */
  readonly gaitIntensity: number;
  readonly stepLengthM: number;
  readonly stepDurationMs: number;
  /** Rise over run along the direction of travel, for walking and driving: a ramp or a hill. */
  readonly groundSlope: number;
  readonly drivingSpeedMps: number;
  /** Direction of travel minus the phone's heading. */
  readonly courseOffsetDeg: number;
  readonly hasGyroscope: boolean;
  readonly hasMagnetometer: boolean;
  /** Adds a fluctuating field of about 40 µT, as steel or a motor nearby does. */
  readonly hasMagneticDisturbance: boolean;
  /** Offset of the uncalibrated magnetometer, in device axes. */
  readonly hardIronOffsetUt: Vector3;
  /** Offset that the operating system's calibration leaves, in device axes. */
  readonly systemCalibrationErrorUt: Vector3;
}

export const DEFAULT_MOTION_STATE: MotionState = {
  trueHeadingDeg: 312,
  pitchDeg: 0,
  rollDeg: 0,
  travelMode: 'still',
  carryMode: 'in_view',
  isPutDown: false,
  gaitProfileIndex: 0,
  gaitIntensity: 1,
  stepLengthM: 0.75,
  stepDurationMs: 560,
  groundSlope: 0,
  drivingSpeedMps: 14,
  courseOffsetDeg: 0,
  hasGyroscope: true,
  hasMagnetometer: true,
  hasMagneticDisturbance: false,
  hardIronOffsetUt: { x: 62, y: -118, z: 340 },
  systemCalibrationErrorUt: { x: 0, y: 0, z: 0 },
};
