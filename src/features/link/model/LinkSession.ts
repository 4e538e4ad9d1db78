import { createActor } from 'xstate';

import type { MeetingPoint } from '../../../core/link-protocol/MeetingPoint';
import { isSessionExpired } from '../../../core/link-protocol/Membership';
import type { Peer } from '../../../core/link-protocol/Peer';
import {
  combineSubscriptions,
  createEventEmitter,
  type EventStream,
} from '../../../core/state/EventStream';
import { createObservable, type Observable } from '../../../core/state/Observable';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { GroupEvent, GroupState } from './group/GroupState';
import type { LinkGroup } from './group/LinkGroup';
import type { LinkDependencies } from './LinkDependencies';
import type { LinkFailure } from './LinkFailure';
import { type LinkActor, linkMachine } from './linkMachine';
import type { LinkRequest } from './LinkRequest';
import { MembershipStorage } from './MembershipStorage';
import { watchWifiChange } from './watchWifiChange';

const NO_PEERS: readonly Peer[] = [];
/** After these failures, a change of the Wi-Fi state repeats the request. */
const WIFI_FAILURES: readonly LinkFailure[] = [
  'wifi_off',
  'no_wifi_to_host',
  'no_wifi_to_join',
  'other_network',
];

/** Runs one link session at a time, and keeps it in the keychain. Observing it starts nothing. */
export class LinkSession {
  private readonly mutablePeers = createObservable(NO_PEERS);
  private readonly mutableMeetingPoint = createObservable<MeetingPoint | null>(null);
  private readonly mutableGroup = createObservable<LinkGroup | null>(null);
  private readonly mutableActor = createObservable<LinkActor | undefined>(undefined);
  private readonly eventEmitter = createEventEmitter<GroupEvent>();

  /** In order of arrival, and empty outside a session. The ages in it advance once a second. */
  readonly peers: Observable<readonly Peer[]> = this.mutablePeers;
  readonly meetingPoint: Observable<MeetingPoint | null> = this.mutableMeetingPoint;
  /** Set while this phone shares its position. */
  readonly group: Observable<LinkGroup | null> = this.mutableGroup;
  /** The machine of the current session, or of a failed one until `dismissFailure`. */
  readonly actor: Observable<LinkActor | undefined> = this.mutableActor;
  readonly events: EventStream<GroupEvent> = this.eventEmitter;

  private unsubscribeFromGroup: Unsubscribe | null = null;
  private stopWatchingWifi: Unsubscribe | null = null;
  /** False once the user has started a session or deleted the data in this launch. */
  private canResume = true;
  private readonly storage: MembershipStorage;

  constructor(private readonly dependencies: LinkDependencies) {
    this.storage = new MembershipStorage(dependencies.services);
  }

  /** Continues the session of the previous launch, if it is stored and has not expired. */
  async resumeSession(): Promise<void> {
    // An unreadable entry is equivalent to none, and the next session overwrites it.
    const membership = await this.storage.loadMembership().catch(() => null);
    if (membership === null || !this.canResume) {
      return;
    }
    if (isSessionExpired(membership.sessionAgeMs, membership.records)) {
      this.deleteMembership();
      this.eventEmitter.emitEvent({ type: 'expired' });
    } else {
      const { name } = membership.localRecord;
      this.startSession({ name, method: { type: 'resume', membership } });
    }
  }

  /** Has no effect while another session is starting, running or ending. */
  startSession(request: LinkRequest): void {
    if (this.actor.getValue()?.getSnapshot().status === 'active') {
      return;
    }
    const { dependencies, storage } = this;
    this.canResume = false;
    this.stopWatchingWifi?.();
    const actor = createActor(linkMachine, { input: { dependencies, storage, request } });
    actor.subscribe((snapshot) => {
      const { failure, network } = snapshot.context;
      this.setGroup(snapshot.matches('active') ? snapshot.context.group : null, request);
      if (snapshot.matches('ended') && failure === null) {
        this.mutableActor.setValue(undefined);
      } else if (failure !== null && WIFI_FAILURES.includes(failure)) {
        this.stopWatchingWifi = watchWifiChange(dependencies.services, network.getState(), () =>
          this.startSession(request),
        );
      }
    });
    this.mutableActor.setValue(actor.start());
  }

  /** Leaves the session, cancels its start or dismisses its failure. `peers` is emptied at once. */
  endSession(): void {
    const isResuming =
      this.actor.getValue()?.getSnapshot().context.request.method.type === 'resume';
    const wasMember = isResuming || this.group.getValue() !== null;
    this.dismissFailure();
    this.actor.getValue()?.send({ type: 'end' });
    if (wasMember) {
      this.deleteMembership();
    }
  }

  /** Ends the session and empties its keychain entries. Rejects if one cannot be deleted. */
  async deleteData(): Promise<void> {
    this.canResume = false;
    this.endSession();
    await Promise.all([this.storage.deleteMembership(), this.storage.deleteDeviceKey()]);
  }

  /** Has no effect unless the last session failed to start. */
  dismissFailure(): void {
    if (this.actor.getValue()?.getSnapshot().status !== 'active') {
      this.stopWatchingWifi?.();
      this.mutableActor.setValue(undefined);
    }
  }

  private deleteMembership(): void {
    this.storage
      .deleteMembership()
      .catch(() => this.eventEmitter.emitEvent({ type: 'delete_failed' }));
  }

  private handleGroupEvent(event: GroupEvent): void {
    if (event.type === 'expired') {
      this.endSession();
    }
    this.eventEmitter.emitEvent(event);
  }

  private setGroup(group: LinkGroup | null, { method }: LinkRequest): void {
    if (group === this.group.getValue()) {
      return;
    }
    this.unsubscribeFromGroup?.();
    this.unsubscribeFromGroup =
      group &&
      combineSubscriptions(
        group.state.subscribe((state) => this.publishState(state)),
        group.events.subscribe((event) => this.handleGroupEvent(event)),
      );
    this.publishState(group?.state.getValue());
    this.mutableGroup.setValue(group);
    if (group !== null && method.type === 'resume') {
      this.eventEmitter.emitEvent({ type: 'resumed' });
    }
  }

  private publishState(state: GroupState | undefined): void {
    this.mutablePeers.setValue(state?.peers.length ? state.peers : NO_PEERS);
    this.mutableMeetingPoint.setValue(state?.meetingPoint ?? null);
  }
}
