import { expect, test } from './fixtures';

test('system bars and prompt', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  await expect(phone.page.getByRole('tab', { name: phone.t('common.tabs.targets') })).toBeVisible();
  await captureScreen('system-bars');

  await phone.evaluate(({ services }) => void services.permissions.requestPermission('camera'));
  await captureScreen('permission-prompt');
});
