import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import { LinkAlerts } from './LinkAlerts';
import { LinkSession } from './LinkSession';

function keepRunningInBackground({ background, permissions }: Runtime): Unsubscribe {
  // Sharing works without this permission, but no signal then reaches a locked phone.
  permissions.requestPermission('notifications').catch(console.error);
  return background.acquireHold({
    purpose: 'device_connection',
    createNotification: ({ t }) => ({ title: t('tools.link.title'), text: t('link.notification') }),
  });
}

/** The store supplies the language of the notice, and without it no screen could end the session. */
function resumeWhenStoreIsReady({ store }: Runtime, session: LinkSession): void {
  const unsubscribe = store.status.subscribe(({ state }) => {
    if (state !== 'ready') {
      return;
    }
    unsubscribe();
    if (store.hasCompletedOnboarding.getValue()) {
      session.resumeSession().catch(console.error);
    } else {
      // On iOS the keychain outlives the app's removal. An unavailable one has nothing to resume.
      session.deleteData().catch(() => undefined);
    }
  });
}

/** A `LinkSession` that resumes at launch, alerts the user and keeps sharing with the screen off. */
export function createLinkSession(runtime: Runtime): LinkSession {
  const { services, permissions, position } = runtime;
  const session = new LinkSession({ services, permissions, positionState: position.state });
  let releaseHold: Unsubscribe | null = null;
  const alerts = new LinkAlerts(runtime);
  session.events.subscribe((event) => alerts.reportEvent(event));
  session.peers.subscribe((peers) => alerts.removeResolvedNotifications(peers));
  runtime.isForeground.subscribe((isVisible) => isVisible && alerts.removeAllNotifications());
  session.group.subscribe((group) => {
    alerts.removeAllNotifications();
    releaseHold?.();
    releaseHold = group && keepRunningInBackground(runtime);
  });
  runtime.dataDeletion.registerHandler(() => session.deleteData());
  resumeWhenStoreIsReady(runtime, session);
  return session;
}
