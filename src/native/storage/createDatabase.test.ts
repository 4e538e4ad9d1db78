import { createDatabase } from './createDatabase';
import { createDataDirectory } from './createDataDirectory';

function createFixture() {
  const connection = {
    close: jest.fn(),
    execute: jest.fn(async () => ({ rows: [] })),
    executeBatch: jest.fn(),
  };
  const openConnection = jest.fn(() => connection);
  const dataDirectory = createDataDirectory(
    { DocumentDirectoryPath: '/app', mkdir: jest.fn() },
    'android',
  );
  const fileStorage = { deletePath: jest.fn(), getByteCount: jest.fn(), moveFile: jest.fn() };
  return {
    dataDirectory,
    fileStorage,
    connection,
    openConnection,
    database: createDatabase(openConnection, dataDirectory, fileStorage),
  };
}

test('opens one connection for concurrent calls', async () => {
  const { openConnection, database } = createFixture();
  await Promise.all([database.executeQuery('SELECT 1'), database.executeQuery('SELECT 2')]);
  expect(openConnection).toHaveBeenCalledTimes(1);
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
