import type { Pool } from 'pg';

import { createBatchedQuery } from '../database/createBatchedQuery';
import { buildTermQueries, type TermQuery } from './buildTermQueries';
import type { Correction } from './findCorrections';
import { PLACE_COLUMNS, type PlaceRow } from './PlaceRow';
import type { QueryWord } from './QueryWord';

interface CandidateRequest {
  /** `SCAN_KEY_COUNT` tsquery texts for each term query. */
  readonly scanKeys: readonly (readonly string[])[];
  /** One for each term query. */
  readonly rowLimits: readonly number[];
  readonly candidateLimit: number;
  readonly correctableTexts: readonly string[];
}

interface Candidates {
  readonly places: readonly PlaceRow[];
  /** Null unless `places` is empty. */
  readonly corrections: readonly Correction[] | null;
}

/** Bounds the cost of a word such as "street", which a large extract has millions of times. */
const MAXIMUM_SORTED_ROW_COUNT = 20_000;
/** Candidates beyond the result limit, since ranking reorders them and removes duplicates. */
const EXTRA_FULL_NAME_COUNT = 15;
const EXTRA_CANDIDATE_COUNT = 25;

/**
 * A GIN scan skips to the next match of its most selective key (`terms @@ ...`). With a single key,
 * it would evaluate the whole tsquery for every place that has a common word such as "san".
 */
const SCAN_KEY_COUNT = 5;
/** Fills the unused scan keys. No place has the term X. */
const MATCH_ALL_KEY = '!X';

const MATCH_CONDITION = Array.from(
  { length: SCAN_KEY_COUNT },
  (_, keyIndex) => `terms @@ "scanKeys"[query_number][${keyIndex + 1}]`,
).join(' AND ');

// The nested loop stops at the outer limit, so the later term queries run only when needed.
const MATCH_QUERY = `
  SELECT *
  FROM unnest("rowLimits") WITH ORDINALITY AS term_queries (row_limit, query_number),
  LATERAL (
    SELECT *
    FROM (
      SELECT * FROM places WHERE ${MATCH_CONDITION} LIMIT ${MAXIMUM_SORTED_ROW_COUNT}
    ) AS unsorted_matches
    ORDER BY importance DESC
    LIMIT row_limit
  ) AS sorted_matches
  LIMIT "candidateLimit"`;

// The later term queries also match the places of the first, so those duplicates are removed.
// The first term query uses only its first scan key.
const CANDIDATE_QUERY = `
  SELECT
    coalesce(json_agg(candidate), '[]') AS places,
    CASE WHEN count(*) = 0 THEN find_corrections("correctableTexts") END AS corrections
  FROM (
    SELECT ${PLACE_COLUMNS} FROM (${MATCH_QUERY}) AS matches
    WHERE query_number = 1 OR NOT terms @@ "scanKeys"[1][1]
  ) AS candidate`;

const queryCandidates = createBatchedQuery<CandidateRequest, Candidates>({
  name: 'find_candidates',
  text: `
    SELECT candidates.*
    FROM ROWS FROM (
      json_to_recordset($1) AS (
        "scanKeys" tsquery[][], "rowLimits" integer[], "candidateLimit" integer,
        "correctableTexts" text[]
      )
    ) WITH ORDINALITY AS requests,
    LATERAL (${CANDIDATE_QUERY}) AS candidates
    ORDER BY requests.ordinality`,
});

function createScanKeys(termQuery: TermQuery): string[] {
  return Array.from({ length: SCAN_KEY_COUNT }, (_, keyIndex) => {
    const operands = termQuery.filter((_operand, index) => index % SCAN_KEY_COUNT === keyIndex);
    return operands.length === 0 ? MATCH_ALL_KEY : operands.join('&');
  });
}

/**
 * The most important places that can match `words`. When there are none, the same round trip
 * finds the corrections of `correctableTexts`.
 */
export function findCandidates(
  pool: Pool,
  words: readonly QueryWord[],
  resultLimit: number,
  correctableTexts: readonly string[] = [],
): Promise<Candidates> {
  const termQueries = buildTermQueries(words);
  const candidateLimit = resultLimit + EXTRA_CANDIDATE_COUNT;
  // The first query is that of full names. Its lower limit leaves room for major partial matches.
  const rowLimits = termQueries.map((_, index) =>
    index === 0 ? resultLimit + EXTRA_FULL_NAME_COUNT : candidateLimit,
  );
  const scanKeys = termQueries.map(createScanKeys);
  return queryCandidates(pool, { scanKeys, rowLimits, candidateLimit, correctableTexts });
}
