export interface TrackHardwareState {
  readonly hasBarometer: boolean;
  /** A rate of change of the air pressure. Realistic sensors add their own weather to it. */
  readonly pressureDriftHpaPerHour: number;
  /** Added to the air pressure, as by the fan of a car. */
  readonly pressureOffsetHpa: number;
  /** Standard deviation of the barometer's noise. 0.012 hPa equals 0.1 m of height. */
  readonly pressureNoiseHpa: number;
  /** As on iOS: the barometer needs `activity`, and only `location` permits background execution. */
  readonly usesIosPermissionRules: boolean;
}

export const DEFAULT_TRACK_STATE: TrackHardwareState = {
  hasBarometer: true,
  pressureDriftHpaPerHour: 0,
  pressureOffsetHpa: 0,
  pressureNoiseHpa: 0.012,
  usesIosPermissionRules: false,
};
