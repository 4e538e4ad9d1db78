import {
  leaveGarage,
  pressButton,
  rideElevator,
  startGuidance,
  startParking,
  UNDERGROUND,
  walkSteps,
} from '../support/screens/trackScreens';
import { expect, test } from './fixtures';

const REALISTIC_GARAGE = { ...UNDERGROUND, isAirplaneMode: false, hasRealisticSensors: true };

async function openTab({ page, simulator, t }, name) {
  await page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click();
  await simulator.advanceTime(3000);
}

test('from the car to the street and back, hours later', async ({ openApp, captureScreen }) => {
  test.slow();
  const phone = await openApp({ simulatorState: REALISTIC_GARAGE });
  const { page, simulator, t } = phone;
  await startParking(phone);
  await captureScreen('recording');
  await openTab(phone, 'compass');
  await captureScreen('compass-underground');
  await openTab(phone, 'track');
  await leaveGarage(phone);
  await walkSteps(phone, 120, 90);
  await captureScreen('saved');
  await walkSteps(phone, 120, 90);

  await simulator.skipTime(3 * 3_600_000);
  await phone.restartApp();
  await openTab(phone, 'compass');
  await simulator.rotatePhone({ trueHeadingDeg: 270 });
  await simulator.advanceTime(40_000);
  await captureScreen('compass');
  await openTab(phone, 'targets');
  await captureScreen('targets');
  await page.getByRole('button', { name: t('compass.mark.defaultName') }).click();
  await page.getByText(t('track.guidance.planning')).waitFor();
  await simulator.advanceTime(6000);
  await captureScreen('approaching');
  await walkSteps(phone, 240, 270);
  await captureScreen('entrance');
  await simulator.setState({ hasSatelliteSignal: false });
  await rideElevator(phone, -9);
  await captureScreen('off-course');
  await walkSteps(phone, 24, 180);
  await walkSteps(phone, 12, 270);
  await captureScreen('on-course');
  await walkSteps(phone, 18, 270);
  await walkSteps(phone, 30, 180);
  await captureScreen('arrived');
  await pressButton(phone, 'common.actions.done');
  await openTab(phone, 'compass');
  await expect(page.getByTestId('car-card')).toHaveCount(0);
});

test('a shortcut without a barometer', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { ...UNDERGROUND, hasBarometer: false } });
  await startParking(phone);
  // On a short screen the banner is collapsed, and its dialog has the action.
  await phone.page.getByText(phone.t('track.car.walkOut.title')).click();
  await pressButton(phone, 'track.car.walkOut.action');
  await leaveGarage(phone);
  await walkSteps(phone, 130, 90);
  await walkSteps(phone, 100, 0);
  await walkSteps(phone, 130, 270);
  await startGuidance(phone);
  await captureScreen('shortcut');
  await walkSteps(phone, 100, 180);
  await captureScreen('unknown-floor');
});

test('a ride that ends between two floors', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: UNDERGROUND });
  await startParking(phone);
  await leaveGarage(phone);
  await startGuidance(phone);
  await captureScreen('due-floor');
  await phone.simulator.setState({ hasSatelliteSignal: false });
  await rideElevator(phone, -7.8);
  await phone.simulator.advanceTime(9000);
  await phone.page.getByText(phone.t('track.uncertainFloor.title')).waitFor();
  await captureScreen('uncertain-floor');
});
