import type { CellOrUndefined, Changes, Content, Store, Tables, Values } from 'tinybase';

import type { Database, SqlStatement } from '../services/storage/Database';
import { JSON_CELL_ID } from './Table';

export async function readStoreContent(database: Database): Promise<Content> {
  const storedRows = await database.executeQuery<{
    table_name: string;
    row_id: string;
    json: string;
    is_valid: number;
  }>(
    'SELECT table_name, row_id, json, json_valid(json) AS is_valid FROM store_rows ORDER BY rowid',
  );
  const storedValues = await database.executeQuery<{ key: string; json: string }>(
    'SELECT key, json FROM store_values',
  );
  const tables: Tables = {};
  for (const { table_name: tableName, row_id: rowId, json, is_valid: isValid } of storedRows) {
    // A damaged row must fail the load, not the first screen that reads it.
    if (!isValid) {
      throw new Error(`Row ${rowId} of ${tableName} is not valid JSON`);
    }
    tables[tableName] ??= {};
    tables[tableName][rowId] = { [JSON_CELL_ID]: json };
  }
  const values: Values = {};
  for (const { key, json } of storedValues) {
    values[key] = JSON.parse(json);
  }
  return [tables, values];
}

/** An undefined `json` deletes the row. */
export function createRowStatement(
  tableName: string,
  rowId: string,
  json: CellOrUndefined,
): SqlStatement {
  if (json === undefined) {
    return {
      sql: 'DELETE FROM store_rows WHERE table_name = ? AND row_id = ?',
      parameters: [tableName, rowId],
    };
  }
  return {
    sql: `INSERT INTO store_rows (table_name, row_id, json) VALUES (?, ?, ?)
      ON CONFLICT (table_name, row_id) DO UPDATE SET json = excluded.json`,
    parameters: [tableName, rowId, String(json)],
  };
}

/** An undefined `value` deletes the key. */
export function createValueStatement(key: string, value: unknown): SqlStatement {
  if (value === undefined) {
    return { sql: 'DELETE FROM store_values WHERE key = ?', parameters: [key] };
  }
  return {
    sql: 'INSERT OR REPLACE INTO store_values (key, json) VALUES (?, ?)',
    parameters: [key, JSON.stringify(value)],
  };
}

/** Returns the statements that write the current state of each row and value in `changes`. */
export function createChangeStatements(store: Store, changes: Changes): SqlStatement[] {
  const [tableChanges, valueChanges] = changes;
  const rowStatements = Object.entries(tableChanges).flatMap(([tableName, rowChanges]) =>
    // TinyBase reports `undefined` for a table whose last row was deleted.
    rowChanges === undefined
      ? [{ sql: 'DELETE FROM store_rows WHERE table_name = ?', parameters: [tableName] }]
      : Object.keys(rowChanges).map((rowId) =>
          createRowStatement(tableName, rowId, store.getCell(tableName, rowId, JSON_CELL_ID)),
        ),
  );
  const valueStatements = Object.keys(valueChanges).map((key) =>
    createValueStatement(key, store.getValue(key)),
  );
  return [...rowStatements, ...valueStatements];
}
