import { createFakeServices } from '../../createFakeServices';
import { Simulator } from '../../simulator/Simulator';

const INSERT_NOTE = { sql: 'INSERT INTO notes VALUES (?)', parameters: ['first'] };
const SELECT_NOTES = 'SELECT text FROM notes';

async function createNotesDatabase() {
  const simulator = new Simulator();
  const { database } = createFakeServices(simulator);
  await database.executeQuery('CREATE TABLE notes (text TEXT PRIMARY KEY)');
  return { simulator, database };
}

test('keeps a committed transaction across an app restart', async () => {
  const { simulator, database } = await createNotesDatabase();
  await database.executeTransaction([INSERT_NOTE]);

  const rows = await createFakeServices(simulator).database.executeQuery(SELECT_NOTES);

  expect(rows).toEqual([{ text: 'first' }]);
});

test('discards a write while the disk is full', async () => {
  const { simulator, database } = await createNotesDatabase();
  simulator.setState({ isDiskFull: true });

  await expect(database.executeTransaction([INSERT_NOTE])).rejects.toThrow('disk is full');

  expect(await database.executeQuery(SELECT_NOTES)).toEqual([]);
});

test('reads a pragma while the disk is full', async () => {
  const { simulator, database } = await createNotesDatabase();
  simulator.setState({ isDiskFull: true });

  expect(await database.executeQuery('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});

test('keeps a connection pragma across a commit', async () => {
  const { database } = await createNotesDatabase();
  await database.executeQuery('PRAGMA secure_delete = ON');
  await database.executeTransaction([INSERT_NOTE]);

  expect(await database.executeQuery('PRAGMA secure_delete')).toEqual([{ secure_delete: 1 }]);
});

test('rejects a query while the database is unreadable', async () => {
  const { simulator, database } = await createNotesDatabase();
  simulator.setState({ isDatabaseUnreadable: true });

  await expect(database.executeQuery(SELECT_NOTES)).rejects.toThrow('not a database');
});

test('rejects a write of a terminated app', async () => {
  const { simulator, database } = await createNotesDatabase();
  simulator.terminateApp();

  await expect(database.executeTransaction([INSERT_NOTE])).rejects.toThrow('terminated');
});
