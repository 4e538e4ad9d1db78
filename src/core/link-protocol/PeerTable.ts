import { MS_PER_MINUTE } from '../units/time';
import type { Peer, PeerFix, PeerRecord, PeerStatus } from './Peer';
import { MAXIMUM_PEER_COUNT } from './protocolConstants';

/** Design decision: a peer sends a record every 2 s, so it is stale after 15 missed records. */
const STALE_AGE_MS = 30_000;
export const LOST_AGE_MS = 5 * MS_PER_MINUTE;
/** A phone at rest takes one fix every 30 s; the other 15 s allow for delays. */
export const MAXIMUM_CURRENT_FIX_AGE_MS = 45_000;
/** Three missed records. A shorter interruption needs no repair and is not reported. */
export const MINIMUM_INTERRUPTION_MS = 6000;
/** Counts lost and departed peers too. 100 records fit in `MAXIMUM_FRAME_BYTE_COUNT`. */
export const MAXIMUM_ENTRY_COUNT = 100;

export type MergeOutcome = 'ignored' | 'full' | 'joined' | 'updated' | 'left';

interface Entry {
  readonly record: PeerRecord;
  /** When the peer created `record`, on the local monotonic clock. */
  readonly timestampMs: number;
}

export function classifyPeerAge(ageMs: number): PeerStatus {
  if (ageMs >= LOST_AGE_MS) {
    return 'lost';
  }
  return ageMs >= STALE_AGE_MS ? 'stale' : 'live';
}

function isInSession({ record, timestampMs }: Entry, nowMs: number): boolean {
  return !record.hasLeft && classifyPeerAge(nowMs - timestampMs) !== 'lost';
}

function advanceFix(fix: PeerFix, recordAgeMs: number): PeerFix {
  const ageMs = fix.ageMs + recordAgeMs;
  const isCurrent =
    fix.isCurrent && recordAgeMs < STALE_AGE_MS && ageMs <= MAXIMUM_CURRENT_FIX_AGE_MS;
  const { lat, lon, altitudeM, accuracyM } = fix;
  return { lat, lon, altitudeM, accuracyM, ageMs, isCurrent };
}

function createPeer({ peerId, name, joinIndex, fix }: PeerRecord, ageMs: number): Peer {
  return {
    id: peerId,
    name,
    joinIndex,
    status: classifyPeerAge(ageMs),
    lastSeenAgeMs: ageMs,
    fix: fix && advanceFix(fix, ageMs),
  };
}

/** The newest record of each peer, in order of arrival. `nowMs` is the local monotonic time. */
export class PeerTable {
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly localPeerId: string) {}

  mergeRecord(record: PeerRecord, nowMs: number): MergeOutcome {
    const previousEntry = this.entries.get(record.peerId);
    const previousSequenceNumber = previousEntry?.record.sequenceNumber ?? -1;
    if (record.peerId === this.localPeerId || record.sequenceNumber <= previousSequenceNumber) {
      return 'ignored';
    }
    const entry = { record, timestampMs: nowMs - record.ageMs };
    const isJoining = isInSession(entry, nowMs) && !this.hasMember(record.peerId, nowMs);
    if (isJoining && !this.hasCapacityFor(record.peerId, nowMs)) {
      return 'full';
    }
    this.entries.set(record.peerId, entry);
    this.evictExcessEntry(nowMs);
    if (record.hasLeft && previousEntry?.record.hasLeft === false) {
      return 'left';
    }
    return isJoining ? 'joined' : 'updated';
  }

  /** Its `ageMs` is that of its arrival. */
  findRecord(peerId: string): PeerRecord | undefined {
    return this.entries.get(peerId)?.record;
  }

  hasCapacityFor(peerId: string, nowMs: number): boolean {
    const members = Array.from(this.entries.values()).filter((entry) => isInSession(entry, nowMs));
    return members.length < MAXIMUM_PEER_COUNT || this.hasMember(peerId, nowMs);
  }

  /** Includes the peers that have left, so that an older record cannot restore them. */
  listRecords(nowMs: number): PeerRecord[] {
    return Array.from(this.entries.values(), ({ record, timestampMs }) => ({
      ...record,
      ageMs: nowMs - timestampMs,
    }));
  }

  listPeers(nowMs: number): Peer[] {
    return Array.from(this.entries.values())
      .filter(({ record }) => !record.hasLeft)
      .map(({ record, timestampMs }) => createPeer(record, nowMs - timestampMs));
  }

  private hasMember(peerId: string, nowMs: number): boolean {
    const entry = this.entries.get(peerId);
    return entry !== undefined && isInSession(entry, nowMs);
  }

  private evictExcessEntry(nowMs: number): void {
    if (this.entries.size > MAXIMUM_ENTRY_COUNT) {
      const [oldestEntry] = Array.from(this.entries.values())
        .filter((entry) => !isInSession(entry, nowMs))
        .sort((first, second) => first.timestampMs - second.timestampMs);
      this.entries.delete(oldestEntry.record.peerId);
    }
  }
}
