import fc from 'fast-check';

import { NmeaDecoder } from './NmeaDecoder';
import { formatSentence } from './SentenceSplitter';

function formatGga({
  time = '120000.00',
  position = '4851.5040,N,00217.6700,E',
  quality = 4,
  heights = '35.250,M,44.500,M',
} = {}) {
  return `GNGGA,${time},${position},${quality},14,2.0,${heights},1.5,0001`;
}

function formatGst(time = '120000.00') {
  return `GNGST,${time},1.0,0.05,0.03,10.0,0.030,0.040,0.070`;
}

function encodeSentences(bodies) {
  return Buffer.from(bodies.map(formatSentence).join(''));
}

function decodeSentences(...bodies) {
  return new NmeaDecoder().decodeBytes(encodeSentences(bodies));
}

function decodeLastFix(...bodies) {
  return decodeSentences(...bodies).at(-1).fix;
}

describe('framing', () => {
  const SENTENCE = formatSentence(formatGga());

  test.each([
    ['LF alone', SENTENCE.replace('\r', '')],
    ['no line ending', SENTENCE.trimEnd()],
    ['a truncated sentence before it', SENTENCE.slice(0, 30) + SENTENCE],
    ['an unterminated line of 100 kB before it', `$${'A'.repeat(100_000)}${SENTENCE}`],
  ])('reads a sentence with %s', (_name, text) => {
    expect(new NmeaDecoder().decodeBytes(Buffer.from(text))).toEqual(decodeSentences(formatGga()));
  });

  test('skips a sentence with a wrong checksum', () => {
    expect(new NmeaDecoder().decodeBytes(Buffer.from(SENTENCE.replace('4851', '4852')))).toEqual(
      [],
    );
  });

  test('finds the same epochs between any binary messages, in chunks of any size', () => {
    const bodies = ['120000', '120001', '120002'].flatMap((time) => [
      formatGga({ time }),
      formatGst(time),
    ]);
    const property = fc.property(
      fc.uint8Array({ maxLength: 300, size: 'max' }),
      fc.integer({ min: 1, max: 200 }),
      (binaryMessage, chunkLength) => {
        const bytes = Buffer.concat(
          bodies.flatMap((body) => [binaryMessage, encodeSentences([body])]),
        );
        const decoder = new NmeaDecoder();
        const epochs = [];
        for (let offset = 0; offset < bytes.length; offset += chunkLength) {
          epochs.push(...decoder.decodeBytes(bytes.subarray(offset, offset + chunkLength)));
        }
        expect(epochs).toEqual(decodeSentences(...bodies));
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('position', () => {
  test('reads a GGA sentence', () => {
    expect(decodeSentences(formatGga())).toMatchObject([
      {
        timeOfDayS: 43_200,
        fix: {
          lat: expect.closeTo(48.8584, 10),
          lon: expect.closeTo(2.2945, 10),
          ellipsoidHeightM: 79.75,
          usedSatelliteCount: 14,
          correctionAgeS: 1.5,
        },
      },
    ]);
  });

  test('negates southern and western coordinates', () => {
    expect(decodeLastFix(formatGga({ position: '0030.0,S,17945.0,W' }))).toMatchObject({
      lat: -0.5,
      lon: -179.75,
    });
  });

  test.each([
    [1, 'single'],
    [2, 'single'],
    [4, 'fixed'],
    [5, 'float'],
  ])('quality %d is %s', (quality, expected) => {
    expect(decodeLastFix(formatGga({ quality })).fixType).toBe(expected);
  });

  test.each([0, 6, 7, 8, ''])('quality %j is not a fix', (quality) => {
    expect(decodeLastFix(formatGga({ quality }))).toBeNull();
  });

  test.each([',,,', '9100.0,N,00217.0,E', '4861.0,N,00217.0,E', '4851.0,,00217.0,E'])(
    'the position %j is not a fix',
    (position) => {
      expect(decodeLastFix(formatGga({ position }))).toBeNull();
    },
  );

  test('has no ellipsoid height without the geoid separation', () => {
    expect(decodeLastFix(formatGga({ heights: '35.250,M,,M' })).ellipsoidHeightM).toBeNull();
  });

  test('reports each epoch of a receiver that does not know the time yet', () => {
    expect(
      decodeSentences('GNGGA,,,,,,0,00,99.99,,,,,,', 'GNGGA,,,,,,0,00,99.99,,,,,,'),
    ).toHaveLength(2);
  });

  test.each([
    'GNRMC,120000.00,A,4851.5,N,00217.6,E,36.0,84.4,010125,,,R',
    'GNVTG,84.4,T,,M,36.0,N,66.7,K,D',
  ])('reads the velocity from %s', (body) => {
    const previousEpoch = [formatGga({ time: '115959.00' }), body.replace('120000', '115959')];
    expect(decodeLastFix(...previousEpoch, formatGga(), body)).toMatchObject({
      speedMps: expect.closeTo(18.52, 6),
      courseDeg: 84.4,
    });
  });
});

describe('accuracy', () => {
  test('converts the deviations of GST to a radius of 68% confidence', () => {
    expect(decodeLastFix(formatGst(), formatGga())).toMatchObject({
      accuracyM: expect.closeTo(0.0535, 6),
      verticalAccuracyM: 0.07,
      isAccuracyReported: true,
    });
  });

  test('scales a typical value by the HDOP without GST', () => {
    expect(decodeLastFix(formatGga())).toMatchObject({
      accuracyM: 0.06,
      isAccuracyReported: false,
    });
  });

  test('ignores deviations of zero', () => {
    expect(
      decodeLastFix('GNGST,120000.00,0,0,0,0,0.0,0.0,0.0', formatGga()).isAccuracyReported,
    ).toBe(false);
  });

  test.each([
    ['0.2 s later, across midnight', { time: '000000.00' }, true],
    ['6 s later', { time: '000005.80' }, false],
    ['of another fix type', { time: '000000.00', quality: 5 }, false],
  ])('for a fix %s (%j), reuse of the deviations is %s', (_name, fields, expected) => {
    const time = '235959.80';
    expect(
      decodeLastFix(formatGga({ time }), formatGst(time), formatGga(fields), formatGst('000010'))
        .isAccuracyReported,
    ).toBe(expected);
  });
});

describe('end of an epoch', () => {
  const FIRST_EPOCH = [formatGga({ time: '115959' }), formatGst('115959')];

  test('waits for the sentence types of the previous epoch', () => {
    expect(decodeSentences(...FIRST_EPOCH, formatGga())).toHaveLength(1);
  });

  test('does not wait for the next epoch', () => {
    expect(decodeSentences(...FIRST_EPOCH, formatGga(), formatGst())).toHaveLength(2);
  });

  test('reports one epoch when two talkers send its GGA sentence', () => {
    expect(decodeSentences(formatGga(), formatGga().replace('GN', 'GP'))).toHaveLength(1);
  });
});

describe('satellites', () => {
  function decodeSatellites(...bodies) {
    return decodeSentences(formatGga(), ...bodies, formatGga({ time: '120001' })).at(-1).satellites;
  }

  test.each([
    ['GP', '05', ['G05']],
    ['GL', '73', ['R09']],
    ['GA', '36', ['E36']],
    ['GB', '41', ['C41']],
    ['BD', '205', ['C05']],
    ['GP', '194', ['J02']],
    ['GN', '311', ['E11']],
    ['GP', '46', []],
    ['GI', '05', []],
  ])('talker %s and number %s give %j', (talker, satelliteNumber, expected) => {
    const satellites = decodeSatellites(`${talker}GSV,1,1,01,${satelliteNumber},30,120,40`);
    expect(satellites.map(({ satelliteId }) => satelliteId)).toEqual(expected);
  });

  test('keeps the strongest signal of a satellite', () => {
    expect(decodeSatellites('GAGSV,1,1,01,04,77,354,43,7', 'GAGSV,1,1,01,04,77,354,21,2')).toEqual([
      { satelliteId: 'E04', elevationDeg: 77, azimuthDeg: 354, cn0DbHz: 43, isUsed: false },
    ]);
  });

  test('omits a satellite that is not tracked', () => {
    expect(decodeSatellites('GPGSV,1,1,01,04,77,354,,0')).toEqual([]);
  });

  test('marks the used satellites by the system ID of GSA', () => {
    const satellites = decodeSatellites(
      'GNGSA,A,3,04,,,,,,,,,,,,1.4,0.8,1.1,3',
      'GPGSV,1,1,01,04,10,20,30,1',
      'GAGSV,1,1,01,04,77,354,43,7',
    );
    expect(satellites).toMatchObject([
      { satelliteId: 'G04', isUsed: false },
      { satelliteId: 'E04', isUsed: true },
    ]);
  });
});
