import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** Ticks continue in the background, but not while the processor sleeps or iOS suspends the app. */
export interface Spec extends TurboModule {
  /** Replaces an earlier request. The first tick follows after `intervalMs`. */
  startTicks(intervalMs: number): void;
  stopTicks(): void;
  readonly onTick: CodegenTypes.EventEmitter<void>;
}

export const nativeTicker = TurboModuleRegistry.getEnforcing<Spec>('ToolkitTicker');
