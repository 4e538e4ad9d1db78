import type { Locator, Page } from '@playwright/test';

import type { RemoteSimulator } from '../support/browser/Phone';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { setShowOnCompass } from '../support/screens/compassSetup';

const SENSOR_NAMES = ['locationFixes', 'motionSensors'];
const WITH_TARGETS = { sampleData: ['targets'] } as const;
/** Not the card, whose label ends with a turn. */
const EIFFEL_PIN_NAME = /^Eiffel Tower, 1\.0 kilometres?, \d+ degrees north-west$/;

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getDial = (page: Page) => page.getByRole('img', { name: /^(Facing|Travelling)/ });

async function submitTarget(page: Page, coordinates: string, name: string) {
  await getButton(page, 'Add target').click();
  await getButton(page, 'Coordinates').click();
  await page.getByRole('textbox', { name: 'Latitude, longitude' }).fill(coordinates);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  // `force` also covers a button that the form disables.
  await getButton(page, 'Save target').click({ force: true });
}

async function listActiveSensors(simulator: RemoteSimulator) {
  return (await simulator.getActiveResources()).filter((name) => SENSOR_NAMES.includes(name));
}

async function measureCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Clockwise from the top of the dial, in whole degrees. */
async function measurePinAngleDeg(page: Page, name: RegExp) {
  const dial = await measureCenter(getDial(page));
  const pin = await measureCenter(getButton(page, name));
  return Math.round((Math.atan2(pin.x - dial.x, dial.y - pin.y) * 180) / Math.PI);
}

test('acceptance 1: a fresh install shows "No targets yet"', async ({ openApp }) => {
  const { page } = await openApp();
  await page.getByRole('tab', { name: 'Targets' }).click();
  await expect(page.getByText('No targets yet')).toBeVisible();
});

test('acceptance 2: coordinates 91, 10 are blocked with a range error', async ({ openApp }) => {
  const phone = await openApp();
  await submitTarget(phone.page, '91, 10', 'Out of range');
  await expect(phone.page.getByText('Latitude must be between −90 and 90.')).toBeVisible();
  expect(await phone.evaluate(({ runtime }) => runtime.store.targets.getValue())).toEqual([]);
});

test('acceptance 3: a target 1 km away gets a pin that reads 1.0 km', async ({ openApp }) => {
  const { page } = await openApp();
  await submitTarget(page, '48.8584, 2.2945', 'Eiffel Tower');
  await expect(getButton(page, EIFFEL_PIN_NAME)).toContainText('1.0 km');
});

test('acceptance 4: magnetic north changes the heading by the declination', async ({ openApp }) => {
  const { page } = await openApp();
  await expect(page.getByText('2.1° east')).toBeVisible();
  await expect(page.getByTestId('heading')).toHaveText('312°NW');
  await getButton(page, 'True north').click();
  await page.getByRole('radio', { name: 'Magnetic north' }).click();
  await expect(page.getByTestId('heading')).toHaveText('310°NW');
});

test('a pin stays at its bearing as the phone turns', async ({ openApp }) => {
  const { page, simulator } = await openApp({
    ...WITH_TARGETS,
    settings: { northRef: 'magnetic' },
  });
  await expect.poll(() => measurePinAngleDeg(page, EIFFEL_PIN_NAME)).toBe(-5);
  await simulator.rotatePhone({ trueHeadingDeg: 216.7 });
  await expect.poll(() => measurePinAngleDeg(page, EIFFEL_PIN_NAME)).toBe(90);
});

test('a pin opens its target', async ({ openApp }) => {
  const { page } = await openApp(WITH_TARGETS);
  await expect(getButton(page, EIFFEL_PIN_NAME)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, EIFFEL_PIN_NAME).click();
  await expect(page.getByText('South pillar')).toBeVisible();
});

test('a count pin lists its targets, which open', async ({ openApp }) => {
  const phone = await openApp(WITH_TARGETS);
  await setShowOnCompass(phone, true);
  await getButton(phone.page, '4 places this way').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Hotel' }).click();
  await expect(phone.page.getByText('Side door after 22:00')).toBeVisible();
});

test('Undo removes the target of "Mark here"', async ({ openApp }) => {
  const { page } = await openApp();
  await getButton(page, 'Mark here').click();
  await expect(getButton(page, 'Mark 1, here')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByText('Save a place to find it again')).toBeVisible();
});

test('a marked target survives a reload', async ({ openApp }) => {
  const phone = await openApp();
  await getButton(phone.page, 'Mark here').click();
  await phone.restartApp();
  await expect(phone.page.getByTestId('target-card')).toContainText('Mark 1');
});

test('two banners stack without moving the dial or scrolling', async ({ openApp }) => {
  const { page, simulator } = await openApp({ simulatorState: { hasMagneticDisturbance: true } });
  const expected = await getDial(page).boundingBox();
  await expect(page.getByText('Magnetic interference')).toBeVisible();
  await simulator.setState({ isLocationEnabled: false, timeScale: 0 });
  await expect(getButton(page, 'Turn on')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Calibrate')).toBeInViewport({ ratio: 1 });
  expect(await getDial(page).boundingBox()).toEqual(expected);
});

test('allowing location turns a magnetic-only dial into one with pins', async ({ openApp }) => {
  const { page } = await openApp({
    ...WITH_TARGETS,
    simulatorState: { permissions: { location: 'denied' }, promptAnswers: { location: 'granted' } },
  });
  await expect(getDial(page)).toHaveAccessibleName(
    'Facing 310 degrees north-west. Magnetic north.',
  );
  await expect(page.getByText('Magnetic only')).toBeVisible();
  await getButton(page, 'Allow').click();
  await expect(getButton(page, EIFFEL_PIN_NAME)).toBeVisible();
});

test('the location banner is in view on a small screen', async ({ openApp, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ simulatorState: { permissions: { location: 'denied' } } });
  await expect(getButton(page, 'Location is off')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Location is off').click();
  await expect(getButton(page, 'Allow')).toBeInViewport({ ratio: 1 });
});

test('without a magnetometer the dial appears only while walking', async ({ openApp }) => {
  const { page, simulator } = await openApp({ simulatorState: { hasMagnetometer: false } });
  await expect(page.getByText('No compass sensor')).toBeVisible();
  await simulator.setState({ travelMode: 'walking' });
  await simulator.advanceTime(10_000);
  await expect(getDial(page)).toHaveAccessibleName(/^Travelling 312 degrees/);
  await simulator.setState({ travelMode: 'still' });
  await simulator.advanceTime(10_000);
  await expect(getDial(page)).toBeHidden();
});

test('sensors stop on another tab', async ({ openApp }) => {
  const { page, simulator } = await openApp(WITH_TARGETS);
  await expect.poll(() => listActiveSensors(simulator)).toEqual(SENSOR_NAMES);
  await page.getByRole('tab', { name: 'Tools' }).click();
  await expect.poll(() => listActiveSensors(simulator)).toEqual([]);
});

test('sensors stop in the background and resume in the foreground', async ({ openApp }) => {
  const { page, simulator } = await openApp(WITH_TARGETS);
  await expect.poll(() => listActiveSensors(simulator)).toEqual(SENSOR_NAMES);
  await simulator.setState({ isForeground: false });
  await expect.poll(() => listActiveSensors(simulator)).toEqual([]);
  await simulator.rotatePhone({ trueHeadingDeg: 90 });
  await simulator.setState({ isForeground: true });
  await expect(page.getByTestId('heading')).toHaveText('90°E');
});

for (const [title, simulatorState] of [
  ['Finding where you are', { hasSatelliteSignal: false }],
  ['Weak satellite signal', { fixAccuracyM: 120 }],
  ['Phone location is off', { isLocationEnabled: false }],
  ['Magnetic interference', { hasMagneticDisturbance: true }],
] as const) {
  test(`the banner "${title}" is in view at 320 × 568`, async ({ openApp, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await openApp({ simulatorState });

    await expect(page.getByText(title)).toBeInViewport({ ratio: 1 });
  });
}

test('a locked bearing gives the turn back to it', async ({ openApp }) => {
  const { page, simulator } = await openApp();
  await expect(getDial(page)).toBeAttached();

  await getButton(page, 'Lock').click();
  await simulator.rotatePhone({ trueHeadingDeg: 336 });

  await expect(page.getByText('Turn left 24°')).toBeVisible();
  await expectAccessible(page);
});

test('a typed bearing can be reversed', async ({ openApp }) => {
  const { page } = await openApp();
  const card = page.getByTestId('bearing-card');
  await expect(getDial(page)).toBeAttached();
  await getButton(page, 'Lock').click();
  await card.click();
  await getButton(page, 'Type a bearing').click();
  await page.getByRole('textbox', { name: 'Bearing' }).fill('245');
  await getButton(page, 'Save').click();
  await expect(card).toContainText('245°');

  await getButton(page, 'Reverse').click();

  await expect(card).toContainText(/Locked65°/);
});

test('a target can be projected from another one', async ({ openApp }) => {
  const phone = await openApp(WITH_TARGETS);
  const { page } = phone;
  await getButton(page, 'Add target').click();
  await getButton(page, 'Bearing').click();
  await getButton(page, /^Starting from/).click();
  await page.getByRole('radio', { name: 'Parked car' }).click();

  // The car is 240 m away at 62°.
  await page.getByRole('textbox', { name: 'Distance' }).fill('160');
  await page.getByRole('textbox', { name: 'Bearing' }).fill('62');
  await page.getByRole('textbox', { name: 'Name' }).fill('Cache');
  await getButton(page, phone.t('targets.form.save')).click();

  await page.getByRole('tab', { name: 'Targets' }).click();
  await expect(page.getByRole('button', { name: /^Cache/ }).last()).toContainText('400');
});
