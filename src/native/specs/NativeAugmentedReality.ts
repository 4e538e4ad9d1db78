import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to the name of an `ArCoreApk.Availability` value, on iOS too. */
  checkAvailability(): Promise<string>;
  /** Has no effect on iOS. */
  requestInstall(): Promise<void>;
}

export const nativeAugmentedReality =
  TurboModuleRegistry.getEnforcing<Spec>('ToolkitAugmentedReality');
