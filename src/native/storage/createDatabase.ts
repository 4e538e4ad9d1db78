import type { DB, Scalar, SQLBatchTuple } from '@op-engineering/op-sqlite';

import { createOperationQueue } from '../../core/state/createOperationQueue';
import type { Database, SqlStatement, SqlValue } from '../../services/storage/Database';
import type { FileStorage } from '../../services/storage/FileStorage';
import type { DataDirectory } from './createDataDirectory';
import { getParentPath } from './filePaths';

const DATABASE_FILE_NAME = 'toolkit.sqlite';
/** `FileStorage` paths. The connection uses SQLite's default, a rollback journal. */
const FILE_PATHS = [DATABASE_FILE_NAME, `${DATABASE_FILE_NAME}-journal`];

type Connection = Pick<DB, 'close' | 'execute' | 'executeBatch'>;

/** op-sqlite returns a BLOB as an `ArrayBuffer`. */
function convertRow(row: Record<string, Scalar>): Record<string, Scalar> {
  for (const columnName in row) {
    const value = row[columnName];
    if (value instanceof ArrayBuffer) {
      row[columnName] = new Uint8Array(value);
    }
  }
  return row;
}

/** Passes a list of one parameter set: op-sqlite misreads a flat list that starts with a BLOB. */
function convertStatement({ sql, parameters = [] }: SqlStatement): SQLBatchTuple {
  return [sql, [[...parameters]]];
}

export function createDatabase(
  openConnection: (options: { name: string; location: string }) => Connection,
  dataDirectory: DataDirectory,
  fileStorage: Pick<FileStorage, 'deletePath' | 'getByteCount' | 'moveFile'>,
): Database {
  let connection: Connection | null = null;
  // op-sqlite defers `executeBatch` but not `execute`, so it does not keep call order itself.
  const enqueueOperation = createOperationQueue();

  async function getConnection(): Promise<Connection> {
    await dataDirectory.ensureCreated();
    connection ??= openConnection({
      name: DATABASE_FILE_NAME,
      location: getParentPath(dataDirectory.resolvePath(DATABASE_FILE_NAME)),
    });
    return connection;
  }

  function closeConnection(): void {
    connection?.close();
    connection = null;
  }

  return {
    executeQuery: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      enqueueOperation(async () => {
        const activeConnection = await getConnection();
        const { rows } = await activeConnection.execute(sql, [...parameters]);
        return rows.map(convertRow) as Row[];
      }),

    executeTransaction: (statements) =>
      enqueueOperation(async () => {
        const activeConnection = await getConnection();
        // `executeBatch` runs one transaction, and rejects an empty list.
        if (statements.length > 0) {
          await activeConnection.executeBatch(statements.map(convertStatement));
        }
      }),

    deleteFile: () =>
      enqueueOperation(async () => {
        closeConnection();
        for (const path of FILE_PATHS) {
          await fileStorage.deletePath(path);
        }
      }),

    moveFile: (directoryPath) =>
      enqueueOperation(async () => {
        closeConnection();
        for (const path of FILE_PATHS) {
          if ((await fileStorage.getByteCount(path)) !== null) {
            await fileStorage.moveFile(path, `${directoryPath}/${path}`);
          }
        }
      }),
  };
}
