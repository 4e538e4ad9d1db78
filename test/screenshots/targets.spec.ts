import { test } from './fixtures';

test('empty list and Add target', async ({ openApp, captureScreen }) => {
  const { page, t } = await openApp();
  await page.getByRole('tab', { name: t('common.tabs.targets') }).click();
  await captureScreen('empty');
  await page.getByRole('button', { name: t('targets.add') }).click();
  await page.getByLabel(t('targets.coordinates.label')).fill('48°52′26″N 2°17′42″E');
  await page.getByLabel(t('common.name'), { exact: true }).fill('Arc de Triomphe');
  await captureScreen('add-coordinates');
  await page.getByLabel(t('targets.coordinates.label')).fill('91, 10');
  await captureScreen('add-range-error');
  await page.getByRole('button', { name: t('common.actions.close') }).click();
  await captureScreen('add-discard');
});

test('list and detail', async ({ openApp, captureScreen }) => {
  const { page, t } = await openApp({ sampleData: ['targets'] });
  await page.getByRole('tab', { name: t('common.tabs.targets') }).click();
  await captureScreen('list');
  await page.getByRole('button', { name: /Eiffel Tower|برج إيفل/ }).click();
  await captureScreen('detail');
  await page.getByRole('button', { name: t('common.actions.more') }).click();
  await captureScreen('detail-menu');
  await page.getByRole('menuitem', { name: t('common.actions.delete') }).click();
  await captureScreen('delete');
});
