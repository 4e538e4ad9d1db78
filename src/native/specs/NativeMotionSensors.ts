import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeSampleBatch = {
  /**
   * Five numbers per sample: sensor code, monotonic timestamp in ms, then x, y and z in the
   * platform's own units and signs. Each sensor's samples are in time order.
   */
  values: number[];
};

/** Sensor codes: 0 accelerometer, 1 gyroscope, 2 magnetometer, 3 uncalibrated magnetometer. */
export interface Spec extends TurboModule {
  hasSensor(sensorCode: number): boolean;
  /** Starts every available sensor, replacing an earlier request. */
  startUpdates(samplingIntervalMs: number, batchIntervalMs: number): void;
  stopUpdates(): void;
  readonly onSampleBatch: CodegenTypes.EventEmitter<NativeSampleBatch>;
}

export const nativeMotionSensors = TurboModuleRegistry.getEnforcing<Spec>('ToolkitMotionSensors');
