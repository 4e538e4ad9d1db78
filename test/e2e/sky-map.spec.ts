import type { Page } from '@playwright/test';

import type { Phone } from '../support/browser/Phone';
import { LUXOR } from '../support/data/skySites';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { createCameraAttitude, openSkyMap, searchSkyMap } from '../support/screens/pointingScreens';
import { choosePlace, getButton, openSkyTab, selectSkyTab } from '../support/screens/skyScreens';

/** The line of sight on a screen of 390 × 844 dp. */
const CENTER = { x: 195, y: 371 };

// Sirius is in this direction from Paris when the tests start.
test.use({
  defaultSetup: { simulatorState: { isAirplaneMode: true, ...createCameraAttitude(146, 18) } },
});

function locateMap(page: Page, visibleName: string) {
  return page.getByRole('img', { name: new RegExp(`In view:.*${visibleName}`) });
}

/** Waits in the page, so that its 200 ms text timer and the frames after it have run. */
function waitForPendingFrames(page: Page) {
  return page.evaluate(async () => {
    await new Promise((resolve) => setTimeout(resolve, 500));
    for (let frameCount = 0; frameCount < 10; frameCount++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

test('identifies a tapped star', async ({ openApp, page }) => {
  await openSkyMap(await openApp());

  await locateMap(page, 'Sirius').click({ position: CENTER });

  await expect(page.getByRole('button', { name: 'Sirius Star · Canis Major' })).toBeVisible();
  await expectAccessible(page);
});

test('guides to a planet by speech and vibration', async ({ openApp }) => {
  const phone = await openApp();
  const { simulator } = phone;
  const getAnnouncements = () => simulator.getEventDetails('announcement');
  await openSkyMap(phone);

  await searchSkyMap(phone, 'Jupiter');
  await expect.poll(getAnnouncements).toContain('Turn left. Jupiter: 55 degrees away');

  await simulator.rotatePhone(createCameraAttitude(88, 17));
  await expect.poll(getAnnouncements).toContain('Found: Jupiter. Planet · Leo');
  expect(await simulator.getEventDetails('haptic')).toEqual(['pulse']);
});

test('confirms no planet under magnetic interference', async ({ openApp, page }) => {
  const phone = await openApp({ simulatorState: createCameraAttitude(88, 40) });
  const { simulator } = phone;
  await openSkyMap(phone);
  await searchSkyMap(phone, 'Jupiter');
  await simulator.setState({ hasMagneticDisturbance: true });
  await expect(async () => {
    await simulator.advanceTime(3000);
    await expect(page.getByText('Magnetic interference')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await simulator.rotatePhone(createCameraAttitude(88, 17));

  await expect(page.getByText('Near here: Jupiter', { exact: true })).toBeVisible();
  expect(await simulator.getEventDetails('haptic')).toEqual([]);
});

test('warns before it guides to the Sun', async ({ openApp, page }) => {
  const phone = await openApp();
  const guidance = page.getByText(/Sun: \d+° away, below the horizon/);
  await openSkyMap(phone);

  await searchSkyMap(phone, 'Sun');
  await expect(page.getByText('Never look at the Sun')).toBeVisible();
  await expect(guidance).toBeHidden();

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(guidance).toBeVisible();
});

test('warns when the Sun rises beside the object of a running guidance', async ({
  openApp,
  page,
}) => {
  // Jupiter is 12° from the Sun, which rises at 06:45.
  const phone = await openApp({ unixTimeMs: Date.parse('2027-08-15T05:00+02:00') });
  await openSkyMap(phone);
  await searchSkyMap(phone, 'Jupiter');
  await page.getByText(/Jupiter: \d+° away/).waitFor();

  await phone.simulator.setUnixTime(Date.parse('2027-08-15T08:00+02:00'));

  await expect(page.getByText('Never look at the Sun')).toBeVisible();
});

test('warns of the real Sun while a distant place is chosen for planning', async ({
  openApp,
  page,
}) => {
  // Jupiter is 12° from the Sun, which is up in Paris and has set in Luxor.
  const phone = await openSkyTab(openApp, { unixTimeMs: Date.parse('2027-08-15T19:30+02:00') });
  await choosePlace(phone, { ...LUXOR, name: 'Luxor', purpose: 'planning' });

  await getButton(phone, /^Jupiter,/).click();
  await getButton(phone, 'Point to it').click();

  await expect(page.getByText('Never look at the Sun')).toBeVisible();
});

test('guides from the fix while a distant place is chosen for planning', async ({
  openApp,
  page,
}) => {
  const phone = await openSkyTab(openApp, { unixTimeMs: Date.parse('2027-07-29T09:00+02:00') });
  await choosePlace(phone, { ...LUXOR, name: 'Luxor', purpose: 'planning' });

  await getButton(phone, /^Jupiter,/).click();
  await getButton(phone, 'Point to it').click();

  // In Luxor it is about 25° up, which is the altitude of the Sun in Paris.
  await expect(page.getByRole('group', { name: /^Height, \d degrees above/ })).toBeVisible();
});

test('follows the phone again after a drag', async ({ openApp, page }) => {
  await openSkyMap(await openApp());
  await locateMap(page, 'Sirius').hover({ position: { x: 40, y: CENTER.y } });

  await page.mouse.down();
  await page.mouse.move(380, CENTER.y, { steps: 5 });
  await expect(locateMap(page, 'Alphard')).toBeVisible();
  await page.mouse.up();

  await page.getByRole('button', { name: 'Follow my phone' }).click();
  await expect(page.getByText('Facing 146° · 18° up')).toBeVisible();
});

test('widens the view with a pinch', async ({ openApp, page }) => {
  await openSkyMap(await openApp());
  await locateMap(page, 'Sirius').waitFor();
  await expect(locateMap(page, 'Capella')).toBeHidden();
  const session = await page.context().newCDPSession(page);

  for (const [index, offset] of [160, 140, 120, 80, 40].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((offsetX) => ({ x: CENTER.x + offsetX, y: CENTER.y })),
    });
  }

  await expect(locateMap(page, 'Capella')).toBeVisible();
});

test.describe('at another time', () => {
  async function openTimeBar(phone: Phone): Promise<void> {
    await openSkyMap(phone);
    await getButton(phone, 'See another time').click();
  }

  async function openClosePair(phone: Phone): Promise<void> {
    await selectSkyTab(phone, 'events');
    await getButton(phone, 'Moon near Jupiter').click();
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Sky map' }).click();
  }

  test('shows both bodies of a close pair', async ({ openApp, page }) => {
    await openClosePair(await openSkyTab(openApp));

    await expect(page.getByRole('button', { name: '23 Jan 2027, 23:00' })).toBeVisible();
    await expect(locateMap(page, 'Jupiter, Moon')).toBeVisible();
  });

  test('shows a satellite above the horizon during a later pass', async ({ openApp, page }) => {
    // The sample elements come from the simulated download.
    const phone = await openSkyTab(openApp, {
      sampleData: ['satellites'],
      simulatorState: { isAirplaneMode: false },
    });
    await getButton(phone, 'Space Station').click();

    await getButton(phone, /\d\d:\d\d, /).click();
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Sky map' }).click();

    await expect(page.getByText(/^View \d+° · \d+° up/)).toBeVisible();
    await expect(locateMap(page, 'Space Station')).toBeVisible();
  });

  test('guides the phone, not the centred view', async ({ openApp, page }) => {
    const phone = await openSkyTab(openApp);
    await openClosePair(phone);

    await getButton(phone, 'Guide me to it').click();

    await expect(page.getByText(/^Jupiter: \d+° away/)).toBeVisible();
    expect(await phone.simulator.getEventDetails('haptic')).not.toContain('pulse');
  });

  test('leaves a planned place for guidance', async ({ openApp, page }) => {
    const phone = await openSkyTab(openApp);
    await choosePlace(phone, { ...LUXOR, name: 'Luxor', purpose: 'planning' });
    await openClosePair(phone);

    await getButton(phone, 'Guide me to it').click();

    await expect(page.getByText('Jupiter: 55° away')).toBeVisible();
  });

  test('returns to the present', async ({ openApp, page }) => {
    await openClosePair(await openSkyTab(openApp));

    await page.getByRole('button', { name: 'Back to now' }).click();

    await expect(page.getByRole('group', { name: 'Rose, 19:52' })).toBeVisible();
  });

  test('advances as the time scale is dragged left', async ({ openApp, page }) => {
    await openClosePair(await openSkyTab(openApp));
    const scale = page.getByRole('slider', { name: 'Time' });

    await scale.dragTo(scale, {
      sourcePosition: { x: 300, y: 24 },
      targetPosition: { x: 140, y: 24 },
      steps: 8,
    });

    await expect(page.getByRole('button', { name: /^24 Jan 2027, 01:/ })).toBeVisible();
  });

  test('shows the sky of a chosen date', async ({ openApp, page }) => {
    await openTimeBar(await openApp());

    await page.getByRole('button', { name: '15 Jan 2027' }).click();
    await page.getByRole('button', { name: 'Next month' }).click();
    await page.getByRole('radio', { name: '28 February' }).click();

    await expect(locateMap(page, 'Alphard')).toBeVisible();
  });

  test('warns about the Sun before any guidance by day', async ({ openApp, page }) => {
    const phone = await openApp({ unixTimeMs: Date.parse('2027-01-15T12:00:00Z') });
    await openTimeBar(phone);

    await searchSkyMap(phone, 'Jupiter');

    await expect(page.getByText('Never look at the Sun')).toBeVisible();
  });
});

test('draws nothing while the phone is still', async ({ openApp, page }) => {
  const phone = await openApp({ simulatorState: { timeScale: 0 } });
  await expect.poll(phone.simulator.getActiveResources).toContain('locationFixes');
  await phone.simulator.advanceTime(100);
  await openSkyMap(phone);
  await page.getByRole('heading', { name: 'Sky map' }).waitFor();
  await expect.poll(phone.simulator.getActiveResources).toContain('motionSensors');
  await phone.simulator.advanceTime(4000);
  await locateMap(page, 'Sirius').waitFor();
  // The sky's rotation is applied at each multiple of 10 s.
  await phone.simulator.setUnixTime(Date.parse('2027-01-15T20:41:08Z'));
  await phone.simulator.advanceTime(4000);
  await waitForPendingFrames(page);
  const counter = await page.evaluateHandle(() => {
    const counts = { frameCount: 0 };
    const { clear } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.clear = function (mask) {
      counts.frameCount++;
      clear.call(this, mask);
    };
    return counts;
  });
  const getFrameCount = () => counter.evaluate(({ frameCount }) => frameCount);

  await phone.simulator.advanceTime(4000);
  await waitForPendingFrames(page);
  expect(await getFrameCount()).toBe(0);

  await phone.simulator.rotatePhone({ trueHeadingDeg: 150 });
  await expect.poll(getFrameCount).toBeGreaterThan(0);
});
