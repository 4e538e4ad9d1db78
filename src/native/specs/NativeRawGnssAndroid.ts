import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

// The fields have the names and units of android.location. See RawMeasurement.ts and RawGnss.ts.

export type NativeGnssClock = {
  timeNanos: string;
  fullBiasNanos: string | null;
  biasNanos: number | null;
  biasUncertaintyNanos: number | null;
  leapSecond: number | null;
  hardwareClockDiscontinuityCount: number;
};

export type NativeGnssMeasurement = {
  constellationType: number;
  svid: number;
  timeOffsetNanos: number;
  state: number;
  receivedSvTimeNanos: number;
  receivedSvTimeUncertaintyNanos: number;
  cn0DbHz: number;
  pseudorangeRateMetersPerSecond: number;
  pseudorangeRateUncertaintyMetersPerSecond: number;
  accumulatedDeltaRangeState: number;
  accumulatedDeltaRangeMeters: number;
  carrierFrequencyHz: number | null;
  codeType: string | null;
};

export type NativeGnssEpoch = {
  timestampMs: number;
  clock: NativeGnssClock;
  measurements: NativeGnssMeasurement[];
};

export type NativeNavigationMessage = { type: number; svid: number; data: number[] };

export type NativeSatellite = {
  constellationType: number;
  svid: number;
  azimuthDeg: number;
  elevationDeg: number;
  cn0DbHz: number;
};

export type NativeSatelliteStatus = { satellites: NativeSatellite[] };

/** The field is absent before Android 12. */
export type NativeGnssSupport = { hasMeasurements?: boolean };

export interface Spec extends TurboModule {
  getSupport(): NativeGnssSupport;
  startUpdates(): void;
  stopUpdates(): void;
  readonly onEpoch: CodegenTypes.EventEmitter<NativeGnssEpoch>;
  readonly onNavigationMessage: CodegenTypes.EventEmitter<NativeNavigationMessage>;
  readonly onSatelliteStatus: CodegenTypes.EventEmitter<NativeSatelliteStatus>;
  readonly onUnsupported: CodegenTypes.EventEmitter<void>;
}

/** Null on iOS. */
export const nativeRawGnss = TurboModuleRegistry.get<Spec>('ToolkitRawGnss');
