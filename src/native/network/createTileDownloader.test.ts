import { startTileServer } from '../../../test/support/servers/tileServer';
import { createTileDownloader } from './createTileDownloader';

let server;
beforeEach(async () => {
  server = await startTileServer();
});
afterEach(() => server.stopServer());

function downloadTile(path = '/streets/0/0/0', timeoutMs = 30_000) {
  const downloader = createTileDownloader(fetch, { timeoutMs, retryDelaysMs: [1, 1] });
  return downloader.downloadTile(server.origin + path, new AbortController().signal);
}

test('names the app in the User-Agent', async () => {
  await downloadTile();
  expect(server.statistics.userAgent).toMatch(/^OfflineNavigationToolkit\//);
});

test('repeats a request that fails twice', async () => {
  server.behavior.interceptRequest = (_path, response) =>
    server.requestedPaths.length <= 2 && response.writeHead(503).end();
  expect((await downloadTile()).length).toBeGreaterThan(0);
});

test('does not repeat a request after a Retry-After of an hour', async () => {
  server.behavior.interceptRequest = (_path, response) =>
    response.writeHead(429, { 'Retry-After': '3600' }).end();
  await expect(downloadTile()).rejects.toMatchObject({ code: 'rate_limited' });
  expect(server.requestedPaths).toHaveLength(1);
});

test('reports a server that never answers as unreachable', async () => {
  await expect(downloadTile('/unresponsive', 20)).rejects.toMatchObject({ code: 'unreachable' });
});
