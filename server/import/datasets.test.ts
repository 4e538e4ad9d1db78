import { readFileSync } from 'node:fs';
import { Client } from 'pg';

import {
  describeWithDatabase,
  importContent,
  OSM_FIXTURE_PATH,
} from '../../test/support/servers/geocoderServer';
import { listCuratedPlaces } from '../../tools/generate/library/listCuratedPlaces';
import { createPool } from '../database/createPool';
import { searchPlaces } from '../search/searchPlaces';
import { FIXTURE_DUMP } from '../testing/geoNamesFixture';
import { runImport, startImport } from '../testing/processes';
import { createTemporaryDatabase } from '../testing/temporaryDatabase';

/** The fixture's 16, and the landmarks. */
const PLACE_COUNT = 16 + listCuratedPlaces().length;

describeWithDatabase('the import command', () => {
  let database;
  let pool;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    pool = createPool({ databaseUrl: database.url, poolSize: 1, statementTimeoutMs: 10_000 });
    await importContent(database.url, 'cities500.txt', FIXTURE_DUMP);
  });

  afterAll(async () => {
    // `end` resolves before the sockets close, so dropping the database can still reach them.
    await pool?.on('error', () => undefined).end();
    await database?.dropDatabase();
  });

  async function countResults(text) {
    return (await searchPlaces(pool, { text, limit: 5, language: 'en' })).length;
  }

  async function countPlaces() {
    return (await pool.query('SELECT FROM places')).rowCount;
  }

  test('replaces the dataset of the same name', async () => {
    await importContent(database.url, 'cities500.txt', FIXTURE_DUMP.replaceAll('Floe', 'Iceberg'));
    expect([await countResults('floe'), await countResults('iceberg')]).toEqual([0, 1]);
  });

  test('keeps the landmarks when a dump replaces the default dataset', async () => {
    expect(await countResults('eiffel tower')).toBe(1);
  });

  test('answers every search during a replacement', async () => {
    let isImporting = true;
    const importOutput = importContent(database.url, 'cities500.txt', FIXTURE_DUMP).finally(() => {
      isImporting = false;
    });
    const resultCounts = new Set();
    while (isImporting) {
      resultCounts.add(await countResults('parisot'));
    }
    await importOutput;
    expect([...resultCounts]).toEqual([1]);
  });

  test.each([
    ['an invalid line', 'cities500.txt', `${FIXTURE_DUMP}\n1\tTruncated`, /line 17: expected 19/],
    ['an empty file', 'cities500.txt', '', /contains no places/],
    ['a file in Latin-1', 'cities500.txt', Buffer.from('Orléans', 'latin1'), /utf-8/],
    [
      'a truncated extract',
      'cities500.osm.pbf',
      readFileSync(OSM_FIXTURE_PATH).subarray(0, -20),
      /not a complete OSM PBF/,
    ],
  ])('keeps the previous dataset after rejecting %s', async (_, fileName, content, expected) => {
    await expect(importContent(database.url, fileName, content)).rejects.toThrow(expected);
    expect(await countPlaces()).toBe(PLACE_COUNT);
  });

  test('keeps the previous dataset when the default import is killed', async () => {
    const importProcess = startImport(database.url);
    await importProcess.waitForOutput(/Read \d+ places/);
    importProcess.child.kill('SIGKILL');
    await importProcess.exitCode;
    expect(await countPlaces()).toBe(PLACE_COUNT);
  });

  test('answers searches while a replacement waits for a long reader, and then completes it', async () => {
    await runImport(database.url, OSM_FIXTURE_PATH, '--dataset', 'town');
    const reader = new Client({ connectionString: database.url });
    await reader.connect();
    // pg_dump holds these locks until it ends.
    await reader.query('BEGIN; LOCK TABLE datasets, places, words IN ACCESS SHARE MODE');

    const importProcess = startImport(database.url, OSM_FIXTURE_PATH, '--dataset', 'town');
    const resultCount = await importProcess
      .waitForOutput(/Waiting for a long reader/)
      .then(() => countResults('parisot'))
      .finally(() => reader.end());

    expect([resultCount, await importProcess.exitCode]).toEqual([1, 0]);
  });

  test('removes only the named dataset', async () => {
    await runImport(database.url, OSM_FIXTURE_PATH, '--dataset', 'town');
    await runImport(database.url, '--remove', 'town');
    expect(await countPlaces()).toBe(PLACE_COUNT);
  });

  test('rejects a database that is not in UTF-8', async () => {
    const asciiDatabase = await createTemporaryDatabase('SQL_ASCII');
    await expect(runImport(asciiDatabase.url).finally(asciiDatabase.dropDatabase)).rejects.toThrow(
      'must be UTF8',
    );
  });
});
