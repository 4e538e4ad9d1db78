import type { Row, Store } from 'tinybase';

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

// TinyBase reserves these two prefixes and discards such a string without an error. Text from a
// badly encoded file can start with U+FFFD, so an invisible U+2060 is put in front.
const RESERVED_PREFIX = /^[\uFFFC\uFFFD]/;

function convertToRow(fields: object): Row {
  const row: Row = {};
  for (const [name, value] of Object.entries(fields)) {
    row[name] = typeof value === 'string' && RESERVED_PREFIX.test(value) ? `\u2060${value}` : value;
  }
  return row;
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
    const entity =
      cachedEntities.get(id) ?? ({ ...store.getRow(tableName, id), id } as TableEntity);
    cachedEntities.set(id, entity);
    return entity;
  }

  function listEntities(): readonly TableEntity[] {
    cachedList ??= store.getRowIds(tableName).map(readEntity);
    return cachedList;
  }

  // Listeners run when a transaction ends, so each write below also invalidates its row at once.
  store.addRowListener(tableName, null, (_store, _tableName, id) => invalidateCache(id));

  return {
    getValue: listEntities,
    subscribe(listener) {
      const listenerId = store.addTableListener(tableName, () => listener(listEntities()));
      return () => void store.delListener(listenerId);
    },
    getEntity: (id) => (store.hasRow(tableName, id) ? readEntity(id) : undefined),
    putEntity({ id, ...fields }) {
      invalidateCache(id);
      store.setRow(tableName, id, convertToRow(fields));
    },
    updateEntity(id, changes) {
      if (store.hasRow(tableName, id)) {
        invalidateCache(id);
        store.setPartialRow(tableName, id, convertToRow(changes));
      }
    },
    deleteEntity(id) {
      invalidateCache(id);
      store.delRow(tableName, id);
    },
  };
}
