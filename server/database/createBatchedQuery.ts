import { setImmediate } from 'node:timers/promises';
import type { Pool, QueryResultRow } from 'pg';

import { runQuery } from './runQuery';

/** Bounds how many requests one slow request can delay. */
const MAXIMUM_BATCH_SIZE = 8;

interface Batch<Input, Row> {
  readonly inputs: Input[];
  readonly rows: Promise<Row[]>;
}

/**
 * Returns a function whose calls in one turn of the event loop share a round trip, which under load
 * costs as much as a lookup. `statement` takes the inputs as a JSON array in $1, and returns one
 * row for each, in order.
 */
export function createBatchedQuery<Input, Row extends QueryResultRow>(statement: {
  readonly name: string;
  readonly text: string;
}): (pool: Pool, input: Input) => Promise<Row> {
  const openBatches = new WeakMap<Pool, Batch<Input, Row>>();

  async function runBatch(pool: Pool, inputs: Input[]): Promise<Row[]> {
    await setImmediate();
    openBatches.delete(pool);
    return runQuery<Row>(pool, { ...statement, values: [JSON.stringify(inputs)] });
  }

  return async (pool, input) => {
    let batch = openBatches.get(pool);
    if (batch === undefined || batch.inputs.length === MAXIMUM_BATCH_SIZE) {
      const inputs: Input[] = [];
      batch = { inputs, rows: runBatch(pool, inputs) };
      openBatches.set(pool, batch);
    }
    const inputIndex = batch.inputs.push(input) - 1;
    return (await batch.rows)[inputIndex];
  };
}
