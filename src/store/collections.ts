import { number, object, type ObjectSchema } from 'yup';

import { createNameSchema, idSchema } from './fieldSchemas';
import type { Entity, Table } from './Table';
import { type Target, type TargetStore, updateTarget } from './targets';

export const MAXIMUM_COLLECTION_NAME_LENGTH = 40;

export interface Collection extends Entity {
  readonly name: string;
  readonly sortOrder: number;
}

type CollectionStore = TargetStore & { readonly collections: Table<Collection> };

export const collectionNameSchema = createNameSchema(MAXIMUM_COLLECTION_NAME_LENGTH);

export const collectionSchema: ObjectSchema<Collection> = object({
  id: idSchema,
  name: collectionNameSchema,
  sortOrder: number().required().integer(),
});

/** Adds a collection after the existing ones. The caller has validated `name`. */
export function addCollection(store: CollectionStore, name: string): Collection {
  const lastSortOrder = store.collections
    .getValue()
    .reduce((maximum, { sortOrder }) => Math.max(maximum, sortOrder), -1);
  const collection = { id: store.createId(), name, sortOrder: lastSortOrder + 1 };
  store.collections.putEntity(collection);
  return collection;
}

/** Returns the collection that has `name` in any letter case, and adds it if there is none. */
export function findOrAddCollection(store: CollectionStore, name: string): Collection {
  const lowerCaseName = name.toLowerCase();
  const collections = store.collections.getValue();
  const match = collections.find((collection) => collection.name.toLowerCase() === lowerCaseName);
  return match ?? addCollection(store, name);
}

export function sortCollections(collections: readonly Collection[]): Collection[] {
  return [...collections].sort((first, second) => first.sortOrder - second.sortOrder);
}

function listCollectionTargets(store: CollectionStore, collectionId: string): Target[] {
  return store.targets.getValue().filter((target) => target.collectionId === collectionId);
}

/** Swaps a collection with the one before it (-1) or after it (1), if there is one. */
export function moveCollection(store: CollectionStore, collectionId: string, offset: -1 | 1): void {
  const ids = sortCollections(store.collections.getValue()).map(({ id }) => id);
  const index = ids.indexOf(collectionId);
  if (index === -1 || ids[index + offset] === undefined) {
    return;
  }
  ids[index] = ids[index + offset];
  ids[index + offset] = collectionId;
  store.runTransaction(() =>
    ids.forEach((id, sortOrder) => store.collections.updateEntity(id, { sortOrder })),
  );
}

export function setCollectionVisibility(
  store: CollectionStore,
  collectionId: string,
  showOnCompass: boolean,
): void {
  store.runTransaction(() => {
    for (const target of listCollectionTargets(store, collectionId)) {
      updateTarget(store, target.id, { showOnCompass });
    }
  });
}

/** With `keep`, the targets of the collection remain, in no collection. */
export function deleteCollection(
  store: CollectionStore,
  collectionId: string,
  targetPolicy: 'keep' | 'delete',
): void {
  store.runTransaction(() => {
    for (const target of listCollectionTargets(store, collectionId)) {
      if (targetPolicy === 'delete') {
        store.targets.deleteEntity(target.id);
      } else {
        updateTarget(store, target.id, { collectionId: null });
      }
    }
    store.collections.deleteEntity(collectionId);
  });
}
