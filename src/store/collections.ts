import { number, object, type ObjectSchema } from 'yup';

import type { AppStore } from './AppStore';
import { createNameSchema, idSchema } from './fieldSchemas';
import type { Entity } from './Table';

export const MAXIMUM_COLLECTION_NAME_LENGTH = 40;

export interface Collection extends Entity {
  readonly name: string;
  readonly sortOrder: number;
}

export const collectionNameSchema = createNameSchema(MAXIMUM_COLLECTION_NAME_LENGTH);

export const collectionSchema: ObjectSchema<Collection> = object({
  id: idSchema,
  name: collectionNameSchema,
  sortOrder: number().required().integer(),
});

/** Adds a collection after the existing ones. The caller has validated `name`. */
export function addCollection(store: AppStore, name: string): Collection {
  const lastSortOrder = store.collections
    .getValue()
    .reduce((maximum, { sortOrder }) => Math.max(maximum, sortOrder), -1);
  const collection = { id: store.createId(), name, sortOrder: lastSortOrder + 1 };
  store.collections.putEntity(collection);
  return collection;
}
