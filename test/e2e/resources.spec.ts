import { expect, test } from '../support/fixtures';
import { pressButton, selectTab } from '../support/screens/measureSetup';
import { openNavigateScreen, PARKED_CAR } from '../support/screens/openNavigateScreen';
import { openSkyMap } from '../support/screens/pointingScreens';

/** Storage handles and listeners for system events, which use no sensor and no timer. */
const PASSIVE_RESOURCES = [
  'appLifecycle',
  'connectivity',
  'database',
  'fileStorage',
  'incomingLinks',
  'incomingRequests',
  'watchConnection',
  'watchMessages',
];
const IDLE_USAGE = { resources: [], timerCallbackCount: 0 };
/** Longer than the 200 ms interval of sensor-fed text. */
const OBSERVATION_DURATION_MS = 250;

async function openTool(phone, tool) {
  await selectTab(phone, 'Tools');
  await phone.page.getByRole('button', { name: phone.t(`tools.${tool}.title`) }).click();
}

const OPENERS_BY_SCREEN = {
  Compass: (phone) => selectTab(phone, 'Compass'),
  Calibration: async (phone) => {
    await selectTab(phone, 'Compass');
    await phone.simulator.advanceTime(2000);
    await phone.page.getByRole('button', { name: 'Compass accuracy' }).click();
  },
  Targets: (phone) => selectTab(phone, 'Targets'),
  // Before the arrival, the guidance keeps the sensors running; navigate.spec.ts covers its end.
  'Navigate after the arrival': async (phone) => {
    await phone.simulator.setState({ position: PARKED_CAR.position });
    await openNavigateScreen(phone);
    await phone.simulator.advanceTime(30_000);
  },
  Track: (phone) => selectTab(phone, 'Track'),
  'Sky map': openSkyMap,
  Orbits: async (phone) => {
    await selectTab(phone, 'Sky');
    await selectTab(phone, 'Orbits');
    await pressButton(phone, 'Play');
  },
  Qibla: (phone) => openTool(phone, 'qibla'),
  'Camera view': (phone) => openTool(phone, 'camera'),
  'Precise position': (phone) => openTool(phone, 'gnss'),
  Measure: (phone) => openTool(phone, 'measure'),
  Level: async (phone) => {
    await openTool(phone, 'measure');
    await selectTab(phone, 'Level');
  },
};

/** Runs in the page. */
function installTimerCounter() {
  for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame']) {
    const scheduleCallback = window[name].bind(window);
    window[name] = (callback, ...options) =>
      scheduleCallback(
        (...parameters) => {
          window.timerCallbackCount += 1;
          callback(...parameters);
        },
        ...options,
      );
  }
}

async function measureUsage({ page, simulator }) {
  await page.evaluate(() => (window.timerCallbackCount = 0));
  await page.waitForTimeout(OBSERVATION_DURATION_MS);
  const resources = await simulator.getActiveResources();
  return {
    resources: resources.filter((name) => !PASSIVE_RESOURCES.includes(name)),
    timerCallbackCount: await page.evaluate(() => window.timerCallbackCount),
  };
}

async function returnToToolsTab(phone) {
  const { page } = phone;
  while (!(await page.getByRole('tab', { name: 'Tools' }).isVisible())) {
    await page
      .getByRole('button', { name: /^(Back|Close)$/ })
      .last()
      .click();
  }
  await selectTab(phone, 'Tools');
}

test('no sensor, lock or timer of a live screen runs while that screen is not visible', async ({
  openApp,
}) => {
  test.slow();
  const phone = await openApp({
    sampleData: ['targets'],
    simulatorState: { permissions: { camera: 'granted' }, timeScale: 0 },
  });
  await phone.page.evaluate(installTimerCounter);
  const pollUsage = (message) =>
    expect.poll(() => measureUsage(phone), { message, intervals: [0] });

  for (const [screenName, openScreen] of Object.entries(OPENERS_BY_SCREEN)) {
    await openScreen(phone);
    await phone.simulator.advanceTime(1000);
    await pollUsage(`${screenName} is visible`).not.toEqual(IDLE_USAGE);

    await phone.simulator.setState({ isForeground: false });
    await pollUsage(`${screenName} is in the background`).toEqual(IDLE_USAGE);

    await phone.simulator.setState({ isForeground: true });
    await returnToToolsTab(phone);
    await pollUsage(`${screenName} was left`).toEqual(IDLE_USAGE);
  }
});
