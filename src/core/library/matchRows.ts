import { LEADING_ARTICLE } from '../text/normalizeSearchText';
import { createMask, getLibraryTable, getRowPosition } from './libraryRows';
import { findCityRows } from './namedPlaces';
import { selectRows } from './selectRows';
import { createConsonantTerm, findByWordPrefix, removeArabicArticles } from './TermIndex';

// A list of rows in this file can contain a row more than once.

/** Design decision: the library has no city boundaries, so a city extends 30 km from its centre. */
const CITY_RADIUS_M = 30_000;
const MAXIMUM_CITY_WORD_COUNT = 3;
/** A city that qualifies a name is one of this many most important places of its name. */
const MAXIMUM_NAMESAKE_COUNT = 3;
/** No name with its region and country has more words. */
const MAXIMUM_WORD_COUNT = 12;

/** The rows in whose names each of `words` starts a word. */
function matchNames(words: readonly string[]): number[] {
  const { terms } = getLibraryTable();
  return words
    .map((word) => findByWordPrefix(terms, word))
    .sort((first, second) => first.length - second.length)
    .reduce((rowIndexes, wordRows) => {
      const mask = createMask(rowIndexes.length === 0 ? [] : wordRows);
      return rowIndexes.filter((rowIndex) => mask[rowIndex] === 1);
    });
}

/** Like `matchNames`, but a word after the first can also match the region or the country. */
function matchNamesAndAreas([firstWord, ...otherWords]: readonly string[]): number[] {
  const { terms, areas, areaIndexes } = getLibraryTable();
  const { countryIndexes } = areas;
  let rowIndexes = findByWordPrefix(terms, firstWord);
  for (const word of otherWords) {
    if (rowIndexes.length === 0) {
      break;
    }
    const nameMask = createMask(findByWordPrefix(terms, word));
    const areaMask = createMask(findByWordPrefix(areas.terms, word), areas.names.length);
    rowIndexes = rowIndexes.filter((rowIndex) => {
      const areaIndex = areaIndexes[rowIndex];
      return nameMask[rowIndex] + areaMask[areaIndex] + areaMask[countryIndexes[areaIndex]] > 0;
    });
  }
  return rowIndexes;
}

function matchNamesInCity(nameWords: readonly string[], cityWords: readonly string[]): number[] {
  const cityRows = findCityRows(cityWords.join(' '));
  if (cityRows.length === 0) {
    return [];
  }
  const mask = createMask(matchNames(nameWords));
  return cityRows.slice(0, MAXIMUM_NAMESAKE_COUNT).flatMap((cityRow) =>
    selectRows({
      mask,
      origin: getRowPosition(cityRow),
      computeCost: (distanceM) => (distanceM <= CITY_RADIUS_M ? 0 : Infinity),
      limit: Infinity,
    }),
  );
}

/** Reads up to `MAXIMUM_CITY_WORD_COUNT` words at either end of `words` as the name of a city. */
function matchNamesAndCity(words: readonly string[]): number[] {
  const rowIndexes: number[] = [];
  const maximumWordCount = Math.min(MAXIMUM_CITY_WORD_COUNT, words.length - 1);
  for (let wordCount = 1; wordCount <= maximumWordCount; wordCount++) {
    rowIndexes.push(
      ...matchNamesInCity(words.slice(0, -wordCount), words.slice(-wordCount)),
      ...matchNamesInCity(words.slice(wordCount), words.slice(0, wordCount)),
    );
  }
  return rowIndexes;
}

/** The query as typed, without articles, and without Arabic long vowels. */
export function listSpellings(normalizedQuery: string): string[] {
  const bareQuery = removeArabicArticles(normalizedQuery.replace(LEADING_ARTICLE, ''));
  const consonantTerms = bareQuery.split(' ').map((word) => createConsonantTerm(word) ?? word);
  return [...new Set([normalizedQuery, bareQuery, consonantTerms.join(' ')])];
}

/**
 * The rows of the first rule that matches the first possible spelling: names alone, a name and its
 * area ("London, Canada"), or a name and its city ("Eiffel Tower, Paris").
 */
export function matchRows(spellings: readonly string[]): number[] {
  const wordLists = spellings
    .map((spelling) => spelling.split(' '))
    .filter((words) => words.length <= MAXIMUM_WORD_COUNT);
  for (const words of wordLists) {
    for (const matchWords of [matchNames, matchNamesAndAreas, matchNamesAndCity]) {
      const rowIndexes = matchWords(words);
      if (rowIndexes.length > 0) {
        return rowIndexes;
      }
    }
  }
  return [];
}
