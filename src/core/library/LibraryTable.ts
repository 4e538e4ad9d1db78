import type { LatLon } from '../geodesy/LatLon';
import { type Language, LANGUAGES, type TranslatedName } from '../locale/Language';
import type { TermIndex } from './TermIndex';

const NAME_SEPARATOR = '|';

/** The neighbouring places of the rows [`startIndex`, `endIndex`), around their centre. */
export interface RowBlock extends LatLon {
  readonly startIndex: number;
  readonly endIndex: number;
  /** No place of the block is farther from the centre, on the sphere. */
  readonly radiusM: number;
  readonly maximumImportance: number;
}

/** A landmark, mountain or holy site. Every other row is a city. */
export interface CuratedRow {
  readonly rowIndex: number;
  /** An index into `LIBRARY_CATEGORIES`. */
  readonly categoryIndex: number;
  readonly altitudeM: number | null;
}

/** Countries and their regions. The area 0 has an empty name and stands for a disputed territory. */
export interface AreaTable {
  /** Results of `encodeName`. */
  readonly names: readonly string[];
  /** The area index of each area's country. That of a country is its own. */
  readonly countryIndexes: readonly number[];
  readonly terms: TermIndex;
}

/**
 * The format of `assets/library/places.json`. Its first five arrays have one element per row.
 * Hermes stores arrays of up to 65,535 literals in its bytecode, so they need no parsing.
 */
export interface LibraryTable {
  /** Results of `encodeName`. */
  readonly names: readonly string[];
  readonly latitudesDeg: readonly number[];
  readonly longitudesDeg: readonly number[];
  /** At least 1, on the scale of a city's population in thousands. */
  readonly importances: readonly number[];
  readonly areaIndexes: readonly number[];
  readonly curatedRows: readonly CuratedRow[];
  readonly blocks: readonly RowBlock[];
  readonly terms: TermIndex;
  readonly areas: AreaTable;
}

/** Joins the names in the order of `LANGUAGES`, without the translations that equal the first. */
export function encodeName(name: TranslatedName): string {
  const [defaultName, ...translations] = LANGUAGES.map((language) => name[language]);
  const distinctNames = translations.map((text) => (text === defaultName ? '' : text));
  return [defaultName, ...distinctNames].join(NAME_SEPARATOR).replace(/\|+$/, '');
}

export function decodeName(encodedName: string, language: Language): string {
  const names = encodedName.split(NAME_SEPARATOR);
  return names[LANGUAGES.indexOf(language)] || names[0];
}
