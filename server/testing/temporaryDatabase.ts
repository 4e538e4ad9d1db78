import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

import { readDatabaseUrl } from '../readServerConfig';

export interface TemporaryDatabase {
  readonly name: string;
  readonly url: string;
  dropDatabase(): Promise<void>;
}

/** Runs one statement on a connection of its own. */
export async function executeSql(databaseUrl: string, sql: string): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database in the cluster of `DATABASE_URL`, whatever the cluster's defaults. */
export async function createTemporaryDatabase(encoding = 'UTF8'): Promise<TemporaryDatabase> {
  const clusterUrl = readDatabaseUrl(process.env);
  const name = `geocoder_test_${randomBytes(6).toString('hex')}`;
  await executeSql(
    clusterUrl,
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING '${encoding}' LOCALE 'C'`,
  );
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    name,
    url: url.href,
    async dropDatabase() {
      await executeSql(clusterUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
