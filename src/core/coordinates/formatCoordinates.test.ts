import fc from 'fast-check';

import { positionArbitrary } from '../../../test/support/data/positionArbitrary';
import { computeDistanceM } from '../geodesy/distance';
import { COORDINATE_FORMATS, formatCoordinates, formatGeoUri } from './formatCoordinates';
import { parseLocation } from './parseLocation';

test.each([
  ['decimal', '48.85840, 2.29450'],
  ['dms', '48°51′30.2″N 2°17′40.2″E'],
  ['ddm', '48°51.504′N 2°17.670′E'],
])('writes the %s format', (format, expected) => {
  expect(formatCoordinates({ lat: 48.8584, lon: 2.2945 }, format)).toBe(expected);
});

// Expected values from GeoConvert (GeographicLib 2.1.2) and the open-location-code package.
test.each([
  ['utm', { lat: 48.8605996, lon: 2.3375936 }, '31U 451415 5412171'],
  ['utm', { lat: 84.5, lon: 10 }, 'Z 2106113 1398202'],
  ['mgrs', { lat: 38.8895024, lon: -77.035295 }, '18S UJ 23478 06483'],
  ['mgrs', { lat: -90, lon: 0 }, 'B AN 00000 00000'],
  ['plusCode', { lat: -22.9518875, lon: -43.2104844 }, '589R2QXQ+6RR'],
])('writes the %s reference of %j', (format, position, expected) => {
  expect(formatCoordinates(position, format)).toBe(expected);
});

test.each([
  ['dms', '11°00′00.0″S 21°00′00.0″W'],
  ['ddm', '11°00.000′S 21°00.000′W'],
])('carries a %s value that rounds to 60 into the degrees', (format, expected) => {
  expect(formatCoordinates({ lat: -10.999997, lon: -20.999997 }, format)).toBe(expected);
});

test('writes no negative zero', () => {
  expect(formatCoordinates({ lat: -1e-9, lon: -0 }, 'decimal')).toBe('0.00000, 0.00000');
});

describe('formatGeoUri', () => {
  test('writes no exponent and no trailing zeros', () => {
    expect(formatGeoUri({ lat: 1e-7, lon: 40, alt: 100 })).toBe('geo:0.0000001,40,100');
  });

  test('percent-encodes the delimiters in a name', () => {
    expect(formatGeoUri({ lat: 40, lon: -3 }, 'A&B (2)')).toBe(
      'geo:40,-3?q=40,-3(A%26B%20%282%29)',
    );
  });

  test('replaces an unpaired surrogate in a name', () => {
    expect(formatGeoUri({ lat: 40, lon: -3 }, '\ud83d')).toBe('geo:40,-3?q=40,-3(%EF%BF%BD)');
  });
});

describe('digits that follow the accuracy', () => {
  const POSITION = { lat: 48.853002141, lon: 2.305497362 };

  test.each([
    [{ accuracyM: null }, '48.85300, 2.30550'],
    [{ accuracyM: 4 }, '48.85300, 2.30550'],
    [{ accuracyM: 2 }, '48.853002, 2.305497'],
    [{ accuracyM: 0.3 }, '48.8530021, 2.3054974'],
    [{ accuracyM: 0.014 }, '48.85300214, 2.30549736'],
    [{ accuracyM: null, fixType: 'fixed' }, '48.85300214, 2.30549736'],
  ])('formats %j as %s', (quality, expected) => {
    expect(formatCoordinates({ ...POSITION, ...quality }, 'decimal')).toBe(expected);
  });

  test.each(COORDINATE_FORMATS)(
    '%s text of a centimetre point reads back within 1 cm',
    (format) => {
      fc.assert(
        fc.property(positionArbitrary, (position) => {
          const text = formatCoordinates({ ...position, accuracyM: 0.01 }, format);
          expect(computeDistanceM(parseLocation(text).location, position)).toBeLessThan(0.01);
        }),
        { seed: 22 },
      );
    },
  );
});
