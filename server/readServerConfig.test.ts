import { readServerConfig } from './readServerConfig';

const DATABASE_URL = 'postgres://localhost/geocoder';

test('uses the default of an empty variable', () => {
  expect(readServerConfig({ DATABASE_URL, PORT: '' }).port).toBe(8080);
});

test.each([
  ['DATABASE_URL', ''],
  ['PORT', 'http'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['LOG_LEVEL', 'trace'],
])('names %s when it is %j', (variable, value) => {
  expect(() => readServerConfig({ DATABASE_URL, [variable]: value })).toThrow(variable);
});

test('divides the default database connections among the workers', () => {
  expect(readServerConfig({ DATABASE_URL, WORKER_COUNT: '4' }).poolSize).toBe(5);
});
