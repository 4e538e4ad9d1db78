import fc from 'fast-check';

import {
  DEFAULT_DUMP_PATH,
  readGeoNamesPlaces,
} from '../../../server/import/geonames/readGeoNamesPlaces';
import { computeImportance } from '../../../server/import/importance';
import type { Place } from '../../../server/import/Place';
import { getCountryName } from '../../../server/text/countries';
import type { LatLon } from '../../../src/core/geodesy/LatLon';
import { LANGUAGES } from '../../../src/core/locale/Language';
import { listCuratedPlaces } from '../../generate/library/listCuratedPlaces';

/** Passes when one of the first `maximumRank` results is within `toleranceM` of `expected`. */
export interface SearchCase {
  readonly category: string;
  readonly query: string;
  readonly expected: LatLon;
  readonly toleranceM: number;
  readonly maximumRank: number;
}

interface QueryParts {
  readonly name: string;
  readonly misspelledName: string;
  readonly region: string;
  readonly country: string;
}

interface CaseKind {
  readonly category: string;
  readonly minimumPopulation: number;
  readonly maximumRank: number;
  createQuery(parts: QueryParts): string;
}

const TOLERANCE_M = 5000;
const LANDMARK_TOLERANCE_M = 100;
const MINIMUM_NAME_LENGTH = 5;
const PREFIX_FRACTION = 0.7;

const CASE_KINDS: readonly CaseKind[] = [
  {
    category: 'name in upper case',
    minimumPopulation: 0,
    maximumRank: 5,
    createQuery: ({ name }) => name.toUpperCase(),
  },
  {
    category: 'name, region',
    minimumPopulation: 0,
    maximumRank: 1,
    createQuery: ({ name, region }) => `${name}, ${region}`,
  },
  {
    category: 'translated country, then name',
    minimumPopulation: 5000,
    maximumRank: 1,
    createQuery: ({ name, country }) => `${country} ${name}`,
  },
  {
    category: 'prefix',
    minimumPopulation: 20_000,
    maximumRank: 5,
    createQuery: ({ name }) => name.slice(0, Math.ceil(name.length * PREFIX_FRACTION)),
  },
  {
    category: 'typo',
    minimumPopulation: 5000,
    maximumRank: 5,
    createQuery: ({ misspelledName }) => misspelledName,
  },
  {
    category: 'typo, country',
    minimumPopulation: 5000,
    maximumRank: 1,
    createQuery: ({ misspelledName, country }) => `${misspelledName}, ${country}`,
  },
];

/** Deletes, inserts, substitutes or transposes a character, at any index of `name`. */
function addTypo(name: string, [indexSeed, kindSeed, letterSeed]: number[]): string {
  const index = indexSeed % (name.length - 1);
  const letter = 'abcdefghijklmnopqrstuvwxyz'[letterSeed % 26];
  const [current, next] = [name[index], name[index + 1]];
  const edits = [next, letter + current + next, letter + next, next + current];
  return name.slice(0, index) + edits[kindSeed % edits.length] + name.slice(index + 2);
}

/** Every name and alias of the library's landmarks, mountains and holy sites. */
export function listLandmarkCases(): SearchCase[] {
  return listCuratedPlaces().flatMap(({ name, aliases, lat, lon }) =>
    Array.from(new Set([...Object.values(name), ...aliases]), (query) => ({
      category: 'library landmark',
      query,
      expected: { lat, lon },
      toleranceM: LANDMARK_TOLERANCE_M,
      maximumRank: 1,
    })),
  );
}

/** The places of the default dump. */
export async function readDefaultPlaces(): Promise<Place[]> {
  const places: Place[] = [];
  for await (const place of readGeoNamesPlaces(DEFAULT_DUMP_PATH)) {
    places.push(place);
  }
  return places;
}

/** Generates `countPerCategory` queries of each kind for random `places`. */
export function generateSearchCases(
  places: readonly Place[],
  countPerCategory: number,
  seed: number,
): SearchCase[] {
  return CASE_KINDS.flatMap(({ category, minimumPopulation, maximumRank, createQuery }, index) => {
    const eligiblePlaces = places.filter(
      (place) =>
        place.importance >= computeImportance(minimumPopulation) &&
        place.primaryNames[0].length >= MINIMUM_NAME_LENGTH &&
        place.labelAreas.length > 0,
    );
    const samples = fc.sample(fc.array(fc.nat(), { minLength: 5, maxLength: 5 }), {
      seed: seed + index,
      numRuns: countPerCategory,
      unbiased: true,
    });
    return samples.map(([placeSeed, languageSeed, ...typoSeeds]) => {
      const place = eligiblePlaces[placeSeed % eligiblePlaces.length];
      const [name] = place.primaryNames;
      const query = createQuery({
        name,
        misspelledName: addTypo(name, typoSeeds),
        region: place.labelAreas[0],
        country: getCountryName(
          place.countryCode ?? '',
          LANGUAGES[languageSeed % LANGUAGES.length],
        ),
      });
      const expected = { lat: place.lat, lon: place.lon };
      return { category, query, expected, toleranceM: TOLERANCE_M, maximumRank };
    });
  });
}
