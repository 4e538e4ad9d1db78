import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { positionArbitrary } from '../../../test/support/data/positionArbitrary';
import { completeWork } from '../state/SlicedWork';
import { measureCorners, measureWalk } from './boundary';

const SQUARE = '0,0 100,0 100,100 0,100';

/** `offsetText` lists "east,north" pairs in metres from `origin`. */
function createPositions(offsetText, origin = { lat: 48.853, lon: 2.3055 }) {
  return offsetText.split(' ').map((pair) => {
    const [eastM, northM] = pair.split(',').map(Number);
    const azimuthDeg = (Math.atan2(eastM, northM) * 180) / Math.PI;
    const end = Geodesic.WGS84.Direct(
      origin.lat,
      origin.lon,
      azimuthDeg,
      Math.hypot(eastM, northM),
    );
    return { lat: end.lat2, lon: end.lon2 };
  });
}

describe('measureCorners', () => {
  test('matches GeographicLib for a concave field anywhere on Earth', () => {
    fc.assert(
      fc.property(positionArbitrary, (origin) => {
        const corners = createPositions('-300,-200 400,-250 100,50 350,500 -250,400', origin);
        const polygon = Geodesic.WGS84.Polygon(false);
        corners.forEach(({ lat, lon }) => polygon.AddPoint(lat, lon));
        const { area, perimeter } = polygon.Compute(false, true);
        expect(completeWork(measureCorners(corners))).toMatchObject({
          areaM2: expect.closeTo(Math.abs(area), 0),
          perimeterM: expect.closeTo(perimeter, 3),
        });
      }),
      { seed: 22 },
    );
  });

  test.each([
    ['clockwise corners', '0,0 0,100 100,100 100,0'],
    ['a repeated first corner', `${SQUARE} 0,0`],
    ['a corner that was saved twice', '0,0 100,0 100,0 100,100 0,100'],
    ['points along a side', '0,0 20,0 40,0 60,0 100,0 100,100 0,100'],
  ])('accepts %s', (_description, offsetText) => {
    expect(completeWork(measureCorners(createPositions(offsetText))).areaM2).toBeCloseTo(10_000, 2);
  });

  test.each([
    ['too_few_points', '0,0 100,0'],
    ['no_area', '0,0 50,0 100,0'],
    ['self_intersecting', '0,0 100,0 0,100 100,100'],
    ['too_large', '0,0 100,0 0,60000'],
  ])('reports %s', (expected, offsetText) => {
    expect(completeWork(measureCorners(createPositions(offsetText))).failure).toBe(expected);
  });
});

describe('measureWalk', () => {
  test.each([
    ['closes the last side', `${SQUARE} 0,30`],
    ['omits the way to and from the loop', '-20,0 100,0 100,100 0,100 0,-15'],
    ['omits a small loop at a corner', '0,0 103,0 103,-3 100,-3 100,100 0,100 0,1'],
  ])('%s', (_description, offsetText) => {
    expect(completeWork(measureWalk(createPositions(offsetText), 1))).toMatchObject({
      areaM2: expect.closeTo(10_000, 1),
      perimeterM: expect.closeTo(400, 2),
    });
  });

  test.each([
    ['a one-way walk', 'not_closed', '0,0 100,0 100,100'],
    ['a figure of eight', 'self_intersecting', '0,0 100,0 0,100 100,100 2,2'],
    ['two laps', 'self_intersecting', `${SQUARE} 1,1 99,1 99,99 2,99 2,2`],
  ])('rejects %s as %s', (_description, expected, offsetText) => {
    expect(completeWork(measureWalk(createPositions(offsetText), 1)).failure).toBe(expected);
  });
});
