import { createServer } from 'node:http';

import { createEphemerisDownloader } from './createEphemerisDownloader';

async function downloadFromLoopback(handleRequest, timeoutMs) {
  const server = createServer(handleRequest);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const urlTemplate = `http://127.0.0.1:${server.address().port}/{year}/{day}/{year}{day}.gz`;
  const downloader = createEphemerisDownloader(urlTemplate, timeoutMs);
  const download = await downloader.downloadNavigationFile(Date.UTC(2028, 2, 1, 23, 59));
  server.closeAllConnections();
  server.close();
  return download;
}

test('requests a path that names only the UTC day', async () => {
  const paths = [];
  await downloadFromLoopback((request, response) => {
    paths.push(request.url);
    response.end();
  });
  expect(paths).toEqual(['/2028/061/2028061.gz']);
});

test('returns the body unchanged', async () => {
  const gzipBytes = Uint8Array.of(0x1f, 0x8b, 0xff);
  const download = await downloadFromLoopback((_request, response) => response.end(gzipBytes));
  expect(download).toEqual({ status: 'downloaded', gzipBytes });
});

test('reports an error status', async () => {
  const download = await downloadFromLoopback((_request, response) =>
    response.writeHead(404).end(),
  );
  expect(download).toEqual({ status: 'http_error' });
});

test('reports a timeout of the body', async () => {
  const download = await downloadFromLoopback((_request, response) => response.write('x'), 50);
  expect(download).toEqual({ status: 'timeout' });
});
