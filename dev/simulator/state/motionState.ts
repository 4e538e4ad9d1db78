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

/** The attitude is a set point: the phone rotates to it smoothly, within about 2 s. */
export interface MotionState extends Attitude {
  readonly travelMode: TravelMode;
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
  drivingSpeedMps: 14,
  courseOffsetDeg: 0,
  hasGyroscope: true,
  hasMagnetometer: true,
  hasMagneticDisturbance: false,
  hardIronOffsetUt: { x: 62, y: -118, z: 340 },
  systemCalibrationErrorUt: { x: 0, y: 0, z: 0 },
};
