import type { Peer } from '../../../core/link-protocol/Peer';
import type { Signal } from '../../../core/link-protocol/Signal';
import { computeLeg, formatLegDistance } from '../../../runtime/destinations/Leg';
import type { Runtime } from '../../../runtime/Runtime';
import type { LocalNotification } from '../../../services/system/Notifications';
import type { GroupEvent } from './group/GroupState';

const MEETING_POINT_TAG = 'link/meeting-point';

/** Tells the user about the events of a session: in the app, and by a notification while it is hidden. */
export class LinkAlerts {
  private readonly shownTags = new Set<string>();
  /** The peers that each notification about a lost contact names, by its tag. */
  private readonly lostPeerIdsByTag = new Map<string, readonly string[]>();

  constructor(private readonly runtime: Runtime) {}

  reportEvent(event: GroupEvent): void {
    const { feedback, localization } = this.runtime;
    const { t } = localization.getValue();
    switch (event.type) {
      case 'joined':
        // The new row or pin is the visible sign. A toast for each of 20 peers would cover the list.
        feedback.announceEvent(t('link.events.joined', { name: event.name }));
        feedback.playHaptic('tick');
        break;
      case 'left':
        this.showToast(t('link.events.left', { name: event.name }), 'warning');
        break;
      case 'meeting-point': {
        const text = t('link.events.meeting-point', { name: event.name });
        this.showToast(text, 'success');
        this.showNotification({ tag: MEETING_POINT_TAG, title: t('tools.link.title'), text });
        break;
      }
      case 'signal':
        this.reportSignal(event.signal, event.sender);
        break;
      case 'contact_lost':
        this.reportLostContact(event.peers);
        break;
      case 'resumed':
        this.showToast(t('link.events.resumed'), 'success');
        break;
      case 'expired':
      case 'save_failed':
      case 'delete_failed':
        this.showToast(t(`link.events.${event.type}`), 'warning');
    }
  }

  /** Removes each notification about a lost contact whose peers have all returned or left. */
  removeResolvedNotifications(peers: readonly Peer[]): void {
    this.lostPeerIdsByTag.forEach((peerIds, tag) => {
      if (!peers.some(({ id, status }) => status !== 'live' && peerIds.includes(id))) {
        this.lostPeerIdsByTag.delete(tag);
        this.removeNotification(tag);
      }
    });
  }

  removeAllNotifications(): void {
    this.shownTags.forEach((tag) => this.removeNotification(tag));
  }

  /** In the app, `IncomingSignalSheet` shows the signal. */
  private reportSignal({ kind, ageMs }: Signal, sender: Peer): void {
    const { feedback, localization } = this.runtime;
    const { t } = localization.getValue();
    const title = t('link.signals.summary', {
      name: sender.name,
      signal: t(`link.signals.kinds.${kind}`),
    });
    const sentText = t('link.alerts.sentAt', { time: this.formatPastTime(ageMs) });
    feedback.announceEvent(title);
    feedback.playHaptic('pulse');
    this.showNotification({
      tag: `link/signal/${sender.id}/${kind}`,
      title,
      text: `${sentText}\n${this.describePosition(sender)}`,
    });
  }

  private reportLostContact(peers: readonly Peer[]): void {
    const { t } = this.runtime.localization.getValue();
    const [firstPeer] = peers;
    const isSingle = peers.length === 1;
    const title = isSingle
      ? t('link.alerts.lostOne', { name: firstPeer.name })
      : t('link.alerts.lostSeveral', { total: peers.length });
    const text = isSingle
      ? this.describePosition(firstPeer)
      : peers.map((peer) => `${peer.name} · ${this.describePosition(peer)}`).join('\n');
    const tag = `link/contact/${firstPeer.id}`;
    this.lostPeerIdsByTag.set(
      tag,
      peers.map(({ id }) => id),
    );
    this.showToast(isSingle ? `${title}\n${text}` : title, 'warning');
    this.showNotification({ tag, title, text });
  }

  /** A notification is read later, so it gives a time of day instead of an age. */
  private formatPastTime(ageMs: number): string {
    const { localization, services } = this.runtime;
    return localization.getValue().formatter.formatTime(services.clock.getUnixTimeMs() - ageMs);
  }

  private describePosition({ fix }: Peer): string {
    const localization = this.runtime.localization.getValue();
    const { t, formatter } = localization;
    if (fix === null) {
      return t('link.peers.noFix');
    }
    const time = this.formatPastTime(fix.ageMs);
    const leg = computeLeg(this.runtime.position.state.getValue(), fix);
    if (leg === null) {
      return t('link.alerts.positionTime', { time });
    }
    if (leg.isHere) {
      return t('link.alerts.positionHere', { time });
    }
    return t('link.alerts.position', {
      time,
      distance: formatLegDistance(leg, localization).text,
      direction: formatter.formatBearing(leg.trueBearingDeg).unit,
    });
  }

  private showToast(message: string, tone: 'success' | 'warning'): void {
    this.runtime.feedback.showToast({ message, tone });
    this.runtime.feedback.playHaptic('pulse');
  }

  private showNotification(notification: LocalNotification): void {
    if (!this.runtime.isForeground.getValue()) {
      this.shownTags.add(notification.tag);
      this.runtime.services.notifications.showNotification(notification);
    }
  }

  private removeNotification(tag: string): void {
    if (this.shownTags.delete(tag)) {
      this.runtime.services.notifications.removeNotification(tag);
    }
  }
}
