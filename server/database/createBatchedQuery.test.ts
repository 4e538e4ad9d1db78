import { createBatchedQuery } from './createBatchedQuery';

const queryDouble = createBatchedQuery({ name: 'double', text: '' });

function createPool() {
  const query = jest.fn(async ({ values }) => ({
    rows: JSON.parse(values[0]).map((input) => 2 * input),
  }));
  return { query };
}

test('gives each of many concurrent calls its own row', async () => {
  const pool = createPool();
  const inputs = Array.from({ length: 20 }, (_, index) => index);

  const rows = await Promise.all(inputs.map((input) => queryDouble(pool, input)));

  expect(rows).toEqual(inputs.map((input) => 2 * input));
});

test('sends at most eight inputs in one round trip', async () => {
  const pool = createPool();

  await Promise.all(Array.from({ length: 9 }, () => queryDouble(pool, 1)));

  expect(pool.query.mock.calls.map(([{ values }]) => JSON.parse(values[0]).length)).toEqual([8, 1]);
});

test('answers a call after a failed batch', async () => {
  const pool = createPool();
  pool.query.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(queryDouble(pool, 1)).rejects.toThrow('unavailable');

  expect(await queryDouble(pool, 2)).toBe(4);
});
