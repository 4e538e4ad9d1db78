import path from 'node:path';
import type { Client } from 'pg';

/** Applies the pending files of `migrations/` in one transaction. */
export async function applyMigrations(client: Client): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('SHOW server_encoding');
  if (rows[0].server_encoding !== 'UTF8') {
    throw new Error(
      `The database encoding must be UTF8, received ${rows[0].server_encoding}. ` +
        'Create the database with: createdb --template=template0 --encoding=UTF8 --locale=C NAME',
    );
  }
  const { runner } = await import('node-pg-migrate');
  await runner({
    dbClient: client,
    dir: path.join(__dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    log: () => undefined,
  });
}
