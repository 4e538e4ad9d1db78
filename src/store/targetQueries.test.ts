import { searchTargets, sortTargets } from './targetQueries';

const UNSORTED_TARGETS = [
  { name: 'Camp 10', lat: 0, lon: 170, createdAt: '2027-01-03T00:00:00Z' },
  { name: 'Écluse', lat: 0, lon: -179, createdAt: '2027-01-01T00:00:00Z' },
  { name: 'camp 2', lat: 0, lon: 100, createdAt: '2027-01-02T00:00:00Z' },
];

test.each([
  ['name', null, ['camp 2', 'Camp 10', 'Écluse']],
  ['newest', null, ['Camp 10', 'camp 2', 'Écluse']],
  ['distance', { lat: 0, lon: 179 }, ['Écluse', 'Camp 10', 'camp 2']],
  ['distance', null, ['camp 2', 'Camp 10', 'Écluse']],
])('sorts by %s from origin %j', (order, origin, expected) => {
  expect(sortTargets(UNSORTED_TARGETS, order, origin).map(({ name }) => name)).toEqual(expected);
});

const COLLECTIONS = [{ id: 'alps', name: 'Alpes', sortOrder: 0 }];
const SEARCHED_TARGETS = [
  { name: 'Refuge du Goûter', note: 'Closed in winter', collectionId: 'alps' },
  { name: 'مَكَّة', note: '', collectionId: null },
  { name: 'A&B', note: '', collectionId: null },
];

test.each([
  ['GOUTER', ['Refuge du Goûter']],
  ['winter refuge', ['Refuge du Goûter']],
  ['alpes', ['Refuge du Goûter']],
  ['مكه', ['مَكَّة']],
  ['&', ['A&B']],
  ['refuge summer', []],
  [' ', ['Refuge du Goûter', 'مَكَّة', 'A&B']],
])('the query %j finds %j', (query, expected) => {
  expect(searchTargets(SEARCHED_TARGETS, COLLECTIONS, query).map(({ name }) => name)).toEqual(
    expected,
  );
});
