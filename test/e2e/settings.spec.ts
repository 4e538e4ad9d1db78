import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/screens/targetScreens';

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

test('an unreadable database can be set aside, after which a backup can be restored', async ({
  openApp,
}) => {
  const phone = await openApp();
  await phone.simulator.setState({ isDatabaseUnreadable: true });
  await phone.restartApp();

  await pressButton(phone, 'settings.quarantine.action');
  await pressButton(phone, 'settings.quarantine.confirm');

  await expect(phone.page.getByRole('button', { name: 'Restore a backup' })).toBeVisible();
});

test('acceptance 12: after Delete all data, targets, tracks and measurements are empty', async ({
  openApp,
}) => {
  const phone = await openApp({ sampleData: ['targets', 'tracks', 'measurements'] });
  const { page } = phone;
  await openSettings(page);
  await pressButton(phone, 'settings.deleteAll.title');
  await expect(page.getByText('Your 6 targets, 3 walks, 4 measurements')).toBeVisible();

  await pressButton(phone, 'settings.deleteAll.confirm');

  await expect(page.getByText('All data deleted')).toBeVisible();
  await pressButton(phone, 'common.actions.back');
  await page.getByRole('tab', { name: 'Targets' }).click();
  await expect(page.getByText('No targets yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Track' }).click();
  await expect(page.getByText('No walks yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Tools' }).click();
  await page.getByRole('button', { name: 'Measure' }).click();
  await pressButton(phone, 'measure.history.title');
  await expect(page.getByText('No measurements yet')).toBeVisible();
});

test('a launch completes an interrupted deletion and says so', async ({ openApp }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  await phone.evaluate(({ runtime: { store } }) => {
    store.isDeletionPending.setValue(true);
    return store.requireFlush();
  });

  await phone.restartApp();

  await expect(phone.page.getByText('All data deleted')).toBeVisible();
  await phone.page.getByRole('tab', { name: 'Targets' }).click();
  await expect(phone.page.getByText('No targets yet')).toBeVisible();
});

test('on iOS, About and the privacy policy name no other platform', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: { usesArCore: false } });
  await openSettings(phone.page);
  await pressButton(phone, 'settings.about.title');

  await pressButton(phone, 'settings.privacy.title');

  await expect(phone.page.getByRole('heading', { name: 'When you go online' })).toBeVisible();
  await expect(phone.page.getByText(/Android|Google Play/)).toHaveCount(0);
});

test('the coordinate format applies at once', async ({ openApp }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  const { page } = phone;
  await openSettings(page);

  await selectOption(page, 'Coordinates', 'Degrees and minutes');

  await pressButton(phone, 'common.actions.back');
  await page.getByRole('tab', { name: 'Targets' }).click();
  await page.getByRole('button', { name: 'Eiffel Tower' }).click();
  await expect(page.getByText('48°51.504′N')).toBeVisible();
});

test('About leads to the text of a licence', async ({ openApp }) => {
  const phone = await openApp();
  await openSettings(phone.page);

  await pressButton(phone, 'settings.about.title');
  await pressButton(phone, 'settings.about.licenses');
  await phone.page.getByRole('button', { name: '@babel/runtime' }).click();

  await expect(phone.page.getByText('Permission is hereby granted')).toBeVisible();
});

test('Settings has no serious accessibility finding', async ({ openApp }) => {
  const { page } = await openApp();

  await openSettings(page);

  await expectAccessible(page);
});

test('the automatic theme follows the system', async ({ openApp, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp({ theme: 'system' });
  const label = page.getByRole('tab', { name: 'Compass' }).getByText('Compass');
  await expect(label).toHaveCSS('color', 'rgb(242, 245, 244)');

  await page.emulateMedia({ colorScheme: 'light' });

  await expect(label).toHaveCSS('color', 'rgb(10, 15, 14)');
});
