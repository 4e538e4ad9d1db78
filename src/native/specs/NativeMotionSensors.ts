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
  /**
   * Runs the available sensors of `sensorCodes` and stops the others. A sensor that is running
   * continues unchanged, and pending samples are emitted. A positive `flushThreshold`, in the
   * platform's unit, ends a batch at an acceleration that is farther than that from its first one.
   */
  startUpdates(
    sensorCodes: number[],
    samplingIntervalMs: number,
    batchIntervalMs: number,
    flushThreshold: number,
  ): void;
  stopUpdates(): void;
  readonly onSampleBatch: CodegenTypes.EventEmitter<NativeSampleBatch>;
}

export const nativeMotionSensors = TurboModuleRegistry.getEnforcing<Spec>('ToolkitMotionSensors');
