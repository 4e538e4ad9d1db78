import { once } from 'node:events';
import { createServer } from 'node:http';

import { createSatelliteDownloader } from './createSatelliteDownloader';

async function downloadFromServer(handleRequest, timeoutMs?) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const result = await createSatelliteDownloader(
    `http://127.0.0.1:${server.address().port}/`,
    timeoutMs,
  ).downloadElements();
  server.close().closeAllConnections();
  return result;
}

test.each([
  [200, { status: 'downloaded', text: '[]' }],
  [403, { status: 'rate_limited' }],
  [429, { status: 'rate_limited' }],
  [500, { status: 'http_error' }],
])('converts HTTP %d', async (statusCode, expected) => {
  expect(
    await downloadFromServer((_request, response) => response.writeHead(statusCode).end('[]')),
  ).toEqual(expected);
});

test('times out on a body that never ends', async () => {
  expect(await downloadFromServer((_request, response) => response.write('['), 50)).toEqual({
    status: 'timeout',
  });
});

test('reports a closed connection as unreachable', async () => {
  expect(await downloadFromServer((request) => request.socket.destroy())).toEqual({
    status: 'unreachable',
  });
});
