import {
  launchRuntime,
  simulateChanges,
  startRuntime,
} from '../../../../test/support/startRuntime';
import { computeDestination } from '../../../core/geodesy/bearing';
import { createObservable } from '../../../core/state/Observable';
import { MS_PER_HOUR } from '../../../core/units/time';
import { formatTargetDestinationId } from '../../../runtime/destinations/Destination';
import { addTarget } from '../../../store/targets';
import { registerLinkDestinations } from '../../link/model/linkDestinations';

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

test.each([0, 1])(
  'does not confirm the course at each stride of gait %i',
  async (gaitProfileIndex) => {
    const { simulator } = await startSession({
      hasRealisticSensors: true,
      gaitProfileIndex,
      position: computeDestination(END, 242, 1000),
    });
    await simulateChanges(simulator, {}, 20_000);
    simulator.clearEvents();

    await simulateChanges(simulator, { travelMode: 'walking' }, 56_000);

    expect(simulator.getEventDetails('haptic').length).toBeLessThanOrEqual(5);
  },
);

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

test('the notification names the cause when the location is switched off', async () => {
  const { simulator } = await startSession();

  await simulateChanges(simulator, { isLocationEnabled: false }, 2000);

  expect(simulator.ongoingNotification.text).toBe('Phone location is off');
});

describe('the idle timeout', () => {
  async function skipHours(durationHours, state) {
    const context = await startSession();
    await simulateChanges(context.simulator, state, 3000);
    context.simulator.skipTime(durationHours * MS_PER_HOUR);
    await simulateChanges(context.simulator, {}, 2000);
    return context;
  }

  test.each([
    { durationHours: 3, state: { isForeground: false }, expected: false },
    { durationHours: 2, state: { isForeground: false }, expected: true },
    { durationHours: 3, state: { isForeground: true }, expected: true },
  ])(
    'after $durationHours h at rest with $state, guidance is active: $expected',
    async ({ durationHours, state, expected }) => {
      const { session } = await skipHours(durationHours, state);

      expect(session.activeGuide.getValue() !== null).toBe(expected);
    },
  );

  test('restarts when the user moves', async () => {
    const { simulator, session } = await skipHours(2, { isForeground: false });
    await simulateChanges(simulator, LOCKED_WALK, 4000);
    await simulateChanges(simulator, { travelMode: 'still' }, 0);

    simulator.skipTime(2 * MS_PER_HOUR);
    await simulateChanges(simulator, {}, 15_000);

    expect(session.activeGuide.getValue()).not.toBeNull();
  });

  test('leaves a notification', async () => {
    const { simulator } = await skipHours(3, { isForeground: false });

    expect(simulator.getEventDetails('notificationShown')).toEqual([
      expect.stringContaining('Guidance ended'),
    ]);
  });
});

describe('guidance to a peer', () => {
  const LIVE_FIX = { ...END, accuracyM: 5, altitudeM: null, ageMs: 0, isCurrent: true };
  const LIVE_PEER = { id: 'a', name: 'Lina', status: 'live', lastSeenAgeMs: 0, fix: LIVE_FIX };
  const LOST_FIX = { ...LIVE_FIX, ageMs: 1_200_000, isCurrent: false };
  const LOST_PEER = { ...LIVE_PEER, status: 'lost', lastSeenAgeMs: 1_200_000, fix: LOST_FIX };

  /** Starts the guidance to `LIVE_PEER`, then replaces it with `peer`. */
  async function changePeer(peer, state = {}) {
    const { simulator, runtime, session } = await startSession(state);
    const peers = createObservable([LIVE_PEER]);
    session.stopGuidance();
    await simulateChanges(simulator, {}, 0);
    registerLinkDestinations(runtime, { peers, meetingPoint: createObservable(null) });
    session.startGuidance(session.getGuide('peer:a'));
    await simulateChanges(simulator, {}, 5000);
    peers.setValue([peer]);
    await simulateChanges(simulator, {}, 5000);
    return simulator;
  }

  test('speaks the age of an outdated position', async () => {
    const simulator = await changePeer(LOST_PEER);

    expect(simulator.getEventDetails('speech').at(-1)).toMatch(/metres\. Last seen 20\smin ago$/);
  });

  test('does not attribute that age to the position of the user', async () => {
    const simulator = await changePeer(LOST_PEER, { isScreenReaderRunning: true });

    expect(simulator.getEventDetails('announcement').at(-1)).toMatch(/^Lina, .*Last seen/);
  });

  test('states that age on reaching the position', async () => {
    const simulator = await changePeer({ ...LOST_PEER, fix: { ...LOST_FIX, ...START } });

    expect(simulator.getEventDetails('speech').at(-1)).toMatch(/^In this area\. .*Last seen/);
  });

  test('says so when the peer loses its position', async () => {
    const simulator = await changePeer({ ...LIVE_PEER, fix: null });

    expect(simulator.getEventDetails('speech').at(-1)).toBe('Lina has no position');
  });
});
