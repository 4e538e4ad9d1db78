import { enterCaster, openPrecisePosition } from '../support/screens/gnssScreens';
import { LINK_STATE, openLinkScreen } from '../support/screens/linkScreens';
import { openSettings, openSettingsRow } from '../support/screens/settingsScreens';
import { openAddTarget } from '../support/screens/targetScreens';
import { expect, test } from './fixtures';

const KEYBOARD_HEIGHT_FRACTION = 0.4;

/** The preview has no keyboard, so the window shrinks by the height of one. */
async function captureLastField({ page }, captureScreen, name) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({
    width,
    height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)),
  });
  const lastField = page.getByRole('textbox').last();
  await lastField.click();
  await captureScreen(name);
  await expect.soft(lastField).toBeInViewport({ ratio: 0.9 });
  await page.setViewportSize({ width, height });
}

test('target form', async ({ openApp, captureScreen }) => {
  const phone = await openApp();
  await openAddTarget(phone, 'coords');
  await captureLastField(phone, captureScreen, 'target');
});

test('correction form', async ({ openApp, captureScreen }) => {
  const phone = await openPrecisePosition(openApp);
  await enterCaster(phone);
  await captureLastField(phone, captureScreen, 'corrections');
});

test('join form', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: LINK_STATE });
  await openLinkScreen(phone, 'join');
  await captureLastField(phone, captureScreen, 'join');
});

test('backup form', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  await openSettings(phone);
  await openSettingsRow(phone, 'backup.save.title');
  await captureLastField(phone, captureScreen, 'backup');
});
