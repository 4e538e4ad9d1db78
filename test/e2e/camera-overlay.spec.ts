import { expectAccessible } from '../support/expectAccessible';
import { expect, test as appTest } from '../support/fixtures';
import {
  MOUNTAIN_STATE,
  storeMountainArea,
  TILE_SERVER_FIXTURE,
} from '../support/screens/mapSetup';
import { openNavigateScreen, PARKED_CAR } from '../support/screens/openNavigateScreen';
import {
  CAMERA_PERMISSIONS,
  CHAMONIX,
  createCameraAttitude,
  openCameraView,
} from '../support/screens/pointingScreens';

const test = appTest.extend(TILE_SERVER_FIXTURE);

const OFFLINE_STATE = { isAirplaneMode: true, permissions: CAMERA_PERMISSIONS };

test('places a target by the field of view of the cropped frame, in Arabic too', async ({
  openApp,
  page,
}) => {
  const simulatorState = {
    ...OFFLINE_STATE,
    ...createCameraAttitude(PARKED_CAR.trueBearingDeg - 8, 0),
  };
  await openCameraView(await openApp({ language: 'ar', sampleData: ['targets'], simulatorState }));
  // The frame's 66° span the 844 dp of the screen: 195 + 422 × tan 8° / tan 33°.
  const expectedX = 286.3;

  await expect
    .poll(async () => {
      const box = await page.getByRole('button', { name: /^Parked car/ }).boundingBox();
      return box ? Math.abs(box.x + box.width / 2 - expectedX) : Infinity;
    })
    .toBeLessThan(4);
});

test('leads from an edge marker to the target', async ({ openApp, page }) => {
  const phone = await openApp({
    sampleData: ['targets'],
    simulatorState: { ...OFFLINE_STATE, ...createCameraAttitude(136, 0) },
  });
  await openNavigateScreen(phone);

  await page.getByRole('button', { name: 'Camera view' }).click();
  await expect(
    page.getByRole('button', { name: 'Parked car, 240 metres, 74 degrees left' }),
  ).toBeVisible();

  await phone.simulator.rotatePhone({ trueHeadingDeg: PARKED_CAR.trueBearingDeg });
  await expect(
    page.getByRole('button', { name: 'Parked car, 240 metres', exact: true }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('announces the direction of a target as the phone turns', async ({ openApp, page }) => {
  const phone = await openApp({
    sampleData: ['targets'],
    simulatorState: { ...OFFLINE_STATE, ...createCameraAttitude(136, 0) },
  });
  await openNavigateScreen(phone);
  await page.getByRole('button', { name: 'Camera view' }).click();

  await phone.simulator.rotatePhone({ trueHeadingDeg: PARKED_CAR.trueBearingDeg - 40 });

  await expect
    .poll(() => phone.simulator.getEventDetails('announcement'))
    .toContainEqual(expect.stringMatching(/^Parked car, 240 metres, \d+ degrees\sright/));
});

test('saves a mountain in view as a target', async ({ openApp, page }) => {
  const phone = await openApp({
    simulatorState: { ...OFFLINE_STATE, ...CHAMONIX, ...createCameraAttitude(178, 16) },
  });
  await openCameraView(phone);

  await page.getByRole('button', { name: 'Mont Blanc, 10.1 kilometres' }).click();
  await page.getByText('10.1 km · 4° right · 20° up').waitFor();
  await page.getByRole('button', { name: 'Save' }).click();

  expect(await phone.evaluate(({ runtime }) => runtime.store.targets.getValue())).toMatchObject([
    { name: 'Mont Blanc', icon: 'mountain' },
  ]);
});

test('dragging the ridge line corrects the heading', async ({ openApp, page, tileServer }) => {
  const phone = await openApp({
    simulatorState: {
      ...tileServer.createState(),
      ...MOUNTAIN_STATE,
      ...createCameraAttitude(35, 15),
      permissions: CAMERA_PERMISSIONS,
    },
  });
  await storeMountainArea(phone);
  await openCameraView(phone);
  await page.getByRole('button', { name: /^Gleirschspitze/ }).hover();

  await page.mouse.move(100, 280);
  await page.mouse.down();
  await page.mouse.move(220, 280, { steps: 12 });
  await page.mouse.up();

  // 120 dp are 10.6°, of which the gesture's activation takes up to 2°.
  await expect(page.getByRole('heading', { name: /^2[4-6]° NNE$/ })).toBeVisible();
});

test('on iOS, offers only Continue before the camera prompt', async ({ openApp, page }) => {
  const permissions = { location: 'granted', camera: 'denied' };
  const phone = await openApp({
    simulatorState: { ...OFFLINE_STATE, permissions, requiresNeutralRationale: true },
  });

  await openCameraView(phone);

  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await expect(page.getByRole('button', { name: phone.t('cameraOverlay.useCompass') })).toHaveCount(
    0,
  );
});

test('starts after the camera permission is granted', async ({ openApp, page }) => {
  const phone = await openApp({
    simulatorState: { ...OFFLINE_STATE, permissions: { location: 'granted', camera: 'denied' } },
  });
  await openCameraView(phone);

  await phone.simulator.setPromptAnswer('camera', 'granted');
  await page.getByRole('button', { name: 'Allow camera' }).click();

  await expect(page.getByRole('heading', { name: '312° NW' })).toBeVisible();
});
