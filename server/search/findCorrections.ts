import type { Pool } from 'pg';

import { runQuery } from '../database/runQuery';

/** An indexed `word` of which the query word `text` may be a misspelling. */
export interface Correction {
  readonly text: string;
  readonly word: string;
  readonly editCount: 1 | 2;
}

/** The algorithm is in `migrations/0002_create_spelling_correction.sql`. */
export async function findCorrections(pool: Pool, texts: readonly string[]): Promise<Correction[]> {
  const [{ corrections }] = await runQuery<{ corrections: Correction[] }>(pool, {
    name: 'find_corrections',
    text: 'SELECT find_corrections($1) AS corrections',
    values: [texts],
  });
  return corrections;
}
