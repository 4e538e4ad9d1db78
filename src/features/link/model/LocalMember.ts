import type { Endpoint } from '../../../core/link-protocol/ipv4';
import type { PeerFix, PeerRecord } from '../../../core/link-protocol/Peer';
import { createRandomId } from '../../../core/link-protocol/randomValues';
import type { LinkDependencies, LinkServices } from './LinkDependencies';

interface Dependencies extends Pick<LinkDependencies, 'positionState'> {
  readonly services: Pick<LinkServices, 'clock' | 'randomSource'>;
}

/** This phone's identity in one link session. */
export class LocalMember {
  readonly peerId: string;
  private recordCount = 0;

  constructor(
    readonly name: string,
    private readonly dependencies: Dependencies,
  ) {
    this.peerId = createRandomId(dependencies.services.randomSource.getRandomBytes);
  }

  createRecord(endpoint: Endpoint | null): PeerRecord {
    return {
      peerId: this.peerId,
      sequenceNumber: this.recordCount++,
      ageMs: 0,
      name: this.name,
      endpoint,
      fix: this.readFix(),
      hasLeft: false,
    };
  }

  /** It has no position, so the other members clear their copy of it. */
  createLeavingRecord(): PeerRecord {
    return { ...this.createRecord(null), fix: null, hasLeft: true };
  }

  private readFix(): PeerFix | null {
    const { status, position } = this.dependencies.positionState.getValue();
    if (position === null) {
      return null;
    }
    const { lat, lon, accuracyM, altitudeM, timestampMs } = position;
    const ageMs = this.dependencies.services.clock.getMonotonicTimeMs() - timestampMs;
    return { lat, lon, accuracyM, altitudeM, ageMs, isCurrent: status === 'active' };
  }
}
