import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../../cli/runCommand';
import { createLibraryTable } from './createLibraryTable';
import { listCities } from './listCities';
import { listCuratedPlaces } from './listCuratedPlaces';
import { readTranslations } from './readTranslations';

const OUTPUT_PATH = path.join(__dirname, '../../../assets/library/places.json');

function main(): void {
  const packageDirectory = process.argv.at(2);
  if (packageDirectory === undefined) {
    throw new Error('Usage: tsx tools/generate/library/main.ts LIBGEONAMES_COMMON_DIRECTORY');
  }
  const places = [...listCuratedPlaces(), ...listCities(readTranslations(packageDirectory))];
  // One array per line keeps a change to one column out of the others' diff.
  const json = JSON.stringify(createLibraryTable(places)).replaceAll('],"', '],\n"');
  writeFileSync(OUTPUT_PATH, `${json}\n`);
  console.log(`Wrote ${places.length} places to ${OUTPUT_PATH}`);
}

runCommand(main);
