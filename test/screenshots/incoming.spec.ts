import { createPhoto, MONTMARTRE_TAGS } from '../support/data/createPhoto';
import { pressButton } from '../support/screens/targetScreens';
import { test } from './fixtures';

const ROUTE_FILE = {
  name: 'Lac Blanc.gpx',
  bytes: Buffer.from(
    '<gpx><rte><rtept lat="45.96" lon="6.887"/><rtept lat="45.97" lon="6.884"/>' +
      '<rtept lat="45.981" lon="6.891"/></rte></gpx>',
  ),
};

function pressQuickAction(phone, id) {
  return phone.evaluate(({ simulator }, value) => simulator.otherApps.pressQuickAction(value), id);
}

test('files', async ({ openApp, captureScreen }) => {
  const phone = await openApp();
  const { page, simulator, t } = phone;
  await phone.sendFile(ROUTE_FILE);
  const confirmButton = page.getByText(t('track.import.confirm', { count: 1, value: '1' }));
  await confirmButton.waitFor();
  await captureScreen('route-preview');
  await confirmButton.click();
  await page.getByText(t('track.actions.follow'), { exact: true }).waitFor();
  await captureScreen('route-imported');
  await pressButton(phone, 'common.actions.more');
  await page.getByRole('menuitem', { name: /GPX/ }).click();
  await page.getByText(t('common.export.title')).waitFor();
  await captureScreen('export');
  await pressButton(phone, 'common.export.save');
  await phone.sendFile(createPhoto(MONTMARTRE_TAGS));
  await page.getByText(t('targets.form.save')).waitFor();
  await captureScreen('photo');
  await simulator.setState({ isDiskFull: true });
  await phone.sendFile(ROUTE_FILE);
  await page.getByText(t('incoming.file.refused')).waitFor();
  await captureScreen('disk-full');
  await phone.evaluate(({ services }) => {
    services.incomingRequests.copyFile = () => new Promise(() => {});
  });
  await phone.sendFile(ROUTE_FILE);
  await captureScreen('copying');
});

test('file during onboarding', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ isFreshInstall: true });
  await phone.sendFile(ROUTE_FILE);
  await phone.page.getByText(phone.t('incoming.file.deferred')).waitFor();
  await captureScreen('deferred');
});

test('quick actions', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { hasSatelliteSignal: false } });
  const { page, simulator, t } = phone;
  await pressQuickAction(phone, 'backToCar');
  await page.getByText(t('incoming.noCar')).waitFor();
  await captureScreen('no-car');
  await pressQuickAction(phone, 'markHere');
  await captureScreen('mark-waiting');
  await pressButton(phone, 'incoming.mark.skip');
  await captureScreen('mark-question');
  await pressButton(phone, 'common.actions.cancel');
  await simulator.setPermission('location', 'blocked');
  await captureScreen('mark-blocked');
  await simulator.setPermission('location', 'granted');
  await simulator.setState({ hasSatelliteSignal: true });
  await pressQuickAction(phone, 'markHere');
  await page.getByText(t('common.actions.undo'), { exact: true }).waitFor();
  await captureScreen('mark-saved');
});
