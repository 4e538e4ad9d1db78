import { searchTargets } from './searchTargets';

const COLLECTIONS = [{ id: 'alps', name: 'Alpes', sortOrder: 0 }];
const TARGETS = [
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
  expect(searchTargets(TARGETS, COLLECTIONS, query).map(({ name }) => name)).toEqual(expected);
});
