import { combineSubscriptions } from '../../../core/state/EventStream';
import type { Runtime } from '../../../runtime/Runtime';
import { subscribeWhile } from '../../../runtime/subscribeWhile';
import type { Unsubscribe } from '../../../services/Unsubscribe';

/** Acquires a background hold, and keeps the display on while the system refuses that. */
export function preventSuspension(
  { background, services }: Runtime,
  state: 'recording' | 'returning',
): Unsubscribe {
  return combineSubscriptions(
    background.acquireHold({
      purpose: 'step_counting',
      createNotification: ({ t }) => ({
        title: t(`track.notification.${state}.title`),
        text: t(`track.notification.${state}.text`),
      }),
    }),
    subscribeWhile(
      background.status,
      (status) => status === 'refused',
      () => services.screenWakeLock.acquireLock(),
    ),
  );
}
