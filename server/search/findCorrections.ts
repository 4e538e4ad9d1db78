import type { Pool } from 'pg';

import { runQuery } from '../database/runQuery';

/** An indexed `word` of which the query word `text` may be a misspelling. */
export interface Correction {
  readonly text: string;
  readonly word: string;
  readonly editCount: 1 | 2;
}

const MINIMUM_TWO_EDIT_LENGTH = 7;
/** The input limit of fuzzystrmatch is 255 characters. */
const MAXIMUM_WORD_LENGTH = 100;
/** For each index scan of a one-word query. Longer queries get fewer, since each costs more. */
const MAXIMUM_CORRECTION_COUNT = 100;

// One edit leaves the characters before the middle one intact, or those after it: even a
// transposition touches only one side. So two short index ranges hold every such word.
function buildOneEditScan(column: string, intactPrefix: string): string {
  return `
    SELECT word FROM words
    WHERE length = ANY (ARRAY[length(text) - 1, length(text), length(text) + 1])
      AND ${column} BETWEEN ${intactPrefix} AND ${intactPrefix} || U&'\\FFFF'
      AND (levenshtein_less_equal(word, text, 1) <= 1 OR word = ANY (transpositions))
    ORDER BY is_major DESC
    LIMIT $2`;
}

// When some query words are not in the vocabulary, only those are corrected.
// Two edits are a last resort, among the words with the same first three letters.
const CORRECTION_QUERY = `
  WITH query_words AS MATERIALIZED (
    SELECT *,
      (SELECT count(*) > 0 FROM words WHERE length = length(text) AND word = text) AS is_known
    FROM json_to_recordset($1) AS input (text text, transpositions text[])
  ), suspect_words AS (
    SELECT * FROM query_words WHERE is_known = (SELECT bool_and(is_known) FROM query_words)
  )
  SELECT text, word, "editCount" FROM suspect_words, LATERAL (
    WITH one_edit AS (
      (${buildOneEditScan('word', 'left(text, length(text) / 2)')})
      UNION ALL
      (${buildOneEditScan('reversed_word', 'left(reverse(text), (length(text) - 1) / 2)')})
    )
    SELECT word, 1 AS "editCount" FROM one_edit
    UNION ALL
    (
      SELECT word, 2 FROM words
      WHERE length(text) >= ${MINIMUM_TWO_EDIT_LENGTH} AND NOT EXISTS (SELECT FROM one_edit)
        AND length = ANY (ARRAY(SELECT generate_series(length(text) - 2, length(text) + 2)))
        AND word BETWEEN left(text, 3) AND left(text, 3) || U&'\\FFFF'
        AND levenshtein_less_equal(word, text, 2) <= 2
      LIMIT $2
    )
  ) AS corrections`;

function listTranspositions(text: string): string[] {
  const characters = [...text];
  return characters
    .slice(1)
    .map((next, index) => characters.toSpliced(index, 2, next, characters[index]).join(''));
}

/** An edit is a deletion, an insertion, a substitution or a transposition of adjacent letters. */
export function findCorrections(pool: Pool, texts: readonly string[]): Promise<Correction[]> {
  const queryWords = [...new Set(texts)]
    .filter((text) => text.length <= MAXIMUM_WORD_LENGTH)
    .map((text) => ({ text, transpositions: listTranspositions(text) }));
  const rowLimit = Math.ceil(MAXIMUM_CORRECTION_COUNT / Math.max(1, queryWords.length) ** 2);
  return runQuery<Correction>(pool, {
    name: 'find_corrections',
    text: CORRECTION_QUERY,
    values: [JSON.stringify(queryWords), rowLimit],
  });
}
