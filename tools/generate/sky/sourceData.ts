import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { EquatorialPosition } from '../../../src/core/astronomy/SkyObject';
import type { TranslatedName } from '../../../src/core/locale/Language';
import { normalizeDegrees } from '../../../src/core/math/angles';
import { roundToDecimals } from '../../../src/core/math/numbers';
import { readCsv } from '../../evaluate/readCsv';

export const SKY_ASSET_DIRECTORY = path.join(__dirname, '../../../assets/sky');

/** Right ascension in [-180, 180] and declination, in degrees. */
export type SourceCoordinates = readonly [number, number];

interface SourceFeature<Properties, Coordinates> {
  readonly id: string | number;
  readonly properties: Properties;
  readonly geometry: { readonly coordinates: Coordinates };
}

const NAME_ROWS = readCsv(path.join(SKY_ASSET_DIRECTORY, 'source/names.csv'));

export function readCelestialFile<Content>(name: string): Content {
  return JSON.parse(readFileSync(require.resolve(`d3-celestial/data/${name}.json`), 'utf8'));
}

export function readFeatures<Properties, Coordinates = SourceCoordinates>(
  name: string,
): SourceFeature<Properties, Coordinates>[] {
  return readCelestialFile<{ features: SourceFeature<Properties, Coordinates>[] }>(name).features;
}

export function convertCoordinates(coordinates: SourceCoordinates): EquatorialPosition {
  return {
    rightAscensionDeg: roundToDecimals(normalizeDegrees(coordinates[0]), 4),
    declinationDeg: roundToDecimals(coordinates[1], 4),
  };
}

/** Replaces each of `defaultNames` for which `names.csv` has a non-empty cell. */
export function overrideNames(id: string, defaultNames: TranslatedName): TranslatedName {
  const row = NAME_ROWS.find((candidate) => candidate.id === id);
  // d3-celestial separates some words with U+2005, which the app's fonts lack.
  const selectName = (language: keyof TranslatedName): string =>
    (row?.[language] || defaultNames[language]).replace(/\s/g, ' ');
  return { en: selectName('en'), ar: selectName('ar'), fr: selectName('fr'), es: selectName('es') };
}

/** The names in `names.csv`, where an empty cell stands for the English name. */
export function findNames(id: string): TranslatedName | null {
  const name = NAME_ROWS.find((row) => row.id === id)?.en;
  return name ? overrideNames(id, { en: name, ar: name, fr: name, es: name }) : null;
}
