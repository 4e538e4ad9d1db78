import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Android starts or updates the foreground service. iOS starts background location updates and
   * ignores the arguments. Rejects if the system refuses.
   */
  startExecution(
    title: string,
    text: string,
    countsSteps: boolean,
    connectsToDevices: boolean,
  ): Promise<void>;
  stopExecution(): void;
}

export const nativeBackgroundExecution = TurboModuleRegistry.getEnforcing<Spec>(
  'ToolkitBackgroundExecution',
);
