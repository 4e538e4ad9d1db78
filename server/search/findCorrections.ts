import type { Pool } from 'pg';

import { runQuery } from '../database/runQuery';
import { hasArabicLetter, isNumber } from '../text/splitWords';

const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const ARABIC_LETTERS = [...'ءابتثجحخدذرزسشصضطظعغفقكلمنهوي'];

const MINIMUM_ONE_EDIT_LENGTH = 3;
const MINIMUM_TWO_EDIT_LENGTH = 7;
const MAXIMUM_WORD_LENGTH = 30;
const MAXIMUM_CORRECTION_COUNT = 100;
const ONE_EDIT_QUALITY = 0.68;
const TWO_EDIT_QUALITY = 0.42;

// Two edits are too many to enumerate, so they are found by a scan, which is limited to the words
// of major places that have the same first two letters.
const CORRECTION_QUERY = `
  (
    SELECT word, ${ONE_EDIT_QUALITY}::float AS quality FROM words
    WHERE word = ANY (string_to_array($2, ' '))
    ORDER BY is_major DESC
    LIMIT ${MAXIMUM_CORRECTION_COUNT}
  )
  UNION ALL
  SELECT word, ${TWO_EDIT_QUALITY} FROM generate_series(length($1) - 2, length($1) + 2) AS word_length,
  LATERAL (
    SELECT word FROM words
    WHERE is_major AND length(word) = word_length
      AND word BETWEEN left($1, 2) AND left($1, 2) || U&'\\FFFF'
      AND levenshtein_less_equal(word, $1, 2) <= 2
    LIMIT ${MAXIMUM_CORRECTION_COUNT}
  ) AS similar_words
  WHERE length($1) >= ${MINIMUM_TWO_EDIT_LENGTH}
  ORDER BY quality`;

/** Every result of one deletion, transposition, substitution or insertion in `word`. */
function listSingleEdits(word: string): string[] {
  const letters = hasArabicLetter(word) ? ARABIC_LETTERS : LATIN_LETTERS;
  const characters = [...word];
  const edits: string[] = [];
  for (let index = 0; index <= characters.length; index++) {
    const head = characters.slice(0, index).join('');
    const [current = '', next = '', ...remainder] = characters.slice(index);
    const tail = remainder.join('');
    edits.push(head + next + tail, head + next + current + tail);
    for (const letter of letters) {
      edits.push(head + letter + next + tail, head + letter + current + next + tail);
    }
  }
  return edits;
}

/** The indexed words of which `word` may be a misspelling, each with its match quality. */
export async function findCorrections(pool: Pool, word: string): Promise<Map<string, number>> {
  if (
    isNumber(word) ||
    word.length < MINIMUM_ONE_EDIT_LENGTH ||
    word.length > MAXIMUM_WORD_LENGTH
  ) {
    return new Map();
  }
  const rows = await runQuery<{ word: string; quality: number }>(pool, {
    name: 'find_corrections',
    text: CORRECTION_QUERY,
    values: [word, listSingleEdits(word).join(' ')],
  });
  // The rows are in ascending order of quality, so a word that occurs twice keeps the higher one.
  return new Map(rows.map((row) => [row.word, row.quality]));
}
