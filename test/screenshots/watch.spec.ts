import { openBesideWatch, openWatchSettings, walkAndReturn } from '../support/screens/watchScreens';
import { test } from './fixtures';

const WATCH_VIEWPORT = { width: 280, height: 280 };
const WATCH_ONLY_STYLE = `
  body :not(.watch, .watch *, iframe, :has(.watch, iframe)) { display: none }
  .watch { position: fixed; top: 16px; left: 16px; z-index: 9; outline: 99px solid var(--page) }`;

function sendSampleTargets({ runtime: { store } }) {
  for (const { id } of store.targets.getValue().slice(0, 3)) {
    store.targets.updateEntity(id, { showOnWatch: true });
  }
}

test('pairing', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  await openWatchSettings(phone.page, phone.t);
  for (const watchConnection of ['noWatch', 'notInstalled', 'outOfRange', 'connected']) {
    await phone.simulator.setState({ watchConnection });
    await phone.evaluate(sendSampleTargets);
    await captureScreen(`pairing-${watchConnection}`);
  }
  await phone.page.getByRole('button', { name: phone.t('watch.actions.chooseTargets') }).click();
  await captureScreen('choose-targets');
  await phone.page.keyboard.press('Escape');
  await phone.simulator.setState({ hasOtherWatchVersion: true, watchAppState: 'active' });
  await captureScreen('pairing-other-version');

  await phone.simulator.setState({
    hasOtherWatchVersion: false,
    watchAppState: 'closed',
    watchPlatform: 'watchOs',
  });
  await phone.restartApp();
  await openWatchSettings(phone.page, phone.t);
  await captureScreen('pairing-apple-watch');
});

test('controls', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  const { page, t } = phone;
  await phone.evaluate(sendSampleTargets);
  await page.getByRole('tab', { name: t('common.tabs.targets') }).click();
  await captureScreen('target-list');

  await page.getByRole('button', { name: /Louvre/ }).click({ delay: 700 });
  await captureScreen('target-menu');

  await phone.simulator.setState({ watchConnection: 'outOfRange' });
  await page.getByRole('menuitem', { name: t('watch.actions.send') }).click();
  await captureScreen('target-queued');

  await phone.evaluate(({ runtime }) => runtime.feedback.dismissToast());
  await page.getByRole('button', { name: /Eiffel Tower/ }).click();
  await page.getByText(t('watch.title'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('target-detail');

  await page.getByRole('button', { name: t('targets.detail.navigate') }).click();
  await captureScreen('navigate');

  await phone.restartApp();
  await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
  await page.getByRole('button', { name: t('qibla.title') }).click();
  await captureScreen('qibla');

  await phone.restartApp();
  await page.getByRole('tab', { name: t('common.tabs.track') }).click();
  await page.evaluate(walkAndReturn);
  await page.getByRole('button', { name: t('watch.actions.open') }).waitFor();
  await captureScreen('return');
});

test('watch', async ({ page, defaultSetup, captureScreen }) => {
  const { frame, watch, setState, advanceTime } = await openBesideWatch(page, {
    ...defaultSetup,
    sampleData: ['targets'],
    simulatorState: { watchAppState: 'active', trueHeadingDeg: 14 },
  });
  await page.addStyleTag({ content: WATCH_ONLY_STYLE });
  await page.setViewportSize(WATCH_VIEWPORT);

  async function captureState(name: string, changes, durationMs = 2000) {
    await setState(changes);
    await advanceTime(durationMs);
    await captureScreen(`watch-${name}`);
  }

  await captureState('empty', {});
  await (await frame.evaluateHandle(() => window.preview)).evaluate(sendSampleTargets);
  await captureState('list', {});
  await watch.getByRole('button', { name: /Parked car/ }).click();
  await captureState('arrow', {});
  await captureState('on-course', { trueHeadingDeg: 62 });
  await captureState('poor-compass', { watchCompass: 'unreliable' });
  await captureState('no-compass', { watchCompass: 'none' });
  await captureState('ambient', { watchCompass: 'reliable', watchAppState: 'ambient' });
  await captureState(
    'last-position',
    { watchAppState: 'active', hasSatelliteSignal: false },
    50_000,
  );
  await captureState(
    'no-phone',
    { watchConnection: 'outOfRange', hasSatelliteSignal: true },
    125_000,
  );
  await captureState('open-phone', { watchConnection: 'connected', isForeground: false });
  await captureState('location-off', { isForeground: true, permissions: {} }, 6000);
  await setState({ permissions: { location: 'granted' }, isForeground: false });
  await setState({ isForeground: true });
  await frame.evaluate(() => window.preview.simulator.walkSteps(320));
  await captureState('arrived', {}, 6000);
});
