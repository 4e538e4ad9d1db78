import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';

async function openSettings(page) {
  await page.getByRole('tab', { name: 'Tools' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

async function selectOption(page, settingName, optionName) {
  await page.getByRole('button', { name: settingName }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

test('imperial units apply at once', async ({ openApp }) => {
  const { page } = await openApp({ sampleData: ['targets'] });
  await openSettings(page);

  await selectOption(page, 'Units', 'Imperial');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Targets' }).click();
  await expect(page.getByRole('button', { name: 'Eiffel Tower' })).toContainText('0.6 mi');
});

test('choosing Arabic restarts the app right-to-left', async ({ openApp }) => {
  const { page } = await openApp();
  await openSettings(page);

  await selectOption(page, 'Language', 'العربية');

  const compassTab = await page.getByRole('tab', { name: 'البوصلة' }).boundingBox();
  const toolsTab = await page.getByRole('tab', { name: 'الأدوات' }).boundingBox();
  expect(compassTab.x).toBeGreaterThan(toolsTab.x);
});

test('the theme survives a restart', async ({ openApp }) => {
  const phone = await openApp();
  await openSettings(phone.page);
  await phone.page.getByRole('radio', { name: 'Night red' }).click();

  await phone.restartApp();

  await openSettings(phone.page);
  await expect(phone.page.getByRole('radio', { name: 'Night red' })).toBeChecked();
});

test('a fixed refresh interval above 300 s is refused', async ({ openApp }) => {
  const { page } = await openApp();
  await openSettings(page);
  await selectOption(page, 'Location updates', 'Fixed interval');

  await page.getByLabel('Seconds between updates').fill('301');

  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 300.');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
});

test('a fixed refresh interval can be typed in Arabic digits', async ({ openApp }) => {
  const { page } = await openApp();
  await openSettings(page);
  await selectOption(page, 'Location updates', 'Fixed interval');

  await page.getByLabel('Seconds between updates').fill('٤٥');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Location updates' })).toContainText('Every 45 s');
});

test('a failed write shows a banner until a retry succeeds', async ({ openApp }) => {
  const { page, simulator } = await openApp();
  await openSettings(page);
  await simulator.setState({ isDiskFull: true });
  await page.getByRole('switch', { name: 'Vibration' }).click();
  await expect(page.getByText('Changes aren’t saved yet')).toBeVisible();

  await simulator.setState({ isDiskFull: false });
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Changes aren’t saved yet')).toBeHidden();
});

test('an unreadable database is reported and opens whole after a retry', async ({ openApp }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  const { page, simulator } = phone;
  await simulator.setState({ isDatabaseUnreadable: true });
  await phone.restartApp();
  await expect(page.getByText('Your data can’t be opened')).toBeVisible();

  await simulator.setState({ isDatabaseUnreadable: false });
  await page.getByRole('button', { name: 'Try again' }).click();

  await page.getByRole('tab', { name: 'Targets' }).click();
  await expect(page.getByRole('button', { name: 'Eiffel Tower' })).toBeVisible();
});

test('Settings has no serious accessibility finding', async ({ openApp }) => {
  const { page } = await openApp();

  await openSettings(page);

  await expectAccessible(page);
});
