import {
  createPeerId,
  createRecord,
  createSignal,
  GATE,
} from '../../../test/support/data/linkFixtures';
import { decodeMembership, encodeMembership } from './membershipCodec';
import { classifyPeerAge } from './PeerTable';
import { formatSignalKey } from './Signal';

const SAVE_TIME_MS = 1_800_000_000_000;
const MEMBERSHIP = {
  sessionId: createPeerId(99),
  secret: new Uint8Array(32).fill(9),
  hostedNetwork: { networkName: 'DIRECT-ab12-Link', passphrase: 'abcd2345efgh' },
  sessionAgeMs: 90_000,
  localRecord: createRecord({ peerId: createPeerId(0), fix: null }),
  records: [createRecord()],
  meetingPoint: { ...GATE, senderId: createPeerId(0), senderName: 'Sam', revision: 40 },
  isMeetingPointPending: true,
  signals: [createSignal()],
  unreadSignalKeys: [formatSignalKey(createSignal({ addresseeId: createPeerId(0) }))],
};
const BYTES = encodeMembership(MEMBERSHIP, SAVE_TIME_MS);

test('round-trips a membership', () => {
  expect(decodeMembership(BYTES, SAVE_TIME_MS)).toEqual(MEMBERSHIP);
});

test('adds the time since the save to every age', () => {
  expect(decodeMembership(BYTES, SAVE_TIME_MS + 5000)).toMatchObject({
    sessionAgeMs: 95_000,
    records: [{ ageMs: 5000 }],
    signals: [{ ageMs: 5000 }],
  });
});

test('shows no peer as live after the clock was set back', () => {
  const [record] = decodeMembership(BYTES, SAVE_TIME_MS - 3_600_000).records;
  expect(classifyPeerAge(record.ageMs)).toBe('lost');
});

test('rejects another protocol version', () => {
  expect(() => decodeMembership(Uint8Array.of(1, ...BYTES.subarray(1)), SAVE_TIME_MS)).toThrow(
    'version',
  );
});
