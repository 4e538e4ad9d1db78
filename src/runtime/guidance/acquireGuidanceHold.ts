import type { Unsubscribe } from '../../services/Unsubscribe';
import type { BackgroundHold } from '../BackgroundHolds';
import type { Runtime } from '../Runtime';

/**
 * Keeps guidance running in the background, with a live notification that has a Stop button. The
 * first call on a device asks for the permission that shows it.
 */
export function acquireGuidanceHold(
  { background, permissions, store }: Runtime,
  hold: Required<Pick<BackgroundHold, 'createNotification' | 'stopGuidance'>>,
): Unsubscribe {
  if (!store.hasRequestedGuidancePermission.getValue()) {
    store.hasRequestedGuidancePermission.setValue(true);
    permissions.requestPermission('notifications').catch(console.error);
  }
  return background.acquireHold({ ...hold, purpose: 'step_counting' });
}
