import type { Database as Connection } from 'sql.js';

import type { SqlStatement } from '../../../src/services/storage/Database';

export function runStatement(
  connection: Connection,
  { sql, parameters = [] }: SqlStatement,
): unknown[] {
  const statement = connection.prepare(sql);
  try {
    statement.bind([...parameters]);
    const rows: unknown[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

export function runTransaction(connection: Connection, statements: readonly SqlStatement[]): void {
  connection.run('BEGIN');
  try {
    statements.forEach((statement) => runStatement(connection, statement));
    connection.run('COMMIT');
  } catch (error) {
    connection.run('ROLLBACK');
    throw error;
  }
}
