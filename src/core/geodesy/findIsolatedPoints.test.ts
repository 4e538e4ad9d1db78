import { completeWork } from '../state/SlicedWork';
import { findIsolatedPoints } from './findIsolatedPoints';

function findIsolatedIndices(text) {
  const points = text.split(' ').map((pair) => {
    const [lat, lon] = pair.split(',').map(Number);
    return { lat, lon };
  });
  return completeWork(findIsolatedPoints(points)).map((point) => points.indexOf(point));
}

test.each([
  ['a lost sign', '40.41,-3.70 40.42,3.71 40.45,-3.68', [1]],
  ['two distant groups', '48.85,2.29 48.86,2.33 48.88,2.34 41.89,12.49 41.90,12.45', []],
  ['worldwide places', '48.85,2.29 -33.86,151.21 40.69,-74.04 35.68,139.77', []],
  ['a group across the antimeridian', '-16.8,179.9 -16.8,-179.9 -16.9,179.8 -16.7,-179.8', []],
])('finds the isolated points among %s', (_description, text, expectedIndices) => {
  expect(findIsolatedIndices(text)).toEqual(expectedIndices);
});
