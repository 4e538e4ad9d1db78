import { createEventEmitter } from '../../../src/core/state/EventStream';
import type {
  BackgroundExecution,
  BackgroundPurpose,
} from '../../../src/services/system/lifecycle';
import type { Unsubscribe } from '../../../src/services/Unsubscribe';
import type { Simulator } from '../../simulator/Simulator';

function isPermitted(simulator: Simulator, purposes: readonly BackgroundPurpose[]): boolean {
  const hasLocation = ['granted', 'approximate'].includes(simulator.getPermission('location'));
  const hasOtherServiceType =
    purposes.includes('device_connection') || simulator.getPermission('activity') === 'granted';
  return hasLocation || (hasOtherServiceType && !simulator.getState().usesIosPermissionRules);
}

export function createFakeBackgroundExecution(simulator: Simulator): BackgroundExecution {
  let releaseResource: Unsubscribe | null = null;
  const buttonPresses = createEventEmitter<void>();
  simulator.ongoingNotification = null;

  return {
    async startExecution(request) {
      const { purposes, title } = request;
      const canStart = simulator.getState().isForeground && isPermitted(simulator, purposes);
      if (releaseResource === null && !canStart) {
        throw new Error('Background execution needs a visible app and a granted permission');
      }
      releaseResource ??= simulator.resources.trackResource('backgroundExecution');
      if (title !== simulator.ongoingNotification?.title) {
        simulator.recordEvent('notification', title);
      }
      simulator.ongoingNotification = { ...request, pressButton: () => buttonPresses.emitEvent() };
    },

    stopExecution() {
      releaseResource?.();
      releaseResource = null;
      simulator.ongoingNotification = null;
    },

    subscribeToAction: buttonPresses.subscribe,
  };
}
