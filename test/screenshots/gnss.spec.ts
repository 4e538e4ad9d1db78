import {
  advanceSeconds,
  connectReceiver,
  enterCaster,
  openPrecisePosition,
  pressButton,
} from '../support/screens/gnssScreens';
import { test } from './fixtures';

test('from no fix to a saved point', async ({ openApp, captureScreen }) => {
  test.slow();
  const phone = await openPrecisePosition(openApp);
  const { page, simulator, t } = phone;
  await captureScreen('searching');
  await advanceSeconds(phone, 2);
  await captureScreen('reading-orbits');
  await enterCaster(phone);
  await captureScreen('corrections');
  await pressButton(phone, 'gnss.form.connect');
  await advanceSeconds(phone, 5);
  await page.getByText(t('gnss.accuracy'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('float');
  await simulator.advanceTime(15_000);
  await captureScreen('fixed');
  await page.getByRole('img', { name: 'Galileo' }).scrollIntoViewIfNeeded();
  await captureScreen('signal');
  await pressButton(phone, 'survey.point.action');
  await simulator.advanceTime(24_000);
  await captureScreen('averaging');
  await pressButton(phone, 'survey.point.save');
  await page.getByText(t('gnss.capabilities.navigationMessages')).scrollIntoViewIfNeeded();
  await captureScreen('capabilities');
  await phone.evaluate(({ runtime }) => runtime.feedback.dismissToast());
  await pressButton(phone, 'gnss.corrections.title');
  await pressButton(phone, 'gnss.deleteCaster.action');
  await captureScreen('delete-caster');
  await pressButton(phone, 'common.actions.cancel');
  await pressButton(phone, 'common.actions.back');
  await pressButton(phone, 'common.actions.back');
  await page.getByRole('tab', { name: t('common.tabs.compass') }).click();
  await simulator.setState({ casterMode: 'down' });
  await advanceSeconds(phone, 2);
  await captureScreen('lost-on-compass');
});

test('paused average', async ({ openApp, captureScreen }) => {
  const phone = await openPrecisePosition(openApp);
  await advanceSeconds(phone, 8);
  await pressButton(phone, 'survey.point.action');
  await advanceSeconds(phone, 3);
  await phone.simulator.setState({ hasSatelliteSignal: false });
  await advanceSeconds(phone, 6);
  await captureScreen('averaging-paused');
  await pressButton(phone, 'survey.point.save');
  await pressButton(phone, 'survey.point.view');
  await captureScreen('saved-point');
});

test('wrong base position', async ({ openApp, captureScreen }) => {
  const phone = await openPrecisePosition(openApp, { casterMode: 'wrongBasePosition' });
  await enterCaster(phone);
  await pressButton(phone, 'gnss.form.connect');
  await advanceSeconds(phone, 8);
  await phone.page.getByText(phone.t('gnss.wrongBase.message')).scrollIntoViewIfNeeded();
  await captureScreen('wrong-base-position');
});

test('caster failures', async ({ openApp, captureScreen }) => {
  const phone = await openPrecisePosition(openApp);
  await enterCaster(phone, { password: 'wrong' });
  await pressButton(phone, 'gnss.form.connect');
  await advanceSeconds(phone, 2);
  await captureScreen('wrong-password');
  await phone.simulator.setState({ casterMode: 'down' });
  await pressButton(phone, 'gnss.mountpoints.action');
  await advanceSeconds(phone, 2);
  await captureScreen('mountpoints-failed');
});

test('correction form', async ({ openApp, captureScreen }) => {
  test.slow();
  const phone = await openPrecisePosition(openApp, { hasNavigationMessages: false });
  const { page, t } = phone;
  await advanceSeconds(phone, 2);
  await captureScreen('no-orbits');
  await phone.simulator.setState({ ephemerisDownloadOutcome: 'http_error' });
  await pressButton(phone, 'gnss.noOrbits.action');
  await captureScreen('orbits-failed');
  await enterCaster(phone, { port: '70000', mountpoint: '' });
  await pressButton(phone, 'gnss.form.connect');
  await captureScreen('invalid-fields');
  await page.getByLabel(t('gnss.form.port'), { exact: true }).fill('443');
  await pressButton(phone, 'gnss.mountpoints.action');
  await advanceSeconds(phone, 1);
  await captureScreen('mountpoints');
  await page.getByRole('radio', { name: 'NEAREST' }).click();
  await captureScreen('position-consent');
  await pressButton(phone, 'gnss.consent.position.confirm');
  await page.getByLabel(t('gnss.form.port'), { exact: true }).fill('2101');
  await pressButton(phone, 'gnss.form.connect');
  await advanceSeconds(phone, 2);
  await page.getByText(t('gnss.form.ephemerisHelp')).scrollIntoViewIfNeeded();
  await captureScreen('no-tls');
  await pressButton(phone, 'gnss.failures.tls_handshake.action');
  await captureScreen('plain-text-consent');
});

test('unsupported phone', async ({ openApp, captureScreen }) => {
  const phone = await openPrecisePosition(openApp, {
    rawGnssSupport: 'unsupported',
    promptAnswers: { localNetwork: 'denied' },
  });
  await advanceSeconds(phone, 1);
  await captureScreen('unsupported');
  await connectReceiver(phone);
  await advanceSeconds(phone, 2);
  await captureScreen('external-receiver');
});

test('location denied', async ({ openApp, captureScreen }) => {
  await openPrecisePosition(openApp, { permissions: { location: 'denied' } });
  await captureScreen('denied');
});

test('status with Battery Saver', async ({ openApp, captureScreen }) => {
  const phone = await openPrecisePosition(openApp);
  await phone.simulator.setState({ isBatterySaverOn: true });
  await advanceSeconds(phone, 2);
  await captureScreen('battery-saver');
});
