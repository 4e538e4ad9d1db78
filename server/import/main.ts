import { access } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Client } from 'pg';

import { runCommand } from '../../tools/cli/runCommand';
import { applyMigrations } from '../database/applyMigrations';
import { readDatabaseUrl } from '../readServerConfig';
import { type Dataset, importDataset, removeDataset } from './datasets';
import { DEFAULT_DUMP_PATH, readGeoNamesPlaces } from './geonames/readGeoNamesPlaces';
import { listLandmarks } from './listLandmarks';
import { readOsmPlaces } from './osm/readOsmPlaces';
import type { Place } from './Place';

const USAGE = `Usage: npm run server:import -- [FILE] [--dataset NAME]
       npm run server:import -- --remove NAME
FILE is a GeoNames dump (.txt) or an OpenStreetMap extract (.osm.pbf).`;

const IMPORT_LOCK_KEY = `hashtext('geocoder import')`;

function deriveDatasetName(filePath: string): string {
  return path.basename(filePath).replace(/(\.osm)?\.\w+$/i, '');
}

/** The default dataset has the landmarks, also when a newer dump replaces it. */
function* listExtraPlaces(datasetName: string): Generator<Place> {
  if (datasetName === deriveDatasetName(DEFAULT_DUMP_PATH)) {
    yield* listLandmarks();
  }
}

async function importFile(
  client: Client,
  filePath = DEFAULT_DUMP_PATH,
  name = deriveDatasetName(filePath),
): Promise<void> {
  await access(filePath);
  const dataset: Dataset = /\.pbf$/i.test(filePath)
    ? { name, format: 'osm', source: readOsmPlaces(client, filePath, console.log) }
    : {
        name,
        format: 'geonames',
        source: [readGeoNamesPlaces(filePath)],
        extraPlaces: listExtraPlaces(name),
      };
  const placeCount = await importDataset(client, dataset, console.log);
  console.log(`Imported ${placeCount} places as dataset "${name}"`);
}

/** Concurrent imports run one after the other. Closing the connection releases the lock. */
async function acquireImportLock(client: Client): Promise<void> {
  const { rows } = await client.query<{ isAcquired: boolean }>(
    `SELECT pg_try_advisory_lock(${IMPORT_LOCK_KEY}) AS "isAcquired"`,
  );
  if (!rows[0].isAcquired) {
    console.log('Waiting for another import to end');
    await client.query(`SELECT pg_advisory_lock(${IMPORT_LOCK_KEY})`);
  }
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { dataset: { type: 'string' }, remove: { type: 'string' } },
  });
  if (positionals.length > (values.remove === undefined ? 1 : 0)) {
    throw new Error(USAGE);
  }
  const client = new Client({ connectionString: readDatabaseUrl(process.env) });
  client.on('error', (error) => console.error(`Database connection lost: ${error.message}`));
  await client.connect();
  try {
    await acquireImportLock(client);
    await applyMigrations(client);
    if (values.remove === undefined) {
      await importFile(client, positionals.at(0), values.dataset);
      console.log(`Peak memory: ${Math.round(process.resourceUsage().maxRSS / 1024)} MB`);
    } else {
      await removeDataset(client, values.remove, console.log);
      console.log(`Removed dataset "${values.remove}"`);
    }
  } finally {
    await client.end();
  }
}

runCommand(main);
