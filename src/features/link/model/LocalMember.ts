import type { Endpoint } from '../../../core/link-protocol/ipv4';
import { derivePeerId } from '../../../core/link-protocol/Membership';
import type { PeerFix, PeerRecord } from '../../../core/link-protocol/Peer';
import { SEQUENCE_NUMBER_GAP } from '../../../core/link-protocol/protocolConstants';
import type { LinkDependencies, LinkServices } from './LinkDependencies';

interface Dependencies extends Pick<LinkDependencies, 'positionState'> {
  readonly services: Pick<LinkServices, 'clock' | 'wifi'>;
}

/** `accuracyM` is the radius of the position estimate, and `ageMs` the age of its last fix. */
function readFix({ positionState, services }: Dependencies): PeerFix | null {
  const { status, position } = positionState.getValue();
  if (position === null) {
    return null;
  }
  const { lat, lon, accuracyM, altitudeM, timestampMs } = position;
  const ageMs = services.clock.getMonotonicTimeMs() - timestampMs;
  return { lat, lon, accuracyM, altitudeM, ageMs, isCurrent: status === 'active' };
}

export interface MemberProfile {
  readonly name: string;
  readonly deviceKey: Uint8Array;
}

/** The record of a host, or the one with which a joiner asks for admission. */
export function createFirstRecord(
  { name, deviceKey }: MemberProfile,
  sessionId: string,
  dependencies: Dependencies,
): PeerRecord {
  return {
    peerId: derivePeerId(deviceKey, sessionId),
    sequenceNumber: 0,
    ageMs: 0,
    name,
    joinIndex: 0,
    canOwnNetwork: dependencies.services.wifi.supportsWifiDirect(),
    endpoint: null,
    fix: readFix(dependencies),
    hasLeft: false,
  };
}

/** This phone's identity in one link session. It continues from `previousRecord`. */
export class LocalMember {
  readonly peerId: string;
  readonly name: string;
  private nextSequenceNumber = 0;

  constructor(
    private readonly previousRecord: PeerRecord,
    private readonly dependencies: Dependencies,
  ) {
    this.peerId = previousRecord.peerId;
    this.name = previousRecord.name;
    this.supersedeRecord(previousRecord);
  }

  /** Ensures that the next record replaces `record`, which an earlier process may have created. */
  supersedeRecord(record: PeerRecord): void {
    if (record.sequenceNumber >= this.nextSequenceNumber) {
      this.nextSequenceNumber = record.sequenceNumber + SEQUENCE_NUMBER_GAP;
    }
  }

  takeSequenceNumber(): number {
    return this.nextSequenceNumber++;
  }

  createRecord(endpoint: Endpoint | null): PeerRecord {
    return {
      ...this.previousRecord,
      sequenceNumber: this.takeSequenceNumber(),
      ageMs: 0,
      endpoint,
      fix: readFix(this.dependencies),
    };
  }

  /** It has no position, so the other members clear their copy of it. */
  createLeavingRecord(): PeerRecord {
    return { ...this.createRecord(null), fix: null, hasLeft: true };
  }
}
