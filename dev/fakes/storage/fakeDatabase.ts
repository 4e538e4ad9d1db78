import initSqlJs, { type Database as Connection } from 'sql.js';

import type { Database, SqlValue } from '../../../src/services/storage/Database';
import type { Simulator } from '../../simulator/Simulator';
import { createStorageQueue } from './createStorageQueue';
import { runStatement, runTransaction } from './sqlStatements';

/** The `Disk` key of the SQLite file. */
export const DATABASE_KEY = 'database.sqlite';

const SELECT_PATTERN = /^\s*SELECT\b/i;
/** `export` reopens the connection, which resets these. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'synchronous'];

function exportFile(connection: Connection): Uint8Array {
  const assignments = CONNECTION_PRAGMAS.map(
    (name) => `PRAGMA ${name} = ${connection.exec(`PRAGMA ${name}`)[0].values[0][0]};`,
  );
  const bytes = connection.export();
  connection.run(assignments.join(''));
  return bytes;
}

function areBytesEqual(a: Uint8Array, b: Uint8Array): boolean {
  return a.length === b.length && a.every((byte, index) => byte === b[index]);
}

/** SQLite compiled to WebAssembly. Each write stores the whole file before its promise resolves. */
export function createFakeDatabase(simulator: Simulator): Database {
  const { disk, sqlJsConfig } = simulator.host;
  const enqueueOperation = createStorageQueue(simulator, 'database');
  let openConnection: Connection | null = null;

  async function readStoredFile(): Promise<Uint8Array> {
    return (await disk.readEntry(DATABASE_KEY)) ?? new Uint8Array();
  }

  async function getConnection(): Promise<Connection> {
    if (simulator.getState().isDatabaseUnreadable) {
      throw new Error('file is not a database');
    }
    if (openConnection === null) {
      const sqlJs = await initSqlJs(sqlJsConfig);
      openConnection = new sqlJs.Database((await readStoredFile()).slice());
    }
    return openConnection;
  }

  async function storeChanges(connection: Connection): Promise<void> {
    const bytes = exportFile(connection);
    if (areBytesEqual(bytes, await readStoredFile())) {
      return;
    }
    try {
      if (simulator.getState().isDiskFull) {
        throw new Error('database or disk is full');
      }
      await disk.writeEntry(DATABASE_KEY, bytes);
    } catch (error) {
      // Discards the changes: the next call reopens the stored file.
      connection.close();
      openConnection = null;
      throw error;
    }
  }

  async function deleteStoredFile(): Promise<void> {
    openConnection?.close();
    openConnection = null;
    await disk.deleteEntry(DATABASE_KEY);
    // The fault belongs to the file.
    simulator.setState({ isDatabaseUnreadable: false });
  }

  return {
    executeQuery: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      enqueueOperation(async () => {
        const connection = await getConnection();
        const rows = runStatement(connection, { sql, parameters });
        if (!SELECT_PATTERN.test(sql)) {
          await storeChanges(connection);
        }
        return rows as Row[];
      }),

    executeTransaction: (statements) =>
      enqueueOperation(async () => {
        const connection = await getConnection();
        runTransaction(connection, statements);
        await storeChanges(connection);
      }),

    deleteFile: () => enqueueOperation(deleteStoredFile),

    moveFile: (directoryPath) =>
      enqueueOperation(async () => {
        await disk.writeEntry(`files/${directoryPath}/${DATABASE_KEY}`, await readStoredFile());
        await deleteStoredFile();
      }),
  };
}
