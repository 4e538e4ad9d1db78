import { parseGnssLog } from './parseGnssLog';

const HEADER = [
  '# Raw,TimeNanos,FullBiasNanos, Svid,CarrierFrequencyHz',
  '# Nav,Svid,Type,Data(Bytes)',
];

function parseRows(rows) {
  return parseGnssLog([...HEADER, ...rows].join('\r\n'));
}

test('groups rows with the same TimeNanos into one epoch', () => {
  const events = parseRows(['Raw,10,-1,5,', 'Fix,gps', 'Raw,10,-1,6,', 'Raw,20,-1,5,']);
  expect(events.map(({ epoch }) => epoch.measurements.map(({ svid }) => svid))).toEqual([
    [5, 6],
    [5],
  ]);
});

test('keeps every digit of FullBiasNanos', () => {
  expect(parseRows(['Raw,10,-1391040000000000001,5,'])[0].epoch.clock.fullBiasNanos).toBe(
    '-1391040000000000001',
  );
});

test('expands a FullBiasNanos in scientific notation', () => {
  expect(parseRows(['Raw,10,-1.39104E18,5,'])[0].epoch.clock.fullBiasNanos).toBe(
    '-1391040000000000000',
  );
});

test('starts an epoch when a restarted clock repeats its TimeNanos', () => {
  expect(
    parseGnssLog('# Raw,TimeNanos,HardwareClockDiscontinuityCount\nRaw,10,1\nRaw,10,2'),
  ).toHaveLength(2);
});

test('reads a CSV file whose header starts with MessageType', () => {
  expect(parseGnssLog('MessageType,Svid,TimeNanos\nRaw,5,10')[0].epoch.clock.timeNanos).toBe('10');
});

test('reads absent uncertainties as 0, which rejects no measurement', () => {
  expect(parseRows(['Raw,10,-1,5,'])[0].epoch.measurements).toMatchObject([
    { receivedSvTimeUncertaintyNanos: 0, pseudorangeRateUncertaintyMetersPerSecond: 0 },
  ]);
});

test('reads an empty cell and an absent column as null', () => {
  expect(parseRows(['Raw,10,-1,5,', ''])[0].epoch.measurements).toMatchObject([
    { carrierFrequencyHz: null, codeType: null },
  ]);
});

test('reads the remaining cells of a Nav row as its data', () => {
  expect(parseRows(['Nav,8,257,34,-64,5'])).toEqual([
    { kind: 'navigation-message', message: { type: 257, svid: 8, data: [34, -64, 5] } },
  ]);
});

test('rejects text without a Raw header', () => {
  expect(() => parseGnssLog('lat,lon\n1,2')).toThrow('"# Raw," header');
});
