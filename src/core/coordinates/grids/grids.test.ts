import fc from 'fast-check';
import { toPoint } from 'mgrs';

import { positionArbitrary } from '../../../../test/support/data/positionArbitrary';
import { computeDestination } from '../../geodesy/bearing';
import { computeSphericalDistanceM } from '../../geodesy/distance';
import { parseLocation } from '../parseLocation';
import { formatMgrs } from './mgrs';
import { formatPlusCode } from './plusCode';
import { convertFromUtm, convertToUtm, formatUtm } from './utm';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

describe('UTM', () => {
  test('round-trips any position within 2 mm', () => {
    fc.assert(
      fc.property(positionArbitrary, (position) => {
        const actual = convertFromUtm(convertToUtm(position));
        expect(computeSphericalDistanceM(actual, position)).toBeLessThan(0.002);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['Bergen', { lat: 60.39, lon: 5.32 }, 32],
    ['Ny-Ålesund', { lat: 78.92, lon: 11.93 }, 33],
  ])('uses the widened zone at %s', (_, position, expectedZone) => {
    expect(convertToUtm(position).zone).toBe(expectedZone);
  });

  test('writes N instead of the ambiguous band letter S', () => {
    expect(formatUtm({ lat: 37.3861043, lon: -5.9925965 })).toBe('30N 235051 4141909');
  });

  test.each([
    'UTM zone 31 U, 451415 m E, 5412171 m N',
    '31u 0451415 5412171',
    '31 north 451415.0 5412171.0',
    '31U 451415,5412171',
    '31U 451415,00 5412171,00',
    '31U E: 451415 N: 5412171',
    'Zona 31 Norte Este: 451415 Norte: 5412171',
    '31N 451415 5,412,171',
    '31N X: 451.415 Y: 5.412.171',
    '31U 451 415 5 412 171',
    '31U 5412171N 451415E',
    '451415 5412171 31U',
  ])('reads the variant %j', (text) => {
    const { location } = parseLocation(text);
    const expected = { lat: 48.8605996, lon: 2.3375936 };
    expect(computeSphericalDistanceM(location, expected)).toBeLessThan(0.02);
  });
});

describe('MGRS', () => {
  test('writes references that the mgrs package decodes to within 1.5 m', () => {
    const positions = positionArbitrary.filter(({ lat }) => Math.abs(lat) < 72);
    fc.assert(
      fc.property(positions, (position) => {
        const [lon, lat] = toPoint(formatMgrs(position).replaceAll(' ', ''));
        expect(computeSphericalDistanceM({ lat, lon }, position)).toBeLessThan(1.5);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(['10 JAN 2027', '4 Rue 123456', 'Order BAG 123456', 'Take 2 BUS 14 home'])(
    'does not read %j as a reference',
    (text) => {
      expect(parseLocation(text)).toEqual({ error: 'no_location' });
    },
  );
});

test.each([
  ['a northing outside its band', '31U 451415 1412171'],
  ['an easting with a digit missing', '31U 45141 5412171'],
  ['a northing with a digit too many', '31N 451415 54121710'],
  ['the band letter I', '31I 451415 5412171'],
  ['a column letter of another zone', '31U JQ 48252 11954'],
  ['six digits an axis', '31U DQ 482520 119540'],
  ['a square outside its band', '31U DG 48252 11954'],
])('rejects %s', (_, text) => {
  expect(parseLocation(text)).toEqual({ error: 'invalid_grid_reference' });
});

describe('Plus Code', () => {
  test('recovers a short code from a reference 10 km away', () => {
    const positions = positionArbitrary.filter(({ lat }) => Math.abs(lat) < 75);
    fc.assert(
      fc.property(positions, fc.nat(359), (position, bearingDeg) => {
        const reference = computeDestination(position, bearingDeg, 10_000);
        const { location } = parseLocation(formatPlusCode(position).slice(4), reference);
        expect(computeSphericalDistanceM(location, position)).toBeLessThan(2.5);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(['j2f4+fh, Marrakech', 'Marrakech J2F4+FH'])('returns the locality of %j', (text) => {
    expect(parseLocation(text, { lat: 48.85, lon: 2.35 })).toEqual({
      error: 'needs_geocoding',
      query: 'Marrakech',
      shortPlusCode: 'J2F4+FH',
    });
  });

  test('rejects a code beyond the pole', () => {
    expect(parseLocation('XFW4V83X+6X')).toEqual({ error: 'no_location' });
  });
});
