import { GROUP_OWNER_ADDRESS } from '../../../../core/link-protocol/HostedNetwork';
import { formatInvitation } from '../../../../core/link-protocol/Invitation';
import { type Endpoint, isLocalAddress, isOnSubnet } from '../../../../core/link-protocol/ipv4';
import { JoinCode } from '../../../../core/link-protocol/JoinCode';
import type { MeetingPoint } from '../../../../core/link-protocol/MeetingPoint';
import type { Peer, PeerRecord } from '../../../../core/link-protocol/Peer';
import { createEventEmitter } from '../../../../core/state/EventStream';
import { createObservable, type MutableObservable } from '../../../../core/state/Observable';
import type { Connection } from '../../../../services/network/Connection';
import type { Unsubscribe } from '../../../../services/Unsubscribe';
import { AdvertisedListener } from '../connections/AdvertisedListener';
import { ConnectionPool } from '../connections/ConnectionPool';
import { PeerDialer } from '../connections/PeerDialer';
import type { LinkServices } from '../LinkDependencies';
import type { LocalMember } from '../LocalMember';
import type { Membership } from '../Membership';
import type { SessionNetwork } from '../SessionNetwork';
import { GroupReplica } from './GroupReplica';
import type { ConnectionProblem, GroupEvent, GroupState } from './GroupState';

export const TICKS_PER_BROADCAST = 2;
const TICKS_PER_LISTENER_CHECK = 5;
/** A shorter interruption is not reported. */
const MINIMUM_INTERRUPTION_MS = 6000;

export interface GroupOptions {
  readonly services: Omit<LinkServices, 'wifi'>;
  readonly member: LocalMember;
  readonly network: Pick<SessionNetwork, 'getState' | 'leaveHostedNetwork'>;
}

export type MeetingPlace = Pick<MeetingPoint, 'name' | 'lat' | 'lon' | 'altitudeM'>;

/** This phone's part in a session, from its admission until it leaves. */
export class LinkGroup {
  /** Changes once per tick, and with each event. */
  readonly state: MutableObservable<GroupState>;
  readonly events = createEventEmitter<GroupEvent>();
  private readonly secret: Uint8Array;
  private readonly replica: GroupReplica;
  private readonly pool: ConnectionPool;
  private readonly dialer: PeerDialer;
  private readonly listener: AdvertisedListener;
  private readonly stopTicks: Unsubscribe;
  private code: JoinCode;
  private tickCount = 0;
  private hasNetworkEnded = false;

  constructor(
    private readonly options: GroupOptions,
    membership: Membership,
  ) {
    const { services, member, network } = options;
    const { sessionId, secret } = membership;
    const { peerId } = member;
    const identity = { sessionId, peerId, secret };
    this.secret = secret;
    this.code = new JoinCode(services.randomSource.getRandomBytes);
    this.replica = new GroupReplica(services.clock, peerId, membership, {
      createLocalRecord: () => member.createRecord(this.getLocalEndpoint()),
      broadcastMessage: (message) => this.pool.broadcastMessage(message),
      disconnectPeer: (remotePeerId) => this.pool.disconnectPeer(remotePeerId),
      reportEvent: (event) => this.handleEvent(event),
    });
    this.pool = new ConnectionPool(services, identity, this.replica);
    this.dialer = new PeerDialer(services, identity, this.pool, () => network.getState().addresses);
    this.listener = new AdvertisedListener(
      services,
      { sessionId, peerId },
      {
        onListening: () => this.publishState(),
        onConnection: (socket, remoteAddress) => this.acceptConnection(socket, remoteAddress),
      },
    );
    this.state = createObservable(this.createState());
    this.stopTicks = services.ticker.subscribeToTicks(() => this.handleTick());
    this.listener.ensureRunning();
    this.dialer.dialPeers(this.listDirectPeers());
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

  sendMeetingPoint({ name, lat, lon, altitudeM }: MeetingPlace): void {
    const { peerId: senderId, name: senderName } = this.options.member;
    const revision = (this.replica.meetingPoint?.revision ?? 0) + 1;
    this.replica.mergeMeetingPoint({ name, lat, lon, altitudeM, senderId, senderName, revision });
    this.publishState();
  }

  /** Sharing stops at once. Resolves when the peers have been told, within about 3 s. */
  leaveGroup(): Promise<void> {
    this.stopTicks();
    this.listener.stopListener();
    this.dialer.stopDialer();
    const records = [this.options.member.createLeavingRecord()];
    this.pool.broadcastMessage({ type: 'records', records });
    return this.pool.drainConnections();
  }

  private handleTick(): void {
    this.tickCount += 1;
    this.pool.resetRateLimit();
    if (this.tickCount % TICKS_PER_LISTENER_CHECK === 0) {
      this.listener.ensureRunning();
    }
    if (this.tickCount % TICKS_PER_BROADCAST === 0) {
      this.replica.broadcastRecords();
    }
    this.dialer.dialPeers(this.listDirectPeers());
    this.hasNetworkEnded &&= this.pool.countConnectedPeers() === 0;
    this.publishState();
  }

  private handleEvent(event: GroupEvent): void {
    if (event.type === 'network_ended') {
      this.hasNetworkEnded = true;
      this.options.network.leaveHostedNetwork();
    }
    this.publishState();
    this.events.emitEvent(event);
  }

  /** The socket also listens on the mobile network. */
  private acceptConnection(socket: Connection, remoteAddress: string): void {
    if (isLocalAddress(remoteAddress, this.options.network.getState().addresses)) {
      this.pool.addIncomingConnection(socket, this.code);
    } else {
      socket.closeConnection();
    }
  }

  /** The peers that this member dials: on a hosted network only its owner, otherwise all. */
  private listDirectPeers(): PeerRecord[] {
    const { hostedNetwork } = this.replica;
    return this.replica
      .listRecords()
      .filter(({ hasLeft }) => !hasLeft)
      .filter(({ peerId }) => hostedNetwork === null || peerId === hostedNetwork.ownerId);
  }

  private getLocalAddress(): string | undefined {
    const isHosted = this.replica.hostedNetwork !== null;
    const { addresses } = this.options.network.getState();
    return addresses.find((subnet) => !isHosted || isOnSubnet(GROUP_OWNER_ADDRESS, subnet))
      ?.address;
  }

  private getLocalEndpoint(): Endpoint | null {
    const address = this.getLocalAddress();
    const port = this.listener.getPort();
    return address === undefined || port === null ? null : { address, port };
  }

  private findProblem(peers: readonly Peer[]): ConnectionProblem | null {
    if (this.hasNetworkEnded) {
      return 'network_ended';
    }
    if (this.getLocalAddress() === undefined) {
      return this.options.network.getState().isEnabled ? 'no_wifi' : 'wifi_off';
    }
    const isInterrupted =
      peers.some(({ status }) => status !== 'lost') &&
      peers.every(({ lastSeenAgeMs }) => lastSeenAgeMs >= MINIMUM_INTERRUPTION_MS);
    return isInterrupted ? 'reconnecting' : null;
  }

  private createState(): GroupState {
    const { hostedNetwork, meetingPoint } = this.replica;
    const peers = this.replica.listPeers();
    const ownsNetwork = this.replica.ownsNetwork();
    const isRelayed = hostedNetwork !== null && !ownsNetwork;
    const endpoint = isRelayed ? this.listDirectPeers()[0]?.endpoint : this.getLocalEndpoint();
    return {
      peers,
      meetingPoint,
      hostedNetwork,
      ownsNetwork,
      code: isRelayed ? null : { digits: this.code.digits, isLocked: this.code.isLocked() },
      invitationText: endpoint
        ? formatInvitation({ endpoint, secret: this.secret, credentials: hostedNetwork })
        : null,
      problem: this.findProblem(peers),
    };
  }

  private publishState(): void {
    this.state.setValue(this.createState());
  }
}
