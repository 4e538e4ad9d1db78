import fc from 'fast-check';

import {
  createPathPoints,
  createPoint,
  createTrail,
} from '../../../../test/support/data/trailFixtures';
import { completeWork } from '../../state/SlicedWork';
import { projectOntoSegment } from '../projectOntoSegment';
import { TrailSimplifier } from './TrailSimplifier';

function computeDistanceToPolylineM(point, vertices) {
  return Math.min(
    ...vertices
      .slice(1)
      .map((end, index) => projectOntoSegment(point, vertices[index], end).distanceM),
  );
}

test('stays within the tolerance of every point while zooming out', () => {
  const corners = fc.array(fc.tuple(fc.nat(40), fc.nat(40)), {
    minLength: 2,
    maxLength: 25,
    size: 'max',
  });
  fc.assert(
    fc.property(corners, fc.integer({ min: 1, max: 20 }), (path, toleranceM) => {
      const points = createPathPoints(path);
      const simplifier = new TrailSimplifier(createTrail(points));
      completeWork(simplifier.prepareOverview());
      simplifier.getPolylines(toleranceM / 2);
      const [polyline] = simplifier.getPolylines(toleranceM);
      const errorsM = points.map((point) => computeDistanceToPolylineM(point, polyline.points));
      expect(Math.max(...errorsM)).toBeLessThanOrEqual(toleranceM);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('reduces straight legs to their corners', () => {
  const [{ points }] = new TrailSimplifier(
    createTrail(
      createPathPoints([
        [0, 0],
        [0, 30],
        [30, 30],
      ]),
    ),
  ).getPolylines(0.5);
  expect(points.map((point) => [point.eastM, point.northM])).toEqual([
    [0, 0],
    [0, 30],
    [30, 30],
  ]);
});

test('separates sources and gaps', () => {
  const trail = createTrail([
    ...createPathPoints(
      [
        [0, 0],
        [0, 9],
      ],
      { source: 'fused' },
    ),
    createPoint({ northM: 20, isAfterGap: true }),
    createPoint({ northM: 21 }),
  ]);
  expect(new TrailSimplifier(trail).getPolylines(1).map((polyline) => polyline.style)).toEqual([
    'fused',
    'gap',
    'dr',
  ]);
});

test('omits chunks outside the viewport', () => {
  const simplifier = new TrailSimplifier(
    createTrail(
      createPathPoints([
        [0, 0],
        [0, 3000],
      ]),
    ),
  );
  const viewport = { southWest: { eastM: -5, northM: 0 }, northEast: { eastM: 5, northM: 10 } };
  expect(simplifier.getPolylines(1, viewport)[0].points.at(-1).northM).toBeLessThan(200);
});

test('follows a change to a cached point', () => {
  const trail = createTrail(
    createPathPoints([
      [0, 0],
      [0, 600],
    ]),
  );
  const simplifier = new TrailSimplifier(trail);
  simplifier.getBounds();
  trail.setPoint(10, createPoint({ eastM: 50 }));
  expect(simplifier.getBounds().northEast).toEqual({ eastM: 50, northM: 600 });
});
