import { combineSubscriptions } from '../../core/state/EventStream';
import { MS_PER_HOUR } from '../../core/units/time';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { BackgroundHold } from '../BackgroundHolds';
import type { Runtime } from '../Runtime';

/** For the notification that says why guidance has ended. The next guidance removes it. */
export const END_NOTIFICATION_TAG = 'guidance-end';
/** Design value: 3 h is longer than a break on a hike, and shorter than a night. */
const IDLE_TIMEOUT_MS = 3 * MS_PER_HOUR;

/** Calls `listener` on each tick once the phone has rested in the background for `IDLE_TIMEOUT_MS`. */
function subscribeToIdleTimeout(
  { isForeground, isMoving, services: { clock, ticker } }: Runtime,
  listener: () => void,
): Unsubscribe {
  let activityTimestampMs = clock.getMonotonicTimeMs();
  return combineSubscriptions(
    isMoving.retainSource(),
    ticker.subscribeToTicks(() => {
      const nowMs = clock.getMonotonicTimeMs();
      if (isForeground.getValue() || isMoving.getValue()) {
        activityTimestampMs = nowMs;
      } else if (nowMs - activityTimestampMs >= IDLE_TIMEOUT_MS) {
        listener();
      }
    }),
  );
}

/**
 * Keeps guidance running in the background, with a live notification. Its Stop button and the idle
 * timeout call `hold.stopGuidance`. The first call on a device asks for the notification permission.
 */
export function acquireGuidanceHold(
  runtime: Runtime,
  hold: Required<Pick<BackgroundHold, 'createNotification' | 'stopGuidance'>>,
): Unsubscribe {
  const { background, localization, permissions, services, store } = runtime;

  function stopIdleGuidance(): void {
    const { title } = hold.createNotification(localization.getValue());
    const text = localization.getValue().t('guidance.idleTimeout');
    hold.stopGuidance();
    services.notifications.showNotification({ tag: END_NOTIFICATION_TAG, title, text });
  }

  if (!store.hasRequestedGuidancePermission.getValue()) {
    store.hasRequestedGuidancePermission.setValue(true);
    permissions.requestPermission('notifications').catch(console.error);
  }
  services.notifications.removeNotification(END_NOTIFICATION_TAG);
  return combineSubscriptions(
    background.acquireHold({ ...hold, purpose: 'step_counting' }),
    subscribeToIdleTimeout(runtime, stopIdleGuidance),
  );
}
