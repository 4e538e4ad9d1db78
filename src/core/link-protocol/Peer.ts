import type { LatLon } from '../geodesy/LatLon';
import type { Endpoint } from './ipv4';

/** What a member states about itself. Other members forward it, changing only `ageMs`. */
export interface PeerRecord {
  readonly peerId: string;
  /** Increases with each record that the member creates. */
  readonly sequenceNumber: number;
  /** Time since the member created the record. `fix.ageMs` refers to that instant. */
  readonly ageMs: number;
  readonly name: string;
  /** 0 for the host. The admitting member assigns it, so concurrent joiners can share one. */
  readonly joinIndex: number;
  /** Whether the phone can own a Wi-Fi Direct group. */
  readonly canOwnNetwork: boolean;
  /** Where the member accepts connections. */
  readonly endpoint: Endpoint | null;
  readonly fix: PeerFix | null;
  readonly hasLeft: boolean;
}

export interface PeerFix extends LatLon {
  readonly accuracyM: number;
  /** Height above mean sea level. */
  readonly altitudeM: number | null;
  /** Time since the measurement. No message carries a wall-clock time. */
  readonly ageMs: number;
  /** False if the peer may have moved since the measurement. */
  readonly isCurrent: boolean;
}

/**
 * - `live`: last update within 30 s.
 * - `stale`: last update within 5 min.
 * - `lost`: removed from the session and its size limit. Only its last position is still listed.
 */
export type PeerStatus = 'live' | 'stale' | 'lost';

/** Another member, at one instant. */
export interface Peer {
  readonly id: string;
  readonly name: string;
  readonly joinIndex: number;
  readonly status: PeerStatus;
  readonly lastSeenAgeMs: number;
  readonly fix: PeerFix | null;
}
