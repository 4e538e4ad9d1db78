import type { PeerRecord } from '../../../src/core/link-protocol/Peer';
import type { Signal } from '../../../src/core/link-protocol/Signal';

export { getSeededBytes as getRandomBytes } from '../../../dev/simulator/getSeededBytes';

export function createPeerId(peerNumber: number) {
  return peerNumber.toString(16).padStart(16, '0');
}

export const SAMPLE_FIX = {
  lat: 48.8584,
  lon: 2.2945,
  altitudeM: 35.5,
  accuracyM: 4,
  ageMs: 500,
  isCurrent: true,
};

export function createRecord(changes: Partial<PeerRecord> = {}): PeerRecord {
  return {
    peerId: createPeerId(1),
    sequenceNumber: 0,
    ageMs: 0,
    name: 'Lina',
    joinIndex: 1,
    canOwnNetwork: true,
    endpoint: { address: '192.168.1.20', port: 41_847 },
    fix: SAMPLE_FIX,
    hasLeft: false,
    ...changes,
  };
}

/** From peer 1 to peers 0 and 2. */
export function createSignal(changes: Partial<Signal> = {}): Signal {
  return {
    senderId: createPeerId(1),
    sequenceNumber: 7,
    kind: 'come_to_me',
    addresseeId: null,
    ageMs: 0,
    recipients: [0, 2].map((peerNumber) => ({
      peerId: createPeerId(peerNumber),
      hasReceived: false,
    })),
    ...changes,
  };
}

export const GATE = { name: 'Gate', lat: 48.86, lon: 2.3, altitudeM: null };
