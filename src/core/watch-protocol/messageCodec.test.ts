import { decodeWatchStatus } from './messageCodec';

test('reads absent fields as null', () => {
  const expected = { revision: null, destinationId: null, isActive: true };

  expect(decodeWatchStatus('{"version":1,"isActive":true}')).toEqual(expected);
});

test('recognizes another version whatever its fields are', () => {
  expect(decodeWatchStatus('{"version":2}')).toBe('other_version');
});

test.each([
  '',
  'null',
  '[]',
  '{"version":1',
  '{"version":1}',
  '{"version":1,"isActive":true,"revision":5}',
])('rejects %j', (text) => {
  expect(decodeWatchStatus(text)).toBe('malformed');
});

test('rejects a status above the size limit', () => {
  const text = JSON.stringify({ version: 1, isActive: true, revision: 'a'.repeat(5000) });

  expect(decodeWatchStatus(text)).toBe('malformed');
});
