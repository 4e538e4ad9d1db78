import { BitWriter } from '../../../../dev/simulator/gnss/encoding/BitWriter';
import { encodeMsmEpoch } from '../../../../dev/simulator/gnss/encoding/encodeMsm';
import {
  encodeEphemeris,
  encodeFrame,
  encodeStation,
} from '../../../../dev/simulator/gnss/encoding/encodeRtcm';
import {
  encodeFrames,
  encodeLegacyMessage,
  generateMutations,
  SAMPLE_POSITION_ECEF_M,
  SAMPLE_SATELLITES,
  SAMPLE_TIME,
} from '../../../../test/support/data/rtcmSamples';
import { addSeconds, SECONDS_PER_WEEK } from '../model/GpsTime';
import { RtcmDecoder } from './RtcmDecoder';

const ONE_PER_SYSTEM = ['G', 'E', 'C', 'R'].map((letter) =>
  SAMPLE_SATELLITES.find(({ ephemeris }) => ephemeris.satelliteId.startsWith(letter)),
);
const [GPS, , , GLONASS] = ONE_PER_SYSTEM;
const STATION = encodeStation(1, SAMPLE_POSITION_ECEF_M);
/** Message 1230 of station 1, aligned, with 1 m on L1 C/A and -0.02 m on L2 P. */
const GLONASS_BIASES = Uint8Array.of(0x4c, 0xe0, 0x01, 0b1000_1001, 0, 50, 0xff, 0xff);

function decodePayloads(payloads, referenceTime = SAMPLE_TIME) {
  return new RtcmDecoder().decodeBytes(encodeFrames(payloads), referenceTime);
}

function encodeEpoch(satellites, options = {}) {
  return encodeMsmEpoch(satellites, { level: 7, stationId: 1, time: SAMPLE_TIME, ...options });
}

function decodeLastObservation(payloads) {
  return decodePayloads(payloads).at(-1).epoch.observations[0];
}

describe('observations', () => {
  test.each([4, 5, 6, 7])('reads an MSM%i pseudorange to 1 cm', (level) => {
    const { pseudorangeM } = decodeLastObservation(encodeEpoch([GPS], { level }));
    expect(Math.abs(pseudorangeM - GPS.signals[0].pseudorangeM)).toBeLessThan(0.01);
  });

  test('omits the L2 signal that message 1004 marks as unavailable', () => {
    expect(decodePayloads([encodeLegacyMessage()])[0].epoch.observations).toMatchObject([
      {
        satelliteId: 'G05',
        signalCode: '1C',
        pseudorangeM: expect.closeTo(20_985_572.06),
        cn0DbHz: 45,
      },
    ]);
  });

  test('ignores message 1004 for a satellite that also has an MSM', () => {
    const satellite = { ...GPS, ephemeris: { ...GPS.ephemeris, satelliteId: 'G05' } };
    expect(decodePayloads([...encodeEpoch([satellite]), encodeLegacyMessage()])).toHaveLength(1);
  });

  test('has no GLONASS phase in MSM4 while the channel is unknown', () => {
    expect(
      decodeLastObservation(encodeEpoch([GLONASS], { level: 4 })).carrierPhaseCycles,
    ).toBeNull();
  });

  test('takes the GLONASS channel from message 1020', () => {
    const payloads = [encodeEphemeris(GLONASS.ephemeris), ...encodeEpoch([GLONASS], { level: 4 })];
    expect(decodeLastObservation(payloads).frequencyHz).toBe(GLONASS.signals[0].frequencyHz);
  });
});

describe('epochs', () => {
  test('joins the messages of four time scales', () => {
    const events = decodePayloads(encodeEpoch(SAMPLE_SATELLITES));
    expect(events.map(({ epoch }) => epoch.time)).toEqual([SAMPLE_TIME]);
  });

  test('ends an epoch whose last message was lost when the next begins', () => {
    const [first] = encodeEpoch(SAMPLE_SATELLITES);
    const [next] = encodeEpoch(SAMPLE_SATELLITES, { time: addSeconds(SAMPLE_TIME, 1) });
    expect(decodePayloads([first, next]).map(({ epoch }) => epoch.time)).toEqual([SAMPLE_TIME]);
  });

  test('ends an epoch at a last message of an unsupported satellite system', () => {
    const sbasMessage = new BitWriter().writeInteger(1107, 12).writeZeros(157).getBytes();
    expect(decodePayloads([encodeEpoch(SAMPLE_SATELLITES)[0], sbasMessage])).toHaveLength(1);
  });

  test('crosses the week boundary', () => {
    const [{ epoch }] = decodePayloads([encodeLegacyMessage({ timeOfWeekS: 1 })], {
      week: 2453,
      timeOfWeekS: 604_790,
    });
    expect(epoch.time).toEqual({ week: 2454, timeOfWeekS: 1 });
  });
});

describe('cycle slips', () => {
  test.each([
    { name: 'grows with the time', elapsedS: 1, lockIndicator: 11, expected: false },
    { name: 'covers a gap', elapsedS: 10, lockIndicator: 20, expected: false },
    { name: 'decreases', elapsedS: 1, lockIndicator: 9, expected: true },
    { name: 'is shorter than a gap', elapsedS: 30, lockIndicator: 20, expected: true },
  ])('reports $expected when the lock time $name', ({ elapsedS, lockIndicator, expected }) => {
    const second = encodeLegacyMessage({
      timeOfWeekS: SAMPLE_TIME.timeOfWeekS + elapsedS,
      lockIndicator,
    });
    expect(decodeLastObservation([encodeLegacyMessage(), second]).hasCycleSlip).toBe(expected);
  });

  test('reports a slip when the station changes', () => {
    const payloads = [encodeLegacyMessage(), encodeLegacyMessage({ stationId: 2 })];
    expect(decodeLastObservation(payloads).hasCycleSlip).toBe(true);
  });

  test('removes the rollover of 1,500 cycles', () => {
    const payloads = [250, 250 - 285.4405].map((phaseOffsetM) =>
      encodeLegacyMessage({ phaseOffsetM }),
    );
    const [before, after] = decodePayloads(payloads).map(
      ({ epoch }) => epoch.observations[0].carrierPhaseCycles,
    );
    expect(after).toBeCloseTo(before, 2);
  });
});

describe('station data', () => {
  test.each([
    ['its own station', STATION, SAMPLE_POSITION_ECEF_M],
    ['another station', encodeStation(2, SAMPLE_POSITION_ECEF_M), null],
    ['an unsurveyed station', encodeStation(1, { x: 0, y: 0, z: 0 }), null],
  ])('gives an epoch the right position after a message of %s', (_name, payload, expected) => {
    expect(decodePayloads([payload, encodeLegacyMessage()])[1].stationPositionEcefM).toEqual(
      expected,
    );
  });

  test('reads the biases that message 1230 has', () => {
    expect(decodePayloads([GLONASS_BIASES])[0].codePhaseBiasesM).toEqual({ '1C': 1, '2P': -0.02 });
  });
});

describe('ephemerides', () => {
  test('keeps the date of a week-old record', () => {
    const [{ ephemeris }] = decodePayloads(
      [encodeEphemeris(GPS.ephemeris)],
      addSeconds(SAMPLE_TIME, SECONDS_PER_WEEK),
    );
    expect(ephemeris.referenceTime).toEqual(GPS.ephemeris.referenceTime);
  });

  test('dates a record that is transmitted in the week before its reference time', () => {
    const payload = encodeEphemeris({
      ...GPS.ephemeris,
      referenceTime: { week: 2453, timeOfWeekS: 0 },
    });
    const [{ ephemeris }] = decodePayloads([payload], { week: 2453, timeOfWeekS: 600_000 });
    expect(ephemeris.referenceTime).toEqual({ week: 2454, timeOfWeekS: 0 });
  });
});

test('decodes only finite ranges from 100,000 mutated messages with valid checksums', () => {
  const samples = [
    ...encodeEpoch(ONE_PER_SYSTEM),
    ...encodeEpoch([GLONASS], { level: 4 }),
    ...ONE_PER_SYSTEM.map(({ ephemeris }) => encodeEphemeris(ephemeris)),
    encodeLegacyMessage(),
    STATION,
    GLONASS_BIASES,
  ];
  const decoder = new RtcmDecoder();
  let rangeSumM = 0;
  generateMutations(samples, 100_000, (payload) => {
    for (const event of decoder.decodeBytes(encodeFrame(payload), SAMPLE_TIME)) {
      event.epoch?.observations.forEach(({ pseudorangeM }) => (rangeSumM += pseudorangeM ?? 0));
    }
  });
  expect(rangeSumM).toBeGreaterThan(0);
  expect(rangeSumM).toBeLessThan(Infinity);
});
