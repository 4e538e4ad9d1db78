import { startServer } from './processes';
import { createTemporaryDatabase } from './temporaryDatabase';

/** Runs `operation` with a server on an empty database, then removes both. */
export async function withTemporaryServer<Result>(
  operation: (serverUrl: string, databaseUrl: string) => Promise<Result>,
): Promise<Result> {
  const database = await createTemporaryDatabase();
  try {
    // The empty value selects the default: every core.
    const server = await startServer(database.url, { WORKER_COUNT: '' });
    return await operation(server.url, database.url).finally(server.stopServer);
  } finally {
    await database.dropDatabase();
  }
}
