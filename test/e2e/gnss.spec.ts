import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import {
  advanceSeconds,
  connectReceiver,
  enterCaster,
  openPrecisePosition,
  pressButton,
} from '../support/screens/gnssScreens';

/** The engine runs on other screens only if its solution has been the more accurate one for 10 s. */
const COARSE_SYSTEM_FIX = { fixAccuracyM: 10 };

async function reachFixed(openApp) {
  const phone = await openPrecisePosition(openApp);
  await enterCaster(phone);
  await pressButton(phone, 'gnss.form.connect');
  await advanceSeconds(phone, 13);
  return phone;
}

test('shows a single-point solution in airplane mode', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp, { isAirplaneMode: true });
  await advanceSeconds(phone, 6);
  await expect(phone.page.getByRole('img', { name: 'Fix type: Single' })).toBeVisible();
  await expectAccessible(phone.page);
});

test('gets a solution with one tap on Download', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp, { hasNavigationMessages: false });
  await advanceSeconds(phone, 2);
  await pressButton(phone, 'gnss.noOrbits.action');
  await expect(phone.page.getByText('Downloading orbits…')).toBeHidden();
  await advanceSeconds(phone, 3);
  await expect(phone.page.getByRole('img', { name: 'Fix type: Single' })).toBeVisible();
});

test('falls back from fixed to single with a toast', async ({ openApp }) => {
  const phone = await reachFixed(openApp);
  await expect(phone.page.getByRole('img', { name: 'Fix type: Fixed' })).toBeVisible();
  await phone.simulator.setState({ isAirplaneMode: true });
  await advanceSeconds(phone, 1);
  await expect(phone.page.getByText(/^Corrections lost\. Now ±/)).toBeVisible();
  await expect(phone.page.getByRole('img', { name: 'Fix type: Single' })).toBeVisible();
});

test('saves an averaged point with its accuracy and fix type', async ({ openApp }) => {
  const phone = await reachFixed(openApp);
  await pressButton(phone, 'survey.point.action');
  await advanceSeconds(phone, 3);
  await expectAccessible(phone.page);
  await pressButton(phone, 'survey.point.save');
  expect(await phone.evaluate(({ runtime }) => runtime.store.targets.getValue())).toMatchObject([
    {
      name: 'Point 1',
      fixType: 'fixed',
      accuracyM: expect.closeTo(0, 1),
      lat: expect.closeTo(48.853, 6),
      alt: expect.closeTo(35, 1),
    },
  ]);
});

test('opens a saved point from its toast', async ({ openApp }) => {
  const phone = await reachFixed(openApp);
  await pressButton(phone, 'survey.point.action');
  await advanceSeconds(phone, 1);
  await pressButton(phone, 'survey.point.save');
  await pressButton(phone, 'survey.point.view');
  await expect(phone.page.getByRole('heading', { name: 'Point 1' })).toBeVisible();
});

test('keeps running on other screens until it is turned off', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp, COARSE_SYSTEM_FIX);
  await advanceSeconds(phone, 18);
  await pressButton(phone, 'common.actions.back');
  await expect(phone.page.getByRole('button', { name: /^Precise position, ±/ })).toBeVisible();
  await pressButton(phone, 'gnss.stop');
  expect(await phone.simulator.getActiveResources()).not.toContain('rawGnss');
});

test('shows no bar while moving between its own screens', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp, COARSE_SYSTEM_FIX);
  await advanceSeconds(phone, 18);
  await phone.evaluate(({ runtime }) => {
    runtime.gnss.retainedState.subscribe(() => (window.wasRetained = true));
  });
  await pressButton(phone, 'survey.point.action');
  await pressButton(phone, 'common.actions.close');
  await expect(phone.page.getByRole('img', { name: 'Fix type: Single' })).toBeVisible();
  expect(await phone.evaluate(() => window.wasRetained)).toBeUndefined();
});

test('keeps the form open after a wrong password', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp);
  await enterCaster(phone, { password: 'wrong' });
  await pressButton(phone, 'gnss.form.connect');
  await advanceSeconds(phone, 2);
  await expect(phone.page.getByText('Wrong user name or password')).toBeVisible();
  await expectAccessible(phone.page);
});

test('splits a pasted caster URL into the fields', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp);
  await enterCaster(phone, { host: ' http://Caster.example.org:2101/ ' });
  await expect(phone.page.getByLabel('Caster address')).toHaveValue('caster.example.org');
  await expect(phone.page.getByLabel('Port', { exact: true })).toHaveValue('2101');
});

test('connects to a pasted ntrip:// URL without TLS once the user agrees', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp);
  await pressButton(phone, 'gnss.corrections.title');
  await phone.page
    .getByLabel('Caster address')
    .fill('ntrip://field%2Dteam:centimetre@caster.example.org/PARIS01');
  await pressButton(phone, 'gnss.form.connect');
  await pressButton(phone, 'gnss.consent.plainText.confirm');
  await advanceSeconds(phone, 3);
  await expect(phone.page.getByLabel('Caster address')).toBeHidden();
});

test('sends nothing without TLS until the user agrees', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp);
  await enterCaster(phone);
  await phone.page.getByRole('switch', { name: 'Encrypt the connection' }).click();
  await pressButton(phone, 'gnss.form.connect');
  await advanceSeconds(phone, 2);
  expect(await phone.simulator.getEventDetails('casterRequest')).toEqual([]);
  await pressButton(phone, 'gnss.consent.plainText.confirm');
  await advanceSeconds(phone, 2);
  expect(await phone.simulator.getEventDetails('casterRequest')).toEqual(['GET /PARIS01 HTTP/1.1']);
});

test('asks before sending the position to a listed mountpoint that needs it', async ({
  openApp,
}) => {
  const phone = await openPrecisePosition(openApp);
  await enterCaster(phone);
  await pressButton(phone, 'gnss.mountpoints.action');
  await advanceSeconds(phone, 1);
  await phone.page.getByRole('radio', { name: 'NEAREST' }).click();
  await pressButton(phone, 'gnss.consent.position.confirm');
  await pressButton(phone, 'gnss.form.connect');
  await advanceSeconds(phone, 2);
  expect((await phone.simulator.getEventDetails('casterRequest')).at(-1)).toMatch(/^\$GPGGA/);
});

test('withdraws the position consent when the host changes', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp);
  const positionSwitch = phone.page.getByRole('switch', { name: 'Send my position' });
  await enterCaster(phone);
  await positionSwitch.click();
  await pressButton(phone, 'gnss.consent.position.confirm');
  await expect(positionSwitch).toBeChecked();
  await expect(phone.page.getByText('Send your position?')).toBeHidden();
  await phone.page.getByLabel('Caster address').fill('other.example.org');
  await expect(positionSwitch).not.toBeChecked();
});

test('uses an external receiver on an unsupported phone', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp, {
    rawGnssSupport: 'unsupported',
    promptAnswers: { localNetwork: 'granted' },
  });
  await expect(phone.page.getByText('Centimetres need a receiver')).toBeVisible();
  await connectReceiver(phone);
  await advanceSeconds(phone, 5);
  await expect(phone.page.getByRole('img', { name: 'Fix type: Single' })).toBeVisible();
});
