import { listCollectionPoints, suggestPointName } from './surveyPoints';

function createPoints(names) {
  return names.map((name, index) => ({
    name,
    collectionId: 'field',
    source: 'gnss',
    createdAt: new Date(index * 1000).toISOString(),
  }));
}

test.each([
  [[], 'Point 1'],
  [['Corner 9'], 'Corner 10'],
  [['BM-007'], 'BM-008'],
  [['Corner 2', 'Corner 1'], 'Corner 3'],
  [['Point 1', 'Gate'], 'Point 2'],
  [['ركن ٣'], 'ركن 4'],
])('after %j, suggests %s', (names, expected) => {
  expect(suggestPointName(createPoints(names), 'field', 'Point 1')).toBe(expected);
});

test('numbers each collection separately', () => {
  expect(suggestPointName(createPoints(['Point 1']), 'other', 'Point 1')).toBe('Point 1');
});

test.each([
  [
    ['C1', 'C10', 'C2'],
    ['C1', 'C2', 'C10'],
  ],
  [
    ['C2', 'Gate', 'C1'],
    ['C2', 'Gate', 'C1'],
  ],
  [
    ['East 1', 'East 2', 'West 1'],
    ['East 1', 'East 2', 'West 1'],
  ],
])('orders the points %j as %j', (names, expected) => {
  expect(listCollectionPoints(createPoints(names), 'field').map(({ name }) => name)).toEqual(
    expected,
  );
});
