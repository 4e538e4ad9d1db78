import {
  createPeerId,
  createRecord,
  createSignal,
  SAMPLE_FIX,
} from '../../../test/support/data/linkFixtures';
import { MAXIMUM_FRAME_BYTE_COUNT } from './framing';
import { decodeMessage, encodeMessage, MAXIMUM_SIGNALS_PER_MESSAGE } from './LinkMessage';
import { MAXIMUM_ENTRY_COUNT } from './PeerTable';

const HOSTED_NETWORK = {
  networkName: 'DIRECT-ab12-Link',
  passphrase: 'abcd2345efgh',
};
const WELCOME = {
  type: 'welcome',
  secret: new Uint8Array(32).fill(9),
  hostedNetwork: HOSTED_NETWORK,
  sessionAgeMs: 90_000,
  records: [createRecord()],
};
const POINT = {
  name: 'المسرح',
  lat: -33.8568,
  lon: -180,
  altitudeM: -430.25,
  senderId: createPeerId(3),
  senderName: 'Chloé',
  revision: 2,
};

const createRecordsMessage = (changes) => ({ type: 'records', records: [createRecord(changes)] });
const createFixMessage = (changes) => createRecordsMessage({ fix: { ...SAMPLE_FIX, ...changes } });

test.each([
  ['join', { type: 'join', record: createRecord({ endpoint: null }) }],
  ['welcome', WELCOME],
  ['full', { type: 'full' }],
  ['meeting-point', { type: 'meeting-point', point: POINT }],
  ['a signal to all', { type: 'signals', signals: [createSignal()] }],
  [
    'a signal to one',
    { type: 'signals', signals: [createSignal({ addresseeId: createPeerId(2) })] },
  ],
  ['a record without a fix', createRecordsMessage({ fix: null, hasLeft: true })],
  ['a name of 24 three-byte characters', createRecordsMessage({ name: '語'.repeat(24) })],
  ['a name with an emoji', createRecordsMessage({ name: 'Omar 🏕️' })],
  [
    'a fix at the pole and the antimeridian',
    createFixMessage({ lat: 90, lon: 180, altitudeM: null }),
  ],
])('round-trips %s', (_description, message) => {
  expect(decodeMessage(encodeMessage(message))).toEqual(message);
});

test.each([
  ['latitude 91', createFixMessage({ lat: 91 })],
  ['longitude -181', createFixMessage({ lon: -181 })],
  ['a negative accuracy', createFixMessage({ accuracyM: -1 })],
  ['a blank name', createRecordsMessage({ name: ' ' })],
  ['a name of 25 characters', createRecordsMessage({ name: 'a'.repeat(25) })],
  [
    'a meeting point name of 61 characters',
    { type: 'meeting-point', point: { ...POINT, name: 'a'.repeat(61) } },
  ],
  [
    'the name of an ordinary network',
    { ...WELCOME, hostedNetwork: { ...HOSTED_NETWORK, networkName: 'Home' } },
  ],
])('rejects %s', (_description, message) => {
  const bytes = encodeMessage(message);
  expect(() => decodeMessage(bytes)).toThrow(RangeError);
});

test('rejects every truncation of a message', () => {
  const bytes = encodeMessage(WELCOME);
  for (let byteCount = 0; byteCount < bytes.length; byteCount++) {
    expect(() => decodeMessage(bytes.subarray(0, byteCount))).toThrow(RangeError);
  }
});

test('rejects trailing bytes', () => {
  expect(() => decodeMessage(Uint8Array.of(...encodeMessage({ type: 'full' }), 0))).toThrow(
    'trailing',
  );
});

test('rejects an unknown message type', () => {
  expect(() => decodeMessage(Uint8Array.of(6))).toThrow(RangeError);
});

test('sends the negative age of a fix from a skewed clock as 0', () => {
  expect(decodeMessage(encodeMessage(createFixMessage({ ageMs: -20 })))).toEqual(
    createFixMessage({ ageMs: 0 }),
  );
});

test('fits the largest welcome and its 16-byte tag into one frame', () => {
  const records = Array(MAXIMUM_ENTRY_COUNT + 1).fill(createRecord({ name: '語'.repeat(24) }));
  expect(encodeMessage({ ...WELCOME, records }).length + 16).toBeLessThan(MAXIMUM_FRAME_BYTE_COUNT);
});

test('fits the largest message of signals and its 16-byte tag into one frame', () => {
  const recipients = Array(MAXIMUM_ENTRY_COUNT).fill({
    peerId: createPeerId(2),
    hasReceived: true,
  });
  const signals = Array(MAXIMUM_SIGNALS_PER_MESSAGE).fill(createSignal({ recipients }));
  expect(encodeMessage({ type: 'signals', signals }).length + 16).toBeLessThan(
    MAXIMUM_FRAME_BYTE_COUNT,
  );
});
