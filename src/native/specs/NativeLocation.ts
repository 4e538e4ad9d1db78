import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/**
 * Android omits a value that the fix lacks. iOS reports it as negative, and marks a missing height
 * by a `verticalAccuracyM` that is not positive.
 */
export type NativeFix = {
  /** `gps`, `network` or `fused` on Android. Absent on iOS. */
  provider?: string;
  /** Time of the measurement on the monotonic clock, also for a cached fix. */
  timestampMs: number;
  latitudeDeg: number;
  longitudeDeg: number;
  accuracyM?: number;
  ellipsoidHeightM?: number;
  verticalAccuracyM?: number;
  speedMps?: number;
  courseDeg?: number;
  courseAccuracyDeg?: number;
};

export type NativeEnabledChange = { isEnabled: boolean };

export interface Spec extends TurboModule {
  isEnabled(): Promise<boolean>;
  /** Starts `onEnabledChange` events, which can repeat a value. Further calls have no effect. */
  startEnabledUpdates(): void;
  /**
   * Emits the cached fixes and then new ones, replacing an earlier request. Android runs only the
   * `gps` provider. iOS also emits a fix before `intervalMs` ends if it more than halves the error.
   */
  startUpdates(intervalMs: number): void;
  /** Adds Android's `network` and `fused` providers to the current request, or removes them. */
  setFallbackEnabled(isEnabled: boolean): void;
  stopUpdates(): void;
  readonly onFix: CodegenTypes.EventEmitter<NativeFix>;
  readonly onEnabledChange: CodegenTypes.EventEmitter<NativeEnabledChange>;
}

export const nativeLocation = TurboModuleRegistry.getEnforcing<Spec>('ToolkitLocation');
