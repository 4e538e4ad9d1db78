import { startRuntime } from '../../test/support/startRuntime';
import {
  addCollection,
  deleteCollection,
  moveCollection,
  setCollectionVisibility,
  sortCollections,
} from './collections';
import { addTarget } from './targets';

/** Collections A, B and C, each with one target of the same name. */
async function createStore() {
  const { store } = (await startRuntime()).runtime;
  const ids = ['A', 'B', 'C'].map((name) => {
    const collectionId = addCollection(store, name).id;
    addTarget(store, { name, lat: 1, lon: 2, source: 'map', collectionId });
    return collectionId;
  });
  return { store, ids };
}

test.each([
  [1, -1, 'BAC'],
  [1, 1, 'ACB'],
  [0, -1, 'ABC'],
])('moving index %i by %i gives the order %s', async (index, offset, expected) => {
  const { store, ids } = await createStore();

  moveCollection(store, ids[index], offset);

  expect(sortCollections(store.collections.getValue()).map(({ name }) => name)).toEqual([
    ...expected,
  ]);
});

test('keeps the targets of a deleted collection on request', async () => {
  const { store, ids } = await createStore();

  deleteCollection(store, ids[1], 'keep');

  expect(store.targets.getValue().map(({ collectionId }) => collectionId)).toEqual([
    ids[0],
    null,
    ids[2],
  ]);
});

test('deletes only the targets of the deleted collection', async () => {
  const { store, ids } = await createStore();

  deleteCollection(store, ids[1], 'delete');

  expect(store.targets.getValue().map(({ name }) => name)).toEqual(['A', 'C']);
});

test('hides only the targets of one collection', async () => {
  const { store, ids } = await createStore();

  setCollectionVisibility(store, ids[1], false);

  expect(store.targets.getValue().map(({ showOnCompass }) => showOnCompass)).toEqual([
    true,
    false,
    true,
  ]);
});
