import { array, boolean, number, object, type ObjectSchema, string } from 'yup';

import { type AltimeterReading, DEFAULT_FLOOR_HEIGHT_M } from '../dead-reckoning/Altimeter';
import { type CarryMode, GAIT_CARRY_MODES } from '../dead-reckoning/GaitStatistics';
import {
  DEFAULT_STEP_LENGTH_M,
  MAXIMUM_STEP_LENGTH_M,
  MINIMUM_STEP_LENGTH_M,
} from '../dead-reckoning/StepLengthLearner';
import type { LatLon } from '../geodesy/LatLon';

export const MINIMUM_FLOOR_HEIGHT_M = 2;
export const MAXIMUM_FLOOR_HEIGHT_M = 10;

export interface TrackSettings {
  /** Length of a typical step. */
  readonly stepLengthM: number;
  /** Whether fixes adjust `stepLengthM`. */
  readonly learnsStepLength: boolean;
  readonly floorHeightM: number;
}

export interface StepCalibration {
  readonly stepLengthM: number;
  /** The true course minus that of the steps. */
  readonly courseOffsetDeg: number;
}

/** Everything besides the points that describes a track and resumes its recording. It is JSON. */
export interface TrackState extends TrackSettings {
  /** Coordinates of the trail frame's (0, 0). Null until the first fix. */
  readonly origin: LatLon | null;
  /** Altitude above mean sea level of a `heightM` of 0, and its error. */
  readonly startAltitude: { readonly altitudeM: number; readonly accuracyM: number } | null;
  /** Bearing of magnetic north in the trail frame: add it to a magnetic heading. */
  readonly magneticNorthDeg: number;
  /** The distance travelled, excluding gaps. */
  readonly distanceM: number;
  readonly stepCount: number;
  /** Index of the last corrected point. The next correction is spread over the points after it. */
  readonly anchorIndex: number;
  /** Unlike `anchorIndex`, it is never set by an elevator. */
  readonly lastFixIndex?: number;
  /** The points, in ascending order, after which the heights can be wrong by a floor. */
  readonly ambiguousHeightIndices?: number[];
  /** The `stepErrorFraction` of the walk before the first fix. */
  readonly unanchoredStart?: { readonly errorFraction?: number };
  /** The means of the last `fixCount` comparisons of the steps with a fix's velocity. */
  readonly stepCalibrations?: Partial<
    Record<CarryMode, StepCalibration & { readonly fixCount: number }>
  >;
  /** The mean ± value of the recent steps, relative to their length. */
  readonly stepErrorFraction?: number;
  /** Of the last step. */
  readonly carryMode?: CarryMode;
  /** The last reading. Null without a barometer. */
  readonly altimeter: (AltimeterReading & { readonly unixTimeMs: number }) | null;
  /** Time of the last sensor input. Null before it, and for an imported track. */
  readonly unixTimeMs: number | null;
}

const stepCalibrationSchema = object({
  stepLengthM: number().required().min(MINIMUM_STEP_LENGTH_M).max(MAXIMUM_STEP_LENGTH_M),
  courseOffsetDeg: number().required().min(-180).max(180),
  fixCount: number().required().integer().min(1),
})
  .optional()
  .default(undefined);

export const trackStateSchema: ObjectSchema<TrackState> = object({
  stepLengthM: number().required().min(MINIMUM_STEP_LENGTH_M).max(MAXIMUM_STEP_LENGTH_M),
  learnsStepLength: boolean().required(),
  floorHeightM: number().required().min(MINIMUM_FLOOR_HEIGHT_M).max(MAXIMUM_FLOOR_HEIGHT_M),
  origin: object({
    lat: number().required().min(-90).max(90),
    lon: number().required().min(-180).max(180),
  })
    .nullable()
    .defined(),
  startAltitude: object({ altitudeM: number().required(), accuracyM: number().required().min(0) })
    .nullable()
    .defined(),
  magneticNorthDeg: number().required().min(-180).max(180),
  distanceM: number().required().min(0),
  stepCount: number().required().integer().min(0),
  anchorIndex: number().required().integer().min(0),
  lastFixIndex: number().integer().min(0).optional(),
  ambiguousHeightIndices: array(number().required().integer().min(0)).optional(),
  unanchoredStart: object({ errorFraction: number().min(0).optional() })
    .optional()
    .default(undefined),
  stepCalibrations: object({
    viewed: stepCalibrationSchema,
    trunk: stepCalibrationSchema,
    pocket: stepCalibrationSchema,
    swinging: stepCalibrationSchema,
  })
    .optional()
    .default(undefined),
  stepErrorFraction: number().min(0).optional(),
  carryMode: string().oneOf(GAIT_CARRY_MODES).optional(),
  altimeter: object({
    heightM: number().required(),
    pressureAltitudeM: number().required(),
    unixTimeMs: number().required(),
  })
    .nullable()
    .defined(),
  unixTimeMs: number().nullable().defined(),
});

/** `magneticNorthDeg` is the declination at the last known position. The first fix replaces it. */
export function createTrackState(
  values: Partial<TrackSettings & Pick<TrackState, 'magneticNorthDeg'>> = {},
): TrackState {
  return {
    stepLengthM: values.stepLengthM ?? DEFAULT_STEP_LENGTH_M,
    learnsStepLength: values.learnsStepLength ?? true,
    floorHeightM: values.floorHeightM ?? DEFAULT_FLOOR_HEIGHT_M,
    origin: null,
    startAltitude: null,
    magneticNorthDeg: values.magneticNorthDeg ?? 0,
    distanceM: 0,
    stepCount: 0,
    anchorIndex: 0,
    altimeter: null,
    unixTimeMs: null,
  };
}

/** The one instance that the parts of a `TrackEstimator` share. */
export type MutableTrackState = { -readonly [Key in keyof TrackState]: TrackState[Key] };
