import type { HostedNetwork, WifiCredentials } from '../../../core/link-protocol/HostedNetwork';
import type { PeerRecord } from '../../../core/link-protocol/Peer';
import { SECRET_BYTE_COUNT } from '../../../core/link-protocol/protocolConstants';
import { createRandomId, type RandomByteGenerator } from '../../../core/link-protocol/randomValues';

/** The initial state of a phone that enters a session. */
export interface Membership {
  readonly sessionId: string;
  readonly secret: Uint8Array;
  readonly hostedNetwork: HostedNetwork | null;
  readonly records: readonly PeerRecord[];
}

/** `credentials` are those of the network that the host has created, if any. */
export function createHostMembership(
  hostId: string,
  credentials: WifiCredentials | null,
  getRandomBytes: RandomByteGenerator,
): Membership {
  return {
    sessionId: createRandomId(getRandomBytes),
    secret: getRandomBytes(SECRET_BYTE_COUNT),
    hostedNetwork: credentials && { ...credentials, ownerId: hostId },
    records: [],
  };
}
