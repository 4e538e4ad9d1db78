import { sortTargets } from './sortTargets';

const TARGETS = [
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
  expect(sortTargets(TARGETS, order, origin).map(({ name }) => name)).toEqual(expected);
});
