import { expect } from '@playwright/test';

/** No fix and no network. Time passes only through the simulator's methods. */
export const UNDERGROUND = {
  isAirplaneMode: true,
  hasSatelliteSignal: false,
  trueHeadingDeg: 0,
  timeScale: 0,
  permissions: { activity: 'granted', notifications: 'granted' },
};

export async function pressButton({ page, t }, key) {
  await page
    .getByRole('button', { name: t(key), exact: true })
    .last()
    .click();
}

export async function openTrackTab({ page, simulator, t }) {
  await page.getByRole('tab', { name: t('common.tabs.track') }).click();
  await simulator.advanceTime(2000);
}

export async function startRecording(phone) {
  await openTrackTab(phone);
  await pressButton(phone, 'track.ready.start');
  await phone.simulator.advanceTime(4000);
}

export async function walkSteps({ simulator }, stepCount, trueHeadingDeg) {
  await simulator.rotatePhone({ trueHeadingDeg });
  await simulator.walkSteps(stepCount);
  await simulator.advanceTime(400);
}

/** Includes the time for the doors to open. */
export async function rideElevator({ simulator }, heightChangeM) {
  await simulator.rideElevator(heightChangeM);
  await simulator.advanceTime(3000);
}

export async function addNamedCheckpoint(phone, label) {
  await pressButton(phone, 'track.checkpoint.add');
  await pressButton(phone, 'track.checkpoint.name');
  await phone.page.getByRole('textbox').fill(label);
  await pressButton(phone, 'common.actions.save');
}

/** Presses the button with the translation `key` and returns the guidance card. */
export async function startGuidance(phone, key = 'track.actions.return') {
  await pressButton(phone, key);
  await expect(phone.page.getByText(phone.t('track.guidance.planning'))).toBeVisible();
  await phone.simulator.advanceTime(4000);
  return phone.page.getByTestId('trail-guidance');
}
