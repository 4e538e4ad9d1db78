import { startWatch } from '../../../../test/support/scenarios/startWatch';
import { QIBLA_DESTINATION_ID } from '../../qibla/model/qiblaDestination';

const SENSOR_RESOURCES = ['backgroundExecution', 'locationFixes', 'motionSensors', 'ticker'];

function listSensorResources(simulator) {
  return simulator.getActiveResources().filter((name) => SENSOR_RESOURCES.includes(name));
}

test('runs no sensor while the watch app is closed', async () => {
  const { simulator } = await startWatch();

  expect(listSensorResources(simulator)).toEqual([]);
});

test('keeps guiding with the screen of the phone off', async () => {
  const { simulator, followTarget, advanceSeconds, getFace } = await startWatch({
    trueHeadingDeg: 50,
  });
  await followTarget(120);

  simulator.setState({ isForeground: false });
  simulator.walkSteps(160);
  await advanceSeconds(6);

  expect(getFace().kind).toBe('arrived');
});

test('asks for the phone app when location cannot start in the background', async () => {
  const { simulator, advanceSeconds, getFace } = await startWatch();
  simulator.setState({ isForeground: false, watchAppState: 'active' });

  simulator.watch.model.selectDestination(QIBLA_DESTINATION_ID);
  await advanceSeconds(1);

  expect(getFace().kind).toBe('openPhone');
});

test('starts guiding once the phone app is opened', async () => {
  const { simulator, followTarget, advanceSeconds, getFace } = await startWatch({
    isForeground: false,
  });
  await followTarget();

  simulator.setState({ isForeground: true });
  await advanceSeconds(3);

  expect(getFace().kind).toBe('offCourse');
});

test('changes the destination while the phone stays in a pocket', async () => {
  const { simulator, followTarget, advanceSeconds, getFace } = await startWatch();
  await followTarget();
  simulator.setState({ isForeground: false });

  simulator.watch.model.selectDestination(null);
  await advanceSeconds(10);
  simulator.watch.model.selectDestination(QIBLA_DESTINATION_ID);
  await advanceSeconds(1);

  expect(getFace().kind).toBe('offCourse');
});

test('stops the sensors 30 s after the watch returns to its list', async () => {
  const { simulator, followTarget, advanceSeconds } = await startWatch();
  await followTarget();

  simulator.watch.model.selectDestination(null);
  await advanceSeconds(31);

  expect(listSensorResources(simulator)).toEqual([]);
});

test('stops the sensors at once when the user leaves the watch app', async () => {
  const { simulator, followTarget, advanceSeconds } = await startWatch();
  await followTarget();

  simulator.watch.model.selectDestination(null);
  simulator.setState({ watchAppState: 'closed' });
  await advanceSeconds(0);

  expect(listSensorResources(simulator)).toEqual([]);
});

test('stops the sensors after a minute without a watch status', async () => {
  const { simulator, followTarget, advanceSeconds } = await startWatch();
  await followTarget();

  simulator.setState({ dropsWatchMessages: true });
  await advanceSeconds(61);

  expect(listSensorResources(simulator)).toEqual([]);
});

test.each([
  [9, 'offCourse'],
  [11, 'openPhone'],
])(
  'after %i minutes with the watch app suspended, the face is %s',
  async (minuteCount, expected) => {
    const { simulator, followTarget, advanceSeconds, getFace } = await startWatch();
    await followTarget();
    simulator.setState({ isForeground: false, watchAppState: 'closed' });
    await advanceSeconds(1);
    simulator.skipTime(minuteCount * 60_000);
    await advanceSeconds(2);

    simulator.setState({ watchAppState: 'active' });
    await advanceSeconds(2);

    expect(getFace().kind).toBe(expected);
  },
);

test('does not restart the sensors when a closed watch app reconnects', async () => {
  const { simulator, followTarget, advanceSeconds } = await startWatch();
  await followTarget();
  simulator.setState({ watchConnection: 'outOfRange', watchAppState: 'closed' });
  await advanceSeconds(61);

  simulator.setState({ watchConnection: 'connected' });
  await advanceSeconds(1);

  expect(listSensorResources(simulator)).toEqual([]);
});

test('stops the sensors when the followed target is deleted', async () => {
  const { simulator, runtime, followTarget, advanceSeconds } = await startWatch();

  runtime.store.targets.deleteEntity(await followTarget());
  await advanceSeconds(1);

  expect(listSensorResources(simulator)).toEqual([]);
});

test('opens the destination on an Apple Watch whose app starts later', async () => {
  const { simulator, followTarget, advanceSeconds, getFace } = await startWatch({
    watchPlatform: 'watchOs',
  });
  await followTarget();

  simulator.setState({ isForeground: false, watchAppState: 'active' });
  await advanceSeconds(1);

  expect(getFace()).toMatchObject({ name: 'Car', kind: 'offCourse' });
});

test('deleteData returns the watch to its list without restarting the sensors', async () => {
  const { simulator, runtime, followTarget, advanceSeconds, getFace } = await startWatch();
  await followTarget();

  runtime.watch.deleteData();
  await advanceSeconds(6);

  expect(getFace()).toBeNull();
  expect(listSensorResources(simulator)).toEqual([]);
});
