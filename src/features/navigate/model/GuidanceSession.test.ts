import {
  launchRuntime,
  simulateChanges,
  startRuntime,
} from '../../../../test/support/startRuntime';
import { computeDestination } from '../../../core/geodesy/bearing';
import { MS_PER_HOUR } from '../../../core/units/time';
import { formatTargetDestinationId } from '../../../runtime/destinations/Destination';
import { addTarget } from '../../../store/targets';

const START = { lat: 48.853, lon: 2.3055 };
const END = computeDestination(START, 62, 60);
const LOCKED_WALK = { isForeground: false, travelMode: 'walking' };

/** Guidance to a target 60 m ahead. */
async function startSession(state = {}) {
  const { simulator, runtime } = await startRuntime({
    position: START,
    trueHeadingDeg: 62,
    ...state,
  });
  const session = runtime.guidanceSession;
  const target = addTarget(runtime.store, { name: 'Car', source: 'coords', ...END });
  const guide = session.getGuide(formatTargetDestinationId(target.id));
  runtime.store.updateSettings({ speaksDirections: true });
  session.startGuidance(guide);
  await simulateChanges(simulator, {}, 3000);
  return { simulator, runtime, session, target, guide };
}

describe('a walk through the target with a locked phone', () => {
  let simulator;

  beforeAll(async () => {
    ({ simulator } = await startSession());
    await simulateChanges(simulator, LOCKED_WALK, 44_000);
  });

  test('vibrates on arrival', () => {
    expect(simulator.getEventDetails('haptic').at(-1)).toBe('longPulse');
  });

  test('speaks the arrival', () => {
    expect(simulator.getEventDetails('speech').at(-1)).toMatch(/^You’re here\. Car is within/);
  });

  test('leaves one notification', () => {
    expect(simulator.getEventDetails('notificationShown')).toEqual([
      expect.stringContaining('You’re here'),
    ]);
  });

  test('lets the app be suspended only after the last sentence', async () => {
    expect(simulator.isAppSuspended()).toBe(false);

    await simulateChanges(simulator, {}, 11_000);

    expect(simulator.isAppSuspended()).toBe(true);
  });
});

test('gives no turn while the user stands with a locked phone that lies flat', async () => {
  const { simulator, guide } = await startSession({ trueHeadingDeg: 152 });

  await simulateChanges(simulator, { isForeground: false }, 2000);

  expect(guide.guidance.getValue()).toMatchObject({ turnDeg: null, notice: 'carried' });
});

test('is on course with a locked phone that points sideways', async () => {
  const { simulator } = await startSession({ trueHeadingDeg: 152, courseOffsetDeg: -90 });

  await simulateChanges(simulator, LOCKED_WALK, 15_000);

  expect(simulator.getEventDetails('speech').at(-1)).toMatch(/^on course\. Car, \d+ metres$/);
});

test('steers a locked phone by its steps without a signal', async () => {
  const { simulator, guide } = await startSession({ trueHeadingDeg: 152 });

  await simulateChanges(simulator, { ...LOCKED_WALK, hasSatelliteSignal: false }, 8000);

  expect(guide.guidance.getValue().turnDeg).toBeCloseTo(-99, -1);
});

test('shows the current distance in the notification', async () => {
  const { simulator } = await startSession();

  await simulateChanges(
    simulator,
    { isForeground: false, position: computeDestination(END, 0, 200) },
    32_000,
  );

  expect(simulator.ongoingNotification).toMatchObject({
    title: 'Going to Car',
    text: '200\u00a0m',
    actionLabel: 'Stop guidance',
  });
});

test.each([
  ['Stop in the notification', ({ simulator }) => simulator.ongoingNotification.pressButton()],
  ['deleting the target', ({ runtime, target }) => runtime.store.targets.deleteEntity(target.id)],
])('%s releases the sensors and the background', async (_, endGuidance) => {
  const context = await startSession();
  const { simulator } = context;

  endGuidance(context);
  await simulateChanges(simulator, {}, 0);

  expect(simulator.getActiveResources().join()).not.toMatch(
    /backgroundExecution|locationFixes|motionSensors|ticker/,
  );
});

test('says so when another destination disappears', async () => {
  const { simulator, runtime, session } = await startSession();
  runtime.store.unsavedDestination.setValue({ ...END, name: 'Hut', colour: null, icon: null });
  session.startGuidance(session.getGuide('map-place'));

  runtime.store.unsavedDestination.setValue(null);

  expect(simulator.getEventDetails('speech').at(-1)).toBe(
    'Guidance ended. Hut is no longer available.',
  );
});

test.each([
  { absenceHours: 1, expected: true },
  { absenceHours: 13, expected: false },
])('a restart after $absenceHours h resumes: $expected', async ({ absenceHours, expected }) => {
  const { simulator, runtime } = await startSession();
  await runtime.store.flushChanges();
  simulator.skipTime(absenceHours * MS_PER_HOUR);

  const { guidanceSession } = await launchRuntime(simulator);

  expect(guidanceSession.activeGuide.getValue() !== null).toBe(expected);
});

test('asks for the notification permission only once', async () => {
  const { simulator, session, guide } = await startSession({
    promptAnswers: { notifications: 'denied' },
  });

  session.stopGuidance();
  session.startGuidance(guide);
  await simulateChanges(simulator, {}, 0);

  expect(simulator.getEventDetails('permissionPrompt')).toEqual(['notifications']);
});
