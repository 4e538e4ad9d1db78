import { createDatabase } from './createDatabase';
import { createDataDirectory } from './createDataDirectory';

function createFixture() {
  const executedSql = [];
  const connection = {
    close: jest.fn(),
    execute: jest.fn(async (sql) => {
      executedSql.push(sql);
      return { rows: [] };
    }),
    // op-sqlite starts a batch in `setImmediate`.
    executeBatch: jest.fn(async (commands) => {
      await new Promise(setImmediate);
      executedSql.push(...commands.map(([sql]) => sql));
    }),
  };
  const openConnection = jest.fn(() => connection);
  const dataDirectory = createDataDirectory(
    { DocumentDirectoryPath: '/app', mkdir: jest.fn() },
    'android',
  );
  const fileStorage = { deletePath: jest.fn(), getByteCount: jest.fn(), moveFile: jest.fn() };
  return {
    executedSql,
    dataDirectory,
    fileStorage,
    connection,
    openConnection,
    database: createDatabase(openConnection, dataDirectory, fileStorage),
  };
}

test('runs a query after a transaction that was called first', async () => {
  const { executedSql, database } = createFixture();
  await Promise.all([
    database.executeTransaction([{ sql: 'INSERT' }]),
    database.executeQuery('SELECT'),
  ]);
  expect(executedSql).toEqual(['INSERT', 'SELECT']);
});

test('opens one connection for concurrent calls', async () => {
  const { openConnection, database } = createFixture();
  await Promise.all([database.executeQuery('SELECT 1'), database.executeQuery('SELECT 2')]);
  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('returns a BLOB as a Uint8Array', async () => {
  const { connection, database } = createFixture();
  connection.execute.mockResolvedValue({ rows: [{ id: 7, content: Uint8Array.of(1, 2).buffer }] });
  expect(await database.executeQuery('SELECT')).toEqual([{ id: 7, content: Uint8Array.of(1, 2) }]);
});

test('nests the parameters of a statement, so that the first can be a BLOB', async () => {
  const { connection, database } = createFixture();
  const parameters = [Uint8Array.of(1), 'id'];
  await database.executeTransaction([{ sql: 'UPDATE', parameters }]);
  expect(connection.executeBatch).toHaveBeenCalledWith([['UPDATE', [parameters]]]);
});

test('sends no batch for an empty transaction', async () => {
  const { connection, database } = createFixture();
  await database.executeTransaction([]);
  expect(connection.executeBatch).not.toHaveBeenCalled();
});

test('rejects when the file cannot be opened', async () => {
  const { openConnection, database } = createFixture();
  openConnection.mockImplementation(() => {
    throw new Error('unable to open database file');
  });
  await expect(database.executeQuery('SELECT')).rejects.toThrow('unable to open database file');
});

test('runs the call that follows a failed one', async () => {
  const { connection, database } = createFixture();
  connection.executeBatch.mockRejectedValue(new Error('database or disk is full'));
  const results = await Promise.allSettled([
    database.executeTransaction([{ sql: 'INSERT' }]),
    database.executeQuery('SELECT'),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('deletes the same file that it opens', async () => {
  const { dataDirectory, fileStorage, openConnection, database } = createFixture();
  await database.executeQuery('SELECT 1');
  await database.deleteFile();
  const [{ location, name }] = openConnection.mock.calls[0];
  const [deletedPath] = fileStorage.deletePath.mock.calls[0];
  expect(dataDirectory.resolvePath(deletedPath)).toBe(`${location}/${name}`);
});

test('deletes the file and its journal', async () => {
  const { fileStorage, database } = createFixture();
  await database.deleteFile();
  const deletedPaths = fileStorage.deletePath.mock.calls.flat();
  expect(deletedPaths).toEqual(['toolkit.sqlite', 'toolkit.sqlite-journal']);
});

test('replaces the connection after deleting the file', async () => {
  const { connection, openConnection, database } = createFixture();
  await database.executeQuery('SELECT 1');
  await database.deleteFile();
  await database.executeQuery('SELECT 2');
  expect(connection.close).toHaveBeenCalledTimes(1);
  expect(openConnection).toHaveBeenCalledTimes(2);
});

test('moves a file that has no journal', async () => {
  const { fileStorage, database } = createFixture();
  fileStorage.getByteCount.mockImplementation((path) => (path.endsWith('-journal') ? null : 4096));
  await database.moveFile('quarantine');
  expect(fileStorage.moveFile.mock.calls).toEqual([
    ['toolkit.sqlite', 'quarantine/toolkit.sqlite'],
  ]);
});
