import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import { createDatabase } from '../../src/native/storage/createDatabase';
import { createSecretStorage } from '../../src/native/storage/createSecretStorage';
import { createFileSystemFixture } from '../support/native/createFileSystemFixture';
import { describeContract } from '../support/native/describeContract';

const BYTES = Uint8Array.of(1, 2, 3);
const INSERT_NOTE = { sql: 'INSERT INTO notes VALUES (?)', parameters: ['first'] };
const SELECT_NOTES = 'SELECT content FROM notes';

let sqlJs;

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

/** The methods of an op-sqlite connection that the adapter calls, forwarded to sql.js. */
function openConnection({ location, name }) {
  const path = `${location}/${name}`;
  mkdirSync(location, { recursive: true });
  const engine = new sqlJs.Database(existsSync(path) ? readFileSync(path) : undefined);
  const convertBlob = (value) => (value instanceof Uint8Array ? value.slice().buffer : value);
  return {
    close: () => engine.close(),
    async execute(sql, parameters) {
      const [{ columns, values } = { values: [] }] = engine.exec(sql, parameters);
      writeFileSync(path, engine.export());
      const convertRow = (row) =>
        Object.fromEntries(row.map((value, index) => [columns[index], convertBlob(value)]));
      return { rows: values.map(convertRow) };
    },
    async executeBatch(commands) {
      // op-sqlite starts a batch in `setImmediate`.
      await new Promise(setImmediate);
      engine.run('BEGIN');
      try {
        commands.forEach(([sql, [parameters]]) => engine.run(sql, parameters));
      } catch (error) {
        engine.run('ROLLBACK');
        throw error;
      }
      engine.run('COMMIT');
      writeFileSync(path, engine.export());
    },
  };
}

describeContract(
  'Database',
  {
    fake: ({ database, fileStorage }) => ({ database, fileStorage }),
    adapter() {
      const { dataDirectory, fileStorage } = createFileSystemFixture();
      return { database: createDatabase(openConnection, dataDirectory, fileStorage), fileStorage };
    },
  },
  (createFixture) => {
    async function createNotesTable() {
      const fixture = createFixture();
      await fixture.database.executeQuery('CREATE TABLE notes (content UNIQUE)');
      return fixture;
    }

    test.each([['Été'], [7], [0.1], [null], [BYTES]])('stores the value %p', async (content) => {
      const { database } = await createNotesTable();
      await database.executeTransaction([{ ...INSERT_NOTE, parameters: [content] }]);
      expect(await database.executeQuery(SELECT_NOTES)).toEqual([{ content }]);
    });

    test('runs a query after a transaction that was called first', async () => {
      const { database } = await createNotesTable();
      const [, rows] = await Promise.all([
        database.executeTransaction([INSERT_NOTE]),
        database.executeQuery(SELECT_NOTES),
      ]);
      expect(rows).toEqual([{ content: 'first' }]);
    });

    test('commits no statement of a transaction in which one fails', async () => {
      const { database } = await createNotesTable();
      const transaction = database.executeTransaction([INSERT_NOTE, INSERT_NOTE]);
      await expect(transaction).rejects.toThrow('UNIQUE');
      expect(await database.executeQuery(SELECT_NOTES)).toEqual([]);
    });

    test.each([
      ['deleteFile', (database) => database.deleteFile()],
      ['moveFile', (database) => database.moveFile('quarantine')],
    ])('is empty after %s', async (_methodName, removeFile) => {
      const { database } = await createNotesTable();
      await removeFile(database);
      await expect(database.executeQuery(SELECT_NOTES)).rejects.toThrow('no such table');
    });

    test('keeps a moved file in the file storage', async () => {
      const { database, fileStorage } = await createNotesTable();
      await database.moveFile('quarantine');
      const paths = await fileStorage.listFiles('quarantine');
      expect(paths).toEqual([expect.stringMatching(/\.sqlite$/)]);
    });
  },
);

describeContract(
  'FileStorage',
  {
    fake: ({ fileStorage }) => fileStorage,
    adapter: () => createFileSystemFixture().fileStorage,
  },
  (createStorage) => {
    async function writeFiles(...paths) {
      const storage = createStorage();
      await Promise.all(paths.map((path) => storage.writeBytes(path, BYTES)));
      return storage;
    }

    test('creates the parent directories of a written file', async () => {
      const storage = await writeFiles('maps/old/a');
      expect(await storage.readBytes('maps/old/a')).toEqual(BYTES);
    });

    test.each([
      [{ offset: 1, length: 1 }, [2]],
      [{ offset: 1, length: 9 }, [2, 3]],
      [{ offset: 3, length: 4 }, []],
      [{ offset: 0, length: 0 }, []],
    ])('reads the range %j of three bytes as %j', async (range, expected) => {
      const storage = await writeFiles('a');
      expect(await storage.readBytes('a', range)).toEqual(Uint8Array.from(expected));
    });

    test('rejects a read of a missing file', async () => {
      await expect(createStorage().readBytes('a')).rejects.toThrow('ENOENT');
    });

    test.each([
      ['maps/a', 3],
      ['maps/missing', null],
      ['maps', null],
    ])('reports the byte count of %s as %p', async (path, expected) => {
      const storage = await writeFiles('maps/a');
      expect(await storage.getByteCount(path)).toBe(expected);
    });

    test('overwrites and extends a file from an offset', async () => {
      const storage = await writeFiles('a');
      await storage.writeBytesAt('a', 2, Uint8Array.of(8, 9));
      expect(await storage.readBytes('a')).toEqual(Uint8Array.of(1, 2, 8, 9));
    });

    test('applies concurrent appends in call order', async () => {
      const storage = createStorage();
      await Promise.all([1, 2, 3].map((byte) => storage.appendBytes('a', Uint8Array.of(byte))));
      expect(await storage.readBytes('a')).toEqual(BYTES);
    });

    test('deletes a file whose write is still pending', async () => {
      const storage = createStorage();
      await Promise.all([storage.writeBytes('photos/a', BYTES), storage.deletePath('photos')]);
      expect(await storage.listFiles('photos')).toEqual([]);
    });

    test.each(['', '/a', '../a', 'maps/./a'])('rejects the path "%s"', async (path) => {
      await expect(createStorage().writeBytesAt(path, 0, BYTES)).rejects.toThrow('relative');
    });

    test('replaces the destination of a move', async () => {
      const storage = await writeFiles('source');
      await storage.writeBytes('destination', Uint8Array.of(9));
      await storage.moveFile('source', 'destination');
      expect(await storage.readBytes('destination')).toEqual(BYTES);
    });

    test('removes the source of a move', async () => {
      const storage = await writeFiles('temporary/a');
      await storage.moveFile('temporary/a', 'photos/a');
      expect(await storage.listFiles('temporary')).toEqual([]);
    });

    test('keeps the destination when the source of a move is missing', async () => {
      const storage = await writeFiles('destination');
      await expect(storage.moveFile('missing', 'destination')).rejects.toThrow('missing');
      expect(await storage.readBytes('destination')).toEqual(BYTES);
    });

    test('keeps a file that is moved onto itself', async () => {
      const storage = await writeFiles('a');
      await storage.moveFile('a', 'a');
      expect(await storage.readBytes('a')).toEqual(BYTES);
    });

    test('lists only the files directly in a directory', async () => {
      const storage = await writeFiles('maps/a', 'maps/old/b', 'maps2/c');
      expect(await storage.listFiles('maps')).toEqual(['maps/a']);
    });

    test('deletes a directory with its content, and nothing else', async () => {
      const paths = ['maps/a', 'maps/old/b', 'maps2'];
      const storage = await writeFiles(...paths);
      await storage.deletePath('maps');
      expect(await Promise.all(paths.map(storage.getByteCount))).toEqual([null, null, 3]);
    });

    test('accepts the deletion of a missing path', async () => {
      await expect(createStorage().deletePath('maps')).resolves.toBeUndefined();
    });
  },
);

describeContract(
  'SecretStorage',
  {
    fake: ({ secretStorage }, simulator) => ({
      storage: secretStorage,
      disableKeychain: () => simulator.setState({ isKeychainUnavailable: true }),
    }),
    adapter() {
      const entries = new Map();
      const keychain = {
        ACCESSIBLE: {},
        STORAGE_TYPE: {},
        getGenericPassword: jest.fn(async ({ service }) => entries.get(service) ?? false),
        setGenericPassword: async (_name, password, { service }) =>
          entries.set(service, { password }),
        resetGenericPassword: async ({ service }) => entries.delete(service),
      };
      return {
        storage: createSecretStorage(keychain),
        disableKeychain: () =>
          keychain.getGenericPassword.mockRejectedValue(new Error('The keychain is unavailable')),
      };
    },
  },
  (createFixture) => {
    test('reads the last written value', async () => {
      const { storage } = createFixture();
      await storage.writeSecret('casterCredentials', 'first');
      await storage.writeSecret('casterCredentials', 'clé');
      expect(await storage.readSecret('casterCredentials')).toBe('clé');
    });

    test('reads null for a name that has no entry', async () => {
      const { storage } = createFixture();
      await storage.writeSecret('casterCredentials', 'secret');
      expect(await storage.readSecret('linkSession')).toBeNull();
    });

    test('deletes an entry', async () => {
      const { storage } = createFixture();
      await storage.writeSecret('linkSession', 'secret');
      await storage.deleteSecret('linkSession');
      expect(await storage.readSecret('linkSession')).toBeNull();
    });

    test('accepts the deletion of a missing entry', async () => {
      await expect(createFixture().storage.deleteSecret('linkSession')).resolves.toBeUndefined();
    });

    test('rejects a read while the keychain is unavailable', async () => {
      const { storage, disableKeychain } = createFixture();
      disableKeychain();
      await expect(storage.readSecret('linkSession')).rejects.toThrow('unavailable');
    });
  },
);
