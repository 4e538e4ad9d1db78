import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Android starts or updates the foreground service. iOS starts background location updates and
   * ignores the arguments. An empty `actionLabel` omits the button. Rejects if the system refuses.
   */
  startExecution(
    title: string,
    text: string,
    actionLabel: string,
    countsSteps: boolean,
    connectsToDevices: boolean,
  ): Promise<void>;
  stopExecution(): void;
  /** `ActivityManager.isBackgroundRestricted`. False on iOS. */
  isBackgroundRestricted(): boolean;
  /** `PowerManager.getLocationPowerSaveMode`, which is 0 while Battery Saver is off. 0 on iOS. */
  getLocationPowerSaveMode(): number;
  /** Battery Saver has been switched on or off. @platform android */
  readonly onPowerSaveChange: CodegenTypes.EventEmitter<void>;
  /** The service has been destroyed without a call of `stopExecution`. @platform android */
  readonly onInterruption: CodegenTypes.EventEmitter<void>;
  /** The user has pressed the button of the notification. @platform android */
  readonly onAction: CodegenTypes.EventEmitter<void>;
}

export const nativeBackgroundExecution = TurboModuleRegistry.getEnforcing<Spec>(
  'ToolkitBackgroundExecution',
);
