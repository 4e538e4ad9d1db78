import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { GroupEvent } from './group/GroupState';
import { LinkSession } from './LinkSession';

function notifyUser({ feedback, localization }: Runtime, { type, name }: GroupEvent): void {
  const message = localization.getValue().t(`link.events.${type}`, { name });
  if (type === 'joined') {
    // The new row or pin is the visible sign. A toast for each of 20 peers would cover the list.
    feedback.announceEvent(message);
    feedback.playHaptic('tick');
  } else {
    feedback.showToast({ message, tone: type === 'meeting-point' ? 'success' : 'warning' });
    feedback.playHaptic('pulse');
  }
}

function keepRunningInBackground({ background, permissions }: Runtime): Unsubscribe {
  // Sharing works without this permission, but Android then hides the notification about it.
  permissions.requestPermission('notifications').catch(console.error);
  return background.acquireHold({
    purpose: 'device_connection',
    createNotification: ({ t }) => ({ title: t('tools.link.title'), text: t('link.notification') }),
  });
}

/** A `LinkSession` that reports its events to the user and keeps sharing with the screen off. */
export function createLinkSession(runtime: Runtime): LinkSession {
  const { services, permissions, position } = runtime;
  const session = new LinkSession({ services, permissions, positionState: position.state });
  let releaseHold: Unsubscribe | null = null;
  session.events.subscribe((event) => notifyUser(runtime, event));
  session.group.subscribe((group) => {
    releaseHold?.();
    releaseHold = group && keepRunningInBackground(runtime);
  });
  return session;
}
