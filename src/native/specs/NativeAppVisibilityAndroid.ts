import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeVisibilityChange = { isVisible: boolean };

/** Visible means between the activity's `onStart` and `onStop`. */
export interface Spec extends TurboModule {
  isVisible(): boolean;
  readonly onVisibilityChange: CodegenTypes.EventEmitter<NativeVisibilityChange>;
}

/** Null on iOS. */
export const nativeAppVisibility = TurboModuleRegistry.get<Spec>('ToolkitAppVisibility');
