import {
  chooseBackupFile,
  enterPassphrase,
  openSettings,
  openSettingsRow,
  reduceKeyDerivationCost,
  submitExportForm,
} from '../support/screens/settingsScreens';
import { openTargetList, pressButton } from '../support/screens/targetScreens';
import { test } from './fixtures';

const SAMPLE_SETUP = { sampleData: ['targets', 'tracks', 'measurements'] };
const RENDER_ERROR_MESSAGE = 'collections.getValue failed';

test('tools and settings', async ({ openApp, captureScreen }) => {
  const { page, t } = await openApp();
  await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
  await captureScreen('tools');
  await page.getByRole('button', { name: t('settings.title') }).click();
  await captureScreen('settings');
  await page.getByRole('button', { name: t('settings.coordinates.title') }).click();
  await captureScreen('coordinate-format');
  await page.getByRole('radio', { name: t('settings.coordinates.dms') }).click();
  await page.getByRole('button', { name: t('settings.refresh.title') }).click();
  await captureScreen('refresh-mode');
  await page.getByRole('radio', { name: t('settings.refresh.fixed') }).click();
  await captureScreen('refresh-interval');
});

test('failed write', async ({ openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.simulator.setState({ isDiskFull: true });
  await phone.evaluate(({ runtime }) => runtime.store.updateSettings({ haptics: false }));
  await captureScreen('write-failed');
});

test('unreadable database', async ({ openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.simulator.setState({ isDatabaseUnreadable: true });
  await phone.restartApp();
  await captureScreen('database-unreadable');
  await pressButton(phone, 'settings.quarantine.action');
  await captureScreen('database-quarantine');
});

test('render error', async ({ openApp, captureScreen, browserErrors }) => {
  const phone = await openApp();
  await openTargetList(phone);
  await phone.evaluate(({ runtime }, message) => {
    runtime.store.collections.getValue = () => {
      throw new Error(message);
    };
  }, RENDER_ERROR_MESSAGE);
  await pressButton(phone, 'targets.collections.title');
  await phone.page.getByText(phone.t('common.crash.title')).waitFor();
  await captureScreen('crash');
  const unexpectedErrors = browserErrors.filter((error) => !error.includes(RENDER_ERROR_MESSAGE));
  browserErrors.splice(0, browserErrors.length, ...unexpectedErrors);
});

test('data and credits', async ({ openApp, captureScreen }) => {
  const phone = await openApp(SAMPLE_SETUP);
  await openSettings(phone);
  await pressButton(phone, 'settings.deleteAll.title');
  await captureScreen('delete-all');
  await pressButton(phone, 'common.actions.cancel');
  await captureScreen('data');
  await pressButton(phone, 'settings.about.title');
  await captureScreen('about');
  await phone.page.getByText('CelesTrak').scrollIntoViewIfNeeded();
  await captureScreen('credits');
  await phone.page.getByRole('link').last().scrollIntoViewIfNeeded();
  await captureScreen('license-links');
  await pressButton(phone, 'settings.about.licenses');
  await captureScreen('licenses');
  await phone.page.getByRole('button', { name: '@babel/runtime' }).click();
  await captureScreen('license-text');
});

test('privacy policy', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { usesArCore: true } });
  await openSettings(phone);
  await pressButton(phone, 'settings.about.title');
  await pressButton(phone, 'settings.privacy.title');
  await captureScreen('privacy');
  await phone.page.getByText(phone.t('settings.privacy.contact')).scrollIntoViewIfNeeded();
  await captureScreen('privacy-end');
});

test('deletion during faults', async ({ openApp, captureScreen }) => {
  const phone = await openApp();
  await openSettings(phone);
  await phone.simulator.setState({ isKeychainUnavailable: true });
  await pressButton(phone, 'settings.deleteAll.title');
  await pressButton(phone, 'settings.deleteAll.confirm');
  await phone.page.getByText(phone.t('settings.deleteAll.failed')).waitFor();
  await captureScreen('delete-all-failed');
  await phone.simulator.setState({ isKeychainUnavailable: false, isDiskFull: true });
  await pressButton(phone, 'common.actions.retry');
  await phone.page.getByText(phone.t('settings.deleteAll.doneButFull')).waitFor();
  await captureScreen('delete-all-disk-full');
});

test('backup and restore', async ({ openApp, captureScreen }) => {
  const phone = await openApp(SAMPLE_SETUP);
  const { page, simulator, t } = phone;
  await reduceKeyDerivationCost(phone);
  await openSettings(phone);
  await openSettingsRow(phone, 'backup.save.title');
  await captureScreen('export');
  await simulator.setState({ isDiskFull: true });
  await submitExportForm(phone);
  await page.getByText(t('backup.save.failed')).waitFor();
  await captureScreen('export-disk-full');
  await simulator.setState({ isDiskFull: false });
  await pressButton(phone, 'backup.save.confirm');
  const file = await phone.shareExport();
  await captureScreen('export-shared');
  await pressButton(phone, 'common.actions.done');

  await pressButton(phone, 'backup.restore.title');
  await captureScreen('restore');
  await chooseBackupFile(phone, { ...file, bytes: file.bytes.slice(0, 500) });
  await captureScreen('restore-truncated');
  await chooseBackupFile(phone, file);
  await enterPassphrase(phone, 'another passphrase');
  await captureScreen('restore-wrong-passphrase');
  await enterPassphrase(phone);
  await page.getByText(t('backup.restore.contents')).waitFor();
  await captureScreen('restore-preview');
  await page.getByRole('radio', { name: t('backup.restore.replace') }).click();
  await pressButton(phone, 'backup.restore.confirm');
  await captureScreen('restore-replace');
  await pressButton(phone, 'backup.restore.replaceConfirm');
  await captureScreen('restore-done');
  // Arabic is the only right-to-left language, and a change of direction restarts the app.
  if (!(await simulator.getState()).isRightToLeft) {
    await phone.evaluate(({ runtime }) => runtime.store.updateSettings({ language: 'es' }));
    await captureScreen('restore-other-language');
  }
});

test('unfinished export', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    sampleData: ['targets'],
    simulatorState: { shareOutcome: 'unknown' },
  });
  await reduceKeyDerivationCost(phone);
  // The export stops before its third chunk until `resumeExport`.
  await phone.evaluate(async ({ runtime, services: { fileStorage } }) => {
    await fileStorage.writeBytes('photos/large.jpg', new Uint8Array(2e6));
    runtime.store.targets.updateEntity('hotel', { photoUri: 'photos/large.jpg' });
    const pause = new Promise((resolve) => (window.resumeExport = resolve));
    let chunkCount = 0;
    fileStorage.appendBytes = async () => (++chunkCount === 3 ? pause : undefined);
  });
  await openSettings(phone);
  await openSettingsRow(phone, 'backup.save.title');
  await submitExportForm(phone, 'short', 'other');
  await captureScreen('export-invalid');
  await submitExportForm(phone);
  await captureScreen('export-progress');
  await phone.evaluate(() => window.resumeExport());
  await captureScreen('export-not-shared');
  await phone.shareExport();
  await captureScreen('export-unconfirmed');
  await pressButton(phone, 'backup.save.wasNotSent');
  await pressButton(phone, 'common.export.save');
  await captureScreen('export-saved');
});
