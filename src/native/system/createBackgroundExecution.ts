import type { BackgroundExecution } from '../../services/system/lifecycle';
import type { Spec } from '../specs/NativeBackgroundExecution';

export function createBackgroundExecution(nativeModule: Spec): BackgroundExecution {
  return {
    startExecution: ({ title, text, actionLabel = '', purposes }) =>
      nativeModule.startExecution(
        title,
        text,
        actionLabel,
        purposes.includes('step_counting'),
        purposes.includes('device_connection'),
      ),
    stopExecution: () => nativeModule.stopExecution(),
    subscribeToAction: (listener) => {
      const subscription = nativeModule.onAction(listener);
      return () => subscription.remove();
    },
  };
}
