import type { DB, Scalar, SQLBatchTuple } from '@op-engineering/op-sqlite';

import type { Database, SqlStatement, SqlValue } from '../services/Database';
import type { DataDirectory } from './createDataDirectory';

const DATABASE_FILE_NAME = 'toolkit.sqlite';

type Connection = Pick<DB, 'execute' | 'executeBatch'>;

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
): Database {
  let connection: Connection | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<Connection> {
    await dataDirectory.ensureCreated();
    connection ??= openConnection({
      name: DATABASE_FILE_NAME,
      location: dataDirectory.absolutePath,
    });
    return connection;
  }

  /** op-sqlite defers `executeBatch` but not `execute`, so it does not keep call order itself. */
  function enqueueOperation<Result>(
    operation: (activeConnection: Connection) => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(getConnection).then(operation);
    // The caller receives the rejection through `result`; later operations still run.
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return {
    executeQuery: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      enqueueOperation(async (activeConnection) => {
        const { rows } = await activeConnection.execute(sql, [...parameters]);
        return rows.map(convertRow) as Row[];
      }),

    executeTransaction: (statements) =>
      enqueueOperation(async (activeConnection) => {
        // `executeBatch` runs one transaction, and rejects an empty list.
        if (statements.length > 0) {
          await activeConnection.executeBatch(statements.map(convertStatement));
        }
      }),
  };
}
