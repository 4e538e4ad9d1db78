import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import { RawEpochConverter } from './RawEpochConverter';

const WEEK_START_NANOS = 2300n * 604_800_000_000_000n;
const TRAVEL_NANOS = 70_000_001;
const EXPECTED_PSEUDORANGE_M = TRAVEL_NANOS * 1e-9 * SPEED_OF_LIGHT_MPS;
const L1_WAVELENGTH_M = SPEED_OF_LIGHT_MPS / 1575.42e6;

/** 1000 s into the GPS week. */
const CLOCK = {
  timeNanos: '1000000000003',
  fullBiasNanos: String(3n - WEEK_START_NANOS),
  biasNanos: 0,
  biasUncertaintyNanos: 10,
  leapSecond: null,
  hardwareClockDiscontinuityCount: 0,
};
const MEASUREMENT = {
  constellationType: 1,
  svid: 5,
  timeOffsetNanos: 0,
  state: 0x4001,
  receivedSvTimeNanos: 1000e9 - TRAVEL_NANOS,
  receivedSvTimeUncertaintyNanos: 10,
  cn0DbHz: 40,
  pseudorangeRateMetersPerSecond: 100,
  pseudorangeRateUncertaintyMetersPerSecond: 0.1,
  accumulatedDeltaRangeState: 1,
  accumulatedDeltaRangeMeters: 50,
  carrierFrequencyHz: null,
  codeType: null,
};

function convertMeasurement(overrides, clockOverrides = {}, converter = new RawEpochConverter()) {
  const rawEpoch = {
    clock: { ...CLOCK, ...clockOverrides },
    measurements: [{ ...MEASUREMENT, ...overrides }],
  };
  return converter.convertEpoch(rawEpoch).observations[0];
}

test.each([
  ['GPS', 1000, {}],
  ['Galileo', 1000, { constellationType: 6, state: 0x4400 }],
  ['BeiDou', 1000 - 14, { constellationType: 5 }],
  [
    'GLONASS',
    1000 + 10_800 - 18,
    { constellationType: 3, state: 0x81, carrierFrequencyHz: 1602e6 },
  ],
  ['GPS with only subframe synchronisation', 1000 % 6, { state: 0x7 }],
  ['GPS with bit synchronisation but no code lock flag', 1000, { state: 0x400a }],
  ['Galileo with only secondary code lock', 0.1, { constellationType: 6, state: 0xc22 }],
  ['Galileo with only page synchronisation', 2, { constellationType: 6, state: 0x1422 }],
  ['BeiDou with only subframe synchronisation', 2, { constellationType: 5, state: 0x7 }],
  ['BeiDou with only D2 subframe synchronisation', 0.2, { constellationType: 5, state: 0x301 }],
  [
    'GLONASS with only string synchronisation',
    2,
    { constellationType: 3, state: 0x63, carrierFrequencyHz: 1602e6 },
  ],
])('computes the pseudorange of %s within 1 mm', (_name, systemTimeS, overrides) => {
  const receivedSvTimeNanos = systemTimeS * 1e9 - TRAVEL_NANOS;
  expect(convertMeasurement({ ...overrides, receivedSvTimeNanos }).pseudorangeM).toBeCloseTo(
    EXPECTED_PSEUDORANGE_M,
    3,
  );
});

test('computes the pseudorange of a signal that was sent in the previous week', () => {
  const { pseudorangeM } = convertMeasurement(
    { receivedSvTimeNanos: 604_800e9 - TRAVEL_NANOS },
    { timeNanos: '3' },
  );
  expect(pseudorangeM).toBeCloseTo(EXPECTED_PSEUDORANGE_M, 3);
});

test('computes the pseudorange from a negated FullBiasNanos', () => {
  const { pseudorangeM } = convertMeasurement({}, { fullBiasNanos: String(WEEK_START_NANOS - 3n) });
  expect(pseudorangeM).toBeCloseTo(EXPECTED_PSEUDORANGE_M, 3);
});

test('a receding satellite has a negative Doppler and a positive phase', () => {
  expect(convertMeasurement({})).toMatchObject({
    dopplerHz: -100 / L1_WAVELENGTH_M,
    carrierPhaseCycles: 50 / L1_WAVELENGTH_M,
  });
});

test.each([
  [0x10, { carrierPhaseCycles: null }],
  [0x03, { hasCycleSlip: true }],
  [0x05, { hasCycleSlip: true }],
  [0x11, { hasHalfCycleAmbiguity: true }],
  [0x19, { hasCycleSlip: false, hasHalfCycleAmbiguity: false }],
])('phase state %d gives %o', (accumulatedDeltaRangeState, expected) => {
  expect(convertMeasurement({ accumulatedDeltaRangeState })).toMatchObject(expected);
});

test.each([
  [{ carrierFrequencyHz: 1.17645005e9 }, 'G05', '5Q', 1176.45e6],
  [{ carrierFrequencyHz: 0 }, 'G05', '1C', 1575.42e6],
  [{ codeType: '0' }, 'G05', '1C', 1575.42e6],
  [{ constellationType: 5, carrierFrequencyHz: 1.57542003e9 }, 'C05', '1P', 1575.42e6],
  [{ constellationType: 4, svid: 196, codeType: 'UNKNOWN' }, 'J04', '1C', 1575.42e6],
  [
    { constellationType: 5, carrierFrequencyHz: 1.56109798e9, codeType: 'I' },
    'C05',
    '2I',
    1561.098e6,
  ],
  [
    { constellationType: 3, state: 0x81, carrierFrequencyHz: 1.60368755e9 },
    'R05',
    '1C',
    1603.6875e6,
  ],
])('identifies %o as %s %s', (overrides, satelliteId, signalCode, frequencyHz) => {
  expect(convertMeasurement(overrides)).toMatchObject({ satelliteId, signalCode, frequencyHz });
});

test.each([
  ['without code lock', { state: 0x4000 }],
  ['with only bit synchronisation', { state: 0x3 }],
  ['with a millisecond ambiguity', { state: 0x4011 }],
  ['with an uncertain transmit time', { receivedSvTimeUncertaintyNanos: 1e9 }],
  ['without a transmit time', { receivedSvTimeNanos: NaN }],
  ['of an SBAS satellite', { constellationType: 2, svid: 131 }],
])('drops a measurement %s', (_name, overrides) => {
  expect(convertMeasurement(overrides)).toBeUndefined();
});

test('keeps one of two repeated measurements', () => {
  const epoch = new RawEpochConverter().convertEpoch({
    clock: CLOCK,
    measurements: [MEASUREMENT, MEASUREMENT],
  });
  expect(epoch.observations).toHaveLength(1);
});

test.each([
  { fullBiasNanos: null },
  { fullBiasNanos: '0' },
  { timeNanos: '1.5E9' },
  { biasUncertaintyNanos: 1e10 },
])('returns no epoch for a clock with %o', (overrides) => {
  expect(
    new RawEpochConverter().convertEpoch({ clock: { ...CLOCK, ...overrides }, measurements: [] }),
  ).toBeNull();
});

test.each([
  ['ignores a small revision', 100n, 0, 0],
  ['follows a discontinuity', 100n, 1, 100],
  ['follows a revision of 72 ms', 72_000_000n, 0, 72e6],
])(
  'the held clock bias %s',
  (_name, revisionNanos, hardwareClockDiscontinuityCount, expectedShiftNanos) => {
    const converter = new RawEpochConverter();
    convertMeasurement({}, {}, converter);
    const fullBiasNanos = String(BigInt(CLOCK.fullBiasNanos) - revisionNanos);
    const { pseudorangeM } = convertMeasurement(
      {},
      { fullBiasNanos, hardwareClockDiscontinuityCount },
      converter,
    );
    expect(pseudorangeM - EXPECTED_PSEUDORANGE_M).toBeCloseTo(
      expectedShiftNanos * 1e-9 * SPEED_OF_LIGHT_MPS,
      3,
    );
  },
);
