import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `UIScreen.nativeScale`: physical pixels per point. */
  getNativeScale(): number;
}

export const nativeDisplayPanel = TurboModuleRegistry.get<Spec>('ToolkitDisplayPanel');
