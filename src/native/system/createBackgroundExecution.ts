import type { Linking } from 'react-native';

import type { BackgroundExecution } from '../../services/system/lifecycle';
import type { Spec } from '../specs/NativeBackgroundExecution';
import { subscribeToEvent } from '../subscribeToEvent';

/**
 * The location modes of Battery Saver that, with the screen off, disable GNSS (1), disable every
 * provider (2) or throttle the requests (4). Mode 3, foreground only, serves a foreground service.
 */
const RESTRICTIVE_LOCATION_MODES = [1, 2, 4];

export function createBackgroundExecution(
  nativeModule: Spec,
  linking: Pick<typeof Linking, 'openSettings' | 'sendIntent'>,
): BackgroundExecution {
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
    subscribeToAction: (listener) => subscribeToEvent(nativeModule.onAction, listener),
    subscribeToInterruption: (listener) => subscribeToEvent(nativeModule.onInterruption, listener),
    getRestriction: () => {
      if (nativeModule.isBackgroundRestricted()) {
        return 'background_restricted';
      }
      const locationMode = nativeModule.getLocationPowerSaveMode();
      return RESTRICTIVE_LOCATION_MODES.includes(locationMode) ? 'battery_saver' : null;
    },
    subscribeToBatterySaver: (listener) =>
      subscribeToEvent(nativeModule.onPowerSaveChange, listener),
    openSettings: (restriction) =>
      restriction === 'battery_saver'
        ? linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS')
        : linking.openSettings(),
  };
}
