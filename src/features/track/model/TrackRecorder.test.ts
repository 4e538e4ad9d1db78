import { expectWithin } from '../../../../test/support/data/trailFixtures';
import { relaunchApp, startTrack, walkSteps } from '../../../../test/support/scenarios/startTrack';
import { flushPromises } from '../../../../test/support/startRuntime';
import { BACKGROUND_BATCH_INTERVAL_MS } from '../../../runtime/orientation/MotionSampler';
import {
  checkpointSchema,
  MAXIMUM_CHECKPOINT_COUNT,
  trackMetadataSchema,
} from '../../../store/tracks';

const ENTER_PHASE = {
  recording: () => undefined,
  paused: (track) => track.pauseTrack(),
  returning: (track) => track.startReturn(),
};

function getStatus(runtime) {
  return runtime.track.getActiveTrack().status.getValue();
}

async function walkAndEnterPhase(phase) {
  const { simulator, runtime } = await startTrack();
  walkSteps(simulator, 20);
  ENTER_PHASE[phase](runtime.track);
  await flushPromises();
  return { simulator, runtime };
}

describe.each(Object.keys(ENTER_PHASE))('in the phase %s', (phase) => {
  test('Stop saves a valid track', async () => {
    const { simulator, runtime } = await walkAndEnterPhase(phase);
    runtime.track.stopTrack();
    await flushPromises();
    const [metadata] = (await relaunchApp(simulator)).store.tracks.getValue();
    expect(trackMetadataSchema.validateSync(metadata, { strict: true })).toMatchObject({
      state: 'finished',
      steps: 20,
    });
  });

  test('Stop releases the sensors and the background hold', async () => {
    const { simulator, runtime } = await walkAndEnterPhase(phase);
    runtime.track.stopTrack();
    await flushPromises();
    const trackResources = ['backgroundExecution', 'barometer', 'locationFixes', 'motionSensors'];
    expect(simulator.getActiveResources().filter((name) => trackResources.includes(name))).toEqual(
      [],
    );
  });

  test('deleteAllTracks leaves no row and no point', async () => {
    const { simulator, runtime } = await walkAndEnterPhase(phase);
    runtime.track.deleteAllTracks();
    walkSteps(simulator, 10);
    await flushPromises();
    expect(runtime.store.tracks.getValue()).toEqual([]);
    expect(await runtime.services.database.executeQuery('SELECT * FROM trail_chunks')).toEqual([]);
  });

  test('a restart for a change of text direction continues without a question', async () => {
    const { simulator, runtime } = await walkAndEnterPhase(phase);
    runtime.store.updateSettings({ language: 'ar' });
    await flushPromises();
    expect((await relaunchApp(simulator)).track.getPhase()).toBe(phase);
  });
});

test.each(['recording', 'returning'])('offers to resume %s after a termination', async (phase) => {
  const { simulator } = await walkAndEnterPhase(phase);
  const { track } = await relaunchApp(simulator);
  expect(track.getPhase()).toBe('interrupted');
  track.resumeTrack();
  expect(track.getPhase()).toBe(phase);
});

test('moves an unreadable interrupted track to History', async () => {
  const { simulator, runtime } = await walkAndEnterPhase('recording');
  await runtime.services.database.executeQuery("UPDATE trail_chunks SET bytes = x'0102030405'");
  const { feedback, store } = await relaunchApp(simulator);
  expect(feedback.toast.getValue().details).toContain('invalid checksum');
  expect(store.tracks.getValue()).toMatchObject([{ state: 'finished' }]);
});

test('records with the app in the background', async () => {
  const { simulator, runtime } = await startTrack();
  simulator.setState({ isForeground: false });
  walkSteps(simulator, 20);
  simulator.advanceTime(BACKGROUND_BATCH_INTERVAL_MS);
  expect(getStatus(runtime).state.stepCount).toBe(20);
});

test('keeps the display on when background execution is refused', async () => {
  const { simulator } = await startTrack({ permissions: {}, usesIosPermissionRules: true });
  expect(simulator.getActiveResources()).toContain('screenWakeLock');
});

test('asks for the activity permission on first use only', async () => {
  const { simulator, runtime } = await startTrack({ promptAnswers: { activity: 'denied' } });
  runtime.track.stopTrack();
  runtime.track.startTrack();
  await flushPromises();
  expect(simulator.getEventDetails('permissionPrompt')).toEqual(['activity', 'notifications']);
});

test.each([
  ['no barometer', { hasBarometer: false }],
  [
    'no activity permission on iOS',
    { usesIosPermissionRules: true, promptAnswers: { activity: 'blocked' } },
  ],
])('reports no floors with %s', async (_name, state) => {
  const { simulator, runtime } = await startTrack(state);
  simulator.rideElevator(6);
  expect(getStatus(runtime).floorChange).toBeNull();
});

test('does not count 1 hPa of weather during a three-hour pause as floors', async () => {
  const { simulator, runtime } = await startTrack({ pressureDriftHpaPerHour: 1 / 3 });
  runtime.track.pauseTrack();
  simulator.skipTime(3 * 3_600_000);
  runtime.track.resumeTrack();
  simulator.advanceTime(10_000);
  expect(getStatus(runtime).floorChange).toBe(0);
});

test('excludes a pause from the steps and the duration', async () => {
  const { simulator, runtime } = await startTrack();
  runtime.track.pauseTrack();
  walkSteps(simulator, 20);
  runtime.track.resumeTrack();
  simulator.advanceTime(1000);
  runtime.track.pauseTrack();
  expect(runtime.store.tracks.getValue()).toMatchObject([{ steps: 0, durationMs: 5000 }]);
});

test('applies a step length that is set during the recording', async () => {
  const { simulator, runtime } = await startTrack();
  runtime.store.updateSettings({ stepLengthM: 0.5 });
  walkSteps(simulator, 20);
  expectWithin(getStatus(runtime).state.distanceM, 10, 0.5);
});

test('stores the step length that it learns from fixes', async () => {
  const { simulator, runtime } = await startTrack({ hasSatelliteSignal: true });
  runtime.store.updateSettings({ stepLengthM: 0.6 });
  walkSteps(simulator, 200);
  expect(runtime.store.settings.getValue().stepLengthM).toBeGreaterThan(0.65);
});

test('keeps receiving fixes under a fixed refresh interval of 300 s', async () => {
  const { simulator, runtime } = await startTrack({ hasSatelliteSignal: true });
  runtime.store.updateSettings({ refreshMode: 'fixed', fixedIntervalS: 300 });
  walkSteps(simulator, 60);
  expect(getStatus(runtime).position.source).toBe('fused');
});

test('refuses a checkpoint beyond the limit', async () => {
  const track = (await startTrack()).runtime.track.getActiveTrack();
  const checkpoints = Array.from({ length: MAXIMUM_CHECKPOINT_COUNT }, () => track.addCheckpoint());
  expect(checkpointSchema.isValidSync(checkpoints.at(-1), { strict: true })).toBe(true);
  expect(track.addCheckpoint()).toBeNull();
});
