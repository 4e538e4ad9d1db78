import type { Values } from 'tinybase';
import { createCustomPersister } from 'tinybase/persisters';

import { getErrorMessage } from '../core/errors/getErrorMessage';
import { createObservable, type Observable } from '../core/state/Observable';
import type { Database, SqlStatement } from '../services/storage/Database';
import type { MemoryStore } from './MemoryStore';
import { migrateDatabase } from './migrations';
import type { StoreChanges } from './StoreChanges';
import { createChangeStatements, createValueStatement, readStoreContent } from './storeStatements';
import type { StatementQueue } from './Table';

export interface SqlitePersister extends StatementQueue {
  /** The cause of the last failed write; null while every change is on disk or being written. */
  readonly writeError: Observable<string | null>;
  /** Migrates and loads the database, then saves each change. After a rejection it saves nothing. */
  startPersisting(): Promise<void>;
  /** Waits for queued writes and repeats failed ones. Resolves to whether all are on disk. */
  flushChanges(): Promise<boolean>;
  /**
   * Writes nothing until `action` settles, so that its store transactions share one SQL transaction.
   * `action` must not wait for `flushChanges`, or for a JavaScript timer in the background.
   */
  deferWrites(action: () => Promise<void>): Promise<void>;
  /**
   * Leaves only `retainedValues` in the store and drops the unwritten changes. It replaces the
   * database file, because SQLite keeps deleted rows in free pages. Rejects if the old file remains,
   * which the next write then deletes first. A failure to write the new file only sets `writeError`.
   */
  eraseContent(retainedValues: StoreChanges['values']): Promise<void>;
}

/** Saves one SQL row per store row. An SQL transaction holds only whole store transactions. */
export function createSqlitePersister(store: MemoryStore, database: Database): SqlitePersister {
  const { tinybase } = store;
  const writeError = createObservable<string | null>(null);
  let unwrittenStatements: SqlStatement[] = [];
  let isErasurePending = false;
  let isMigrationPending = false;
  const deferrals = new Set<Promise<void>>();

  function queueStatements(statements: readonly SqlStatement[]): void {
    statements.forEach((statement) => unwrittenStatements.push(statement));
  }

  async function writeStatements(): Promise<void> {
    while (deferrals.size > 0) {
      // The caller of `deferWrites` receives the error of its action.
      await Promise.all([...deferrals]).catch(() => undefined);
    }
    if (isErasurePending) {
      await database.deleteFile();
      isErasurePending = false;
      isMigrationPending = true;
    }
    if (isMigrationPending) {
      await migrateDatabase(database);
      isMigrationPending = false;
      writeError.setValue(null);
    }
    // During the write, the queue can grow, and `eraseContent` can replace it.
    const queue = unwrittenStatements;
    const statementCount = queue.length;
    if (statementCount > 0) {
      await database.executeTransaction([...queue]);
      queue.splice(0, statementCount);
      writeError.setValue(null);
    }
  }

  const persister = createCustomPersister(
    tinybase,
    () => readStoreContent(database),
    writeStatements,
    // No other process writes the database, so there is no change listener to add or remove.
    () => undefined,
    () => undefined,
    (error) => writeError.setValue(getErrorMessage(error)),
  );

  return {
    writeError,
    async startPersisting() {
      await migrateDatabase(database);
      // `persister.load` is not used, because it resolves after a read error.
      const content = await readStoreContent(database);
      store.runWrite(() => {
        store.replaceContent(content);
        // Queued at once, so that an earlier write cannot commit only a part of a transaction.
        tinybase.addDidFinishTransactionListener(() =>
          queueStatements(createChangeStatements(tinybase, tinybase.getTransactionChanges())),
        );
      });
      await persister.startAutoSave();
    },
    async flushChanges() {
      await persister.save();
      return writeError.getValue() === null;
    },
    deferWrites(action) {
      // `action` starts after its deferral is registered.
      const deferral: Promise<void> = Promise.resolve()
        .then(action)
        .finally(() => deferrals.delete(deferral));
      deferrals.add(deferral);
      return deferral;
    },
    queueStatements,
    listUnwrittenStatements: () => [...unwrittenStatements],
    async eraseContent(retainedValues) {
      isErasurePending = true;
      unwrittenStatements = Object.entries(retainedValues).map(([key, value]) =>
        createValueStatement(key, value),
      );
      store.replaceContent([{}, retainedValues as Values]);
      await persister.save();
      if (isErasurePending) {
        throw new Error(`The database file was not deleted: ${writeError.getValue()}`);
      }
    },
  };
}
