import { createServer } from 'node:http';

import { createEphemerisDownloader } from '../../src/native/network/createEphemerisDownloader';
import { createHttpGeocoder } from '../../src/native/network/createHttpGeocoder';
import { createSatelliteDownloader } from '../../src/native/network/createSatelliteDownloader';
import { createTileDownloader } from '../../src/native/network/createTileDownloader';
import { describeContract } from '../support/native/describeContract';

const HTTP_STATUSES = { success: 200, not_found: 404, rate_limited: 429, http_error: 500 };
const PLACES = [
  { lat: 51.5007, lon: -0.1246, label: 'Clock Tower, Westminster, London' },
  { lat: 51.5055, lon: -0.0754, label: 'Tower Bridge, Southwark, London' },
];

let serverOutcome;
let responseBody;
const server = createServer((request, response) =>
  serverOutcome === 'unreachable'
    ? request.destroy()
    : response.writeHead(HTTP_STATUSES[serverOutcome]).end(responseBody),
);

beforeAll(() => new Promise((resolve) => server.listen(0, '127.0.0.1', resolve)));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

/** Returns the URL of the loopback server, which then answers with `outcome` and `body`. */
function prepareServer(outcome, body = '[]') {
  serverOutcome = outcome;
  responseBody = body;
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

describeContract(
  'Geocoder',
  {
    fake: ({ geocoder }, simulator) => ({
      prepareGeocoder(geocoderOutcome) {
        simulator.setState({ geocoderOutcome });
        return geocoder;
      },
    }),
    adapter: () => ({
      prepareGeocoder: (outcome, response) =>
        createHttpGeocoder(prepareServer(outcome, JSON.stringify(response))),
    }),
  },
  (createFixture) => {
    test.each([1, 2])('returns the best matches for a limit of %d', async (limit) => {
      const geocoder = createFixture().prepareGeocoder('success', PLACES);
      expect(await geocoder.search('tower', limit)).toEqual(PLACES.slice(0, limit));
    });

    test('returns the nearest place', async () => {
      const geocoder = createFixture().prepareGeocoder('success', PLACES[0]);
      expect(await geocoder.reverse(51.5, -0.12)).toEqual(PLACES[0]);
    });

    describe.each(['unreachable', 'rate_limited', 'http_error'])('%s', (code) => {
      test('rejects a search', async () => {
        const geocoder = createFixture().prepareGeocoder(code);
        await expect(geocoder.search('tower', 5)).rejects.toMatchObject({ code });
      });

      test('rejects reverse geocoding', async () => {
        const geocoder = createFixture().prepareGeocoder(code);
        await expect(geocoder.reverse(51.5, -0.12)).rejects.toMatchObject({ code });
      });
    });
  },
);
