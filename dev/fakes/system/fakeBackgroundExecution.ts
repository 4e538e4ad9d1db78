import { createEventEmitter } from '../../../src/core/state/EventStream';
import type {
  BackgroundExecution,
  BackgroundPurpose,
} from '../../../src/services/system/lifecycle';
import type { Unsubscribe } from '../../../src/services/Unsubscribe';
import { TICK_INTERVAL_MS } from '../../simulator/SimulatedClock';
import type { Simulator } from '../../simulator/Simulator';

/** Android stops the service of a restricted app after about one minute in the background. */
const RESTRICTED_TIMEOUT_MS = 60_000;

function isPermitted(simulator: Simulator, purposes: readonly BackgroundPurpose[]): boolean {
  const hasLocation = ['granted', 'approximate'].includes(simulator.getPermission('location'));
  const hasOtherServiceType =
    purposes.includes('device_connection') || simulator.getPermission('activity') === 'granted';
  return hasLocation || (hasOtherServiceType && !simulator.getState().usesIosPermissionRules);
}

export function createFakeBackgroundExecution(simulator: Simulator): BackgroundExecution {
  let releaseResource: Unsubscribe | null = null;
  const buttonPresses = createEventEmitter<void>();
  const interruptions = createEventEmitter<void>();
  simulator.ongoingNotification = null;

  function stopExecution(): void {
    releaseResource?.();
    releaseResource = null;
    simulator.ongoingNotification = null;
  }

  function enforceRestriction(): Unsubscribe {
    let restrictedMs = 0;
    return simulator.subscribeToTicks(() => {
      const { isBackgroundRestricted, isForeground } = simulator.getState();
      restrictedMs = isBackgroundRestricted && !isForeground ? restrictedMs + TICK_INTERVAL_MS : 0;
      if (restrictedMs >= RESTRICTED_TIMEOUT_MS) {
        stopExecution();
        interruptions.emitEvent();
      }
    });
  }

  return {
    async startExecution(request) {
      const { purposes, title } = request;
      const canStart = simulator.getState().isForeground && isPermitted(simulator, purposes);
      if (releaseResource === null && !canStart) {
        throw new Error('Background execution needs a visible app and a granted permission');
      }
      releaseResource ??= simulator.resources.trackResource(
        'backgroundExecution',
        enforceRestriction(),
      );
      if (title !== simulator.ongoingNotification?.title) {
        simulator.recordEvent('notification', title);
      }
      simulator.ongoingNotification = { ...request, pressButton: () => buttonPresses.emitEvent() };
    },

    stopExecution,
    subscribeToAction: buttonPresses.subscribe,
    subscribeToInterruption: interruptions.subscribe,

    getRestriction() {
      const { isBackgroundRestricted, isBatterySaverOn } = simulator.getState();
      if (isBackgroundRestricted) {
        return 'background_restricted';
      }
      return isBatterySaverOn ? 'battery_saver' : null;
    },

    subscribeToBatterySaver: (listener) =>
      simulator.subscribeToState(
        (state) => state.isBatterySaverOn,
        () => listener(),
      ),

    openSettings: async (restriction) => simulator.recordEvent('settingsOpened', restriction),
  };
}
