import type { Store } from 'tinybase';

import type { Observable } from '../core/state/Observable';

export interface Entity {
  readonly id: string;
}

/**
 * Typed access to one TinyBase table. As an observable, its value is the list of all entities.
 * An entity keeps its object identity until its row changes.
 */
export interface Table<TableEntity extends Entity> extends Observable<readonly TableEntity[]> {
  getEntity(id: string): TableEntity | undefined;
  /** Inserts `entity`, or replaces the entity that has its `id`. */
  putEntity(entity: TableEntity): void;
  /** Has no effect when no entity has `id`. */
  updateEntity(id: string, changes: Partial<Omit<TableEntity, 'id'>>): void;
  deleteEntity(id: string): void;
}

/**
 * The only cell of a row: the JSON of an entity without its `id`. TinyBase takes about 20 µs per
 * cell on Hermes, so a cell per field would make loading and importing several times slower.
 */
export const JSON_CELL_ID = 'json';

export function serializeEntity(entity: Entity): string {
  return JSON.stringify({ ...entity, id: undefined });
}

export function createTable<TableEntity extends Entity>(
  store: Store,
  tableName: string,
): Table<TableEntity> {
  const cachedEntities = new Map<string, TableEntity>();
  let cachedList: readonly TableEntity[] | null = null;

  function invalidateCache(id: string): void {
    cachedEntities.delete(id);
    cachedList = null;
  }

  function readEntity(id: string): TableEntity {
    const entity: TableEntity =
      cachedEntities.get(id) ??
      Object.assign(JSON.parse(String(store.getCell(tableName, id, JSON_CELL_ID))), { id });
    cachedEntities.set(id, entity);
    return entity;
  }

  function putEntity(entity: TableEntity): void {
    invalidateCache(entity.id);
    store.setCell(tableName, entity.id, JSON_CELL_ID, serializeEntity(entity));
  }

  function listEntities(): readonly TableEntity[] {
    cachedList ??= store.getRowIds(tableName).map(readEntity);
    return cachedList;
  }

  // Listeners run when a transaction ends, so each write also invalidates its row at once.
  store.addRowListener(tableName, null, (_store, _tableName, id) => invalidateCache(id));

  return {
    getValue: listEntities,
    subscribe(listener) {
      const listenerId = store.addTableListener(tableName, () => listener(listEntities()));
      return () => void store.delListener(listenerId);
    },
    getEntity: (id) => (store.hasRow(tableName, id) ? readEntity(id) : undefined),
    putEntity,
    updateEntity(id, changes) {
      if (store.hasRow(tableName, id)) {
        const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
        putEntity({ ...readEntity(id), ...Object.fromEntries(definedChanges) });
      }
    },
    deleteEntity(id) {
      invalidateCache(id);
      store.delRow(tableName, id);
    },
  };
}
