import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { openQibla } from '../support/screens/pointingScreens';

const FACING_EAST = { isAirplaneMode: true, trueHeadingDeg: 87 };

test('shows the turn, the bearing and the distance', async ({ openApp, page }) => {
  await openQibla(await openApp({ simulatorState: FACING_EAST }));

  await expect(page.getByText('Turn right 32°')).toBeVisible();
  await expect(page.getByRole('group', { name: 'From true north, 119 degrees' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'To the Kaaba, 4,500 kilometres' })).toBeVisible();
  await expectAccessible(page);
});

test('confirms the Qibla by speech and vibration', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: FACING_EAST });
  const { simulator } = phone;
  await openQibla(phone);

  await simulator.rotatePhone({ trueHeadingDeg: 119 });

  await expect.poll(() => simulator.getEventDetails('announcement')).toContain('Facing the Qibla');
  await expect.poll(() => simulator.getEventDetails('haptic')).toContain('pulse');
});

test('guides from a chosen place while location is denied', async ({ openApp, page }) => {
  await openQibla(
    await openApp({ simulatorState: { ...FACING_EAST, permissions: { location: 'denied' } } }),
  );

  await page.getByRole('button', { name: 'Choose a place instead' }).click();
  await page.getByRole('searchbox').fill('Paris');
  await page
    .getByRole('button', { name: /^Paris.*France/ })
    .first()
    .click();

  await expect(page.getByText('Paris · chosen place')).toBeVisible();
  await expect(page.getByText('Turn right 32°')).toBeVisible();
});
