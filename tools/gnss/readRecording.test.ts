import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { formatRinexFile } from '../../test/support/data/formatRinexFile';
import { readRecording } from './readRecording';

const ROVER_TEXT = formatRinexFile('3.04', 'O', [], ['> 2019 04 07 00 01  2.5000000  0  0']);

const directory = mkdtempSync(path.join(tmpdir(), 'gnss-recording-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeInputFile(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

test('decompresses a gzipped file whose name does not end in .gz', () => {
  expect(
    readRecording(writeInputFile('rover.obs', gzipSync(ROVER_TEXT))).roverRecords,
  ).toHaveLength(1);
});

test('skips a byte order mark', () => {
  expect(
    readRecording(writeInputFile('rover.obs', `\uFEFF${ROVER_TEXT}`)).roverRecords,
  ).toHaveLength(1);
});

test('rejects navigation data without a complete record by naming the file', () => {
  const navigationPath = writeInputFile(
    'empty.nav',
    formatRinexFile('3.04', 'N', [], ['G05 2019']),
  );
  expect(() => readRecording(writeInputFile('rover.obs', ROVER_TEXT), navigationPath)).toThrow(
    'empty.nav: the navigation data has no complete record',
  );
});
