import type { Store } from 'tinybase';
import { createCustomPersister } from 'tinybase/persisters';

import { getErrorMessage } from '../core/errors/getErrorMessage';
import { createObservable, type Observable } from '../core/state/Observable';
import type { Database, SqlStatement } from '../services/Database';
import { migrateDatabase } from './migrations';
import { createChangeStatements, readStoreContent } from './storeStatements';

export interface SqlitePersister {
  /** The cause of the last failed write; null while every change is on disk or being written. */
  readonly writeError: Observable<string | null>;
  /** Migrates and loads the database, then saves each change. After a rejection it saves nothing. */
  startPersisting(): Promise<void>;
  /** Waits for queued writes and repeats failed ones. Resolves to whether all are on disk. */
  flushChanges(): Promise<boolean>;
  /**
   * Adds statements for SQL tables outside TinyBase to the next write. Inside a store transaction
   * they commit together with that transaction; otherwise call `flushChanges`.
   */
  queueStatements(statements: readonly SqlStatement[]): void;
}

/** Saves one SQL row per store row. An SQL transaction holds only whole store transactions. */
export function createSqlitePersister(store: Store, database: Database): SqlitePersister {
  const writeError = createObservable<string | null>(null);
  let unwrittenStatements: SqlStatement[] = [];

  function queueStatements(statements: readonly SqlStatement[]): void {
    statements.forEach((statement) => unwrittenStatements.push(statement));
  }

  async function writeStatements(): Promise<void> {
    const statements = unwrittenStatements;
    if (statements.length === 0) {
      return;
    }
    unwrittenStatements = [];
    try {
      await database.executeTransaction(statements);
      writeError.setValue(null);
    } catch (error) {
      unwrittenStatements = statements.concat(unwrittenStatements);
      throw error;
    }
  }

  const persister = createCustomPersister(
    store,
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
      store.setContent(await readStoreContent(database));
      // Queued at once, so that an earlier write cannot commit only a part of a transaction.
      store.addDidFinishTransactionListener(() =>
        queueStatements(createChangeStatements(store, store.getTransactionChanges())),
      );
      await persister.startAutoSave();
    },
    async flushChanges() {
      await persister.save();
      return writeError.getValue() === null;
    },
    queueStatements,
  };
}
