import type { LatLon } from '../geodesy/LatLon';
import { selectNearest } from '../geodesy/selectNearest';
import type { Language } from '../locale/Language';
import { normalizeSearchText } from '../text/normalizeSearchText';
import { LIBRARY_CATEGORIES, type LibraryCategory, type LibraryPlace } from './LibraryPlace';
import {
  createCategoryMask,
  createMask,
  getLibraryTable,
  type IndexMask,
  translateRow,
} from './libraryRows';
import { listSpellings, matchRows } from './matchRows';
import { computeDistanceCost, type CostFunction, selectRows } from './selectRows';
import { findByLeadingWords } from './TermIndex';

export interface LibrarySearch {
  readonly query: string;
  /** Null or omitted for every category. */
  readonly category?: LibraryCategory | null;
  readonly language: Language;
  /** Null or omitted to sort by importance alone. */
  readonly origin?: LatLon | null;
  /** The default, `relevance`, weighs the importance of a place against its distance. */
  readonly order?: 'relevance' | 'distance';
  /** Maximum length of `places`. */
  readonly limit: number;
}

export interface LibrarySearchResult {
  readonly places: readonly LibraryPlace[];
  /** Number of matches before `limit` is applied. */
  readonly totalCount: number;
}

interface RowSet {
  readonly mask: IndexMask;
  readonly rowCount: number;
}

/** Design value: a town next door ranks like a city of 100 times its size 5,000 km away. */
const RELEVANCE_OFFSET_M = 50_000;

const computeRelevanceCost: CostFunction = (distanceM, importance) =>
  (distanceM + RELEVANCE_OFFSET_M) / importance;

function createCategorySet(categories: readonly LibraryCategory[]): RowSet {
  const { names, curatedRows } = getLibraryTable();
  const mask = createCategoryMask(categories);
  const cityCount = categories.includes('city') ? names.length - curatedRows.length : 0;
  const curatedCount = curatedRows.filter(({ rowIndex }) => mask[rowIndex] === 1).length;
  return { mask, rowCount: cityCount + curatedCount };
}

/** Moves those of `rowIndexes` that are in `sourceMask` into a new set. */
function extractRows(sourceMask: IndexMask, rowIndexes: readonly number[]): RowSet {
  const mask = createMask([]);
  let rowCount = 0;
  for (const rowIndex of rowIndexes) {
    if (sourceMask[rowIndex] === 1) {
      sourceMask[rowIndex] = 0;
      mask[rowIndex] = 1;
      rowCount += 1;
    }
  }
  return { mask, rowCount };
}

/**
 * Finds places by the rules of `matchRows`, in any language. A query without words matches every
 * place. Names that start with the query's complete words are the first to fill `limit`, and with
 * the order `relevance` they also come first.
 */
export function searchLibrary(search: LibrarySearch): LibrarySearchResult {
  const { category, language, limit, order, origin = null } = search;
  const normalizedQuery = normalizeSearchText(search.query);
  const spellings = listSpellings(normalizedQuery);
  const categoryRows = createCategorySet(category ? [category] : LIBRARY_CATEGORIES);
  const matches =
    normalizedQuery === '' ? categoryRows : extractRows(categoryRows.mask, matchRows(spellings));
  const leadingMatches = extractRows(
    matches.mask,
    spellings.flatMap((spelling) => findByLeadingWords(getLibraryTable().terms, spelling)),
  );

  const isByDistance = origin !== null && order === 'distance';
  const computeCost = isByDistance ? computeDistanceCost : computeRelevanceCost;
  const leadingCount = Math.min(limit, leadingMatches.rowCount);
  const otherCount = Math.min(limit, matches.rowCount) - leadingCount;
  const places = [
    ...selectRows({ mask: leadingMatches.mask, origin, computeCost, limit: leadingCount }),
    ...selectRows({ mask: matches.mask, origin, computeCost, limit: otherCount }),
  ].map((rowIndex) => translateRow(rowIndex, language));
  return {
    places: isByDistance ? selectNearest(origin, places, limit).map(({ item }) => item) : places,
    totalCount: matches.rowCount,
  };
}
