import type { Endpoint } from './ipv4';
import type { PeerFix } from './Peer';

/** What a member states about itself. Other members forward it, changing only `ageMs`. */
export interface PeerRecord {
  readonly peerId: string;
  /** Increases with each record that the member creates. */
  readonly sequenceNumber: number;
  /** Time since the member created the record. `fix.ageMs` refers to that instant. */
  readonly ageMs: number;
  readonly name: string;
  /** Where the member accepts connections. */
  readonly endpoint: Endpoint | null;
  readonly fix: PeerFix | null;
  readonly hasLeft: boolean;
}
