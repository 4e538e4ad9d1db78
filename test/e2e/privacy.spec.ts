import { expect, test as baseTest } from '../support/fixtures';
import { advanceSeconds } from '../support/screens/gnssScreens';
import { addMapFile, TILE_SERVER_FIXTURE } from '../support/screens/mapSetup';
import { selectTab } from '../support/screens/measureSetup';
import { openNavigateScreen } from '../support/screens/openNavigateScreen';
import { openSkyMap } from '../support/screens/pointingScreens';
import {
  chooseBackupFile,
  enterPassphrase,
  openSettings,
  reduceKeyDerivationCost,
  saveBackup,
} from '../support/screens/settingsScreens';
import { selectSkyTab } from '../support/screens/skyScreens';
import { openAddTarget, selectSourceTab } from '../support/screens/targetScreens';
import { pressButton, startRecording, walkSteps } from '../support/screens/trackScreens';

const test = baseTest.extend(TILE_SERVER_FIXTURE);

/** Every method of `Services` that transmits over a network. The map uses the browser's requests. */
const NETWORK_METHODS = {
  geocoder: ['search', 'reverse'],
  peerDiscovery: ['requestAccess', 'startAdvertising', 'startBrowsing'],
  satelliteDownloader: ['downloadElements'],
  tcpClient: ['openConnection'],
  tcpServer: ['startListening'],
  wifi: ['createNetwork', 'joinNetwork'],
};

/** The phone is online, with every permission, so nothing but the app prevents a request. */
async function openMonitoredPhone(openApp, tileServer) {
  const permissions = { camera: 'granted', activity: 'granted', notifications: 'granted' };
  const phone = await openApp({
    sampleData: ['targets', 'tracks', 'measurements'],
    simulatorState: { ...tileServer.createState(), permissions, timeScale: 0 },
  });
  await phone.evaluate(({ services, simulator }, networkMethods) => {
    // The events are those of the launch.
    window.networkCalls = ['geocoderRequest', 'satelliteRequest', 'casterRequest'].flatMap((type) =>
      simulator.getEventDetails(type),
    );
    for (const [serviceName, methodNames] of Object.entries(networkMethods)) {
      for (const methodName of methodNames) {
        const callMethod = services[serviceName][methodName].bind(services[serviceName]);
        services[serviceName][methodName] = (...parameters) => {
          window.networkCalls.push(`${serviceName}.${methodName}`);
          return callMethod(...parameters);
        };
      }
    }
  }, NETWORK_METHODS);
  const listNetworkCalls = async () => [
    ...(await phone.evaluate(() => window.networkCalls)),
    ...tileServer.requestedPaths,
  ];
  return { phone, listNetworkCalls };
}

async function leaveScreen(phone) {
  await advanceSeconds(phone, 2);
  await phone.page
    .getByRole('button', { name: /^(Back|Close)$/ })
    .last()
    .click();
}

async function openTool(phone, tool) {
  await selectTab(phone, 'Tools');
  await phone.page.getByRole('button', { name: phone.t(`tools.${tool}.title`) }).click();
}

async function visitOfflineMaps(phone) {
  await openSettings(phone);
  await pressButton(phone, 'map.offlineMaps.title');
  await addMapFile(phone);
  await phone.page.getByText('Added “Paris”').waitFor();
  await leaveScreen(phone);
  await leaveScreen(phone);
}

async function visitTargets(phone) {
  await openAddTarget(phone, 'library');
  for (const source of ['photo', 'qr', 'map', 'note', 'coords']) {
    await selectSourceTab(phone, source);
  }
  await phone.page.getByRole('textbox').first().fill('48.86, 2.33');
  await phone.page.getByLabel('Name', { exact: true }).fill('Tuileries');
  await pressButton(phone, 'targets.form.save');
  await openNavigateScreen(phone);
  await leaveScreen(phone);
  await leaveScreen(phone);
}

async function visitTrack(phone) {
  await startRecording(phone);
  await walkSteps(phone, 20, 0);
  await pressButton(phone, 'track.actions.return');
  await advanceSeconds(phone, 2);
  await phone.evaluate(({ runtime }) => runtime.track.stopTrack());
}

async function visitSky(phone) {
  await openSkyMap(phone);
  await leaveScreen(phone);
  for (const tab of ['moon', 'events', 'orbits', 'qibla']) {
    await selectSkyTab(phone, tab);
  }
}

async function visitTools(phone) {
  for (const tool of ['camera', 'gnss', 'qibla']) {
    await openTool(phone, tool);
    await leaveScreen(phone);
  }
  await openTool(phone, 'measure');
  await selectTab(phone, 'Ruler');
  await selectTab(phone, 'Level');
  await leaveScreen(phone);
}

async function visitDataSettings(phone) {
  await reduceKeyDerivationCost(phone);
  const file = await saveBackup(phone);
  await pressButton(phone, 'settings.deleteAll.title');
  await pressButton(phone, 'settings.deleteAll.confirm');
  await phone.page.getByText('All data deleted').waitFor();
  await pressButton(phone, 'backup.restore.title');
  await chooseBackupFile(phone, file);
  await enterPassphrase(phone);
  await pressButton(phone, 'backup.restore.confirm');
  await pressButton(phone, 'common.actions.done');
}

test('no offline feature makes a network call on a phone that is online', async ({
  openApp,
  tileServer,
}) => {
  test.slow();
  const { phone, listNetworkCalls } = await openMonitoredPhone(openApp, tileServer);

  await phone.simulator.rotatePhone({ trueHeadingDeg: 90 });
  await visitOfflineMaps(phone);
  await visitTargets(phone);
  await visitTrack(phone);
  await visitSky(phone);
  await visitTools(phone);
  await visitDataSettings(phone);

  expect(await listNetworkCalls()).toEqual([]);
});

test('the monitor records the calls of online features', async ({ openApp, tileServer }) => {
  const { phone, listNetworkCalls } = await openMonitoredPhone(openApp, tileServer);

  await phone.evaluate(({ runtime }) => runtime.satelliteCatalog.downloadUpdate().then(() => null));
  await openAddTarget(phone, 'map');

  await expect
    .poll(listNetworkCalls)
    .toEqual(
      expect.arrayContaining([
        'satelliteDownloader.downloadElements',
        expect.stringMatching(/^\/streets\//),
      ]),
    );
});
