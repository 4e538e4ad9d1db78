import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runImport } from '../../../server/testing/processes';

export const OSM_FIXTURE_PATH = path.join(
  __dirname,
  '../../../server/testing/fixtures/sample.osm.pbf',
);

/** Without `DATABASE_URL`, skips the tests with the reason, or fails when `CI` is `true`. */
export function describeWithDatabase(title, defineTests) {
  if (process.env.DATABASE_URL) {
    describe(title, defineTests);
  } else if (process.env.CI === 'true') {
    test(title, () => {
      throw new Error('DATABASE_URL must be set when CI=true');
    });
  } else {
    process.stderr.write(`Skipped "${title}": DATABASE_URL is not set\n`);
    describe.skip(title, defineTests);
  }
}

/** Imports `content` from a temporary file named `fileName`. */
export async function importContent(databaseUrl, fileName, content, ...args) {
  const directory = mkdtempSync(path.join(tmpdir(), 'geocoder-test-'));
  try {
    writeFileSync(path.join(directory, fileName), content);
    return await runImport(databaseUrl, path.join(directory, fileName), ...args);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
