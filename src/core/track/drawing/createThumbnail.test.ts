import {
  createPathPoints,
  createPoint,
  createTrail,
} from '../../../../test/support/data/trailFixtures';
import { createThumbnail } from './createThumbnail';

test('centres the trail in the unit square with north up', () => {
  const trail = createTrail(
    createPathPoints([
      [0, 0],
      [0, 60],
      [30, 60],
    ]),
  );
  expect(createThumbnail(trail)).toEqual([
    [
      [0.25, 1],
      [0.25, 0],
      [0.75, 0],
    ],
  ]);
});

test('starts a new polyline after a gap', () => {
  const trail = createTrail([createPoint(), createPoint({ eastM: 20, isAfterGap: true })]);
  expect(createThumbnail(trail)).toEqual([[[0, 0.5]], [[1, 0.5]]]);
});
