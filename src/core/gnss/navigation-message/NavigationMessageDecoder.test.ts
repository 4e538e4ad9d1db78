import fc from 'fast-check';

import {
  addBeidouParity,
  addGlonassParity,
  addGpsParity,
  createGalileoPage,
  packFields,
} from '../../../../test/support/data/navigationMessages';
import { computeSatelliteState } from '../orbit/computeSatelliteState';
import { NavigationMessageDecoder } from './NavigationMessageDecoder';

const EPOCH = {
  time: { week: 2300, timeOfWeekS: 7000 },
  observations: [{ satelliteId: 'R19', signalCode: '1C', frequencyHz: 1_603_687_500 }],
};

function packGpsSubframe(subframeId, fields) {
  return packFields(`139:8 0:16 1166:17 0:2 ${subframeId}:3 0:2 ${fields}`);
}

function packBeidouSubframe(subframeId, fields, frameStartS = 6960) {
  return packFields(
    `1810:11 0:4 ${subframeId}:3 ${frameStartS + 6 * (subframeId - 1)}:20 ${fields}`,
  );
}

const GPS = {
  name: 'GPS',
  type: 0x0101,
  svid: 7,
  addParity: addGpsParity,
  frame: [
    packGpsSubframe(1, '252:10 0:2 1:4 0:6 1:2 0:44 0:44 -8:8 54:8 450:16 0:8 -16:16 1024:22 0:2'),
    packGpsSubframe(
      2,
      '54:8 -320:16 0:16 1073741824:32 0:16 67108864:32 0:16 2701918208:32 450:16 0:8',
    ),
    packGpsSubframe(3, '0:16 -1073741824:32 0:16 536870912:32 6400:16 0:32 0:24 54:8 -1:14 0:2'),
  ],
};
const BEIDOU_THIRD_FIELDS = '900:15 536870912:32 0:18 0:24 0:18 0:14 -1073741824:32 0:32 0:1';
const BEIDOU = {
  name: 'BeiDou',
  type: 0x0501,
  svid: 20,
  addParity: addBeidouParity,
  frame: [
    packBeidouSubframe(1, '0:1 3:5 0:4 944:13 900:17 -50:10 20:10 0:32 0:32 0:11 4096:24 0:22 1:5'),
    packBeidouSubframe(
      2,
      '0:16 0:18 1073741824:32 67108864:32 0:18 6400:18 -640:18 2769551360:32 0:2',
    ),
    packBeidouSubframe(3, BEIDOU_THIRD_FIELDS),
  ],
};
// A GLONASS value is a sign bit and a magnitude.
const GLONASS = {
  name: 'GLONASS',
  type: 0x0301,
  svid: 19,
  addParity: addGlonassParity,
  frame: [
    packFields('1:5 0:16 0:1 1048576:23 0:5 0:1 20480000:26'),
    packFields('2:5 0:4 20:7 0:5 1:1 2097152:23 0:5 1:1 24576000:26'),
    packFields('3:5 0:1 0:1 2:10 0:4 0:1 524288:23 0:5 0:1 40960000:26'),
    packFields('4:5 0:1 1024:21 0:43 19:5 0:2'),
  ],
};
const GALILEO = {
  name: 'Galileo',
  type: 0x0601,
  svid: 11,
  addParity: createGalileoPage,
  frame: [
    packFields('1:6 66:10 120:14 1073741824:32 67108864:32 2852388864:32 0:2'),
    packFields('2:6 66:10 -1073741824:32 536870912:32 0:32 -1:14 0:2'),
    packFields('3:6 66:10 0:24 0:16 0:16 0:16 6400:16 -320:16 107:8'),
    packFields('4:6 66:10 11:6 0:16 0:16 120:14 8192:31 -128:21 0:6 0:2'),
    packFields('5:6 0:41 -16:10 8:10 0:6 0:32 0:23'),
  ],
};
const SYSTEMS = [GPS, BEIDOU, GLONASS, GALILEO];

/** Returns the result of the last message. */
function decodeMessages({ type, svid }, messages, epoch = EPOCH) {
  const decoder = new NavigationMessageDecoder();
  return messages.map((data) => decoder.decodeMessage({ type, svid, data }, epoch)).at(-1);
}

function encodeFrame({ frame, addParity }) {
  return frame.map((data) => addParity(data));
}

describe('GPS and QZSS', () => {
  const IONOSPHERE_PAGE = addGpsParity(
    packGpsSubframe(4, '1:2 56:6 16:8 3:8 -2:8 -1:8 57:8 9:8 -1:8 -5:8 0:40 0:40 0:40'),
  );

  test('decodes an ephemeris from subframes 1 to 3', () => {
    expect(decodeMessages(GPS, encodeFrame(GPS)).ephemeris).toMatchObject({
      satelliteId: 'G07',
      referenceTime: { week: 2300, timeOfWeekS: 7200 },
      issueOfData: 54,
      clockIssueOfData: 310,
      rangeAccuracyM: 2.8,
      groupDelayS: -(2 ** -28),
      clockBiasS: 2 ** -21,
      clockDriftSPerS: -(2 ** -39),
      sqrtSemiMajorAxis: 5153.5,
      eccentricity: 2 ** -7,
      meanAnomalyRad: Math.PI / 2,
      ascendingNodeRad: -Math.PI / 2,
      inclinationRad: Math.PI / 4,
      inclinationRateRadPerS: -Math.PI * 2 ** -43,
      radiusSineM: -10,
      radiusCosineM: 200,
    });
  });

  test.each([0x3fffffff, 0x3fffffc0])(
    'accepts words that the receiver inverted with mask %d',
    (mask) => {
      const messages = GPS.frame.map((data) => addGpsParity(data, mask));
      expect(decodeMessages(GPS, messages).ephemeris.sqrtSemiMajorAxis).toBe(5153.5);
    },
  );

  test('accepts signed bytes', () => {
    const messages = encodeFrame(GPS).map((data) => Array.from(Int8Array.from(data)));
    expect(decodeMessages(GPS, messages).ephemeris.sqrtSemiMajorAxis).toBe(5153.5);
  });

  test('names QZSS satellite 196 J04', () => {
    expect(
      decodeMessages({ type: 0x0401, svid: 196 }, encodeFrame(GPS)).ephemeris.satelliteId,
    ).toBe('J04');
  });

  test('does not combine subframes of different issues', () => {
    const nextIssue = addGpsParity(packGpsSubframe(3, '0:48 0:48 0:48 0:24 55:8 0:16'));
    expect(decodeMessages(GPS, [...encodeFrame(GPS), nextIssue]).ephemeris).toBeUndefined();
  });

  test('ignores an ephemeris whose reference time is a day away', () => {
    const nextDay = { ...EPOCH, time: { week: 2300, timeOfWeekS: 93_400 } };
    expect(decodeMessages(GPS, encodeFrame(GPS), nextDay).ephemeris).toBeUndefined();
  });

  test('decodes the ionosphere page of GPS', () => {
    expect(decodeMessages(GPS, [IONOSPHERE_PAGE]).ionosphere).toEqual({
      amplitudeCoefficients: [2 ** -26, 3 * 2 ** -27, -(2 ** -23), -(2 ** -24)],
      periodCoefficients: [116_736, 147_456, -65_536, -327_680],
    });
  });

  test('ignores the regional ionosphere page of QZSS', () => {
    expect(
      decodeMessages({ type: 0x0401, svid: 196 }, [IONOSPHERE_PAGE]).ionosphere,
    ).toBeUndefined();
  });
});

describe('BeiDou', () => {
  test('decodes an ephemeris, with its times in GPS time', () => {
    expect(decodeMessages(BEIDOU, encodeFrame(BEIDOU)).ephemeris).toMatchObject({
      satelliteId: 'C20',
      referenceTime: { week: 2300, timeOfWeekS: 7214 },
      groupDelayS: -5e-9,
      secondGroupDelayS: 2e-9,
      clockBiasS: 2 ** -21,
      sqrtSemiMajorAxis: 5282.5,
      eccentricity: 2 ** -7,
      meanAnomalyRad: Math.PI / 2,
      ascendingNodeRad: -Math.PI / 2,
      inclinationRad: Math.PI / 4,
      radiusSineM: -10,
      radiusCosineM: 100,
    });
  });

  test('does not combine subframes of different frames', () => {
    const laterSubframe = addBeidouParity(packBeidouSubframe(3, BEIDOU_THIRD_FIELDS, 6990));
    expect(
      decodeMessages(BEIDOU, [...encodeFrame(BEIDOU), laterSubframe]).ephemeris,
    ).toBeUndefined();
  });
});

describe('GLONASS', () => {
  test('decodes an ephemeris, with the channel of the measured signal', () => {
    expect(decodeMessages(GLONASS, encodeFrame(GLONASS)).ephemeris).toMatchObject({
      satelliteId: 'R19',
      referenceTime: { week: 2300, timeOfWeekS: 7218 },
      frequencyChannel: 3,
      clockBiasS: -(2 ** -20),
      clockDriftSPerS: 2 ** -39,
      positionM: { x: 10e6, y: -12e6, z: 20e6 },
      velocityMps: { x: 1000, y: -2000, z: 500 },
    });
  });

  test('does not combine strings of different frames', () => {
    const decoder = new NavigationMessageDecoder();
    const results = encodeFrame(GLONASS).map((data, index) => {
      const time = { week: 2300, timeOfWeekS: [7000, 7002, 7004, 7036][index] };
      return decoder.decodeMessage({ ...GLONASS, data }, { ...EPOCH, time });
    });
    expect(results[3].ephemeris).toBeUndefined();
  });
});

describe('Galileo', () => {
  function decodeFrameAndWord(fields, pageType) {
    const page = createGalileoPage(packFields(fields), pageType);
    return decodeMessages(GALILEO, [...encodeFrame(GALILEO), page]).ephemeris;
  }

  test('decodes an ephemeris from words 1 to 5', () => {
    expect(decodeMessages(GALILEO, encodeFrame(GALILEO)).ephemeris).toMatchObject({
      satelliteId: 'E11',
      galileoMessage: 'inav',
      referenceTime: { week: 2300, timeOfWeekS: 7200 },
      issueOfData: 66,
      rangeAccuracyM: 3.12,
      health: 0,
      groupDelayS: -(2 ** -28),
      secondGroupDelayS: 2 ** -29,
      clockBiasS: 2 ** -21,
      clockDriftSPerS: -(2 ** -39),
      sqrtSemiMajorAxis: 5440.5,
      eccentricity: 2 ** -7,
      meanAnomalyRad: Math.PI / 2,
      ascendingNodeRad: -Math.PI / 2,
      inclinationRad: Math.PI / 4,
      radiusSineM: -10,
      radiusCosineM: 200,
    });
  });

  test('does not combine words of different issues', () => {
    expect(decodeFrameAndWord('2:6 67:10 0:48 0:48 0:16')).toBeUndefined();
  });

  test('reports a signal that word 5 takes out of service', () => {
    expect(decodeFrameAndWord('5:6 0:41 0:20 0:2 1:2 0:2 0:32 0:23').health).toBe(0b010);
  });

  test('ignores an alert page', () => {
    expect(decodeFrameAndWord('5:6 0:41 0:26 0:32 0:23', 1)).toBeUndefined();
  });

  test('ignores the words of another satellite', () => {
    expect(
      decodeMessages({ ...GALILEO, svid: 12 }, encodeFrame(GALILEO)).ephemeris,
    ).toBeUndefined();
  });
});

const BIT_INDICES = Array.from({ length: 320 }, (_, index) => index);
const WORD_BIT_INDICES = BIT_INDICES.filter((index) => index % 32 >= 2);

test.each([
  { ...GPS, bitIndices: WORD_BIT_INDICES },
  // Bits 13 to 16 are reserved and have no parity.
  { ...BEIDOU, bitIndices: WORD_BIT_INDICES.filter((index) => index < 13 || index > 16) },
  { ...GLONASS, bitIndices: BIT_INDICES.slice(0, 85) },
  { ...GALILEO, bitIndices: BIT_INDICES.slice(0, 220) },
])('$name parity rejects every single-bit error', (system) => {
  const acceptedIndices = system.bitIndices.filter((bitIndex) => {
    const messages = encodeFrame(system);
    messages[1][bitIndex >> 3] ^= 0x80 >> (bitIndex & 7);
    return decodeMessages(system, messages).ephemeris !== undefined;
  });
  expect(acceptedIndices).toEqual([]);
});

test('ignores a message of an unsupported type', () => {
  expect(decodeMessages({ type: 0x0602, svid: 7 }, encodeFrame(GPS))).toEqual({});
});

test('yields only computable orbits from 100,000 mutated messages', () => {
  const originals = SYSTEMS.flatMap((system) => system.frame.map((data) => ({ ...system, data })));
  const randomValues = fc.sample(fc.noBias(fc.nat()), { seed: 1, numRuns: 100_000 });
  const decoder = new NavigationMessageDecoder();
  const ephemerides = randomValues.flatMap((random, index) => {
    const { type, svid, data, addParity } = originals[index % originals.length];
    const byte = random & 0xff;
    const byteIndex = (random >> 8) % data.length;
    const mutations = [
      () => ({ type, svid, data: addParity(data.with(byteIndex, byte)) }),
      () => ({ type, svid, data: addParity(data.slice().fill(byte, byteIndex)) }),
      () => ({ type, svid, data: addParity(data).with(byteIndex, byte) }),
      () => ({ type, svid, data: addParity(data).slice(byteIndex) }),
      () => ({ type: originals[byte % originals.length].type, svid: byte, data: addParity(data) }),
    ];
    const message = mutations[(random >> 20) % mutations.length]();
    return decoder.decodeMessage(message, EPOCH).ephemeris ?? [];
  });
  const faulty = ephemerides.filter(
    (ephemeris) => !Number.isFinite(computeSatelliteState(ephemeris, EPOCH.time).positionM.x),
  );
  expect(ephemerides.length).toBeGreaterThan(1000);
  expect(faulty).toEqual([]);
});
