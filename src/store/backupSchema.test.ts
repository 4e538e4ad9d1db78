import { addBackupDefaults } from './backupSchema';

const MANIFEST = { tables: {}, values: { settings: {} } };
const DEFAULTS = {
  tables: { targets: [], newerTable: [] },
  values: { settings: {}, linkName: '', newerValue: 7 },
};

test('adds a newer table, but not a required one', () => {
  expect(addBackupDefaults(MANIFEST, DEFAULTS).tables).toEqual({ newerTable: [] });
});

test('adds a newer value, but not a required one', () => {
  expect(addBackupDefaults(MANIFEST, DEFAULTS).values).toEqual({ settings: {}, newerValue: 7 });
});

test('keeps the newer members that a manifest has', () => {
  const manifest = {
    tables: { newerTable: [{ id: 'first' }] },
    values: { settings: {}, newerValue: null },
  };

  expect(addBackupDefaults(manifest, DEFAULTS)).toEqual(manifest);
});
