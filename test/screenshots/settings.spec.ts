import { test } from './fixtures';

test('tools and settings', async ({ openApp, captureScreen }) => {
  const { page, t } = await openApp();
  await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
  await captureScreen('tools');
  await page.getByRole('button', { name: t('tools.settings.title') }).click();
  await captureScreen('settings');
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
});
