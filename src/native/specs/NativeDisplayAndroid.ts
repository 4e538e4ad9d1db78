import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `DisplayMetrics.ydpi`. */
  getVerticalPxPerInch(): number;
}

export const nativeDisplay = TurboModuleRegistry.get<Spec>('ToolkitDisplay');
