import {
  connectBluetoothReceiver,
  movePole,
  openReceiverScreen,
  storeField,
} from '../support/screens/fieldScreens';
import { advanceSeconds, pressButton } from '../support/screens/gnssScreens';
import { openTrackTab } from '../support/screens/trackScreens';
import { test } from './fixtures';

const CORNERS_M = [
  [0, 0],
  [-4, 39.6],
  [21.3, 62.2],
  [58.4, 54.8],
  [63.2, 19],
  [40.5, -5.2],
];

async function openField(openApp, cornersM) {
  const phone = await openReceiverScreen(openApp, { trueHeadingDeg: 312 });
  await connectBluetoothReceiver(phone);
  await storeField(phone, cornersM);
  await pressButton(phone, 'common.actions.done');
  await phone.page.getByRole('button', { name: 'North field' }).click();
  return phone;
}

test('receiver', async ({ openApp, captureScreen }) => {
  const phone = await openReceiverScreen(openApp);
  await advanceSeconds(phone, 2);
  await captureScreen('receiver-permission');
  await connectBluetoothReceiver(phone);
  await captureScreen('receiver-connected');
  await pressButton(phone, 'common.actions.done');
  await phone.simulator.setState({ nmeaOutputMode: 'noAccuracy' });
  await advanceSeconds(phone, 8);
  await captureScreen('receiver-no-accuracy');
  await pressButton(phone, 'gnss.receiver.title');
  await phone.simulator.setState({ isBluetoothOn: false });
  await advanceSeconds(phone, 4);
  await captureScreen('receiver-bluetooth-off');
});

test('boundary', async ({ openApp, captureScreen }) => {
  test.slow();
  const phone = await openField(openApp, CORNERS_M.slice(0, 2));
  await captureScreen('boundary-incomplete');
  await storeField(phone, CORNERS_M.slice(0, 5));
  await movePole(phone, CORNERS_M[5]);
  await pressButton(phone, 'survey.point.action');
  await phone.simulator.advanceTime(47_000);
  await captureScreen('point-averaging');
  await phone.simulator.walkSteps(8);
  await captureScreen('point-departed');
  await pressButton(phone, 'survey.point.save');
  await phone.page.getByRole('button', { name: phone.t('survey.point.view') }).waitFor();
  await phone.evaluate(({ runtime }) => runtime.feedback.dismissToast());
  await captureScreen('boundary');
  await storeField(phone, [CORNERS_M[1], CORNERS_M[0]]);
  await captureScreen('boundary-crossing');
  await pressButton(phone, 'survey.boundary.export');
  await captureScreen('export');
});

test('walked boundary', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['tracks'], simulatorState: { timeScale: 0 } });
  const { page, t } = phone;
  await openTrackTab(phone);
  await page.getByRole('button', { name: 'River loop' }).click();
  await pressButton(phone, 'common.actions.more');
  await page.getByRole('menuitem', { name: t('survey.boundary.action') }).click();
  await page.getByRole('img', { name: t('survey.boundary.plan') }).waitFor();
  await captureScreen('walked-boundary');
  await pressButton(phone, 'common.actions.save');
  await pressButton(phone, 'measure.view');
  await captureScreen('saved-boundary');
});

test('stake-out', async ({ openApp, captureScreen }) => {
  test.slow();
  const phone = await openField(openApp, CORNERS_M);
  await phone.page.getByText(`${phone.t('survey.boundary.points')} · 6`).click();
  await captureScreen('points');
  await phone.page.getByRole('button', { name: 'Corner 3' }).click();
  await movePole(phone, [22, 58]);
  await captureScreen('stake-out-arrow');
  await movePole(phone, [21.37, 61.83]);
  await captureScreen('stake-out-bullseye');
  await movePole(phone, CORNERS_M[2]);
  await captureScreen('stake-out-on-point');
  await phone.simulator.setState({ casterMode: 'down' });
  await phone.simulator.advanceTime(35_000);
  await phone.evaluate(({ runtime }) => runtime.feedback.dismissToast());
  await captureScreen('stake-out-float');
  await phone.simulator.setState({ nmeaOutputMode: 'silent' });
  await advanceSeconds(phone, 7);
  await captureScreen('stake-out-silent');
});
