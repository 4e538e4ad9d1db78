import { setTimeout } from 'node:timers/promises';
import { type Client, DatabaseError } from 'pg';

import { TERM_MARKERS } from '../search/terms';
import { COUNTRY_WORDS } from '../text/countries';
import { copyRows } from './copyRows';
import { createPlaceRow, PLACE_COPY_COLUMNS } from './createPlaceRow';
import type { Place, PlaceSource } from './Place';

// After an error, the caller closes the connection, which rolls the open transaction back.

export type ProgressReporter = (message: string) => void;

export interface Dataset {
  readonly name: string;
  readonly format: 'geonames' | 'osm';
  readonly source: PlaceSource;
  /** Added unless `source` is empty, which fails the import. */
  readonly extraPlaces?: Iterable<Place>;
}

const PROGRESS_INTERVAL_ROW_COUNT = 20_000;
/** Searches queue behind a waiting DROP TABLE, so this is the longest delay that it causes. */
const DROP_LOCK_TIMEOUT_MS = 50;
const DROP_RETRY_INTERVAL_MS = 2000;
const LOCK_NOT_AVAILABLE_SQLSTATE = '55P03';

/** Deletes the row of `datasets` and returns its ID, or null when `name` has none. */
async function unregisterDataset(client: Client, name: string): Promise<number | null> {
  const { rows } = await client.query<{ id: number }>(
    'DELETE FROM datasets WHERE name = $1 RETURNING id',
    [name],
  );
  return rows.at(0)?.id ?? null;
}

/** Resolves to false, holding no new lock, when another session is still reading the tables. */
async function tryDropPartitions(client: Client, datasetId: number): Promise<boolean> {
  await client.query(`SAVEPOINT before_drop; SET LOCAL lock_timeout = ${DROP_LOCK_TIMEOUT_MS}`);
  try {
    // A search locks places before words, so the opposite order could deadlock.
    await client.query(`DROP TABLE places_${datasetId}, words_${datasetId}`);
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === LOCK_NOT_AVAILABLE_SQLSTATE) {
      await client.query('ROLLBACK TO before_drop; RELEASE before_drop');
      return false;
    }
    throw error;
  }
}

/** Blocks searches until the transaction ends, so it is the last step before COMMIT. */
async function dropPartitions(
  client: Client,
  datasetId: number,
  reportProgress: ProgressReporter,
): Promise<void> {
  for (let attemptCount = 1; !(await tryDropPartitions(client, datasetId)); attemptCount++) {
    if (attemptCount === 1) {
      reportProgress('Waiting for a long reader, such as pg_dump. The previous data still serves.');
    }
    await setTimeout(DROP_RETRY_INTERVAL_MS);
  }
}

async function loadPlaces(
  client: Client,
  datasetId: number,
  source: PlaceSource,
  reportProgress: ProgressReporter,
): Promise<number> {
  let placeCount = 0;
  for await (const places of source) {
    await copyRows(client, `places_${datasetId} (${PLACE_COPY_COLUMNS})`, places, (place) => {
      placeCount++;
      if (placeCount % PROGRESS_INTERVAL_ROW_COUNT === 0) {
        reportProgress(`Read ${placeCount} places`);
      }
      return createPlaceRow(datasetId, place);
    });
  }
  return placeCount;
}

async function loadWords(client: Client, datasetId: number): Promise<void> {
  const { majorWord, minorWord, addressWord, areaWord } = TERM_MARKERS;
  await client.query(
    `INSERT INTO words_${datasetId} (dataset_id, word, reversed_word, length, is_major)
     SELECT ${datasetId}, word, reverse(word), length(word), bool_or(left(term, 1) = $1)
     FROM (
       SELECT unnest(tsvector_to_array(terms)) FROM places_${datasetId}
       UNION ALL
       SELECT $1 || unnest($3::text[])
     ) AS terms (term), LATERAL (SELECT substr(term, 2) COLLATE "C") AS words (word)
     WHERE left(term, 1) = ANY ($2)
     GROUP BY word`,
    [majorWord, [majorWord, minorWord, addressWord, areaWord], COUNTRY_WORDS],
  );
}

/**
 * Adds the dataset `name` or replaces it, in one transaction. The new partitions are loaded and
 * indexed while the previous ones serve. Returns the number of places.
 */
export async function importDataset(
  client: Client,
  { name, format, source, extraPlaces = [] }: Dataset,
  reportProgress: ProgressReporter,
): Promise<number> {
  await client.query('BEGIN');
  await client.query(
    `SET LOCAL maintenance_work_mem = '256MB'; SET LOCAL work_mem = '64MB'; SET LOCAL jit = off`,
  );
  const previousId = await unregisterDataset(client, name);
  const { rows } = await client.query<{ id: number }>(
    'INSERT INTO datasets (name, format) VALUES ($1, $2) RETURNING id',
    [name, format],
  );
  const [{ id }] = rows;
  // The CHECK constraints save ATTACH PARTITION a scan.
  await client.query(`
    CREATE TABLE places_${id} (LIKE places, CHECK (dataset_id = ${id}));
    CREATE TABLE words_${id} (LIKE words, CHECK (dataset_id = ${id}))`);

  const sourceCount = await loadPlaces(client, id, source, reportProgress);
  if (sourceCount === 0) {
    throw new Error('The file contains no places');
  }
  const placeCount = sourceCount + (await loadPlaces(client, id, [extraPlaces], reportProgress));
  await client.query('UPDATE datasets SET place_count = $1 WHERE id = $2', [placeCount, id]);

  reportProgress(`Indexing ${placeCount} places`);
  await loadWords(client, id);
  await client.query(`
    ALTER TABLE places ATTACH PARTITION places_${id} FOR VALUES IN (${id});
    ALTER TABLE words ATTACH PARTITION words_${id} FOR VALUES IN (${id});
    ANALYZE places_${id} (terms), words_${id}`);
  if (previousId !== null) {
    await dropPartitions(client, previousId, reportProgress);
  }
  await client.query('COMMIT');
  // Index-only scans of the vocabulary need the visibility map.
  await client.query(`VACUUM words_${id}`);
  return placeCount;
}

export async function removeDataset(
  client: Client,
  name: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  await client.query('BEGIN');
  const datasetId = await unregisterDataset(client, name);
  if (datasetId === null) {
    const { rows } = await client.query<{ name: string }>('SELECT name FROM datasets ORDER BY 1');
    throw new Error(`Dataset "${name}" is not one of: ${rows.map((row) => row.name).join(', ')}`);
  }
  await dropPartitions(client, datasetId, reportProgress);
  await client.query('COMMIT');
}
