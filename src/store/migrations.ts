import type { Database } from '../services/storage/Database';

/**
 * The entry at index N upgrades schema version N to N + 1. A released entry is never edited.
 * The version is SQLite's `user_version`, which is 0 in a new file.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE store_rows (
      table_name TEXT NOT NULL,
      row_id TEXT NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (table_name, row_id)
    )`,
    'CREATE TABLE store_values (key TEXT NOT NULL PRIMARY KEY, json TEXT NOT NULL)',
    `CREATE TABLE trail_chunks (
      session_id TEXT NOT NULL,
      chunk_index INTEGER NOT NULL,
      bytes BLOB NOT NULL,
      PRIMARY KEY (session_id, chunk_index)
    )`,
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(version: number) {
    super(`Database schema version is ${version}; this release supports up to ${SCHEMA_VERSION}`);
  }
}

export async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.executeQuery<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > SCHEMA_VERSION) {
    throw new NewerSchemaError(version);
  }
  if (version < SCHEMA_VERSION) {
    const statements = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${SCHEMA_VERSION}`,
    ];
    await database.executeTransaction(statements.map((sql) => ({ sql })));
  }
}
