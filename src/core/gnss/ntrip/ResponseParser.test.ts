import { strFromU8, strToU8 } from 'fflate';

import { generateMutations } from '../../../../test/support/data/rtcmSamples';
import { ResponseParser } from './ResponseParser';

const CHUNKED_HEADER = 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n';

function parseByteByByte(response) {
  const parser = new ResponseParser();
  const parts = Array.from(response, (character) =>
    strFromU8(parser.parseBytes(strToU8(character))),
  );
  return { kind: parser.kind, body: parts.join(''), hasEnded: parser.hasEnded };
}

test.each([
  ['ICY 200 OK\r\n', 'stream'],
  ['HTTP/1.0 200 OK\n\n', 'stream'],
  ['HTTP/1.1 200 OK\r\n', null],
  ['SOURCETABLE 200 OK\r\n', 'source-table'],
  ['HTTP/1.1 200 OK\r\ncontent-type: gnss/sourcetable\r\n\r\n', 'source-table'],
  ['HTTP/1.0 401 Unauthorized\r\n', 'unauthorized'],
  ['ERROR - Bad Password\r\n', 'unauthorized'],
  ['HTTP/1.1 403 Forbidden\r\n', 'forbidden'],
  ['HTTP/1.1 404 Not Found\r\n', 'unknown_mountpoint'],
  ['HTTP/1.1 503 Service Unavailable\r\n', 'caster_error'],
  ['HTTP/1.1 200 OK\r\nContent-Type: text/html\r\n\r\n', 'not_ntrip'],
  ['$GPGGA,\r\n', 'not_ntrip'],
])('classifies %j as %s', (response, expected) => {
  expect(parseByteByByte(response).kind).toBe(expected);
});

test('passes on data that directly follows the ICY line', () => {
  expect(parseByteByByte('ICY 200 OK\r\ndata').body).toBe('data');
});

test('removes the chunk sizes and extensions', () => {
  expect(parseByteByByte(`${CHUNKED_HEADER}2;a=b\r\n\r\n\r\nA\r\n0123456789\r\n`).body).toBe(
    '\r\n0123456789',
  );
});

test.each([
  ['the last chunk', '0\r\n'],
  ['an invalid size', 'size\r\n'],
  ['an endless size line', '1'.repeat(300)],
])('ends a chunked body at %s', (_name, text) => {
  expect(parseByteByByte(CHUNKED_HEADER + text).hasEnded).toBe(true);
});

test('rejects a header above 16 kB', () => {
  const parser = new ResponseParser();
  parser.parseBytes(strToU8(`HTTP/1.1 200 OK\r\n${'a'.repeat(16_384)}`));
  expect(parser.kind).toBe('not_ntrip');
});

test('returns no more bytes than it receives over 100,000 mutations', () => {
  const samples = ['ICY 200 OK\r\ndata', `${CHUNKED_HEADER}4\r\ndata\r\n2\r\nab\r\n0\r\n\r\n`];
  let maximumGrowth = 0;
  generateMutations(
    samples.map((sample) => strToU8(sample)),
    100_000,
    (bytes) => {
      maximumGrowth = Math.max(
        maximumGrowth,
        new ResponseParser().parseBytes(bytes).length - bytes.length,
      );
    },
  );
  expect(maximumGrowth).toBe(0);
});
