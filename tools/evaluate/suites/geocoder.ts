import path from 'node:path';

import { runImport } from '../../../server/testing/processes';
import { withTemporaryServer } from '../../../server/testing/withTemporaryServer';
import { computeDistanceM } from '../../../src/core/geodesy/distance';
import { createHttpGeocoder } from '../../../src/native/network/createHttpGeocoder';
import type { GeocodedPlace } from '../../../src/services/network/Geocoder';
import type { Figure } from '../../report/figures';
import {
  generateSearchCases,
  listLandmarkCases,
  readDefaultPlaces,
  type SearchCase,
} from '../geocoder/generateSearchCases';
import { getNumber, readCsv } from '../readCsv';
import type { SuiteContext } from '../SuiteContext';

interface Failure extends SearchCase {
  readonly results: readonly GeocodedPlace[];
}

const MINIMUM_PERCENTS: Readonly<Partial<Record<string, number>>> = {
  city: 99,
  town: 95,
  qualified_city: 90,
  localized_city: 88,
  // The library has 3 of these 20. The others need an OSM extract.
  landmark: 15,
  'library landmark': 100,
};
const GENERATED_CASE_COUNT = 500;
const GENERATED_CASE_SEED = 100;

function readSearchCases(filePath: string): SearchCase[] {
  return readCsv(filePath).map((row) => ({
    category: row.category,
    query: row.query,
    expected: { lat: getNumber(row, 'expected_lat'), lon: getNumber(row, 'expected_lon') },
    toleranceM: getNumber(row, 'tolerance_m'),
    maximumRank: getNumber(row, 'max_rank'),
  }));
}

async function findFailures(serverUrl: string, cases: readonly SearchCase[]): Promise<Failure[]> {
  const geocoder = createHttpGeocoder(serverUrl);
  const failures: Failure[] = [];
  for (const searchCase of cases) {
    const { query, maximumRank, expected, toleranceM } = searchCase;
    const results = await geocoder.search(query, maximumRank);
    if (!results.some((result) => computeDistanceM(result, expected) <= toleranceM)) {
      failures.push({ ...searchCase, results });
    }
  }
  return failures;
}

/** Needs `DATABASE_URL`. Queries a server with the default dump through the app's client. */
export async function evaluateSuite(context: SuiteContext): Promise<Figure[]> {
  const cases = [
    ...readSearchCases(path.join(context.dataDirectory, 'geocoder/search_cases.csv')),
    ...listLandmarkCases(),
    ...generateSearchCases(await readDefaultPlaces(), GENERATED_CASE_COUNT, GENERATED_CASE_SEED),
  ];
  const failures = await withTemporaryServer(async (serverUrl, databaseUrl) => {
    await runImport(databaseUrl);
    return findFailures(serverUrl, cases);
  });
  context.writeOutput('geocoder-failures.json', `${JSON.stringify(failures, null, 2)}\n`);

  return Array.from(new Set(cases.map(({ category }) => category)), (category) => {
    const caseCount = cases.filter((searchCase) => searchCase.category === category).length;
    const failureCount = failures.filter((failure) => failure.category === category).length;
    return {
      label: `${category}: ${caseCount - failureCount} of ${caseCount}`,
      value: (100 * (caseCount - failureCount)) / caseCount,
      unit: '%',
      minimum: MINIMUM_PERCENTS[category],
    };
  });
}
