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

test('times out on a body that never ends', async () => {
  expect(await downloadFromServer((_request, response) => response.write('['), 50)).toEqual({
    status: 'timeout',
  });
});

test('reports HTTP 403 as a rate limit', async () => {
  expect(await downloadFromServer((_request, response) => response.writeHead(403).end())).toEqual({
    status: 'rate_limited',
  });
});
