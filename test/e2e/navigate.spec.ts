import { computeDestination } from '../../src/core/geodesy/bearing';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import {
  leaveNavigateScreen,
  openNavigateScreen,
  PARKED_CAR,
} from '../support/screens/openNavigateScreen';

test.use({ defaultSetup: { sampleData: ['targets'], simulatorState: { trueHeadingDeg: 14 } } });

test('shows the distance and the turn to the target', async ({ openApp, page }) => {
  await openNavigateScreen(await openApp());

  await expect(page.getByRole('group', { name: '240 metres', exact: true })).toBeVisible();
  await expect(page.getByText('Turn right 48°').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
});

test('points the arrow to the right for a right turn in Arabic', async ({ openApp, page }) => {
  await openNavigateScreen(await openApp({ language: 'ar' }));

  const getRotationDeg = () =>
    page.getByTestId('guidance-arrow').evaluate((arrow) => {
      const matrix = new DOMMatrix(getComputedStyle(arrow).transform);
      return Math.round((Math.atan2(matrix.b, matrix.a) * 180) / Math.PI);
    });
  await expect.poll(getRotationDeg).toBe(48);
});

test('announces the turn, the course and the arrival', async ({ openApp }) => {
  const position = computeDestination(PARKED_CAR.position, PARKED_CAR.trueBearingDeg + 180, 30);
  const phone = await openApp({ simulatorState: { position } });
  const { simulator } = phone;
  const getAnnouncements = () => simulator.getEventDetails('announcement');

  await openNavigateScreen(phone);
  await expect.poll(getAnnouncements).toContain('Parked car, 30 metres, turn right 48 degrees');

  await simulator.rotatePhone({ trueHeadingDeg: PARKED_CAR.trueBearingDeg });
  await expect.poll(getAnnouncements).toContain('Parked car, 30 metres, on course');

  await simulator.walkSteps(40);
  await simulator.advanceTime(5000);
  await expect
    .poll(getAnnouncements)
    .toContainEqual(
      expect.stringMatching(/^You’re here. Parked car is within about (9|10) metres.$/),
    );
});

test('plays no haptic after vibration is turned off', async ({ openApp, page }) => {
  const phone = await openApp();
  await openNavigateScreen(phone);

  await page.getByRole('button', { name: 'Sound and vibration' }).click();
  await page.getByRole('switch', { name: 'Vibration' }).click();
  await page.keyboard.press('Escape');
  await phone.simulator.clearEvents();
  await phone.simulator.rotatePhone({ trueHeadingDeg: PARKED_CAR.trueBearingDeg });

  await expect(page.getByText('On course')).toBeVisible();
  expect(await phone.simulator.getEventDetails('haptic')).toEqual([]);
});

test('holds the wake lock until guidance stops', async ({ openApp, page }) => {
  const phone = await openApp();
  await openNavigateScreen(phone);
  await expect.poll(phone.simulator.getActiveResources).toContain('screenWakeLock');

  await page.getByRole('button', { name: 'Stop', exact: true }).click();

  await expect.poll(phone.simulator.getActiveResources).not.toContain('screenWakeLock');
});

test('removes the target after arrival and confirmation', async ({ openApp, page }) => {
  await openNavigateScreen(await openApp({ simulatorState: { position: PARKED_CAR.position } }));

  await page.getByRole('button', { name: 'Delete target' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Hotel' })).toBeVisible();
  await expect(page.getByRole('button', { name: PARKED_CAR.name })).toHaveCount(0);
});

test('confirms the arrival of a walk through the target with a locked phone', async ({
  openApp,
}) => {
  const { trueBearingDeg } = PARKED_CAR;
  const position = computeDestination(PARKED_CAR.position, trueBearingDeg + 180, 30);
  const phone = await openApp({ simulatorState: { position, trueHeadingDeg: trueBearingDeg } });
  await openNavigateScreen(phone);

  await phone.simulator.setState({ isForeground: false });
  await phone.simulator.walkSteps(60);

  expect(await phone.simulator.getEventDetails('haptic')).toContain('longPulse');
});

test('Compass shows the guidance until it is stopped there', async ({ openApp, page }) => {
  const phone = await openApp();
  await openNavigateScreen(phone);
  await leaveNavigateScreen(phone);
  await expect(page.getByTestId('active-guidance-card')).toContainText('Turn right 48°');

  await page.getByRole('button', { name: 'Stop guidance' }).click();
  await page.getByRole('tab', { name: 'Tools' }).click();

  await expect
    .poll(async () => (await phone.simulator.getActiveResources()).join())
    .not.toMatch(/backgroundExecution|locationFixes|motionSensors/);
});
