import type { PeerRecord } from '../../../src/core/link-protocol/Peer';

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
    endpoint: { address: '192.168.1.20', port: 41_847 },
    fix: SAMPLE_FIX,
    hasLeft: false,
    ...changes,
  };
}
