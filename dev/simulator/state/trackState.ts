export interface TrackHardwareState {
  readonly hasBarometer: boolean;
  /** The weather's rate of change of the air pressure. */
  readonly pressureDriftHpaPerHour: number;
  /** As on iOS: the barometer needs `activity`, and only `location` permits background execution. */
  readonly usesIosPermissionRules: boolean;
}

export const DEFAULT_TRACK_STATE: TrackHardwareState = {
  hasBarometer: true,
  pressureDriftHpaPerHour: 0,
  usesIosPermissionRules: false,
};
