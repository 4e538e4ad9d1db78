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
  /** The user has pressed the button of the notification. @platform android */
  readonly onAction: CodegenTypes.EventEmitter<void>;
}

export const nativeBackgroundExecution = TurboModuleRegistry.getEnforcing<Spec>(
  'ToolkitBackgroundExecution',
);
