import { createPhoneUrl, DEFAULT_PHONE_NAME } from '../../dev/browser/launchParameters';
import { Phone } from '../support/browser/Phone';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import {
  chooseBackupFile,
  enterPassphrase,
  openSettings,
  openSettingsRow,
  reduceKeyDerivationCost,
  saveBackup,
  submitExportForm,
} from '../support/screens/settingsScreens';
import { pressButton } from '../support/screens/targetScreens';

function readPhoneData(phone) {
  return phone.evaluate(async ({ runtime: { store }, services }) => ({
    targets: store.targets.getValue().map(({ photoUri, ...target }) => target),
    photo: await services.fileStorage.readBytes(store.targets.getEntity('hotel').photoUri),
    trails: await services.database.executeQuery('SELECT * FROM trail_chunks ORDER BY 1, 2'),
    others: ['collections', 'measurements', 'tracks', 'checkpoints', 'settings'].map((name) =>
      store[name].getValue(),
    ),
  }));
}

async function openRestoreScreen(openApp) {
  const phone = await openApp({ sampleData: ['targets'] });
  await reduceKeyDerivationCost(phone);
  const file = await saveBackup(phone);
  await pressButton(phone, 'backup.restore.title');
  return { phone, file };
}

test('a backup restores everything during onboarding in another browser profile', async ({
  openApp,
  browser,
}) => {
  const source = await openApp({
    theme: 'light',
    sampleData: ['targets', 'tracks', 'measurements'],
  });
  await source.evaluate(async ({ runtime, services }) => {
    await services.fileStorage.writeBytes('photos/hotel.jpg', Uint8Array.of(1, 2, 3));
    runtime.store.targets.updateEntity('hotel', { photoUri: 'photos/hotel.jpg' });
  });
  const file = await saveBackup(source);
  const destination = new Phone(await browser.newPage(), 'en');
  await destination.page.goto(
    createPhoneUrl({ phoneName: DEFAULT_PHONE_NAME, setup: { isFreshInstall: true } }),
  );

  await pressButton(destination, 'backup.restore.title');
  await chooseBackupFile(destination, file);
  await enterPassphrase(destination);
  await pressButton(destination, 'backup.restore.confirm');
  await pressButton(destination, 'common.actions.done');

  await destination.restartApp();
  expect(await readPhoneData(destination)).toEqual(await readPhoneData(source));
  await destination.page.close();
});

test('Settings shows the age of the last backup', async ({ openApp }) => {
  const phone = await openApp();
  await reduceKeyDerivationCost(phone);
  await saveBackup(phone);
  await pressButton(phone, 'common.actions.back');

  await phone.simulator.skipTime(3 * 86_400_000);

  await openSettings(phone);
  await expect(phone.page.getByRole('button', { name: 'Save a backup' })).toContainText('3 d ago');
});

test('two different passphrases are refused', async ({ openApp }) => {
  const phone = await openApp();
  await openSettings(phone);
  await openSettingsRow(phone, 'backup.save.title');

  await submitExportForm(phone, 'a long passphrase', 'a long passphrose');

  await expect(phone.page.getByRole('alert')).toHaveText('The two passphrases don’t match.');
  await expectAccessible(phone.page);
});

test('a wrong passphrase is reported beside its field', async ({ openApp }) => {
  const { phone, file } = await openRestoreScreen(openApp);
  await chooseBackupFile(phone, file);

  await enterPassphrase(phone, 'another passphrase');

  await expect(phone.page.getByRole('alert')).toHaveText(
    'That isn’t the passphrase of this backup.',
  );
  await expectAccessible(phone.page);
});

test('replacing existing data needs a confirmation', async ({ openApp }) => {
  const { phone, file } = await openRestoreScreen(openApp);
  await chooseBackupFile(phone, file);
  await enterPassphrase(phone);
  await phone.page.getByRole('radio', { name: 'Replace it' }).click();
  await expectAccessible(phone.page);

  await pressButton(phone, 'backup.restore.confirm');

  await expect(phone.page.getByRole('dialog')).toContainText('Your 6 targets');
});
