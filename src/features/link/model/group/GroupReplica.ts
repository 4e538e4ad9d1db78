import type { Endpoint } from '../../../../core/link-protocol/ipv4';
import {
  type LinkMessage,
  MAXIMUM_SIGNALS_PER_MESSAGE,
} from '../../../../core/link-protocol/LinkMessage';
import {
  isNewerMeetingPoint,
  type MeetingPoint,
} from '../../../../core/link-protocol/MeetingPoint';
import type { Membership } from '../../../../core/link-protocol/Membership';
import type { Peer, PeerRecord } from '../../../../core/link-protocol/Peer';
import { PeerTable } from '../../../../core/link-protocol/PeerTable';
import { SEQUENCE_NUMBER_GAP } from '../../../../core/link-protocol/protocolConstants';
import {
  formatSignalKey,
  type Signal,
  type SignalKind,
} from '../../../../core/link-protocol/Signal';
import { type SignalEntry, SignalTable } from '../../../../core/link-protocol/SignalTable';
import { MS_PER_SECOND } from '../../../../core/units/time';
import type { Clock } from '../../../../services/system/time';
import type { PoolDelegate } from '../connections/ConnectionPool';
import type { LocalMember } from '../LocalMember';
import type { GroupEvent } from './GroupState';

export type MeetingPlace = Pick<MeetingPoint, 'name' | 'lat' | 'lon' | 'altitudeM'>;

interface ReplicaDelegate {
  getLocalEndpoint(): Endpoint | null;
  broadcastMessage(message: LinkMessage): void;
  disconnectPeer(peerId: string): void;
  reportEvent(event: GroupEvent): void;
}

function createSignalMessages(signals: readonly Signal[]): LinkMessage[] {
  const messages: LinkMessage[] = [];
  for (let index = 0; index < signals.length; index += MAXIMUM_SIGNALS_PER_MESSAGE) {
    messages.push({
      type: 'signals',
      signals: signals.slice(index, index + MAXIMUM_SIGNALS_PER_MESSAGE),
    });
  }
  return messages;
}

/** One member's copy of the shared state, and the rules for what it sends and forwards. */
export class GroupReplica implements PoolDelegate {
  meetingPoint: MeetingPoint | null;
  isMeetingPointPending: boolean;
  private readonly peerTable: PeerTable;
  private readonly signalTable: SignalTable;
  private readonly unreadSignalKeys: Set<string>;
  private readonly sessionStartTimeMs: number;
  /** The peers whose record has changed since the last periodic broadcast. */
  private readonly updatedPeerIds = new Set<string>();

  constructor(
    private readonly clock: Clock,
    private readonly member: LocalMember,
    private readonly membership: Membership,
    private readonly delegate: ReplicaDelegate,
  ) {
    const nowMs = clock.getMonotonicTimeMs();
    this.meetingPoint = membership.meetingPoint;
    this.isMeetingPointPending = membership.isMeetingPointPending;
    this.unreadSignalKeys = new Set(membership.unreadSignalKeys);
    this.sessionStartTimeMs = nowMs - membership.sessionAgeMs;
    this.peerTable = new PeerTable(member.peerId);
    this.signalTable = new SignalTable(member.peerId);
    membership.records.forEach((record) => this.peerTable.mergeRecord(record, nowMs));
    membership.signals.forEach((signal) => this.signalTable.mergeSignal(signal, nowMs));
  }

  getSessionAgeMs(): number {
    return this.clock.getMonotonicTimeMs() - this.sessionStartTimeMs;
  }

  listRecords(): PeerRecord[] {
    return this.peerTable.listRecords(this.clock.getMonotonicTimeMs());
  }

  listPeers(): Peer[] {
    return this.peerTable.listPeers(this.clock.getMonotonicTimeMs());
  }

  listLocalSignals(): readonly SignalEntry[] {
    return this.signalTable.listLocalEntries();
  }

  findUnreadSignal(): SignalEntry | null {
    if (this.unreadSignalKeys.size === 0) {
      return null;
    }
    const isUnread = (signal: SignalEntry): boolean =>
      this.unreadSignalKeys.has(formatSignalKey(signal));
    return this.listLocalSignals().find(isUnread) ?? null;
  }

  /** The state from which the next launch resumes. It omits the position of this phone. */
  exportMembership(): Membership {
    return {
      ...this.membership,
      sessionAgeMs: this.getSessionAgeMs(),
      localRecord: { ...this.member.createRecord(null), fix: null },
      records: this.listRecords(),
      meetingPoint: this.meetingPoint,
      isMeetingPointPending: this.isMeetingPointPending,
      signals: this.signalTable.listSignals(this.clock.getMonotonicTimeMs()),
      unreadSignalKeys: Array.from(this.unreadSignalKeys),
    };
  }

  /** The periodic broadcast. With `isRelay`, it includes the records that have changed. */
  broadcastRecords(isRelay: boolean): void {
    const relayedRecords = isRelay
      ? this.listRecords().filter(({ peerId }) => this.updatedPeerIds.has(peerId))
      : [];
    this.updatedPeerIds.clear();
    const records = [this.createLocalRecord(), ...relayedRecords];
    this.delegate.broadcastMessage({ type: 'records', records });
  }

  /** Call it once per tick, which combines the receipts that have arrived within it. */
  broadcastChangedSignals(): void {
    const signals = this.signalTable.takeChangedSignals(this.clock.getMonotonicTimeMs());
    createSignalMessages(signals).forEach((message) => this.delegate.broadcastMessage(message));
  }

  removeExpiredSignals(): void {
    this.signalTable.removeExpiredSignals(this.clock.getMonotonicTimeMs());
  }

  sendSignal(kind: SignalKind, addresseeId: string | null): void {
    const recipients = this.listPeers()
      .filter(({ id }) => addresseeId === null || id === addresseeId)
      .map(({ id }) => ({ peerId: id, hasReceived: false }));
    const senderId = this.member.peerId;
    const sequenceNumber = this.member.takeSequenceNumber();
    this.mergeSignal({ senderId, sequenceNumber, kind, addresseeId, ageMs: 0, recipients });
    this.broadcastChangedSignals();
  }

  dismissSignal(signal: SignalEntry): void {
    this.unreadSignalKeys.delete(formatSignalKey(signal));
  }

  sendMeetingPoint({ name, lat, lon, altitudeM }: MeetingPlace): void {
    const { peerId: senderId, name: senderName } = this.member;
    const revision = Math.max(
      (this.meetingPoint?.revision ?? 0) + 1,
      Math.floor(this.getSessionAgeMs() / MS_PER_SECOND),
    );
    this.meetingPoint = { name, lat, lon, altitudeM, senderId, senderName, revision };
    this.isMeetingPointPending = true;
    this.delegate.broadcastMessage({ type: 'meeting-point', point: this.meetingPoint });
  }

  /** A phone that has been a member before keeps its entry and its join index. */
  handleJoinRequest(record: PeerRecord): LinkMessage {
    if (!this.peerTable.hasCapacityFor(record.peerId, this.clock.getMonotonicTimeMs())) {
      return { type: 'full' };
    }
    const previous = this.peerTable.findRecord(record.peerId);
    const lastJoinIndex = Math.max(...this.createSnapshot().map(({ joinIndex }) => joinIndex));
    const joinIndex = previous?.joinIndex ?? lastJoinIndex + 1;
    const sequenceNumber = previous ? previous.sequenceNumber + SEQUENCE_NUMBER_GAP : 0;
    this.mergeRecords([{ ...record, joinIndex, sequenceNumber }]);
    const { secret, hostedNetwork } = this.membership;
    const sessionAgeMs = this.getSessionAgeMs();
    return { type: 'welcome', secret, hostedNetwork, sessionAgeMs, records: this.createSnapshot() };
  }

  createInitialMessages(peerId: string): LinkMessage[] | null {
    const nowMs = this.clock.getMonotonicTimeMs();
    // A member reaches itself if it has inherited the address of a peer.
    if (!this.peerTable.hasCapacityFor(peerId, nowMs) || peerId === this.member.peerId) {
      return null;
    }
    const messages: LinkMessage[] = [{ type: 'records', records: this.createSnapshot() }];
    if (this.meetingPoint !== null) {
      messages.push({ type: 'meeting-point', point: this.meetingPoint });
    }
    return [...messages, ...createSignalMessages(this.signalTable.listSignals(nowMs))];
  }

  receiveMessage(message: LinkMessage): void {
    if (message.type === 'records') {
      this.mergeRecords(message.records);
    } else if (message.type === 'meeting-point') {
      this.mergeMeetingPoint(message.point);
    } else if (message.type === 'signals') {
      message.signals.forEach((signal) => this.mergeSignal(signal));
    } else {
      throw new Error(`A connection between members cannot carry message type ${message.type}`);
    }
  }

  private createLocalRecord(): PeerRecord {
    return this.member.createRecord(this.delegate.getLocalEndpoint());
  }

  private createSnapshot(): PeerRecord[] {
    return [this.createLocalRecord(), ...this.listRecords()];
  }

  /** Each member forwards a newer point to all, so its sender receives it back as a receipt. */
  private mergeMeetingPoint(point: MeetingPoint): void {
    if (this.meetingPoint !== null && isNewerMeetingPoint(this.meetingPoint, point)) {
      return;
    }
    this.isMeetingPointPending = false;
    if (isNewerMeetingPoint(point, this.meetingPoint)) {
      this.meetingPoint = point;
      this.delegate.broadcastMessage({ type: 'meeting-point', point });
      this.delegate.reportEvent({ type: 'meeting-point', name: point.senderName });
    }
  }

  /** Ignores the signals of a peer that has left. */
  private mergeSignal(signal: Signal): void {
    const { senderId } = signal;
    const isFromMember =
      senderId === this.member.peerId || this.peerTable.findRecord(senderId)?.hasLeft === false;
    if (!isFromMember || !this.signalTable.mergeSignal(signal, this.clock.getMonotonicTimeMs())) {
      return;
    }
    const sender = this.listPeers().find(({ id }) => id === senderId);
    if (sender !== undefined) {
      this.unreadSignalKeys.add(formatSignalKey(signal));
      this.delegate.reportEvent({ type: 'signal', signal, sender });
    }
  }

  /**
   * A change of the membership is forwarded at once, since a peer can lack a connection to its
   * origin. On every connection, the record of a member therefore precedes its signals.
   */
  private mergeRecords(records: readonly PeerRecord[]): void {
    const nowMs = this.clock.getMonotonicTimeMs();
    const forwardedRecords: PeerRecord[] = [];
    for (const record of records) {
      const { peerId, name } = record;
      const isUnknown = this.peerTable.findRecord(peerId) === undefined;
      const outcome = this.peerTable.mergeRecord(record, nowMs);
      if (peerId === this.member.peerId) {
        this.member.supersedeRecord(record);
      }
      if (outcome === 'left') {
        this.signalTable.removeSignalsOf(peerId);
        this.delegate.disconnectPeer(peerId);
      }
      if (outcome === 'joined' || outcome === 'left') {
        forwardedRecords.push(record);
        this.delegate.reportEvent({ type: outcome, name });
      } else if (isUnknown && this.peerTable.findRecord(peerId) !== undefined) {
        forwardedRecords.push(record);
      } else if (outcome === 'updated') {
        this.updatedPeerIds.add(peerId);
      }
    }
    if (forwardedRecords.length > 0) {
      this.delegate.broadcastMessage({ type: 'records', records: forwardedRecords });
    }
  }
}
