import type { Pool, QueryConfig, QueryResultRow } from 'pg';

/** Keeps only the `code` of the driver's error, whose message can quote the query's parameters. */
export class DatabaseUnavailableError extends Error {
  /** A SQLSTATE such as 57014 (statement timeout), or a system error code such as ECONNREFUSED. */
  readonly code: string;

  constructor(driverError: unknown) {
    super('The place index is unavailable');
    const hasCode = typeof driverError === 'object' && driverError && 'code' in driverError;
    this.code = hasCode ? String(driverError.code) : 'CONNECTION_FAILURE';
  }
}

export async function runQuery<Row extends QueryResultRow>(
  pool: Pool,
  query: QueryConfig<unknown[]>,
): Promise<Row[]> {
  try {
    const { rows } = await pool.query<Row, unknown[]>(query);
    return rows;
  } catch (error) {
    throw new DatabaseUnavailableError(error);
  }
}
