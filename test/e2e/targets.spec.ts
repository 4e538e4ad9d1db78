import { openLongPressMenu } from '../support/browser/openLongPressMenu';
import type { Phone } from '../support/browser/Phone';
import { createPhoto, MONTMARTRE_TAGS } from '../support/data/createPhoto';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import {
  openAddTarget,
  openTargetList,
  pressButton,
  previewImport,
} from '../support/screens/targetScreens';

function listTargets(phone: Phone) {
  return phone.evaluate(({ runtime }) => runtime.store.targets.getValue());
}

async function saveTarget(phone: Phone) {
  await pressButton(phone, 'targets.form.save');
  await expect(phone.page.getByRole('tab', { name: 'Compass', selected: true })).toBeVisible();
  return (await listTargets(phone)).at(-1);
}

test('blocks saving a latitude of 91', async ({ openApp, page }) => {
  await openAddTarget(await openApp(), 'coords');

  await page.getByLabel('Latitude, longitude').fill('91, 10');

  await expect(page.getByText('Latitude must be between −90 and 90.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save target' })).toBeDisabled();
  await expectAccessible(page);
});

test('saving without a name focuses the name field', async ({ openApp, page }) => {
  const phone = await openApp();
  await openAddTarget(phone, 'coords');
  await page.getByLabel('Latitude, longitude').fill('48, 2');

  await pressButton(phone, 'targets.form.save');

  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
});

test('announces a field error to a screen reader', async ({ openApp, page }) => {
  const phone = await openApp();
  await openAddTarget(phone, 'coords');

  await page.getByLabel('Latitude, longitude').fill('91, 10');

  await expect
    .poll(() => phone.simulator.getEventDetails('announcement'))
    .toContain('Latitude must be between −90 and 90.');
});

test('saves the chosen candidate of an ambiguous UTM reference', async ({ openApp, page }) => {
  const phone = await openApp();
  await openAddTarget(phone, 'coords');
  await page.getByLabel('Name', { exact: true }).fill('Buoy');

  await page.getByLabel('Latitude, longitude').fill('33S 500000 4000000');
  await page.getByRole('button', { name: '-54.14' }).click();

  expect(await saveTarget(phone)).toMatchObject({ lat: expect.closeTo(-54.148, 3), lon: 15 });
});

test('acceptance 5: prefills the form from a scanned geo URI', async ({ openApp, page }) => {
  const phone = await openApp({
    simulatorState: { cameraQrText: 'geo:40.0,-3.0', permissions: { camera: 'granted' } },
  });

  await openAddTarget(phone, 'qr');

  await expect(page.getByText('40.00000, -3.00000')).toBeVisible();
  expect(await saveTarget(phone)).toMatchObject({ lat: 40, lon: -3, source: 'qr' });
});

test('saves a photo at its GPS position and shows it after a restart', async ({
  openApp,
  page,
}) => {
  const phone = await openApp();
  await openAddTarget(phone, 'photo');
  await phone.queueFileToPick(createPhoto(MONTMARTRE_TAGS));

  await pressButton(phone, 'targets.photo.choose');
  const { name } = await saveTarget(phone);
  await phone.restartApp();
  await openTargetList(phone);
  await page.getByRole('button', { name }).click();

  await expect(page.getByText('48.88670, 2.34310')).toBeVisible();
  await expect(page.getByLabel('View the photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    480,
  );
});

test('acceptance 6: offers a map pin for a photo without GPS, and keeps the photo', async ({
  openApp,
  page,
}) => {
  const phone = await openApp();
  await openAddTarget(phone, 'photo');
  await phone.queueFileToPick(createPhoto());

  await pressButton(phone, 'targets.photo.choose');
  await page.getByRole('button', { name: 'Drop a pin on the map' }).click();
  await pressButton(phone, 'map.controls.dropPin');
  await pressButton(phone, 'targets.map.usePin');

  expect(await saveTarget(phone)).toMatchObject({
    name: expect.stringMatching(/^Near /),
    photoUri: expect.stringMatching(/^photos\/\w+\.png$/),
  });
  expect(await phone.simulator.getEventDetails('geocoderRequest')).toEqual([]);
});

test('finds an address after a rate-limited search is repeated', async ({ openApp, page }) => {
  const phone = await openApp({ simulatorState: { geocoderOutcome: 'rate_limited' } });
  await openAddTarget(phone, 'note');
  await page.getByLabel('Address, place or message').fill('rue cler');

  await pressButton(phone, 'targets.note.search');
  await expect(page.getByText('Search unavailable, enter coordinates')).toBeVisible();
  await phone.simulator.setState({ geocoderOutcome: 'success' });
  await pressButton(phone, 'targets.note.search');
  await page.getByRole('button', { name: 'Rue Cler' }).click();

  expect(await saveTarget(phone)).toMatchObject({ name: 'Rue Cler', lat: 48.8571, lon: 2.3062 });
});

test('saves a library place in airplane mode', async ({ openApp, page }) => {
  const phone = await openApp({ simulatorState: { isAirplaneMode: true } });
  await openTargetList(phone);
  await expect(page.getByText('No targets yet').last()).toBeVisible();

  await pressButton(phone, 'targets.library.browse');
  await page.getByRole('searchbox').fill('montreal');
  await page.getByRole('button', { name: /^Montr[ée]al Qu[ée]bec · Canada/ }).click();

  expect(await saveTarget(phone)).toMatchObject({ lat: expect.closeTo(45.5, 1), icon: 'city' });
});

test('opens a geo link that arrived before onboarding ended', async ({ openApp, page }) => {
  const phone = await openApp({
    isFreshInstall: true,
    simulatorState: { incomingLink: 'geo:0,0?q=40.4,-3.7(Sol)' },
  });
  await page.getByRole('radio', { name: 'English' }).waitFor();
  await phone.restartApp();

  await phone.evaluate(({ runtime }) => runtime.store.hasCompletedOnboarding.setValue(true));

  await expect(page.getByText('40.40000, -3.70000')).toBeVisible();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Sol');
});

test('renames a target that a search found from its long-press menu', async ({ openApp, page }) => {
  await openTargetList(await openApp({ sampleData: ['targets'] }));
  await page.getByRole('searchbox').fill('SIDE door');
  await expect(page.getByRole('button', { name: 'Louvre' })).toHaveCount(0);
  await expectAccessible(page);

  await openLongPressMenu(page, page.getByRole('button', { name: 'Hotel' }));
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hostel');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Hostel' })).toBeVisible();
});

test.describe('a target from an RTK fix', () => {
  const FIX = { lat: 48.85123456, lon: 2.30654321, alt: 35.42, accuracyM: 0.02, fixType: 'fixed' };

  async function openFixedTarget(openApp) {
    const phone = await openApp({ sampleData: ['targets'] });
    await phone.evaluate(
      ({ runtime }, fix) => runtime.store.targets.updateEntity('hotel', fix),
      FIX,
    );
    await openTargetList(phone);
    await phone.page.getByRole('button', { name: 'Hotel' }).click();
    return phone;
  }

  async function editField(phone, label, text) {
    await pressButton(phone, 'targets.edit');
    await phone.page.getByRole('textbox', { name: label }).fill(text);
    await pressButton(phone, 'targets.form.save');
    return phone.evaluate(({ runtime }) => runtime.store.targets.getEntity('hotel'));
  }

  test('shows eight decimals, the accuracy, the fix type and the altitude', async ({ openApp }) => {
    const { page } = await openFixedTarget(openApp);

    for (const text of ['48.85123456, 2.30654321', '±2.0 cm', 'Fix type: Fixed', '35.42']) {
      await expect(page.getByText(text)).toBeVisible();
    }
  });

  test('keeps its exact position when the note is edited', async ({ openApp }) => {
    const target = await editField(await openFixedTarget(openApp), 'Note', 'Brass pin');

    expect(target).toMatchObject({ ...FIX, note: 'Brass pin' });
  });

  test('loses its accuracy and fix type when the coordinates are edited', async ({ openApp }) => {
    const target = await editField(await openFixedTarget(openApp), 'Latitude', '48.86, 2.33');

    expect(target).toMatchObject({ lat: 48.86, lon: 2.33, accuracyM: null, fixType: null });
  });
});

test('deletes a collection and keeps its targets', async ({ openApp, page }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  await openTargetList(phone);
  await pressButton(phone, 'targets.collections.title');

  await page.getByRole('button', { name: 'Paris weekend' }).click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await pressButton(phone, 'targets.collections.remove.keep');
  await pressButton(phone, 'common.actions.back');

  await expect(page.getByRole('button', { name: 'No collection, 4 targets' })).toBeVisible();
});

test('imports 10,000 rows after a preview that explains the skipped one', async ({
  openApp,
  page,
}) => {
  const phone = await openApp();
  await openTargetList(phone);
  const rows = Array.from({ length: 10_000 }, (_, index) => `Cairn ${index};45,${index};6,5`);

  await previewImport(phone, 'Alps.csv', ['Name;Lat;Lon', 'Typo;95;6', ...rows].join('\n'));
  await expect(page.getByText('Row 2 · Typo')).toBeVisible();
  await page.getByRole('button', { name: 'Import 10,000 targets' }).click();
  await expect(page.getByRole('button', { name: 'Alps, 10,000 targets' })).toBeVisible();
  await page.getByRole('searchbox').fill('cairn 1234');

  await expect(page.getByRole('button', { name: 'Cairn' })).toHaveCount(1);
});

test('reads back the QR picture that it shared', async ({ openApp, page }) => {
  const phone = await openApp({
    sampleData: ['targets'],
    simulatorState: { permissions: { camera: 'blocked' } },
  });
  await openTargetList(phone);
  await page.getByRole('button', { name: 'Eiffel Tower' }).click();
  await pressButton(phone, 'targets.share.action');
  await pressButton(phone, 'targets.share.picture');
  await phone.queueFileToPick(await phone.shareExport());
  await pressButton(phone, 'common.actions.back');

  await openAddTarget(phone, 'qr');
  await pressButton(phone, 'camera.qr.fromPicture');

  expect(await saveTarget(phone)).toMatchObject({
    name: 'Eiffel Tower',
    lat: 48.8584,
    lon: 2.2945,
    source: 'qr',
  });
});
