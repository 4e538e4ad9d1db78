import { formatRinexFile } from '../../test/support/data/formatRinexFile';
import { parseRinexObservations } from './parseRinexObservations';

const HEADER = [
  ['G    5 C1C L1C D1C S1C', 'SYS / # / OBS TYPES'],
  ['       C5Q', 'SYS / # / OBS TYPES'],
  ['R    1 C1C', 'SYS / # / OBS TYPES'],
  ['S    1 C1C', 'SYS / # / OBS TYPES'],
  ['  1 R02 -4', 'GLONASS SLOT / FRQ #'],
];
const EPOCH_LINE = '> 2019 04 07 00 01  2.5000000  0  1';
const GPS_LINE = 'G05  20000000.125   105000000.25037     -1200.500          42.000';

function parseBody(bodyLines) {
  return parseRinexObservations(formatRinexFile('3.04', 'O', HEADER, bodyLines));
}

function parseSatelliteLine(line) {
  return parseBody([EPOCH_LINE, line])[0].observations;
}

test('reads the time, measurements and flags of an epoch', () => {
  expect(parseBody([EPOCH_LINE, GPS_LINE])).toEqual([
    {
      time: { week: 2048, timeOfWeekS: 62.5 },
      observations: [
        {
          satelliteId: 'G05',
          signalCode: '1C',
          frequencyHz: 1575.42e6,
          pseudorangeM: 20_000_000.125,
          carrierPhaseCycles: 105_000_000.25,
          dopplerHz: -1200.5,
          cn0DbHz: 42,
          hasCycleSlip: true,
          hasHalfCycleAmbiguity: true,
        },
      ],
    },
  ]);
});

test('reads CRLF line ends like LF', () => {
  const text = formatRinexFile('3.04', 'O', HEADER, [EPOCH_LINE, GPS_LINE]);
  expect(parseRinexObservations(text.replaceAll('\n', '\r\n'))).toEqual(
    parseRinexObservations(text),
  );
});

test('reads a type that a continuation line of the header declares', () => {
  expect(parseSatelliteLine(`${'G05'.padEnd(67)}  20000003.000`)).toMatchObject([
    { signalCode: '5Q', pseudorangeM: 20_000_003 },
  ]);
});

test.each([
  ['R02', 1599.75e6],
  ['R03', null],
])('the header gives %s the frequency %p', (satelliteId, expectedHz) => {
  expect(parseSatelliteLine(`${satelliteId}  20000000.000`)[0].frequencyHz).toBe(expectedHz);
});

test('drops a value that the end of the file cuts off', () => {
  expect(parseSatelliteLine(GPS_LINE.slice(0, 27))[0].carrierPhaseCycles).toBeNull();
});

test('skips SBAS satellites', () => {
  expect(parseSatelliteLine('S31  38000000.000')).toEqual([]);
});

test('skips the lines of an event', () => {
  expect(parseBody([EPOCH_LINE, GPS_LINE, `${'>'.padEnd(31)}6  1`, GPS_LINE])).toEqual(
    parseBody([EPOCH_LINE, GPS_LINE]),
  );
});

test('skips the cycle slip records of an event that has a time', () => {
  expect(parseBody(['> 2019 04 07 00 01  2.5000000  6  1', GPS_LINE])).toEqual([]);
});

test('skips an epoch that repeats the previous time', () => {
  expect(parseBody([EPOCH_LINE, GPS_LINE, EPOCH_LINE, GPS_LINE])).toEqual(
    parseBody([EPOCH_LINE, GPS_LINE]),
  );
});

test('reads an epoch line whose fields are misaligned', () => {
  expect(parseBody(['> 2019 4 7 0 1 2.5 0 1', GPS_LINE])).toEqual(
    parseBody([EPOCH_LINE, GPS_LINE]),
  );
});

test('reads header labels that are misaligned', () => {
  const text = formatRinexFile('3.04', 'O', HEADER, [EPOCH_LINE, GPS_LINE]);
  expect(parseRinexObservations(text.replace(/ (RINEX|SYS|END)/g, '$1'))).toEqual(
    parseRinexObservations(text),
  );
});

test.each([
  ['GPS', 62.5],
  ['BDT', 76.5],
  ['GLO', 80.5],
])('converts an epoch in %s time to the GPS time of week %d', (timeSystem, expectedS) => {
  const header = [[timeSystem.padStart(51), 'TIME OF FIRST OBS']];
  const [epoch] = parseRinexObservations(formatRinexFile('3.04', 'O', header, [EPOCH_LINE]));
  expect(epoch.time.timeOfWeekS).toBe(expectedS);
});

test.each([
  ['1I', '3.03', '2I'],
  ['1X', '3.02', '2X'],
  ['1X', '3.04', '1X'],
])('reads the BeiDou code %s of RINEX %s as %s', (code, version, expectedCode) => {
  const header = [[`C    1 C${code}`, 'SYS / # / OBS TYPES']];
  const text = formatRinexFile(version, 'O', header, [EPOCH_LINE, 'C20  22000000.000']);
  expect(parseRinexObservations(text)[0].observations[0].signalCode).toBe(expectedCode);
});

test('derives a missing C/N0 from the signal strength digit', () => {
  expect(parseSatelliteLine('G05  20000000.125   105000000.250 7')[0].cn0DbHz).toBe(45);
});

test('rejects RINEX 2 by naming its version', () => {
  expect(() => parseRinexObservations(formatRinexFile('2.11', 'O', [], []))).toThrow(
    'received version 2.11',
  );
});

test('rejects an epoch line without a valid time', () => {
  expect(() => parseBody([EPOCH_LINE.replace('04', 'xx')])).toThrow('invalid epoch time');
});
