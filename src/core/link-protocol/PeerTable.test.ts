import { createPeerId, createRecord, SAMPLE_FIX } from '../../../test/support/data/linkFixtures';
import { MAXIMUM_ENTRY_COUNT, PeerTable } from './PeerTable';

const LOCAL_ID = createPeerId(0);

/** Merges `records` at time 0. */
function createTable(...records) {
  const table = new PeerTable(LOCAL_ID);
  records.forEach((record) => table.mergeRecord(record, 0));
  return table;
}

function createRecords(recordCount, getAgeMs = () => 0) {
  return Array.from({ length: recordCount }, (_, index) =>
    createRecord({ peerId: createPeerId(index + 1), ageMs: getAgeMs(index) }),
  );
}

test.each([
  [29_999, 'live'],
  [30_000, 'stale'],
  [299_999, 'stale'],
  [300_000, 'lost'],
])('after %i ms without a record, a peer is %s', (elapsedMs, expected) => {
  expect(createTable(createRecord()).listPeers(elapsedMs)[0].status).toBe(expected);
});

test('keeps the last position of a lost peer', () => {
  expect(createTable(createRecord()).listPeers(3_600_000)[0].fix).toMatchObject({
    lat: SAMPLE_FIX.lat,
    isCurrent: false,
  });
});

test('reports the age of the fix apart from the last contact', () => {
  const table = createTable(createRecord({ fix: { ...SAMPLE_FIX, ageMs: 120_000 } }));
  expect(table.listPeers(1000)).toMatchObject([
    { status: 'live', lastSeenAgeMs: 1000, fix: { ageMs: 121_000, isCurrent: false } },
  ]);
});

test('includes the age of a forwarded record in the last contact', () => {
  expect(createTable(createRecord({ ageMs: 40_000 })).listPeers(1000)[0].lastSeenAgeMs).toBe(
    41_000,
  );
});

test('does not refresh the last contact for a repeated record', () => {
  const table = createTable(createRecord());
  table.mergeRecord(createRecord(), 20_000);
  expect(table.listPeers(20_000)[0].lastSeenAgeMs).toBe(20_000);
});

test('ignores a record of the local member', () => {
  expect(createTable(createRecord({ peerId: LOCAL_ID })).listPeers(0)).toEqual([]);
});

test('does not restore a departed peer from an older record', () => {
  expect(
    createTable(createRecord({ sequenceNumber: 5, hasLeft: true }), createRecord()).listPeers(0),
  ).toEqual([]);
});

test('refuses a 21st peer', () => {
  expect(
    createTable(...createRecords(20)).mergeRecord(createRecord({ peerId: createPeerId(21) }), 0),
  ).toBe('full');
});

test('updates a peer of a full session', () => {
  expect(
    createTable(...createRecords(20)).mergeRecord(createRecord({ sequenceNumber: 1 }), 0),
  ).toBe('updated');
});

test('does not count lost peers against the limit', () => {
  expect(
    createTable(...createRecords(20)).mergeRecord(
      createRecord({ peerId: createPeerId(21) }),
      300_000,
    ),
  ).toBe('joined');
});

test('evicts the peer that was lost first when the table overflows', () => {
  const records = createRecords(MAXIMUM_ENTRY_COUNT + 1, (index) => 900_000 - index);
  expect(
    createTable(...records)
      .listPeers(0)
      .map(({ id }) => id),
  ).toEqual(records.slice(1).map(({ peerId }) => peerId));
});
