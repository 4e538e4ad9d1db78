import { createFixFilter } from './createFixFilter';

function createCandidate(timestampMs, accuracyM, provider) {
  return { fix: { timestampMs, accuracyM }, provider };
}

function listAcceptedTimestamps(intervalMs, candidates) {
  return candidates.filter(createFixFilter(intervalMs)).map(({ fix }) => fix.timestampMs);
}

test('reduces 1 Hz fixes to one per interval', () => {
  const candidates = Array.from({ length: 11 }, (_, index) => createCandidate(index * 1000, 5));
  expect(listAcceptedTimestamps(5000, candidates)).toEqual([0, 5000, 10_000]);
});

test('accepts a fix that is early only by jitter', () => {
  const candidates = [createCandidate(0, 5), createCandidate(980, 5)];
  expect(listAcceptedTimestamps(1000, candidates)).toEqual([0, 980]);
});

test('accepts a much more accurate fix before the interval ends', () => {
  const candidates = [createCandidate(0, 65), createCandidate(2000, 5)];
  expect(listAcceptedTimestamps(30_000, candidates)).toEqual([0, 2000]);
});

test('accepts the first GNSS fix after a cached one at once', () => {
  const candidates = [createCandidate(0, 5, 'gps'), createCandidate(22_000, 5, 'gps')];
  expect(listAcceptedTimestamps(30_000, candidates)).toEqual([0, 22_000]);
});

test('drops a fix that is older than the last accepted one', () => {
  const candidates = [createCandidate(9000, 40, 'network'), createCandidate(0, 5, 'gps')];
  expect(listAcceptedTimestamps(1000, candidates)).toEqual([9000]);
});

test('drops a network fix while GNSS fixes arrive', () => {
  const candidates = [createCandidate(0, 5, 'gps'), createCandidate(1500, 40, 'network')];
  expect(listAcceptedTimestamps(1000, candidates)).toEqual([0]);
});

test('accepts a network fix when the GNSS fix is 10 s overdue', () => {
  const candidates = [createCandidate(0, 5, 'gps'), createCandidate(11_000, 40, 'network')];
  expect(listAcceptedTimestamps(1000, candidates)).toEqual([0, 11_000]);
});

test.each(['gps', 'fused', 'network'])(
  'drops a cell tower fix after a recent %s fix',
  (provider) => {
    const candidates = [createCandidate(0, 10, provider), createCandidate(20_000, 2000, 'network')];
    expect(listAcceptedTimestamps(1000, candidates)).toEqual([0]);
  },
);

test('accepts a cell tower fix when the GNSS fix is 10 minutes old', () => {
  const candidates = [createCandidate(0, 5, 'gps'), createCandidate(600_000, 2000, 'network')];
  expect(listAcceptedTimestamps(1000, candidates)).toEqual([0, 600_000]);
});

test('accepts a much less accurate iOS fix', () => {
  const candidates = [createCandidate(0, 5), createCandidate(1000, 65)];
  expect(listAcceptedTimestamps(1000, candidates)).toEqual([0, 1000]);
});
