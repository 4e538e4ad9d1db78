import { createActor } from 'xstate';

import type { MeetingPoint } from '../../../core/link-protocol/MeetingPoint';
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
import { type LinkActor, linkMachine } from './linkMachine';
import type { LinkRequest } from './LinkRequest';

const NO_PEERS: readonly Peer[] = [];

/** Runs one link session at a time, in memory only. Observing it starts nothing. */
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

  constructor(private readonly dependencies: LinkDependencies) {}

  /** Has no effect while another session is starting, running or ending. */
  startSession(request: LinkRequest): void {
    if (this.actor.getValue()?.getSnapshot().status === 'active') {
      return;
    }
    const actor = createActor(linkMachine, { input: { dependencies: this.dependencies, request } });
    actor.subscribe((snapshot) => {
      this.setGroup(snapshot.matches('active') ? snapshot.context.group : null);
      if (snapshot.matches('ended') && snapshot.context.failure === null) {
        this.mutableActor.setValue(undefined);
      }
    });
    this.mutableActor.setValue(actor.start());
  }

  /** Leaves the session, cancels its start or dismisses its failure. `peers` is emptied at once. */
  endSession(): void {
    this.dismissFailure();
    this.actor.getValue()?.send({ type: 'end' });
  }

  /** Has no effect unless the last session failed to start. */
  dismissFailure(): void {
    if (this.actor.getValue()?.getSnapshot().status !== 'active') {
      this.mutableActor.setValue(undefined);
    }
  }

  private setGroup(group: LinkGroup | null): void {
    if (group === this.group.getValue()) {
      return;
    }
    this.unsubscribeFromGroup?.();
    this.unsubscribeFromGroup =
      group &&
      combineSubscriptions(
        group.state.subscribe((state) => this.publishState(state)),
        group.events.subscribe(this.eventEmitter.emitEvent),
      );
    this.publishState(group?.state.getValue());
    this.mutableGroup.setValue(group);
  }

  private publishState(state: GroupState | undefined): void {
    this.mutablePeers.setValue(state?.peers.length ? state.peers : NO_PEERS);
    this.mutableMeetingPoint.setValue(state?.meetingPoint ?? null);
  }
}
