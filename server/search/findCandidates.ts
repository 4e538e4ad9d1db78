import type { Pool } from 'pg';

import { runQuery } from '../database/runQuery';
import { buildTermQueries } from './buildTermQueries';
import { PLACE_COLUMNS, type PlaceRow } from './PlaceRow';
import type { QueryWord } from './QueryWord';

/** Bounds the cost of a word such as "street", which a large extract has millions of times. */
const MAXIMUM_SORTED_ROW_COUNT = 20_000;
/** Candidates beyond the result limit, since ranking reorders them and removes duplicates. */
const EXTRA_FULL_NAME_COUNT = 15;
const EXTRA_CANDIDATE_COUNT = 25;

// The nested loop stops at the outer limit, so the later term queries run only when needed.
const CANDIDATE_QUERY = `
  SELECT ${PLACE_COLUMNS}
  FROM unnest($1::tsquery[], $2::integer[]) AS term_queries (term_query, row_limit),
  LATERAL (
    SELECT *
    FROM (
      SELECT * FROM places WHERE terms @@ term_query LIMIT ${MAXIMUM_SORTED_ROW_COUNT}
    ) AS matches
    ORDER BY importance DESC
    LIMIT row_limit
  ) AS candidates
  LIMIT $3`;

/** The most important places that can match `words`. A place can occur twice. */
export function findCandidates(
  pool: Pool,
  words: readonly QueryWord[],
  resultLimit: number,
): Promise<PlaceRow[]> {
  const termQueries = buildTermQueries(words);
  const candidateLimit = resultLimit + EXTRA_CANDIDATE_COUNT;
  // The first query is that of full names. Its lower limit leaves room for major partial matches.
  const rowLimits = termQueries.map((_, index) =>
    index === 0 ? resultLimit + EXTRA_FULL_NAME_COUNT : candidateLimit,
  );
  return runQuery<PlaceRow>(pool, {
    name: 'find_candidates',
    text: CANDIDATE_QUERY,
    values: [termQueries, rowLimits, candidateLimit],
  });
}
