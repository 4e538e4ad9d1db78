import { expectWithin } from '../../../../test/support/data/trailFixtures';
import {
  relaunchApp,
  waitUntilOpened,
  walkSteps,
} from '../../../../test/support/scenarios/startTrack';
import { flushPromises, startRuntime } from '../../../../test/support/startRuntime';
import { createObservable } from '../../../core/state/Observable';
import { computeLeg, formatHereLabel } from '../../../runtime/destinations/Leg';
import { describeTurnCard } from './guidance/describeTurnCard';
import { registerTrailDestination } from './guidance/trailDestination';

function findCar(runtime) {
  return runtime.destinations.findDestination('car');
}

function readTurnCard({ localization, track }) {
  return describeTurnCard(track.guidance.getValue(), localization.getValue());
}

/** The user is 30 m north of the car, without a signal. */
async function walkFromCar() {
  const phone = await startRuntime({ trueHeadingDeg: 0, hasSatelliteSignal: false });
  phone.runtime.track.startParking('Parked car');
  await flushPromises();
  phone.simulator.advanceTime(4000);
  walkSteps(phone.simulator, 40);
  return phone;
}

/** The recording has finished, and the user is 75 m east of the elevator. */
async function reachStreet() {
  const phone = await walkFromCar();
  phone.simulator.rideElevator(9);
  phone.simulator.setState({ hasSatelliteSignal: true });
  phone.simulator.advanceTime(10_000);
  walkSteps(phone.simulator, 100, 90);
  await phone.runtime.store.flushChanges();
  return phone;
}

async function startReturn({ runtime, simulator }) {
  runtime.track.returnToCar();
  await waitUntilOpened(runtime);
  simulator.advanceTime(4000);
}

function walkToCar(simulator) {
  walkSteps(simulator, 100, 270);
  simulator.setState({ hasSatelliteSignal: false });
  simulator.rideElevator(-9);
  simulator.advanceTime(3000);
  walkSteps(simulator, 40, 180);
}

test('the car is a destination before the first fix', async () => {
  const { runtime } = await walkFromCar();
  expect(findCar(runtime)).toMatchObject({ name: 'Parked car', caption: 'Recording your way out' });
});

test('the car is located at the entrance', async () => {
  const { runtime, simulator } = await reachStreet();
  runtime.position.state.retainSource();
  simulator.advanceTime(5000);
  expectWithin(computeLeg(runtime.position.state.getValue(), findCar(runtime)).distanceM, 75, 5);
});

test('the pin does not say "Here" three floors above the car', async () => {
  const { runtime, simulator } = await reachStreet();
  runtime.position.state.retainSource();
  walkSteps(simulator, 100, 270);
  const leg = computeLeg(runtime.position.state.getValue(), findCar(runtime));
  expect(formatHereLabel(leg, runtime.localization.getValue()).text).toBe('Entrance');
});

test('the car keeps its floor after a restart', async () => {
  const { simulator } = await reachStreet();
  expect(findCar(await relaunchApp(simulator)).caption).toBe('3 floors down');
});

test('a step of the recording does not rebuild the destinations', async () => {
  const { runtime, simulator } = await walkFromCar();
  const expected = runtime.destinations.getValue();
  walkSteps(simulator, 10);
  expect(runtime.destinations.getValue()).toBe(expected);
});

test('a reached car is no destination, also if the app ends before Done', async () => {
  const phone = await reachStreet();
  await startReturn(phone);
  walkToCar(phone.simulator);
  await phone.runtime.store.flushChanges();
  expect(findCar(await relaunchApp(phone.simulator))).toBeUndefined();
});

test('the car stays a destination when guidance stops before it', async () => {
  const phone = await reachStreet();
  await startReturn(phone);
  walkSteps(phone.simulator, 100, 270);
  phone.runtime.track.stopTrack();
  expect(findCar(phone.runtime).name).toBe('Parked car');
});

test('a reached car is a destination again when its recording continues', async () => {
  const phone = await walkFromCar();
  await startReturn(phone);
  walkSteps(phone.simulator, 40, 180);
  expect(findCar(phone.runtime)).toBeUndefined();
  phone.runtime.track.cancelReturn();
  expect(findCar(phone.runtime)).toBeDefined();
});

describe.each([
  ['recording', walkFromCar],
  ['saved', reachStreet],
  [
    'guiding',
    async () => {
      const phone = await reachStreet();
      await startReturn(phone);
      return phone;
    },
  ],
])('while its track is %s', (_, startScenario) => {
  test('the car keeps a new name', async () => {
    const phone = await startScenario();
    phone.runtime.track.renameCar('Van');
    await startReturn(phone);
    expect(findCar(phone.runtime).name).toBe('Van');
    expect(phone.runtime.track.guidance.getValue().destinationName).toBe('Van');
  });

  test('deleting the car leaves no track', async () => {
    const { runtime, simulator } = await startScenario();
    runtime.track.deleteCar();
    walkSteps(simulator, 10);
    expect(runtime.store.tracks.getValue()).toEqual([]);
  });
});

describe('the turn card', () => {
  test.each([
    [270, 'primary', 'Straight ahead'],
    [230, 'neutral', 'Bear right'],
    [0, 'neutral', 'Turn left'],
    [90, 'neutral', 'Turn around'],
  ])('at a heading of %d° is %s and says "%s"', async (trueHeadingDeg, tone, headline) => {
    const phone = await reachStreet();
    phone.simulator.rotatePhone({ trueHeadingDeg });
    await startReturn(phone);
    expect(readTurnCard(phone.runtime)).toMatchObject({ tone, headline });
  });

  test('names the entrance first, and then the floors', async () => {
    const phone = await reachStreet();
    await startReturn(phone);
    expect(readTurnCard(phone.runtime)).toMatchObject({
      detail: expect.stringMatching(/^7\d\sm to Entrance$/),
      note: { text: 'Then go down 3 floors' },
    });
  });

  test('names the car at the arrival', async () => {
    const phone = await reachStreet();
    await startReturn(phone);
    walkToCar(phone.simulator);
    expect(readTurnCard(phone.runtime)).toMatchObject({
      headline: 'You’re here',
      note: { text: 'Parked car' },
    });
  });
});

test('a car on the level of its entrance shows the date of parking', async () => {
  const { runtime, simulator } = await walkFromCar();
  simulator.setState({ hasSatelliteSignal: true });
  walkSteps(simulator, 120, 90);

  expect(findCar(runtime).caption).toMatch(/^Parked 15 Jan, 21:4\d$/);
});

test('the watch marks the distance as approximate when the phone does', async () => {
  const phone = await reachStreet();
  await startReturn(phone);
  const { runtime } = phone;
  const guidance = createObservable(null);
  const registerSource = jest.fn();
  registerTrailDestination({ ...runtime, destinations: { registerSource } }, guidance);
  guidance.setValue({ ...runtime.track.guidance.getValue(), certainty: 'approximate' });

  const [, listDestinations] = registerSource.mock.lastCall;
  const [trail] = listDestinations('return', runtime.localization.getValue());

  expect(trail.readGuidance().distance.text).toMatch(/^~/);
});
