import initSqlJs, { type Database as Connection } from 'sql.js';

import { createStorageQueue } from '../../../dev/fakes/storage/createStorageQueue';
import { runStatement, runTransaction } from '../../../dev/fakes/storage/sqlStatements';
import type { Simulator } from '../../../dev/simulator/Simulator';
import type { Database, SqlValue } from '../../../src/services/storage/Database';

async function rejectFileOperation(): Promise<void> {
  throw new Error('A MemoryDatabase has no file to delete or move');
}

/**
 * One SQLite connection that outlives the app's processes. `createFakeDatabase` instead copies the
 * whole file to the disk after each commit, of which a recording makes 900 an hour.
 */
export class MemoryDatabase {
  private constructor(private readonly connection: Connection) {}

  static async openDatabase(): Promise<MemoryDatabase> {
    const connection = new (await initSqlJs()).Database();
    connection.run('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
    return new MemoryDatabase(connection);
  }

  /** The service of the current process. Its calls fail once the app is terminated. */
  createService(simulator: Simulator): Database {
    const { connection } = this;
    const enqueueOperation = createStorageQueue(simulator, 'database');
    return {
      executeQuery: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
        enqueueOperation(async () => runStatement(connection, { sql, parameters }) as Row[]),
      executeTransaction: (statements) =>
        enqueueOperation(async () => runTransaction(connection, statements)),
      deleteFile: rejectFileOperation,
      moveFile: rejectFileOperation,
    };
  }

  closeDatabase(): void {
    this.connection.close();
  }
}
