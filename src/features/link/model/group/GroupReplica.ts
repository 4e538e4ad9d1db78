import type { HostedNetwork } from '../../../../core/link-protocol/HostedNetwork';
import type { LinkMessage } from '../../../../core/link-protocol/LinkMessage';
import {
  isNewerMeetingPoint,
  type MeetingPoint,
} from '../../../../core/link-protocol/MeetingPoint';
import type { Peer, PeerRecord } from '../../../../core/link-protocol/Peer';
import { type MergeOutcome, PeerTable } from '../../../../core/link-protocol/PeerTable';
import type { Clock } from '../../../../services/system/time';
import type { PoolDelegate } from '../connections/ConnectionPool';
import type { Membership } from '../Membership';
import type { GroupEvent } from './GroupState';

interface ReplicaDelegate {
  createLocalRecord(): PeerRecord;
  broadcastMessage(message: LinkMessage): void;
  disconnectPeer(peerId: string): void;
  reportEvent(event: GroupEvent): void;
}

/** One member's copy of the shared state, and the rules for what it sends and forwards. */
export class GroupReplica implements PoolDelegate {
  hostedNetwork: HostedNetwork | null;
  meetingPoint: MeetingPoint | null = null;
  private readonly table: PeerTable;
  private readonly secret: Uint8Array;
  /** The peers whose record has changed since the last periodic broadcast. */
  private readonly updatedPeerIds = new Set<string>();

  constructor(
    private readonly clock: Clock,
    private readonly localPeerId: string,
    { secret, hostedNetwork, records }: Membership,
    private readonly delegate: ReplicaDelegate,
  ) {
    this.secret = secret;
    this.hostedNetwork = hostedNetwork;
    this.table = new PeerTable(localPeerId);
    records.forEach((record) => this.table.mergeRecord(record, clock.getMonotonicTimeMs()));
  }

  ownsNetwork(): boolean {
    return this.hostedNetwork?.ownerId === this.localPeerId;
  }

  listRecords(): PeerRecord[] {
    return this.table.listRecords(this.clock.getMonotonicTimeMs());
  }

  listPeers(): Peer[] {
    return this.table.listPeers(this.clock.getMonotonicTimeMs());
  }

  /** The periodic broadcast. The owner of a hosted network relays the other records with it. */
  broadcastRecords(): void {
    const relayedRecords = this.ownsNetwork()
      ? this.listRecords().filter(({ peerId }) => this.updatedPeerIds.has(peerId))
      : [];
    this.updatedPeerIds.clear();
    const records = [this.delegate.createLocalRecord(), ...relayedRecords];
    this.delegate.broadcastMessage({ type: 'records', records });
  }

  /** Keeps and forwards `point` if it is newer than the current one. */
  mergeMeetingPoint(point: MeetingPoint): void {
    if (isNewerMeetingPoint(point, this.meetingPoint)) {
      this.meetingPoint = point;
      this.delegate.broadcastMessage({ type: 'meeting-point', point });
      if (point.senderId !== this.localPeerId) {
        this.delegate.reportEvent({ type: 'meeting-point', name: point.senderName });
      }
    }
  }

  handleJoinRequest(record: PeerRecord): LinkMessage {
    if (this.mergeRecord(record) === 'full') {
      return { type: 'full' };
    }
    const { secret, hostedNetwork } = this;
    return { type: 'welcome', secret, hostedNetwork, records: this.createSnapshot() };
  }

  createInitialMessages(peerId: string): LinkMessage[] | null {
    const hasCapacity = this.table.hasCapacityFor(peerId, this.clock.getMonotonicTimeMs());
    // A member reaches itself if it has inherited the address of a peer.
    if (!hasCapacity || peerId === this.localPeerId) {
      return null;
    }
    const snapshot: LinkMessage = { type: 'records', records: this.createSnapshot() };
    const point = this.meetingPoint;
    return point === null ? [snapshot] : [snapshot, { type: 'meeting-point', point }];
  }

  receiveMessage(message: LinkMessage): void {
    if (message.type === 'records') {
      message.records.forEach((record) => this.mergeRecord(record));
    } else if (message.type === 'meeting-point') {
      this.mergeMeetingPoint(message.point);
    } else {
      throw new Error(`A connection between members cannot carry message type ${message.type}`);
    }
  }

  private createSnapshot(): PeerRecord[] {
    return [this.delegate.createLocalRecord(), ...this.listRecords()];
  }

  /** A change of the membership is forwarded, since a peer can lack a connection to its origin. */
  private mergeRecord(record: PeerRecord): MergeOutcome {
    const outcome = this.table.mergeRecord(record, this.clock.getMonotonicTimeMs());
    if (outcome === 'updated') {
      this.updatedPeerIds.add(record.peerId);
    } else if (outcome === 'joined') {
      this.delegate.broadcastMessage({ type: 'records', records: [record] });
      this.delegate.reportEvent({ type: 'joined', name: record.name });
    } else if (outcome === 'left') {
      this.delegate.disconnectPeer(record.peerId);
      this.delegate.broadcastMessage({ type: 'records', records: [record] });
      this.reportDeparture(record);
    }
    return outcome;
  }

  private reportDeparture({ peerId, name }: PeerRecord): void {
    const hasNetworkEnded = peerId === this.hostedNetwork?.ownerId;
    if (hasNetworkEnded) {
      this.hostedNetwork = null;
    }
    this.delegate.reportEvent({ type: hasNetworkEnded ? 'network_ended' : 'left', name });
  }
}
