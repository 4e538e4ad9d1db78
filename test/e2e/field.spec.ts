import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import {
  connectBluetoothReceiver,
  movePole,
  offsetPosition,
  openReceiverScreen,
  storeField,
} from '../support/screens/fieldScreens';
import { advanceSeconds, openPrecisePosition, pressButton } from '../support/screens/gnssScreens';

const CORNERS_M = [
  [0, 0],
  [60, 0],
  [60, 40],
  [0, 40],
];

async function saveFirstCorner(phone) {
  const { page } = phone;
  await pressButton(phone, 'survey.point.action');
  await advanceSeconds(phone, 4);
  await page.getByLabel('Name', { exact: true }).fill('Corner 1');
  await page.getByLabel('Pole height').fill('2,0');
  await pressButton(phone, 'targets.form.collection');
  await pressButton(phone, 'targets.form.newCollection');
  await page.getByRole('dialog').getByLabel('Name').fill('North field');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await pressButton(phone, 'survey.point.save');
}

test('logs a field with a Bluetooth receiver, measures it, stakes out and exports', async ({
  openApp,
}) => {
  test.slow();
  const phone = await openReceiverScreen(openApp);
  const { page } = phone;

  await test.step('connect', async () => {
    await connectBluetoothReceiver(phone);
    await expect(page.getByRole('radio', { name: 'Rover 4F2A' })).toContainText('Connected');
    await expectAccessible(page);
    await pressButton(phone, 'common.actions.done');
  });

  await test.step('log the corners', async () => {
    await saveFirstCorner(phone);
    await page.getByRole('button', { name: 'North field' }).click();
    for (const offsetM of CORNERS_M.slice(1)) {
      await movePole(phone, offsetM);
      await pressButton(phone, 'survey.point.action');
      await advanceSeconds(phone, 4);
      await pressButton(phone, 'survey.point.save');
    }
  });

  await test.step('read and save the area', async () => {
    await expect(
      page.getByRole('group', { name: /^Area, 2,(399|400|401) square metres/ }),
    ).toBeVisible();
    await expectAccessible(page);
    await pressButton(phone, 'common.actions.save');
    expect(
      await phone.evaluate(({ runtime }) => runtime.store.measurements.getValue()),
    ).toMatchObject([
      {
        name: 'North field',
        value: expect.closeTo(2400, -0.5),
        perimeterM: expect.closeTo(200, 1),
      },
    ]);
  });

  await test.step('stake out a corner', async () => {
    await page.getByText('Points · 4').click();
    await page.getByRole('button', { name: 'Corner 3' }).click();
    await movePole(phone, [59.75, 39.65]);
    await expect(page.getByText('Forward')).toBeVisible();
    await expect(page.getByText('Right', { exact: true })).toBeVisible();
    await expectAccessible(page);
    await movePole(phone, CORNERS_M[2]);
    await expect(page.getByText('On the point')).toBeVisible();
    await pressButton(phone, 'navigate.stop');
  });

  await test.step('export', async () => {
    await pressButton(phone, 'survey.boundary.export');
    await page.getByRole('menuitem', { name: 'GeoJSON' }).click();
    const { features } = JSON.parse(Buffer.from((await phone.shareExport()).bytes).toString());
    expect(features).toMatchObject(
      CORNERS_M.map(offsetPosition).map(({ lat, lon }, index) => ({
        geometry: {
          coordinates: [expect.closeTo(lon, 6), expect.closeTo(lat, 6), expect.closeTo(33, 2)],
        },
        properties: {
          name: `Corner ${index + 1}`,
          fix_type: 'fixed',
          readings: 5,
          pole_length_m: 2,
        },
      })),
    );
  });
});

test('saves a point on a phone without raw measurements', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp, { rawGnssSupport: 'unsupported' });
  await pressButton(phone, 'survey.point.action');
  await advanceSeconds(phone, 3);
  await pressButton(phone, 'survey.point.save');
  await expect(phone.page.getByText('“Point 1” saved to your targets')).toBeVisible();
});

test('does not confirm a point that did not reach the disk', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp, { rawGnssSupport: 'unsupported' });
  await pressButton(phone, 'survey.point.action');
  await advanceSeconds(phone, 3);
  await phone.simulator.setState({ isDiskFull: true });
  await pressButton(phone, 'survey.point.save');
  await expect(phone.page.getByText(phone.t('common.storage.notSaved'))).toBeVisible();
});

test('shows Supported only after the phone has delivered measurements', async ({ openApp }) => {
  const phone = await openPrecisePosition(openApp, { hasSatelliteSignal: false });
  await advanceSeconds(phone, 2);
  await expect(phone.page.getByText('Supported', { exact: true })).toBeHidden();
  await phone.simulator.setState({ hasSatelliteSignal: true });
  await advanceSeconds(phone, 2);
  await expect(phone.page.getByText('Supported', { exact: true })).toBeVisible();
});

test('Navigate hands over to stake-out 4.5 m from a centimetre point', async ({ openApp }) => {
  const phone = await openReceiverScreen(openApp);
  await connectBluetoothReceiver(phone);
  await storeField(phone, [[0, 20]]);
  await pressButton(phone, 'common.actions.done');
  await pressButton(phone, 'common.actions.back');
  await phone.page.getByRole('tab', { name: 'Targets' }).click();
  await phone.page.getByRole('button', { name: 'Corner 1' }).click();
  await pressButton(phone, 'targets.detail.navigate');
  await movePole(phone, [0, 15.5]);
  await expect(phone.page.getByText('Pole height').last()).toBeVisible();
  expect(await phone.simulator.getEventDetails('haptic')).not.toContain('longPulse');
});

test('stake-out without a compass states the accuracy of a coarse point on arrival', async ({
  openApp,
}) => {
  const phone = await openReceiverScreen(openApp, { hasMagnetometer: false });
  const { page } = phone;
  await connectBluetoothReceiver(phone);
  await storeField(phone, CORNERS_M);
  await phone.evaluate(({ runtime }) =>
    runtime.store.targets.updateEntity('corner1', { accuracyM: 5 }),
  );
  await pressButton(phone, 'common.actions.done');
  await page.getByRole('button', { name: 'North field' }).click();
  await page.getByText('Points · 4').click();
  await page.getByRole('button', { name: 'Corner 1' }).click();

  await movePole(phone, CORNERS_M[0]);

  await expect(page.getByText('On the point')).toBeVisible();
  await expect(page.getByText(/^This point was measured to/)).toBeVisible();
});
