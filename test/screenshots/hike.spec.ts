import { computeInitialBearingDeg } from '../../src/core/geodesy/bearing';
import { createHikeFile, HIKE_POINTS } from '../support/data/hikeRoute';
import {
  createTileServerFixture,
  discardMissingTileErrors,
  getDownloadButton,
} from '../support/screens/mapSetup';
import {
  importRoute,
  pressButton,
  startGuidance,
  startRecording,
  UNDERGROUND,
  walkSteps,
} from '../support/screens/trackScreens';
import { test as screenshotTest } from './fixtures';

// With `MAP_ARCHIVE_DIRECTORY`, the pictures show real tiles, which must cover Innsbruck.
const test = screenshotTest.extend(createTileServerFixture(process.env.MAP_ARCHIVE_DIRECTORY));

const MORNING_UNIX_TIME_MS = Date.parse('2027-01-16T10:48Z');
const { lat, lon, altitudeM } = HIKE_POINTS[141];
const ON_THE_ROUTE = {
  ...UNDERGROUND,
  hasSatelliteSignal: true,
  position: { lat, lon },
  altitudeM,
  trueHeadingDeg: computeInitialBearingDeg(HIKE_POINTS[141], HIKE_POINTS[142]),
};

test('a route with heights and no map', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: ON_THE_ROUTE, unixTimeMs: MORNING_UNIX_TIME_MS });
  await importRoute(phone, createHikeFile());
  await captureScreen('detail');
  await startGuidance(phone, 'track.actions.follow');
  await captureScreen('following');
  await phone.simulator.setUnixTime(MORNING_UNIX_TIME_MS + 4 * 3_600_000);
  await phone.simulator.advanceTime(2000);
  await pressButton(phone, 'track.hike.wholeRoute');
  await captureScreen('whole-route-after-sunset');
});

test('a route that gets its heights from the map', async ({
  openApp,
  captureScreen,
  tileServer,
  browserErrors,
}) => {
  test.slow();
  const phone = await openApp({
    simulatorState: { ...ON_THE_ROUTE, ...tileServer.createState(), isAirplaneMode: false },
    unixTimeMs: MORNING_UNIX_TIME_MS,
  });
  await importRoute(phone, createHikeFile({ hasHeights: false }));
  await captureScreen('no-heights');
  await pressButton(phone, 'map.download.forRoute');
  await getDownloadButton(phone).click();
  await phone.page.getByText(phone.t('track.hike.fromMap')).waitFor({ timeout: 60_000 });
  await captureScreen('detail-map');
  await startGuidance(phone, 'track.actions.follow');
  await captureScreen('following-map');
  await pressButton(phone, 'track.hike.wholeRoute');
  await captureScreen('whole-route-map');
  discardMissingTileErrors(browserErrors);
});

test('recording uphill', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { ...ON_THE_ROUTE, groundSlope: 0.2 } });
  await startRecording(phone);
  await walkSteps(phone, 120, 20);
  await walkSteps(phone, 80, 300);
  await captureScreen('recording');
});
