import { expectWithin } from '../../../../../test/support/data/trailFixtures';
import { startTrack, walkSteps } from '../../../../../test/support/scenarios/startTrack';
import { flushPromises, simulateChanges } from '../../../../../test/support/startRuntime';
import { MS_PER_HOUR } from '../../../../core/units/time';

/** The trail leads 15 m north, 15 m east to a checkpoint, two floors up and 15 m north. */
async function startReturnToCar() {
  const { simulator, runtime } = await startTrack();
  walkSteps(simulator, 20, 0);
  walkSteps(simulator, 20, 90);
  runtime.track.getActiveTrack().addCheckpoint();
  simulator.rideElevator(6);
  simulator.advanceTime(3000);
  walkSteps(simulator, 20, 0);
  runtime.track.startReturn();
  await flushPromises();
  simulator.clearEvents();
  simulator.advanceTime(1000);
  return { simulator, runtime };
}

/** Does what `announcement` says, as a user who cannot see the screen would. */
function followAnnouncement(simulator, announcement) {
  const rotateBy = (angleDeg) =>
    simulator.rotatePhone({ trueHeadingDeg: simulator.getState().trueHeadingDeg + angleDeg });
  const [, side, angle = 90] = announcement.match(/Turn (left|right)(?: (\d+) degrees)?\./) ?? [];
  const [, floorCount] = announcement.match(/Go down (\d) floors?\./) ?? [];
  if (side !== undefined) {
    rotateBy(side === 'left' ? -angle : Number(angle));
  } else if (announcement.includes('Turn around.')) {
    rotateBy(180);
  } else if (floorCount !== undefined) {
    simulator.rideElevator(-3 * floorCount);
  } else {
    simulator.walkSteps(4);
  }
  simulator.advanceTime(3500);
}

test('leads to the start by announcements alone', async () => {
  const { simulator, runtime } = await startReturnToCar();
  const getAnnouncement = () => simulator.getEventDetails('announcement').at(-1);
  for (
    let actionCount = 0;
    actionCount < 40 && !getAnnouncement().includes('here');
    actionCount++
  ) {
    followAnnouncement(simulator, getAnnouncement());
  }
  const { eastM, northM, heightM } = runtime.track.getActiveTrack().status.getValue().position;
  expect(getAnnouncement()).toMatch(/^You’re here/);
  expect(Math.hypot(eastM, northM, heightM)).toBeLessThan(5);
});

test('announces the elevator at its own position despite barometer noise', async () => {
  const { runtime } = await startReturnToCar();
  expectWithin(runtime.track.guidance.getValue().nextFloorChange.distanceM, 15, 1);
});

test('announces nothing while the user stands still', async () => {
  const { simulator } = await startReturnToCar();
  simulator.advanceTime(30_000);
  expect(simulator.getEventDetails('announcement')).toHaveLength(1);
});

test('vibrates for the turn, and with a double pulse once the user faces the route', async () => {
  const { simulator } = await startReturnToCar();
  simulator.rotatePhone({ trueHeadingDeg: 180 });
  expect(simulator.getEventDetails('haptic')).toEqual(['turnRight', 'doublePulse']);
});

test.each(['speech', 'tone'])('guides by %s once that is switched on', async (eventType) => {
  const { runtime, simulator } = await startReturnToCar();
  runtime.store.updateSettings({ speaksDirections: true, playsDirectionTone: true });
  await simulateChanges(simulator, {}, 1000);
  expect(simulator.getEventDetails(eventType)).toHaveLength(1);
});

test('announces that the user has left the trail', async () => {
  const { simulator } = await startReturnToCar();
  walkSteps(simulator, 40, 90);
  expect(simulator.getEventDetails('announcement').at(-1)).toMatch(/off the trail\. Turn around/);
});

test('aims at the start after the last checkpoint is skipped', async () => {
  const { simulator, runtime } = await startReturnToCar();
  runtime.track.skipCheckpoint();
  simulator.advanceTime(1000);
  expectWithin(runtime.track.guidance.getValue().legDistanceM, 45, 2);
});

test('plans and updates the guidance in the background', async () => {
  const { simulator, runtime } = await startReturnToCar();
  simulator.setState({ isForeground: false });
  runtime.track.skipCheckpoint();
  walkSteps(simulator, 20, 180);
  expect(runtime.track.guidance.getValue().maneuver).toEqual({
    kind: 'change_floor',
    floorCount: -2,
    distanceM: 0,
  });
});

test('ends the guidance when the user keeps recording', async () => {
  const { track } = (await startReturnToCar()).runtime;
  track.cancelReturn();
  expect([track.getPhase(), track.guidance.getValue()]).toEqual(['recording', null]);
});

/** The way back leads 15 m east and, after a right turn, 15 m south. */
async function startReturnAroundCorner() {
  const { simulator, runtime } = await startTrack();
  walkSteps(simulator, 20, 0);
  walkSteps(simulator, 20, 270);
  runtime.track.startReturn();
  await flushPromises();
  simulator.rotatePhone({ trueHeadingDeg: 90 });
  const getAnnouncement = () => simulator.getEventDetails('announcement').at(-1);
  return { simulator, runtime, getAnnouncement };
}

test('says straight ahead to a user who stops and turns as soon as the turn is spoken', async () => {
  const { simulator, getAnnouncement } = await startReturnAroundCorner();
  for (
    let stepCount = 0;
    stepCount < 20 && !getAnnouncement().startsWith('Turn right.');
    stepCount++
  ) {
    simulator.walkSteps(1);
  }
  expect(getAnnouncement()).toMatch(/^Turn right\./);
  simulator.rotatePhone({ trueHeadingDeg: 180 });
  simulator.advanceTime(4000);
  expect(getAnnouncement()).toMatch(/^Straight ahead/);
});

test('says turn around to a user who walks the wrong way with the screen off', async () => {
  const { simulator, getAnnouncement } = await startReturnAroundCorner();
  walkSteps(simulator, 14, 90);
  simulator.setState({ isForeground: false });
  simulator.rotatePhone({ trueHeadingDeg: 270 });
  simulator.walkSteps(12);
  expect(getAnnouncement()).toMatch(/^Turn around/);
});

test('gives no turn while the user stands with the phone in a pocket', async () => {
  const { simulator, runtime } = await startReturnAroundCorner();
  simulator.setState({ carryMode: 'front_pocket' });
  simulator.advanceTime(4000);
  expect(runtime.track.guidance.getValue()).toMatchObject({
    turnDeg: null,
    maneuver: { kind: 'walk' },
  });
});

test('releases the sensors after 3 h at rest in the background', async () => {
  const { simulator } = await startReturnToCar();
  await simulateChanges(simulator, { isForeground: false }, 1000);
  simulator.skipTime(3 * MS_PER_HOUR);
  await simulateChanges(simulator, {}, 2000);
  expect(simulator.getActiveResources().join()).not.toMatch(
    /backgroundExecution|barometer|locationFixes|motionSensors|ticker/,
  );
});

test('saves the walk when the notification’s Stop is pressed', async () => {
  const { simulator, runtime } = await startReturnToCar();
  simulator.ongoingNotification.pressButton();
  expect(runtime.store.tracks.getValue()).toMatchObject([{ state: 'finished' }]);
});
