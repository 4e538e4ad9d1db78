import { VectorTile } from '@mapbox/vector-tile';
import CanvasKitInit from 'canvaskit-wasm';
import { PbfReader } from 'pbf';

import {
  computeTestHeightM,
  DISTANT_PEAK,
  startTileServer,
  TEST_HUT,
  TEST_PEAK,
} from '../../../../test/support/servers/tileServer';
import { flushPromises, launchRuntime, startRuntime } from '../../../../test/support/startRuntime';
import {
  createRouteArea,
  listStreetTiles,
  listTerrainTiles,
} from '../../../core/map/tiles/downloadArea';
import { projectToTile } from '../../../core/map/tiles/tileGrid';
import { sampleHeightM } from '../../../core/terrain/HeightGrid';
import { getOfflineMapPath } from '../../../store/offlineMaps';
import { openArchive } from './archiveFiles';

const AREA = { bounds: { west: 11.37, south: 47.29, east: 11.4, north: 47.31 }, route: null };
const REQUEST = {
  name: 'Nordkette',
  area: AREA,
  estimate: { streetByteCount: 0, terrainByteCount: 0 },
  replacedMapId: null,
};

let server;
beforeAll(async () => {
  globalThis.CanvasKit = await CanvasKitInit();
});
beforeEach(async () => {
  server = await startTileServer();
});
afterEach(() => server.stopServer());

/** Resolves to the failure code, or to null once the download has finished. */
async function waitForOutcome({ map, store }) {
  while (store.mapDownload.getValue() !== null && map.downloader.failure.getValue() === null) {
    await flushPromises();
  }
  await store.flushChanges();
  await flushPromises();
  return map.downloader.failure.getValue();
}

function downloadArea(runtime, changes = {}) {
  runtime.map.downloader.startDownload({ ...REQUEST, ...changes });
  return waitForOutcome(runtime);
}

/** Without terrain, which takes most of a download's time. */
function startStreetRuntime() {
  const state = server.createState();
  return startRuntime({
    ...state,
    onlineMapSource: { ...state.onlineMapSource, terrainTileUrl: null },
  });
}

function rejectDatabaseWrites({ services: { database } }) {
  return jest.spyOn(database, 'executeTransaction').mockRejectedValue(new Error('disk I/O error'));
}

function runAtRequest(requestNumber, action) {
  server.behavior.interceptRequest = (_path, response) =>
    server.requestedPaths.length === requestNumber && action(response);
}

describe('a downloaded area, offline after a restart', () => {
  let runtime;
  beforeAll(async () => {
    const ownServer = await startTileServer();
    const phone = await startRuntime(ownServer.createState());
    await downloadArea(phone.runtime);
    ownServer.stopServer();
    runtime = await launchRuntime(phone.simulator);
  });

  test('has a hut under its name without accents', async () => {
    const places = await runtime.map.places.searchPlaces({
      text: 'hottinger',
      kinds: null,
      origin: TEST_PEAK,
      limit: 5,
    });
    expect(places).toMatchObject([
      { name: TEST_HUT.name, kind: 'hut', lat: expect.closeTo(TEST_HUT.lat, 4) },
    ]);
  });

  test('lists each peak once, with those beyond the area', async () => {
    expect(await runtime.map.places.listPeaks(TEST_HUT, 50_000)).toMatchObject([
      { name: TEST_PEAK.name, altitudeM: TEST_PEAK.ele },
      { name: DISTANT_PEAK.name, altitudeM: DISTANT_PEAK.ele },
    ]);
  });

  test('has the height of a point within 5 cm', async () => {
    const expectedM = computeTestHeightM(projectToTile(TEST_HUT, 12));
    expect(await runtime.map.terrain.readHeightM(TEST_HUT)).toBeCloseTo(expectedM, 1);
  });

  test('has no height in the part of a profile that leaves it', async () => {
    const profile = await runtime.map.terrain.readProfile([TEST_HUT, DISTANT_PEAK], 1000);
    expect([profile[0].heightM, profile.at(-1).heightM]).toEqual([expect.any(Number), null]);
  });

  test('has coarse terrain 130 km away', async () => {
    const grids = await runtime.map.terrain.readSurroundings(TEST_HUT);
    const position = { lat: TEST_HUT.lat + 1.17, lon: TEST_HUT.lon };
    expect(sampleHeightM(grids.at(-1), position)).toBeCloseTo(
      computeTestHeightM(projectToTile(position, 8)),
      1,
    );
  });

  test('has contours within 1 m of their stated height', async () => {
    const [{ id }] = runtime.store.offlineMaps.getValue();
    const readTile = openArchive(runtime.services.fileStorage, getOfflineMapPath(id, 'contours'));
    const { contour } = new VectorTile(
      new PbfReader(await readTile({ zoom: 12, x: 2177, y: 1435 })),
    ).layers;
    const errorsM = Array.from({ length: contour.length }, (_, index) =>
      contour.feature(index),
    ).flatMap((feature) =>
      feature
        .loadGeometry()
        .flat()
        .map((point) =>
          Math.abs(computeTestHeightM(point.div(feature.extent)) - feature.properties.ele),
        ),
    );
    expect(contour.length).toBe(39);
    expect(errorsM.filter((errorM) => errorM > 1)).toEqual([]);
  });
});

test('a download requests each tile once', async () => {
  const { runtime } = await startRuntime(server.createState());
  await downloadArea(runtime);
  expect(server.requestedPaths).toHaveLength(
    listStreetTiles(AREA).length + listTerrainTiles(AREA).length,
  );
});

test('a slow server gets at most four requests at a time', async () => {
  const { runtime } = await startStreetRuntime();
  server.behavior.interceptRequest = () => new Promise((resolve) => setTimeout(resolve, 20));
  await downloadArea(runtime);
  expect(server.statistics.maximumOpenRequestCount).toBeLessThanOrEqual(4);
});

test('an interrupted download is not listed as a map', async () => {
  const { runtime, simulator } = await startStreetRuntime();
  runAtRequest(10, () => simulator.setState({ isAirplaneMode: true }));
  expect(await downloadArea(runtime)).toBe('unreachable');
  expect(runtime.store.offlineMaps.getValue()).toEqual([]);
});

test('a download continues when the network returns, without repeating a request', async () => {
  const { runtime, simulator } = await startStreetRuntime();
  runAtRequest(10, () => simulator.setState({ isAirplaneMode: true }));
  await downloadArea(runtime);

  simulator.setState({ isAirplaneMode: false });
  await flushPromises();

  expect(await waitForOutcome(runtime)).toBeNull();
  expect(server.requestedPaths).toHaveLength(listStreetTiles(AREA).length);
});

test('a download continues after the app was terminated, with the tiles on disk', async () => {
  const { runtime, simulator } = await startRuntime(server.createState());
  const streetTileCount = listStreetTiles(AREA).length;
  const restart = new Promise((resolve) =>
    runAtRequest(streetTileCount + 1, () => resolve(launchRuntime(simulator))),
  );
  runtime.map.downloader.startDownload(REQUEST);

  expect(await waitForOutcome(await restart)).toBeNull();
  expect(server.requestedPaths.filter((path) => path.startsWith('/streets'))).toHaveLength(
    streetTileCount,
  );
});

test('a resumed download indexes the places of its first attempt', async () => {
  const { runtime, simulator } = await startRuntime(server.createState());
  runAtRequest(listStreetTiles(AREA).length + 1, () =>
    simulator.setState({ isAirplaneMode: true }),
  );
  await downloadArea(runtime);

  simulator.setState({ isAirplaneMode: false });
  await flushPromises();
  await waitForOutcome(runtime);

  expect(
    await runtime.map.places.searchPlaces({ text: '', kinds: ['hut'], origin: TEST_HUT, limit: 5 }),
  ).toMatchObject([{ name: TEST_HUT.name }]);
});

test('a download that filled the disk finishes once there is space', async () => {
  const { runtime, simulator } = await startStreetRuntime();
  runAtRequest(10, () => simulator.setState({ isDiskFull: true }));
  expect(await downloadArea(runtime)).toBe('disk_full');

  simulator.setState({ isDiskFull: false });
  runtime.map.downloader.resumeDownload();

  expect(await waitForOutcome(runtime)).toBeNull();
});

test.each([
  ['HTTP 429', 429, '', 'rate_limited'],
  ['HTTP 503', 503, '', 'http_error'],
  ['HTTP 404', 404, '', 'http_error'],
  ['the page of a captive portal', 200, '<html>', 'http_error'],
])('%s pauses the download', async (_title, status, body, expected) => {
  const { runtime } = await startStreetRuntime();
  server.behavior.interceptRequest = (_path, response) => response.writeHead(status).end(body);
  expect(await downloadArea(runtime)).toBe(expected);
});

test('an area without terrain tiles is downloaded without terrain', async () => {
  const { runtime } = await startRuntime(server.createState());
  server.behavior.interceptRequest = (path, response) =>
    path.startsWith('/terrain') && response.writeHead(404).end();
  await downloadArea(runtime);
  expect(runtime.store.offlineMaps.getValue()).toMatchObject([{ hasTerrain: false }]);
});

test('an area of more than 3,000 tiles is refused without a request', async () => {
  const { runtime } = await startStreetRuntime();
  const area = { bounds: { west: 10, south: 46, east: 12, north: 48 }, route: null };
  expect(await downloadArea(runtime, { area })).toBe('too_large');
  expect(server.requestedPaths).toEqual([]);
});

test('a download stops before it exceeds 50 MB', async () => {
  const { runtime } = await startStreetRuntime();
  server.behavior.interceptRequest = (_path, response) => response.end(Buffer.alloc(1e6, 0x1a));
  const area = createRouteArea([TEST_HUT, DISTANT_PEAK]);
  expect(await downloadArea(runtime, { area })).toBe('too_large');
  expect(server.requestedPaths.length).toBeLessThanOrEqual(50);
});

test('a cancelled download leaves no file', async () => {
  const { runtime } = await startStreetRuntime();
  const cancellation = new Promise((resolve) =>
    runAtRequest(10, () => resolve(runtime.map.downloader.cancelDownload())),
  );
  runtime.map.downloader.startDownload(REQUEST);
  await cancellation;
  expect(await runtime.services.fileStorage.listFiles('maps')).toEqual([]);
});

test('an update replaces the map and its files', async () => {
  const { runtime } = await startStreetRuntime();
  await downloadArea(runtime);
  const [{ id: replacedMapId }] = runtime.store.offlineMaps.getValue();

  await downloadArea(runtime, { replacedMapId });

  expect(runtime.store.offlineMaps.getValue()).toHaveLength(1);
  expect((await runtime.services.fileStorage.listFiles('maps')).join()).not.toContain(
    replacedMapId,
  );
});

test('a launch deletes the files that an update kept after a failed database write', async () => {
  const { runtime, simulator } = await startStreetRuntime();
  await downloadArea(runtime);
  const [{ id: replacedMapId }] = runtime.store.offlineMaps.getValue();
  const executeTransaction = rejectDatabaseWrites(runtime);
  await downloadArea(runtime, { replacedMapId });
  executeTransaction.mockRestore();
  await runtime.store.flushChanges();

  const { services } = await launchRuntime(simulator);

  expect((await services.fileStorage.listFiles('maps')).join()).not.toContain(replacedMapId);
});

test('a download is not confirmed when its database write fails', async () => {
  const { runtime } = await startStreetRuntime();
  rejectDatabaseWrites(runtime);

  await downloadArea(runtime);

  expect(runtime.feedback.toast.getValue()).toMatchObject({ tone: 'error' });
});

test('a failed update keeps the map', async () => {
  const { runtime, simulator } = await startStreetRuntime();
  await downloadArea(runtime);
  const expected = runtime.store.offlineMaps.getValue();
  simulator.setState({ isAirplaneMode: true });

  await downloadArea(runtime, { replacedMapId: expected[0].id });

  expect(runtime.store.offlineMaps.getValue()).toEqual(expected);
});

test('a deleted map leaves no file', async () => {
  const { runtime } = await startStreetRuntime();
  await downloadArea(runtime);
  await runtime.map.deleteMap(runtime.store.offlineMaps.getValue()[0].id);
  expect(await runtime.services.fileStorage.listFiles('maps')).toEqual([]);
});

test('a map that is deleted during its paused update stays deleted', async () => {
  const { runtime, simulator } = await startStreetRuntime();
  await downloadArea(runtime);
  const [{ id }] = runtime.store.offlineMaps.getValue();
  simulator.setState({ isAirplaneMode: true });
  await downloadArea(runtime, { replacedMapId: id });

  await runtime.map.deleteMap(id);
  simulator.setState({ isAirplaneMode: false });
  await flushPromises();
  await waitForOutcome(runtime);

  expect(runtime.store.offlineMaps.getValue()).toEqual([]);
});
