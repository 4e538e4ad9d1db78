import { expect } from '@playwright/test';

/** No fix and no network. Time passes only through the simulator's methods. */
export const UNDERGROUND = {
  isAirplaneMode: true,
  hasSatelliteSignal: false,
  trueHeadingDeg: 0,
  timeScale: 0,
  permissions: { activity: 'granted', notifications: 'granted' },
};

/** Exceeds the time for which "Mark here" waits for a first fix. */
export const FIX_TIMEOUT_MS = 11_000;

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

/** Imports a file with waypoints and one route from the Track tab, which opens that route. */
export async function importRoute(phone, file) {
  await phone.queueFileToPick(file);
  await openTrackTab(phone);
  await pressButton(phone, 'track.ready.follow');
  await pressButton(phone, 'targetImport.choose');
  await pressButton(phone, 'track.import.confirmAll');
  await phone.page.getByRole('button', { name: phone.t('track.actions.reverse') }).waitFor();
}

/** Presses "Mark here" without a signal, and accepts the offer to record. */
export async function startParking(phone) {
  await pressButton(phone, 'compass.mark.action');
  await phone.simulator.advanceTime(FIX_TIMEOUT_MS);
  await pressButton(phone, 'track.offer.action');
  await phone.simulator.advanceTime(4000);
}

/** From the car round two corners to the elevator, and three floors up into the open. */
export async function leaveGarage(phone) {
  await walkSteps(phone, 30, 0);
  await walkSteps(phone, 30, 90);
  await walkSteps(phone, 24, 0);
  await rideElevator(phone, 9);
  await phone.simulator.setState({ hasSatelliteSignal: true });
  await phone.simulator.advanceTime(15_000);
}
