import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { summarizeElements } from '../../src/core/astronomy/satellites/elementAge';
import {
  decodeElementFile,
  formatElementFile,
  parseElementFile,
} from '../../src/core/astronomy/satellites/formats/parseElementFile';
import { completeWork } from '../../src/core/state/SlicedWork';
import { SATELLITE_ELEMENTS_URL } from '../../src/services/network/SatelliteDownloader';
import { runCommand } from '../cli/runCommand';

const OUTPUT_PATH = path.join(__dirname, '../../assets/sky/satellites.json');
const TIMEOUT_MS = 60_000;

async function downloadElements(): Promise<string> {
  const response = await fetch(SATELLITE_ELEMENTS_URL, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) {
    throw new Error(
      `${SATELLITE_ELEMENTS_URL} responded with HTTP ${response.status}; do not retry within 2 hours`,
    );
  }
  return response.text();
}

/** Replaces the bundled elements with CelesTrak's, or with those of the file in the first argument. */
async function main(): Promise<void> {
  const [inputPath] = process.argv.slice(2);
  const text = inputPath ? decodeElementFile(readFileSync(inputPath)) : await downloadElements();
  const satellites = completeWork(parseElementFile(text));
  writeFileSync(OUTPUT_PATH, formatElementFile(satellites));
  const { epochTimeMs, freshness } = summarizeElements(satellites, Date.now());
  const epoch = new Date(epochTimeMs).toISOString();
  console.log(
    `Wrote ${satellites.length} records to ${OUTPUT_PATH}; median epoch ${epoch} (${freshness})`,
  );
}

runCommand(main);
