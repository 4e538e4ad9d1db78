import { test } from './fixtures';

test('trip preparation', async ({ openApp, captureScreen }) => {
  const { page, simulator, t } = await openApp();
  await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
  await captureScreen('tools');
  await page.getByRole('button', { name: t('trip.title') }).click();
  const downloadButton = page
    .getByRole('group', { name: t('trip.orbits.title') })
    .getByRole('button');
  await captureScreen('nothing-downloaded');
  await downloadButton.click();
  await page
    .getByRole('group', { name: t('trip.satellites.title') })
    .getByRole('button')
    .click();
  await page.getByRole('status').waitFor();
  await captureScreen('downloaded');
  await page.getByRole('status').click();
  await simulator.setState({ hasInternet: false });
  await downloadButton.click();
  await page.getByText(t('gnss.noOrbits.failed')).scrollIntoViewIfNeeded();
  await captureScreen('offline');
});
