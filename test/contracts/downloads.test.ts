import { createServer } from 'node:http';

import { createEphemerisDownloader } from '../../src/native/network/createEphemerisDownloader';
import { createSatelliteDownloader } from '../../src/native/network/createSatelliteDownloader';
import { createTileDownloader } from '../../src/native/network/createTileDownloader';
import { describeContract } from '../support/native/describeContract';

const HTTP_STATUSES = { success: 200, not_found: 404, rate_limited: 429, http_error: 500 };

let serverOutcome;
const server = createServer((request, response) =>
  serverOutcome === 'unreachable'
    ? request.destroy()
    : response.writeHead(HTTP_STATUSES[serverOutcome]).end('[]'),
);

beforeAll(() => new Promise((resolve) => server.listen(0, '127.0.0.1', resolve)));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

/** Returns the URL of the loopback server, which then answers with `outcome`. */
function prepareServer(outcome) {
  serverOutcome = outcome;
  return `http://127.0.0.1:${server.address().port}/`;
}

describeContract(
  'SatelliteDownloader',
  {
    fake: ({ satelliteDownloader }, simulator) => ({
      runDownload(satelliteDownloadOutcome) {
        simulator.setState({ satelliteDownloadOutcome });
        return satelliteDownloader.downloadElements();
      },
    }),
    adapter: () => ({
      runDownload: (outcome) =>
        createSatelliteDownloader(prepareServer(outcome)).downloadElements(),
    }),
  },
  (createFixture) => {
    test('resolves to the text of a download', async () => {
      expect(await createFixture().runDownload('success')).toEqual({
        status: 'downloaded',
        text: expect.stringMatching(/^\[.*\]$/),
      });
    });

    test.each(['unreachable', 'rate_limited', 'http_error'])('resolves to %s', async (status) => {
      expect(await createFixture().runDownload(status)).toEqual({ status });
    });
  },
);

describeContract(
  'EphemerisDownloader',
  {
    fake: ({ ephemerisDownloader }, simulator) => ({
      runDownload(ephemerisDownloadOutcome) {
        simulator.setState({ ephemerisDownloadOutcome });
        return ephemerisDownloader.downloadNavigationFile(simulator.getUnixTimeMs());
      },
    }),
    adapter: () => ({
      runDownload: (outcome) =>
        createEphemerisDownloader(prepareServer(outcome)).downloadNavigationFile(0),
    }),
  },
  (createFixture) => {
    test('resolves to the bytes of a download', async () => {
      expect(await createFixture().runDownload('success')).toEqual({
        status: 'downloaded',
        gzipBytes: expect.any(Uint8Array),
      });
    });

    test.each(['unreachable', 'http_error'])('resolves to %s', async (status) => {
      expect(await createFixture().runDownload(status)).toEqual({ status });
    });
  },
);

describeContract(
  'TileDownloader',
  {
    fake: ({ tileDownloader }) => tileDownloader,
    adapter: () => createTileDownloader(fetch, { timeoutMs: 30_000, retryDelaysMs: [0, 0] }),
  },
  (createDownloader) => {
    const downloadTile = (outcome) =>
      createDownloader().downloadTile(prepareServer(outcome), new AbortController().signal);

    test('resolves to the body', async () => {
      expect(await downloadTile('success')).toEqual(Uint8Array.of(0x5b, 0x5d));
    });

    test('resolves to null for a missing tile', async () => {
      expect(await downloadTile('not_found')).toBeNull();
    });

    test.each(['unreachable', 'rate_limited', 'http_error'])('rejects with %s', async (code) => {
      await expect(downloadTile(code)).rejects.toMatchObject({ code });
    });
  },
);
