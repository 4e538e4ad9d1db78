import { createEventEmitter } from '../core/state/EventStream';
import type { Observable } from '../core/state/Observable';
import type { SqlStatement } from '../services/storage/Database';
import type { MemoryStore } from './MemoryStore';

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

/** What the functions of an entity need from `AppStore` besides their tables. */
export interface StatementQueue {
  /**
   * Adds statements for SQL tables outside TinyBase to the next write. Inside a store transaction
   * they commit together with that transaction; otherwise call `flushChanges`.
   */
  queueStatements(statements: readonly SqlStatement[]): void;
  /** The statements that are not known to be on disk, oldest first. Some can be in progress. */
  listUnwrittenStatements(): SqlStatement[];
}

export interface StoreOperations extends StatementQueue {
  /** Listeners see the writes of `action` together, and they reach the disk together. */
  runTransaction<Result>(action: () => Result): Result;
  /** A random entity ID, unique across devices. */
  createId(): string;
  /** The current time in ISO 8601 format. */
  createTimestamp(): string;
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
  store: MemoryStore,
  tableName: string,
): Table<TableEntity> {
  const { tinybase } = store;
  const cachedEntities = new Map<string, TableEntity>();
  let cachedList: readonly TableEntity[] | null = null;

  function invalidateCache(id: string): void {
    cachedEntities.delete(id);
    cachedList = null;
  }

  function readEntity(id: string): TableEntity {
    const entity: TableEntity =
      cachedEntities.get(id) ??
      Object.assign(JSON.parse(String(tinybase.getCell(tableName, id, JSON_CELL_ID))), { id });
    cachedEntities.set(id, entity);
    return entity;
  }

  function putEntity(entity: TableEntity): void {
    invalidateCache(entity.id);
    store.runWrite(() =>
      tinybase.setCell(tableName, entity.id, JSON_CELL_ID, serializeEntity(entity)),
    );
  }

  function listEntities(): readonly TableEntity[] {
    cachedList ??= tinybase.getRowIds(tableName).map(readEntity);
    return cachedList;
  }

  const { emitEvent, ...stream } = createEventEmitter<readonly TableEntity[]>(() => {
    const listenerId: string = tinybase.addTableListener(tableName, () =>
      store.queueNotification(() => emitEvent(listEntities())),
    );
    return () => void tinybase.delListener(listenerId);
  });

  // A TinyBase row listener would double the time of loading.
  store.addReplacementListener(() => {
    cachedEntities.clear();
    cachedList = null;
  });

  return {
    ...stream,
    getValue: listEntities,
    getEntity: (id) => (tinybase.hasRow(tableName, id) ? readEntity(id) : undefined),
    putEntity,
    updateEntity(id, changes) {
      if (tinybase.hasRow(tableName, id)) {
        const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
        putEntity({ ...readEntity(id), ...Object.fromEntries(definedChanges) });
      }
    },
    deleteEntity(id) {
      invalidateCache(id);
      store.runWrite(() => tinybase.delRow(tableName, id));
    },
  };
}
