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

const USAGE = `Usage: npm run server:import -- [FILE] [--dataset NAME]
       npm run server:import -- --remove NAME
FILE is a GeoNames dump (.txt) or an OpenStreetMap extract (.osm.pbf).`;

/** Without `givenPath`, imports the default dump and the landmarks. */
async function importFile(client: Client, givenPath?: string, datasetName?: string): Promise<void> {
  const filePath = givenPath ?? DEFAULT_DUMP_PATH;
  const landmarks = givenPath === undefined ? listLandmarks() : [];
  await access(filePath);
  const name = datasetName ?? path.basename(filePath).replace(/(\.osm)?\.\w+$/i, '');
  const dataset: Dataset = /\.pbf$/i.test(filePath)
    ? { name, format: 'osm', source: readOsmPlaces(client, filePath, console.log) }
    : { name, format: 'geonames', source: [readGeoNamesPlaces(filePath), landmarks] };
  const placeCount = await importDataset(client, dataset, console.log);
  console.log(`Imported ${placeCount} places as dataset "${name}"`);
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
    // Concurrent imports run one after the other. Closing the connection releases the lock.
    await client.query(`SELECT pg_advisory_lock(hashtext('geocoder import'))`);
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
