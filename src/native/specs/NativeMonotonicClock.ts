import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Time since boot, sleep included. Every native `timestampMs` is on this clock. */
  getTimeMs(): number;
}

export const nativeMonotonicClock = TurboModuleRegistry.getEnforcing<Spec>('ToolkitMonotonicClock');
