import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativePressureSample = {
  /** Time of the measurement on the monotonic clock. */
  timestampMs: number;
  /** In hPa on Android and in kPa on iOS. */
  pressure: number;
};

export interface Spec extends TurboModule {
  isAvailable(): boolean;
  /** Replaces an earlier request. iOS ignores `intervalMs` and emits about one sample a second. */
  startUpdates(intervalMs: number): void;
  stopUpdates(): void;
  readonly onSample: CodegenTypes.EventEmitter<NativePressureSample>;
}

export const nativeBarometer = TurboModuleRegistry.getEnforcing<Spec>('ToolkitBarometer');
