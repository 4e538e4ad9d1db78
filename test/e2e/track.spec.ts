import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import {
  addNamedCheckpoint,
  leaveGarage,
  openTrackTab,
  pressButton,
  rideElevator,
  startGuidance,
  startParking,
  startRecording,
  UNDERGROUND,
  walkSteps,
} from '../support/screens/trackScreens';

const ROUTE_GPX = `<gpx version="1.1"><rte><name>Quay</name>
  <rtept lat="48.853" lon="2.3055"/><rtept lat="48.854" lon="2.3055"/></rte></gpx>`;

/** Returns the arrow's angle from the top of the screen, in [0, 180]. */
function readArrowAngleDeg(page) {
  return page.getByTestId('trail-arrow').evaluate((arrow) => {
    const { a, b } = new DOMMatrix(getComputedStyle(arrow).transform);
    return Math.abs((Math.atan2(b, a) * 180) / Math.PI);
  });
}

async function openSampleTrack(openApp) {
  const phone = await openApp({ sampleData: ['tracks'], simulatorState: UNDERGROUND });
  await openTrackTab(phone);
  await phone.page.getByRole('button', { name: 'Market hall' }).click();
  return phone;
}

async function selectMenuItem(phone, name) {
  await pressButton(phone, 'common.actions.more');
  await phone.page.getByRole('menuitem', { name }).click();
}

test('acceptance 7: Return points back about 15 m after 20 steps in airplane mode', async ({
  openApp,
}) => {
  const phone = await openApp({ simulatorState: UNDERGROUND });
  await startRecording(phone);
  await walkSteps(phone, 20, 0);
  await pressButton(phone, 'track.checkpoint.add');
  const guidance = await startGuidance(phone);

  await expect(guidance).toHaveAccessibleName('Turn around. 15 metres to Start');
  await expect.poll(() => readArrowAngleDeg(phone.page)).toBeGreaterThan(175);
  await expectAccessible(phone.page);
});

test('leads back to the car through turns, an elevator and a reload', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: UNDERGROUND });
  const { page, simulator } = phone;
  await startParking(phone);
  await walkSteps(phone, 20, 0);
  await walkSteps(phone, 20, 90);
  await addNamedCheckpoint(phone, 'Lift');
  await rideElevator(phone, 6);
  await expect(page.getByRole('group', { name: 'Floors, 2 floors up' })).toBeVisible();

  await phone.restartApp();
  await pressButton(phone, 'track.actions.resume');
  await simulator.advanceTime(4000);
  await walkSteps(phone, 20, 0);
  await expect(page.getByRole('group', { name: 'Steps, 60' })).toBeVisible();
  await expectAccessible(page);

  const guidance = await startGuidance(phone);
  await expect(guidance).toHaveAccessibleName(/1[45] metres to Lift/);
  await walkSteps(phone, 20, 180);
  await expect(guidance).toHaveAccessibleName(/^Go down 2 floors\./);
  await rideElevator(phone, -6);
  await walkSteps(phone, 8, 270);
  await expect(guidance).toContainText(/Next turn: left in (8|9|10)\sm/);
  await walkSteps(phone, 12, 270);
  await walkSteps(phone, 20, 180);
  await expect(guidance).toContainText('You’re here');
  await pressButton(phone, 'common.actions.done');
  await expect(page.getByRole('button', { name: 'Parked car' })).toBeVisible();
});

test('returns along a saved track once the position is confirmed', async ({ openApp }) => {
  const phone = await openSampleTrack(openApp);
  const guidance = await startGuidance(phone);
  await expect(guidance).toHaveAccessibleName(/position is uncertain/);
  await pressButton(phone, 'track.uncertain.action');
  await phone.simulator.advanceTime(400);
  await expect(guidance).toHaveAccessibleName(
    /^Turn left in 7\d metres\. 158 metres to Flower stall$/,
  );
});

test('counts floors with a floor height that has a decimal comma', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: UNDERGROUND });
  const { page } = phone;
  await startRecording(phone);
  await rideElevator(phone, -9);
  await pressButton(phone, 'track.options.title');
  await page.getByRole('button', { name: 'Floor height' }).click();
  await page.getByRole('textbox').fill('4,5');
  await pressButton(phone, 'common.actions.save');
  await expect(page.getByLabel('Floors, 2 floors down')).toBeAttached();
});

test('measures the distance with the camera instead of the step length', async ({ openApp }) => {
  const permissions = { ...UNDERGROUND.permissions, camera: 'granted' };
  const phone = await openApp({
    settings: { stepLengthM: 0.4 },
    simulatorState: { ...UNDERGROUND, permissions, usesArCore: false },
  });
  const { page, simulator } = phone;
  await startRecording(phone);
  await pressButton(phone, 'track.options.title');
  await page.getByRole('switch', { name: 'Use the camera' }).click();
  await expect(async () => {
    await simulator.advanceTime(1000);
    await expect(page.getByText('Camera on')).toBeVisible({ timeout: 200 });
  }).toPass();
  await walkSteps(phone, 20, 0);
  await expect(page.getByRole('group', { name: /^Distance, 1[45] metres/ })).toBeVisible();
});

test('announces that the app must stay open without the permissions', async ({ openApp }) => {
  const permissions = { location: 'blocked', activity: 'blocked', notifications: 'blocked' };
  const phone = await openApp({ simulatorState: { ...UNDERGROUND, permissions } });

  await startRecording(phone);

  await expect
    .poll(() => phone.simulator.getEventDetails('announcement'))
    .toContain('Keep the app open. Recording with the screen off needs location.');
});

test('the tab bar shows a recording from another tab', async ({ openApp, page }) => {
  await startRecording(await openApp({ simulatorState: UNDERGROUND }));

  await page.getByRole('tab', { name: 'Compass' }).click();

  await expect(page.getByRole('tab', { name: 'Track, Recording your walk' })).toBeVisible();
});

test('pans the drawing with a drag', async ({ openApp }) => {
  const phone = await openSampleTrack(openApp);
  const { page } = phone;
  await pressButton(phone, 'targets.detail.expandMap');
  await page.getByRole('button', { name: 'Zoom in' }).click({ trial: true });
  const label = page.getByRole('img', { name: 'Drawing of the trail' }).getByText('Entrance');
  const { x, y } = await label.boundingBox();
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 100, y, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await label.boundingBox()).x - x).toBeGreaterThan(60);
});

test('renames a saved track', async ({ openApp }) => {
  const phone = await openSampleTrack(openApp);
  await selectMenuItem(phone, 'Rename');
  await phone.page.getByRole('textbox').fill('Fish market');
  await pressButton(phone, 'common.actions.save');
  await pressButton(phone, 'common.actions.back');
  await expect(phone.page.getByRole('button', { name: 'Fish market' })).toBeVisible();
  await expectAccessible(phone.page);
});

test('deletes a saved track after a confirmation', async ({ openApp }) => {
  const phone = await openSampleTrack(openApp);
  await selectMenuItem(phone, 'Delete');
  await pressButton(phone, 'common.actions.delete');
  await expect(phone.page.getByText('2 walks')).toBeVisible();
});

test('exports a saved track as GPX', async ({ openApp }) => {
  const phone = await openSampleTrack(openApp);
  await selectMenuItem(phone, 'Export as GPX');
  const { name, bytes } = await phone.shareExport();
  expect(name).toBe('Market hall.gpx');
  expect(new TextDecoder().decode(bytes).match(/<trkpt /g)).toHaveLength(641);
});

test('saves an export to the phone', async ({ openApp }) => {
  const phone = await openSampleTrack(openApp);
  await selectMenuItem(phone, 'Export as GPX');
  await pressButton(phone, 'common.export.save');
  await expect(phone.page.getByText('File saved')).toBeVisible();
  expect(await phone.simulator.getEventDetails('savedFile')).toEqual(['Market hall.gpx']);
});

test('opens a route that another app sends for the second time', async ({ openApp }) => {
  const phone = await openApp();
  const file = { name: 'quay.gpx', bytes: new TextEncoder().encode(ROUTE_GPX) };
  await phone.sendFile(file);
  await phone.page.getByRole('button', { name: 'Import 1 track' }).click();
  await pressButton(phone, 'common.actions.back');
  await phone.sendFile(file);
  await pressButton(phone, 'targetImport.openRoute');
  await expect(phone.page.getByRole('heading', { name: 'Quay' })).toBeVisible();
});

test('renames a parked car in Targets, and starts its guidance on Compass', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: UNDERGROUND });
  const { page, simulator } = phone;
  await startParking(phone);
  await walkSteps(phone, 20, 0);
  await page.getByRole('tab', { name: 'Targets' }).click();
  await selectMenuItem(phone, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Van');
  await pressButton(phone, 'common.actions.save');

  await page.getByRole('tab', { name: 'Compass' }).click();
  await page.getByRole('button', { name: 'Van' }).click();
  await simulator.advanceTime(2000);

  await expect(page.getByTestId('trail-guidance')).toHaveAccessibleName(/15 metres to Van/);
});

test('the pin of a parked car leads along its trail', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: UNDERGROUND });
  const { page, simulator } = phone;
  await startParking(phone);
  await leaveGarage(phone);
  await walkSteps(phone, 100, 90);
  await page.getByRole('tab', { name: 'Compass' }).click();
  await simulator.advanceTime(2000);

  await page.getByRole('button', { name: /^Parked car/ }).click();

  await expect(page.getByRole('heading', { name: 'Way back' })).toBeVisible();
});

test('follows an imported route', async ({ openApp }) => {
  const phone = await openApp({ simulatorState: { ...UNDERGROUND, hasSatelliteSignal: true } });
  await phone.queueFileToPick({ name: 'quay.gpx', bytes: new TextEncoder().encode(ROUTE_GPX) });
  await openTrackTab(phone);
  await pressButton(phone, 'track.ready.follow');
  await pressButton(phone, 'targetImport.choose');
  await phone.page.getByRole('button', { name: 'Import 1 track' }).click();
  const guidance = await startGuidance(phone, 'track.actions.follow');
  await expect(guidance).toHaveAccessibleName('Straight ahead. 111 metres to End');
});

for (const backdrop of ['grid', 'map']) {
  test.describe(`the ${backdrop} of a way back that leads east`, () => {
    async function returnEastward(openApp) {
      const phone = await openApp({ simulatorState: { ...UNDERGROUND, hasSatelliteSignal: true } });
      await phone.evaluate(
        ({ runtime }, value) => runtime.store.trailBackdrop.setValue(value),
        backdrop,
      );
      await startRecording(phone);
      await walkSteps(phone, 20, 270);
      await pressButton(phone, 'track.checkpoint.add');
      await walkSteps(phone, 30, 270);
      await phone.simulator.rotatePhone({ trueHeadingDeg: 90 });
      await startGuidance(phone);
      return phone;
    }

    /** Where the checkpoint's marker is, from the middle of the window's width. */
    async function measureMarkerOffsetDp({ page }) {
      const { x, width } = await page
        .getByRole('img', { name: /^(Checkpoint 1|Drawing of the trail)/ })
        .getByText('1', { exact: true })
        .evaluate((badge) => badge.getBoundingClientRect().toJSON());
      return x + width / 2 - page.viewportSize().width / 2;
    }

    test('has the checkpoint straight ahead', async ({ openApp }) => {
      const phone = await returnEastward(openApp);
      await expect.poll(async () => Math.abs(await measureMarkerOffsetDp(phone))).toBeLessThan(15);
    });

    test('has the checkpoint on the right once north is up', async ({ openApp }) => {
      const phone = await returnEastward(openApp);
      await pressButton(phone, 'map.controls.stopHeadingUp');
      await expect.poll(() => measureMarkerOffsetDp(phone)).toBeGreaterThan(40);
    });

    test('keeps turning with the user after a zoom', async ({ openApp }) => {
      const phone = await returnEastward(openApp);
      await pressButton(phone, 'map.controls.zoomIn');
      await expect(phone.page.getByRole('button', { name: 'Stop turning the map' })).toBeVisible();
    });
  });
}

test.describe('at the elevator down to the car', () => {
  async function returnToElevator(openApp) {
    const phone = await openApp({ simulatorState: UNDERGROUND });
    await startParking(phone);
    await leaveGarage(phone);
    const guidance = await startGuidance(phone);
    await phone.simulator.setState({ hasSatelliteSignal: false });
    return { phone, guidance };
  }

  test('the entrance is no longer ahead after the ride', async ({ openApp }) => {
    const { phone } = await returnToElevator(openApp);
    const entrance = phone.page.getByRole('group', { name: /^Entrance/ });
    await entrance.waitFor();
    await rideElevator(phone, -9);
    await expect(entrance).toHaveCount(0);
  });

  test('“I’m there” overrules the floor count', async ({ openApp }) => {
    const { phone, guidance } = await returnToElevator(openApp);
    await phone.page.getByText('Already on that floor?').waitFor();
    await pressButton(phone, 'track.uncertain.action');
    await phone.simulator.advanceTime(1000);
    await expect(guidance).not.toHaveAccessibleName(/floors/);
  });

  test('“I’m there” ends the question after a ride that stops between floors', async ({
    openApp,
  }) => {
    const { phone, guidance } = await returnToElevator(openApp);
    await rideElevator(phone, -7.8);
    await phone.simulator.advanceTime(9000);
    await phone.page.getByText('Are you on the right floor?').waitFor();
    await pressButton(phone, 'track.uncertain.action');
    await phone.simulator.advanceTime(1000);
    await expect(guidance).not.toHaveAccessibleName(/Check your floor/);
  });
});

test('shows no distance along a saved track while the position is unknown', async ({ openApp }) => {
  const phone = await openSampleTrack(openApp);
  await startGuidance(phone);
  const name = `Start, ${phone.t('common.unknownValue')}`;
  await expect(phone.page.getByRole('group', { name })).toBeVisible();
});
