import { openLongPressMenu } from '../support/browser/openLongPressMenu';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { openBesideWatch, openWatchSettings, walkAndReturn } from '../support/screens/watchScreens';

/** In the sample data, the car is 240 m away on this true bearing. */
const CAR_BEARING_DEG = 62;

async function chooseCarAction(frame, actionName: string) {
  await openLongPressMenu(frame, frame.getByRole('button', { name: /Parked car/ }));
  await frame.getByRole('menuitem', { name: actionName }).click();
}

async function sendCarToWatch(page) {
  const preview = await openBesideWatch(page, { sampleData: ['targets'] });
  await preview.frame.getByRole('tab', { name: 'Targets' }).click();
  await chooseCarAction(preview.frame, 'Send to watch');
  await expect(preview.frame.getByRole('img', { name: 'On your watch' })).toBeVisible();
  await preview.watch.getByRole('button', { name: 'Offline Navigation' }).click();
  return preview;
}

test('follows a sent target on the watch as the user turns and walks', async ({ page }) => {
  const { frame, watch, setState } = await sendCarToWatch(page);

  await watch.getByRole('button', { name: /Parked car/ }).click();
  await setState({ trueHeadingDeg: CAR_BEARING_DEG - 45, isForeground: false });
  await expect(watch).toContainText(/2[34]\d mRight 4\d°/);

  await setState({ trueHeadingDeg: CAR_BEARING_DEG });
  await expect(watch).toContainText('On course');

  await frame.evaluate(() => window.preview.simulator.walkSteps(100));
  await expect(watch).toContainText(/1[67]\d m/);
  expect(
    await frame.evaluate(() => window.preview.simulator.getEventDetails('watchHaptic')),
  ).toEqual(['onCourse']);
});

test('delivers an edit that was made out of range', async ({ page }) => {
  const { frame, watch } = await sendCarToWatch(page);
  await page.getByRole('tab', { name: 'Watch' }).click();
  await page.getByLabel('Pairing').selectOption({ label: 'Out of range' });
  await chooseCarAction(frame, 'Rename');
  await frame.getByRole('textbox', { name: 'Name' }).fill('Rental van');
  await frame.getByRole('button', { name: 'Save' }).click();
  await expect(frame.getByRole('img', { name: 'Waiting to be sent' })).toBeVisible();

  await page.getByLabel('Pairing').selectOption({ label: 'Connected' });

  await expect(watch.getByRole('button', { name: /Rental van/ })).toBeVisible();
});

test('removes a target with the chip in its details', async ({ page }) => {
  const { frame, watch } = await sendCarToWatch(page);

  await frame.getByRole('button', { name: /Parked car/ }).click();
  await frame.getByText('Watch', { exact: true }).click();

  await expect(watch).toContainText('No targets yet');
});

test('opens the target of Navigate on the watch', async ({ page }) => {
  const { frame, watch } = await openBesideWatch(page, { sampleData: ['targets'] });
  await frame.getByRole('tab', { name: 'Targets' }).click();
  await frame.getByRole('button', { name: /Louvre/ }).click();
  await frame.getByRole('button', { name: 'Navigate' }).click();

  await frame.getByRole('button', { name: 'Open on watch' }).click();

  await expect(watch).toContainText('Louvre2.5 km');
});

test('opens the Qibla on the watch', async ({ page }) => {
  const { frame, watch } = await openBesideWatch(page, { simulatorState: { trueHeadingDeg: 119 } });
  await frame.getByRole('tab', { name: 'Tools' }).click();
  await frame.getByRole('button', { name: /Qibla/ }).click();

  await frame.getByRole('button', { name: 'Open on watch' }).click();

  await expect(watch).toContainText(/Qibla.*On course/);
});

test('opens return guidance on the watch', async ({ page }) => {
  const { frame, watch } = await openBesideWatch(page);
  await frame.getByRole('tab', { name: 'Track' }).click();
  await frame.evaluate(walkAndReturn);

  await frame.getByRole('button', { name: 'Open on watch' }).click();

  await expect(watch).toContainText(/Way back\d+ m(Left|Right) 1[678]\d°/);
});

test('sends a target from the pairing screen', async ({ openApp }) => {
  const { page, simulator, t } = await openApp({ sampleData: ['targets'] });
  await openWatchSettings(page, t);

  await page.getByRole('button', { name: 'Choose targets' }).click();
  await page.getByRole('switch', { name: 'Louvre' }).click();
  await simulator.advanceTime(2000);

  expect(JSON.stringify((await simulator.getState()).watchList)).toContain('Louvre');
});

test('offers to install the app on a watch that lacks it', async ({ openApp }) => {
  const { page, simulator, t } = await openApp({
    simulatorState: { watchConnection: 'notInstalled' },
  });
  await openWatchSettings(page, t);

  await page.getByRole('button', { name: 'Install on watch' }).click();

  expect(await simulator.getEventDetails('watchOpened')).toEqual(['storeListing']);
});

test('labels Apple Watch support as a beta', async ({ openApp }) => {
  const { page, t } = await openApp({ simulatorState: { watchPlatform: 'watchOs' } });

  await openWatchSettings(page, t);

  await expect(page.getByText('Beta', { exact: true })).toBeVisible();
  await expectAccessible(page);
});
