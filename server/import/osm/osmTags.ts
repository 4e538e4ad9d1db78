import { type Language, LANGUAGES } from '../../../src/core/locale/Language';
import { CAPITAL_POPULATION_FACTOR, computeImportance } from '../importance';
import type { OsmTags } from './readOsmElements';

interface LocalityType {
  /** A district is part of a settlement. */
  readonly isDistrict: boolean;
  /** Features within this distance of the locality's centre can belong to it. */
  readonly radiusM: number;
  readonly defaultPopulation: number;
}

/** By the value of the `place` tag. */
export const LOCALITY_TYPES: ReadonlyMap<string, LocalityType> = new Map([
  ['city', { isDistrict: false, radiusM: 20_000, defaultPopulation: 100_000 }],
  ['town', { isDistrict: false, radiusM: 7000, defaultPopulation: 10_000 }],
  ['village', { isDistrict: false, radiusM: 3500, defaultPopulation: 1000 }],
  ['hamlet', { isDistrict: true, radiusM: 500, defaultPopulation: 100 }],
  ['suburb', { isDistrict: true, radiusM: 2000, defaultPopulation: 5000 }],
  ['quarter', { isDistrict: true, radiusM: 1000, defaultPopulation: 2000 }],
  ['neighbourhood', { isDistrict: true, radiusM: 500, defaultPopulation: 500 }],
]);

/** A named element with one of these keys is a place. Routes and boundary lines have none. */
const FEATURE_KEYS = [
  'place',
  'highway',
  'tourism',
  'historic',
  'amenity',
  'leisure',
  'natural',
  'shop',
  'office',
  'craft',
  'healthcare',
  'emergency',
  'building',
  'man_made',
  'railway',
  'public_transport',
  'aeroway',
  'aerialway',
  'waterway',
  'landuse',
  'mountain_pass',
];

const ALTERNATE_NAME_KEY = new RegExp(
  `^(alt|short|official|int|loc|old)_name(:(${LANGUAGES.join('|')}))?$`,
);

/** The population of a settlement that ranks equally. */
const EQUIVALENT_POPULATIONS = { feature: 100, street: 200, sight: 500, notable: 5000 };

export function getFeatureName(tags: OsmTags): string | undefined {
  const isPark = tags.boundary === 'national_park' || tags.boundary === 'protected_area';
  return isPark || FEATURE_KEYS.some((key) => key in tags) ? tags.name : undefined;
}

/** The house number and the street, as in "12 Rue Grimaldi". */
export function getAddress(tags: OsmTags): string | undefined {
  const houseNumber = tags['addr:housenumber'];
  const street = tags['addr:street'] ?? tags['addr:place'];
  return houseNumber && street ? `${houseNumber} ${street}` : undefined;
}

export function getLocalizedNames(tags: OsmTags): Partial<Record<Language, string>> {
  const entries = LANGUAGES.map((language) => [language, tags[`name:${language}`]]);
  return Object.fromEntries(entries.filter(([, name]) => name));
}

export function listAlternateNames(tags: OsmTags): string[] {
  return Object.entries(tags).flatMap(([key, value = '']) =>
    ALTERNATE_NAME_KEY.test(key) ? value.split(';').map((name) => name.trim()) : [],
  );
}

function estimatePopulation(tags: OsmTags): number {
  const localityType = LOCALITY_TYPES.get(tags.place ?? '');
  if (localityType !== undefined) {
    const population = Number(tags.population) || localityType.defaultPopulation;
    return tags.capital === 'yes' ? population * CAPITAL_POPULATION_FACTOR : population;
  }
  if (tags.wikidata || tags.wikipedia) {
    // The number of translations is the best sign of fame that an extract has.
    const translationCount = Object.keys(tags).filter((key) => key.startsWith('name:')).length;
    return EQUIVALENT_POPULATIONS.notable * (1 + translationCount);
  }
  if (tags.tourism || tags.historic) {
    return EQUIVALENT_POPULATIONS.sight;
  }
  return tags.highway ? EQUIVALENT_POPULATIONS.street : EQUIVALENT_POPULATIONS.feature;
}

export function computeOsmImportance(tags: OsmTags): number {
  return computeImportance(estimatePopulation(tags));
}
