import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { WifiCredentials } from './HostedNetwork';
import type { MeetingPoint } from './MeetingPoint';
import type { PeerRecord } from './Peer';
import { ID_BYTE_COUNT, SECRET_BYTE_COUNT, SESSION_TIMEOUT_MS } from './protocolConstants';
import { createRandomId, type RandomByteGenerator } from './randomValues';
import type { Signal } from './Signal';

/** The state with which a phone enters a session: as its host, on admission or after a restart. */
export interface Membership {
  readonly sessionId: string;
  readonly secret: Uint8Array;
  /** The Wi-Fi Direct group of the session, which any Android member can own. */
  readonly hostedNetwork: WifiCredentials | null;
  /** Time since the host started the session. It is the clock that the members share. */
  readonly sessionAgeMs: number;
  readonly localRecord: PeerRecord;
  readonly records: readonly PeerRecord[];
  readonly meetingPoint: MeetingPoint | null;
  /** No other member is known to have `meetingPoint`. */
  readonly isMeetingPointPending: boolean;
  readonly signals: readonly Signal[];
  /** The keys of the received signals that the user has not dismissed. */
  readonly unreadSignalKeys: readonly string[];
}

/** The fields of a `Membership` that are empty for a host and for a joiner. */
export const EMPTY_SESSION_CONTENT = {
  meetingPoint: null,
  isMeetingPointPending: false,
  signals: [],
  unreadSignalKeys: [],
} as const;

/** A phone has one peer ID per session, however often it joins. IDs of two sessions are unlinkable. */
export function derivePeerId(deviceKey: Uint8Array, sessionId: string): string {
  return bytesToHex(hmac(sha256, deviceKey, hexToBytes(sessionId)).subarray(0, ID_BYTE_COUNT));
}

export function createHostMembership(
  createFirstRecord: (sessionId: string) => PeerRecord,
  hostedNetwork: WifiCredentials | null,
  getRandomBytes: RandomByteGenerator,
): Membership {
  const sessionId = createRandomId(getRandomBytes);
  return {
    ...EMPTY_SESSION_CONTENT,
    sessionId,
    secret: getRandomBytes(SECRET_BYTE_COUNT),
    hostedNetwork,
    sessionAgeMs: 0,
    localRecord: createFirstRecord(sessionId),
    records: [],
  };
}

export function isSessionExpired(sessionAgeMs: number, records: readonly PeerRecord[]): boolean {
  return (
    sessionAgeMs >= SESSION_TIMEOUT_MS && records.every(({ ageMs }) => ageMs >= SESSION_TIMEOUT_MS)
  );
}
