import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';

import { describeWithDatabase, importContent } from '../../test/support/servers/geocoderServer';
import { readServerConfig } from '../readServerConfig';
import { FIXTURE_DUMP } from '../testing/geoNamesFixture';
import { startServer } from '../testing/processes';
import { createTemporaryDatabase, executeSql } from '../testing/temporaryDatabase';
import { createServer } from './createServer';

const SEARCH_PATH = '/geocode/search?q=sydney';

describeWithDatabase('the HTTP server', () => {
  let database;
  let cleanupSteps = [];

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    await importContent(database.url, 'cities.txt', FIXTURE_DUMP);
  });

  afterEach(async () => {
    await Promise.all(cleanupSteps.map((cleanUp) => cleanUp()));
    cleanupSteps = [];
  });

  afterAll(() => database?.dropDatabase());

  async function startTestServer(environment = {}) {
    const server = await createServer(
      readServerConfig({
        DATABASE_URL: database.url,
        LOG_LEVEL: 'silent',
        STATEMENT_TIMEOUT_MS: '60000',
        ...environment,
      }),
    );
    cleanupSteps.push(() => server.close());
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    return { sendRequest: (path, headers = {}) => fetch(url + path, { headers }) };
  }

  async function startServerProcess(environment = {}) {
    const server = await startServer(database.url, environment);
    cleanupSteps.push(server.stopServer);
    return server;
  }

  /** Blocks every search until the returned client ends its transaction. */
  async function lockPlaces() {
    const client = new Client({ connectionString: database.url });
    await client.connect();
    cleanupSteps.push(() => client.end());
    await client.query('BEGIN; LOCK TABLE places');
    return client;
  }

  function allowConnections(isAllowed) {
    return executeSql(
      process.env.DATABASE_URL,
      `ALTER DATABASE ${database.name} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  }

  async function disconnectDatabase() {
    await allowConnections(false);
    cleanupSteps.push(() => allowConnections(true));
    await executeSql(
      process.env.DATABASE_URL,
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${database.name}'`,
    );
  }

  async function getForwardedStatusCodes(server, clientAddresses) {
    const statusCodes = [];
    for (const address of clientAddresses) {
      const response = await server.sendRequest(SEARCH_PATH, { 'X-Forwarded-For': address });
      statusCodes.push(response.status);
    }
    return statusCodes;
  }

  test('forbids caching a response', async () => {
    const { sendRequest } = await startTestServer();

    expect((await sendRequest(SEARCH_PATH)).headers.get('Cache-Control')).toBe('no-store');
  });

  test.each([
    ['search', 'q'],
    ['search?q=%20', 'q'],
    [`search?q=${'a'.repeat(1001)}`, 'q'],
    ['search?q=a&limit=0', 'limit'],
    ['search?q=a&limit=51', 'limit'],
    ['reverse?lat=91&lon=0', 'lat'],
    ['reverse?lat=%20&lon=0', 'lat'],
    ['reverse?lat=Infinity&lon=0', 'lat'],
    ['reverse?lat=0&lon=2,35', 'lon'],
  ])('answers invalid request %# with a 400 that names the parameter', async (path, parameter) => {
    const response = await (await startTestServer()).sendRequest(`/geocode/${path}`);
    expect(response.status).toBe(400);
    expect((await response.json()).message).toMatch(new RegExp(`\\b${parameter}\\b`));
  });

  test('reports its health with the number of places', async () => {
    const response = await (await startTestServer()).sendRequest('/health');
    expect(await response.json()).toEqual({ status: 'ok', placeCount: 16 });
  });

  test('describes its routes in OpenAPI', async () => {
    const response = await (await startTestServer()).sendRequest('/openapi.json');
    expect(Object.keys((await response.json()).paths)).toEqual([
      '/geocode/search',
      '/geocode/reverse',
      '/health',
    ]);
  });

  test.each([
    ['', '*'],
    ['http://localhost:5173', 'http://localhost:5173'],
    ['http://localhost:4000', null],
  ])('with CORS_ORIGINS="%s" allows the origin %s', async (origins, expected) => {
    const server = await startTestServer({ CORS_ORIGINS: origins });
    const response = await server.sendRequest(SEARCH_PATH, { Origin: 'http://localhost:5173' });
    expect(response.headers.get('access-control-allow-origin')).toBe(expected);
  });

  test('answers 429 with Retry-After above the rate limit', async () => {
    const server = await startTestServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await server.sendRequest(SEARCH_PATH);
    const response = await server.sendRequest(SEARCH_PATH);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('limits each client behind a trusted proxy separately', async () => {
    const server = await startTestServer({
      RATE_LIMIT_PER_MINUTE: '1',
      TRUSTED_PROXIES: '127.0.0.1',
    });
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.1'];
    expect(await getForwardedStatusCodes(server, addresses)).toEqual([200, 200, 429]);
  });

  test('ignores X-Forwarded-For without a trusted proxy', async () => {
    const server = await startTestServer({ RATE_LIMIT_PER_MINUTE: '1' });
    expect(await getForwardedStatusCodes(server, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('answers 503 when a statement exceeds its timeout', async () => {
    const server = await startTestServer({ STATEMENT_TIMEOUT_MS: '50' });
    await lockPlaces();
    expect((await server.sendRequest(SEARCH_PATH)).status).toBe(503);
  });

  test.each([SEARCH_PATH, '/geocode/reverse?lat=0&lon=0', '/health'])(
    'answers %s with 503 while the database is down',
    async (path) => {
      const server = await startTestServer();
      await disconnectDatabase();
      expect((await server.sendRequest(path)).status).toBe(503);
    },
  );

  test('recovers after losing its database connections', async () => {
    const server = await startTestServer();
    const before = await server.sendRequest(SEARCH_PATH);
    await disconnectDatabase();
    const during = await server.sendRequest(SEARCH_PATH);
    await allowConnections(true);
    const after = await server.sendRequest(SEARCH_PATH);
    expect([before, during, after].map(({ status }) => status)).toEqual([200, 503, 200]);
  });

  test.each(['1', '2'])(
    'with %s workers, finishes a request after SIGTERM and exits with code 0',
    async (WORKER_COUNT) => {
      const server = await startServerProcess({ WORKER_COUNT });
      const lockClient = await lockPlaces();
      const response = fetch(server.url + SEARCH_PATH);
      const waitingQuery = `SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
      while ((await lockClient.query(waitingQuery)).rowCount === 0) {
        await setTimeout(10);
      }
      const exitCode = server.stopServer();
      await server.waitForOutput(/Shutting down/);
      await lockClient.query('COMMIT');
      expect((await response).status).toBe(200);
      expect(await exitCode).toBe(0);
    },
  );

  test('exits when its workers cannot bind the port', async () => {
    const { port: PORT } = new URL((await startServerProcess()).url);
    await expect(startServerProcess({ PORT, WORKER_COUNT: '2' })).rejects.toThrow(
      'A worker process exited with 1',
    );
  });

  test('flushes its buffered log when it exits', async () => {
    const server = await startServerProcess();
    await server.stopServer();
    expect(server.getOutput()).toContain('Shutting down');
  });

  test('logs neither search text nor coordinates', async () => {
    const server = await startServerProcess();
    const paths = [
      SEARCH_PATH,
      `${SEARCH_PATH}&limit=0`,
      '/sydney?q=sydney',
      '/sydney%zz',
      '/geocode/reverse?lat=12.345&lon=12.345',
    ];
    await Promise.all(paths.map((path) => fetch(server.url + path)));
    await disconnectDatabase();
    await Promise.all(paths.map((path) => fetch(server.url + path)));
    await server.stopServer();
    expect(server.getOutput()).toContain('/geocode/reverse');
    expect(server.getOutput()).not.toMatch(/sydney|12\.345/i);
  });
});
