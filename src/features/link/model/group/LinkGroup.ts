import { formatInvitation } from '../../../../core/link-protocol/Invitation';
import { type Endpoint, isLocalAddress } from '../../../../core/link-protocol/ipv4';
import { JoinCode } from '../../../../core/link-protocol/JoinCode';
import { isSessionExpired, type Membership } from '../../../../core/link-protocol/Membership';
import type { PeerRecord } from '../../../../core/link-protocol/Peer';
import { MINIMUM_INTERRUPTION_MS } from '../../../../core/link-protocol/PeerTable';
import type { SignalKind } from '../../../../core/link-protocol/Signal';
import type { SignalEntry } from '../../../../core/link-protocol/SignalTable';
import {
  combineSubscriptions,
  createEventEmitter,
  type EventStream,
} from '../../../../core/state/EventStream';
import {
  createObservable,
  type MutableObservable,
  type Observable,
} from '../../../../core/state/Observable';
import type { Connection } from '../../../../services/network/Connection';
import type { Unsubscribe } from '../../../../services/Unsubscribe';
import { AdvertisedListener } from '../connections/AdvertisedListener';
import { ConnectionPool } from '../connections/ConnectionPool';
import { GroupTopology } from '../connections/GroupTopology';
import type { LinkDependencies, LinkServices } from '../LinkDependencies';
import { LocalMember } from '../LocalMember';
import type { MembershipStorage } from '../MembershipStorage';
import type { GroupNetwork } from '../SessionNetwork';
import { ContactMonitor } from './ContactMonitor';
import { GroupReplica, type MeetingPlace } from './GroupReplica';
import type { ConnectionProblem, GroupEvent, GroupState } from './GroupState';

export const TICKS_PER_BROADCAST = 2;
const TICKS_PER_LISTENER_CHECK = 5;
/** Saves the positions and receipts. Every other change is saved when it occurs. */
const TICKS_PER_SAVE = 30;

export interface GroupOptions extends Pick<LinkDependencies, 'positionState'> {
  readonly services: Omit<LinkServices, 'secretStorage'>;
  readonly network: GroupNetwork;
  readonly storage: Pick<MembershipStorage, 'saveMembership'>;
}

/** This phone's part in a session, from its admission or resumption until it leaves. */
export class LinkGroup {
  /** Changes once per tick, and with each event. */
  readonly state: Observable<GroupState>;
  readonly events: EventStream<GroupEvent>;
  readonly localPeerId: string;
  private readonly mutableState: MutableObservable<GroupState>;
  private readonly eventEmitter = createEventEmitter<GroupEvent>();
  private readonly member: LocalMember;
  private readonly replica: GroupReplica;
  private readonly pool: ConnectionPool;
  private readonly topology: GroupTopology;
  private readonly listener: AdvertisedListener;
  private readonly contactMonitor = new ContactMonitor();
  private readonly unsubscribe: Unsubscribe;
  private code: JoinCode;
  private tickCount = 0;
  private hasLeft = false;
  private isSaveScheduled = false;
  private hasSaveFailed = false;

  constructor(
    private readonly options: GroupOptions,
    private readonly membership: Membership,
  ) {
    const { services, network } = options;
    const { sessionId, secret, hostedNetwork, localRecord } = membership;
    const { peerId } = localRecord;
    const identity = { sessionId, peerId, secret };
    this.localPeerId = peerId;
    this.member = new LocalMember(localRecord, options);
    this.code = new JoinCode(services.randomSource.getRandomBytes);
    this.replica = new GroupReplica(services.clock, this.member, membership, {
      getLocalEndpoint: () => this.getLocalEndpoint(),
      broadcastMessage: (message) => this.pool.broadcastMessage(message),
      disconnectPeer: (remotePeerId) => this.pool.disconnectPeer(remotePeerId),
      reportEvent: (event) => this.reportEvent(event),
    });
    const pool = new ConnectionPool(services, identity, this.replica);
    this.pool = pool;
    if (hostedNetwork !== null) {
      network.adoptHostedNetwork(hostedNetwork);
    }
    this.topology = new GroupTopology({ services, network, identity, pool, hostedNetwork });
    this.listener = new AdvertisedListener(
      services,
      { sessionId, peerId },
      {
        onListening: () => this.publishState(),
        onConnection: (socket, remoteAddress) => this.acceptConnection(socket, remoteAddress),
      },
    );
    const records = this.listMemberRecords();
    this.mutableState = createObservable(this.createState(records));
    this.state = this.mutableState;
    this.events = this.eventEmitter;
    this.unsubscribe = combineSubscriptions(
      services.ticker.subscribeToTicks(() => this.handleTick()),
      network.subscribeToState(() => this.handleWifiState()),
    );
    this.listener.ensureRunning();
    this.topology.maintainConnections(records, false);
    this.scheduleSave();
  }

  /** The code is accepted only while `isOnScreen` is true. */
  setCodeOnScreen(isOnScreen: boolean): void {
    this.code.isOnScreen = isOnScreen;
  }

  renewCode(): void {
    const { isOnScreen } = this.code;
    this.setCodeOnScreen(false);
    this.code = new JoinCode(this.options.services.randomSource.getRandomBytes);
    this.setCodeOnScreen(isOnScreen);
    this.publishState();
  }

  sendMeetingPoint(place: MeetingPlace): void {
    this.replica.sendMeetingPoint(place);
    this.commitChange();
  }

  /** A null `addresseeId` addresses every listed peer, including those out of range. */
  sendSignal(kind: SignalKind, addresseeId: string | null): void {
    this.replica.sendSignal(kind, addresseeId);
    this.commitChange();
  }

  dismissSignal(signal: SignalEntry): void {
    this.replica.dismissSignal(signal);
    this.commitChange();
  }

  /** Sharing and saving stop at once. Resolves when the peers have been told, within about 3 s. */
  leaveGroup(): Promise<void> {
    this.hasLeft = true;
    this.unsubscribe();
    this.listener.stopListener();
    this.topology.stopSearches();
    this.pool.broadcastMessage({ type: 'records', records: [this.member.createLeavingRecord()] });
    return this.pool.drainConnections();
  }

  private handleTick(): void {
    const allRecords = this.replica.listRecords();
    if (isSessionExpired(this.replica.getSessionAgeMs(), allRecords)) {
      this.eventEmitter.emitEvent({ type: 'expired' });
      return;
    }
    this.tickCount += 1;
    this.pool.resetRateLimit();
    if (this.tickCount % TICKS_PER_LISTENER_CHECK === 0) {
      this.listener.ensureRunning();
    }
    if (this.tickCount % TICKS_PER_BROADCAST === 0) {
      this.replica.broadcastRecords(this.topology.getRole() === 'owner');
    }
    if (this.tickCount % TICKS_PER_SAVE === 0) {
      this.replica.removeExpiredSignals();
      this.scheduleSave();
    }
    this.replica.broadcastChangedSignals();
    const records = allRecords.filter(({ hasLeft }) => !hasLeft);
    this.topology.maintainConnections(records, this.code.isOnScreen);
    this.mutableState.setValue(this.createState(records));
    const lostPeers = this.contactMonitor.takeLostPeers(this.state.getValue().peers);
    if (lostPeers.length > 0) {
      this.reportEvent({ type: 'contact_lost', peers: lostPeers });
    }
  }

  private handleWifiState(): void {
    if (this.topology.hasRoleChanged()) {
      this.topology.maintainConnections(this.listMemberRecords(), this.code.isOnScreen);
    }
  }

  private reportEvent(event: GroupEvent): void {
    this.commitChange();
    this.eventEmitter.emitEvent(event);
  }

  private commitChange(): void {
    this.publishState();
    this.scheduleSave();
  }

  /** The save follows one microtask later, so that the changes of one message share it. */
  private scheduleSave(): void {
    if (!this.isSaveScheduled) {
      this.isSaveScheduled = true;
      void Promise.resolve().then(() => this.saveMembership());
    }
  }

  /** Reports only the first failure of a session. The periodic save repeats the attempt. */
  private async saveMembership(): Promise<void> {
    this.isSaveScheduled = false;
    if (this.hasLeft) {
      return;
    }
    try {
      await this.options.storage.saveMembership(this.replica.exportMembership());
    } catch {
      if (!this.hasSaveFailed) {
        this.hasSaveFailed = true;
        this.eventEmitter.emitEvent({ type: 'save_failed' });
      }
    }
  }

  /** The socket also listens on the mobile network. */
  private acceptConnection(socket: Connection, remoteAddress: string): void {
    if (isLocalAddress(remoteAddress, this.options.network.getState().addresses)) {
      this.pool.addIncomingConnection(socket, this.code);
    } else {
      socket.closeConnection();
    }
  }

  private listMemberRecords(): PeerRecord[] {
    return this.replica.listRecords().filter(({ hasLeft }) => !hasLeft);
  }

  private getLocalEndpoint(): Endpoint | null {
    const address = this.topology.getLocalAddress();
    const port = this.listener.getPort();
    return address === undefined || port === null ? null : { address, port };
  }

  private findProblem(records: readonly PeerRecord[]): ConnectionProblem | null {
    const { services, network } = this.options;
    if (this.topology.getLocalAddress() !== undefined) {
      const hasContact = records.some(({ ageMs }) => ageMs < MINIMUM_INTERRUPTION_MS);
      return records.length > 0 && !hasContact ? 'reconnecting' : null;
    }
    if (!network.getState().isEnabled) {
      return 'wifi_off';
    }
    if (this.membership.hostedNetwork === null) {
      return 'no_wifi';
    }
    const canRecover =
      services.wifi.supportsWifiDirect() || records.some(({ canOwnNetwork }) => canOwnNetwork);
    return canRecover ? 'reconnecting' : 'network_ended';
  }

  private createState(records: readonly PeerRecord[]): GroupState {
    const { secret, hostedNetwork } = this.membership;
    const role = this.topology.getRole();
    const isRelayed = role === 'client';
    const endpoint = isRelayed ? this.topology.findOwnerEndpoint(records) : this.getLocalEndpoint();
    const credentials = role === null ? null : hostedNetwork;
    return {
      peers: this.replica.listPeers(),
      meetingPoint: this.replica.meetingPoint,
      isMeetingPointPending: this.replica.isMeetingPointPending,
      signals: this.replica.listLocalSignals(),
      unreadSignal: this.replica.findUnreadSignal(),
      hostedNetwork,
      ownsNetwork: role === 'owner',
      hasSuccessor: records.some(
        ({ canOwnNetwork, ageMs }) => canOwnNetwork && ageMs < MINIMUM_INTERRUPTION_MS,
      ),
      code: isRelayed ? null : { digits: this.code.digits, isLocked: this.code.isLocked() },
      invitationText: endpoint && formatInvitation({ endpoint, secret, credentials }),
      problem: this.findProblem(records),
    };
  }

  private publishState(): void {
    this.mutableState.setValue(this.createState(this.listMemberRecords()));
  }
}
