import type { Pool } from 'pg';

import { createBatchedQuery } from '../database/createBatchedQuery';
import { buildTermQueries } from './buildTermQueries';
import type { Correction } from './findCorrections';
import { PLACE_COLUMNS, type PlaceRow } from './PlaceRow';
import type { QueryWord } from './QueryWord';

interface CandidateRequest {
  readonly termQueries: readonly string[];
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

// The nested loop stops at the outer limit, so the later term queries run only when needed.
const MATCH_QUERY = `
  SELECT *
  FROM unnest("termQueries", "rowLimits")
    WITH ORDINALITY AS term_queries (term_query, row_limit, query_number),
  LATERAL (
    SELECT *
    FROM (
      SELECT * FROM places WHERE terms @@ term_query LIMIT ${MAXIMUM_SORTED_ROW_COUNT}
    ) AS unsorted_matches
    ORDER BY importance DESC
    LIMIT row_limit
  ) AS sorted_matches
  LIMIT "candidateLimit"`;

// The later term queries also match the places of the first, so those duplicates are removed.
const CANDIDATE_QUERY = `
  SELECT
    coalesce(json_agg(candidate), '[]') AS places,
    CASE WHEN count(*) = 0 THEN find_corrections("correctableTexts") END AS corrections
  FROM (
    SELECT ${PLACE_COLUMNS} FROM (${MATCH_QUERY}) AS matches
    WHERE query_number = 1 OR NOT terms @@ "termQueries"[1]
  ) AS candidate`;

const queryCandidates = createBatchedQuery<CandidateRequest, Candidates>({
  name: 'find_candidates',
  text: `
    SELECT candidates.*
    FROM ROWS FROM (
      json_to_recordset($1) AS (
        "termQueries" tsquery[], "rowLimits" integer[], "candidateLimit" integer,
        "correctableTexts" text[]
      )
    ) WITH ORDINALITY AS requests,
    LATERAL (${CANDIDATE_QUERY}) AS candidates
    ORDER BY requests.ordinality`,
});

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
  return queryCandidates(pool, { termQueries, rowLimits, candidateLimit, correctableTexts });
}
