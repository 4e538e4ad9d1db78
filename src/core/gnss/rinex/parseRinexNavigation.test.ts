import { formatRinexFile } from '../../../../test/support/data/formatRinexFile';
import { completeWork } from '../../state/SlicedWork';
import { MAXIMUM_NAVIGATION_FILE_LENGTH, parseRinexNavigation } from './parseRinexNavigation';

/** A record whose values are 1, 2, 3 and so on, in Fortran notation. */
function formatRecord(start, lineCount = 8) {
  const values = Array.from({ length: lineCount * 4 }, (_, index) =>
    index.toExponential(12).replace('e+', 'D+0').padStart(19),
  );
  return Array.from({ length: lineCount }, (_, lineIndex) =>
    lineIndex === 0
      ? start + values.slice(1, 4).join('')
      : ' '.repeat(start.length - 19) + values.slice(4 * lineIndex, 4 * lineIndex + 4).join(''),
  );
}

function parseText(text) {
  return completeWork(parseRinexNavigation(text));
}

function parseRecords(bodyLines, version = '3.04') {
  return parseText(formatRinexFile(version, 'N', [], bodyLines)).ephemerides;
}

const GPS_RECORD = formatRecord('G05 2019 04 07 00 00 00');

test('reads the fields of a GPS record in the order of the specification', () => {
  expect(parseRecords(GPS_RECORD)).toEqual([
    {
      kind: 'keplerian',
      satelliteId: 'G05',
      clockReferenceTime: { week: 2048, timeOfWeekS: 0 },
      clockBiasS: 1,
      clockDriftSPerS: 2,
      clockDriftRateSPerS2: 3,
      issueOfData: 4,
      radiusSineM: 5,
      meanMotionCorrectionRadPerS: 6,
      meanAnomalyRad: 7,
      latitudeCosineRad: 8,
      eccentricity: 9,
      latitudeSineRad: 10,
      sqrtSemiMajorAxis: 11,
      referenceTime: { week: 2048, timeOfWeekS: 12 },
      inclinationCosineRad: 13,
      ascendingNodeRad: 14,
      inclinationSineRad: 15,
      inclinationRad: 16,
      radiusCosineM: 17,
      argumentOfPerigeeRad: 18,
      ascendingNodeRateRadPerS: 19,
      inclinationRateRadPerS: 20,
      rangeAccuracyM: 24,
      health: 25,
      groupDelayS: 26,
      clockIssueOfData: 27,
      secondGroupDelayS: 0,
    },
  ]);
});

test('reads a RINEX 2 record like its RINEX 3 form', () => {
  expect(parseRecords(formatRecord(' 5 19  4  7  0  0  0.0'), '2.11')).toEqual(
    parseRecords(GPS_RECORD),
  );
});

test('converts a BeiDou record to GPS time', () => {
  expect(parseRecords(formatRecord('C20 2019 04 07 00 00 00'))).toMatchObject([
    { clockReferenceTime: { timeOfWeekS: 14 }, referenceTime: { timeOfWeekS: 26 } },
  ]);
});

test('converts a GLONASS record from UTC and kilometres', () => {
  expect(parseRecords(formatRecord('R01 2019 04 07 00 15 00', 4))).toMatchObject([
    { referenceTime: { week: 2048, timeOfWeekS: 918 }, positionM: { x: 4000, y: 8000, z: 12_000 } },
  ]);
});

test('skips an SBAS record', () => {
  expect(parseRecords([...formatRecord('S31 2019 04 07 00 00 00', 4), ...GPS_RECORD])).toHaveLength(
    1,
  );
});

test.each([
  ['truncated', GPS_RECORD.slice(0, 5)],
  ['corrupted', GPS_RECORD.map((line) => line.replace('9.000', '*****'))],
])('skips a %s record and reads the next one', (_name, recordLines) => {
  expect(parseRecords([...recordLines, ...GPS_RECORD])).toEqual(parseRecords(GPS_RECORD));
});

test('reads a GLONASS record with the fifth line of RINEX 3.05', () => {
  const start = 'R01 2019 04 07 00 15 00';
  expect(parseRecords(formatRecord(start, 5), '3.05')).toEqual(
    parseRecords(formatRecord(start, 4)),
  );
});

test('reads a RINEX 3 file whose type is a satellite system letter', () => {
  expect(parseText(formatRinexFile('3.02', 'G', [], GPS_RECORD)).ephemerides).toHaveLength(1);
});

test.each([
  ['2.11', ['  ', 'ION ALPHA'], ['  ', 'ION BETA']],
  ['3.04', ['GPSA ', 'IONOSPHERIC CORR'], ['GPSB ', 'IONOSPHERIC CORR']],
])('reads the ionosphere parameters of RINEX %s', (version, ...lines) => {
  const header = lines.map(([prefix, label]) => [
    `${prefix}  0.1000D+01  0.2000D+01 -0.3000D+01   .4000E+01`,
    label,
  ]);
  expect(parseText(formatRinexFile(version, 'N', header, [])).ionosphere).toEqual({
    amplitudeCoefficients: [1, 2, -3, 4],
    periodCoefficients: [1, 2, -3, 4],
  });
});

test('rejects an observation file', () => {
  expect(() => parseText(formatRinexFile('3.04', 'O', [], []))).toThrow('type O');
});

test('skips a GLONASS record that ends within its last line', () => {
  const lines = formatRecord('R01 2019 04 07 00 15 00', 4);
  expect(parseRecords([...lines.slice(0, 3), lines[3].slice(0, 30)])).toEqual([]);
});

test.each([
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['blank lines', (text) => text.replaceAll('\n', '\n\n')],
  ['no final line ending', (text) => text.trimEnd()],
])('reads a file with %s', (_name, modifyText) => {
  const text = formatRinexFile('3.04', 'N', [], [...GPS_RECORD, ...GPS_RECORD]);
  expect(parseText(modifyText(text))).toEqual(parseText(text));
});

test('yields its progress after each record', () => {
  const text = formatRinexFile('3.04', 'N', [], [...GPS_RECORD, ...GPS_RECORD]);
  expect(Array.from(parseRinexNavigation(text))).toEqual([expect.closeTo(0.55, 1), 1]);
});

test.each([
  ['a web page', '<html>Not found</html>', 'unsupported_format'],
  ['RINEX 4', formatRinexFile('4.01', 'N', [], []), 'unsupported_version'],
  ['a truncated header', formatRinexFile('3.04', 'N', [], []).slice(0, 100), 'corrupted'],
  ['an oversized file', ' '.repeat(MAXIMUM_NAVIGATION_FILE_LENGTH + 1), 'too_large'],
])('rejects %s with its failure code', (_name, text, code) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ code }));
});
