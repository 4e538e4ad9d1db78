import fc from 'fast-check';

import { computeMetresPerDp, computeVisibleBounds, fitCamera, projectPosition } from './viewport';

const SIZE = { width: 390, height: 500 };

test('zoom 0 shows the equator, 40,075,017 m, in 512 dp', () => {
  expect(512 * computeMetresPerDp({ center: { lat: 0, lon: 0 }, zoom: 0 })).toBeCloseTo(
    40_075_017,
    0,
  );
});

test('the central half of the world ends at 66.51326° north', () => {
  const bounds = computeVisibleBounds(
    { center: { lat: 0, lon: 0 }, zoom: 1 },
    { width: 512, height: 512 },
  );
  expect(bounds.north).toBeCloseTo(66.51326, 5);
});

test('fits a single point at maximumZoom', () => {
  expect(fitCamera([{ lat: 48, lon: 2 }], SIZE, 15).zoom).toBe(15);
});

test('fits points across the antimeridian by the shorter arc', () => {
  const camera = fitCamera(
    [
      { lat: -17, lon: 179 },
      { lat: -17, lon: -178 },
    ],
    SIZE,
    15,
  );
  expect(camera.center.lon).toBeCloseTo(-179.5, 9);
});

test('a fitted view contains every point', () => {
  const angleArbitrary = fc.double({ min: -70, max: 70, noNaN: true });
  const pointsArbitrary = fc.array(fc.record({ lat: angleArbitrary, lon: angleArbitrary }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      const camera = fitCamera(points, SIZE, 20);
      for (const point of points) {
        const { x, y } = projectPosition(point, camera, SIZE);
        expect(Math.abs(x - SIZE.width / 2)).toBeLessThan(SIZE.width / 2 + 0.01);
        expect(Math.abs(y - SIZE.height / 2)).toBeLessThan(SIZE.height / 2 + 0.01);
      }
    }),
    { seed: 1 },
  );
});
