import { createNoiseStream } from '../../../../../dev/simulator/NoiseGenerator';
import { Journey } from '../../Journey';
import { moveToPocket, runScenario } from '../../runScenario';
import { hasTrueArrival, isSeverelyFalse } from '../../Scorer';
import { family } from './family';

const USER = {
  attention: 'watching',
  carryMode: 'in_view',
  reactionDelayMs: 1000,
  turnIntervalMs: 3000,
  overrunDurationMs: 0,
};

/** Ideal sensors, and a target 54 m away. */
const SIMPLE_SCENARIO = {
  noiseSeed: 1,
  tags: [],
  simulatorState: {},
  settings: {},
  user: USER,
  marking: {
    startupDurationMs: 2000,
    approachMode: 'still',
    approachDurationMs: 0,
    isLocked: false,
    tapDelayMs: 0,
    outageDurationMs: null,
  },
  absence: {
    legs: [{ turnDeg: 0, durationMs: 40_000 }],
    isLocked: true,
    restDurationMs: 3_600_000,
    isAppTerminated: true,
  },
  outage: null,
};

async function playScenario(changes, prepareJourney = () => {}) {
  const scenario = { ...SIMPLE_SCENARIO, ...changes };
  const journey = await Journey.startJourney(scenario);
  prepareJourney(journey);
  await family.playScenario(scenario, journey);
  journey.terminateApp();
  return journey.scorer.getScore();
}

test.each(['watching', 'glancing', 'listening'])('leads a %s user back', async (attention) => {
  expect(hasTrueArrival(await playScenario({ user: { ...USER, attention } }))).toBe(true);
});

test('leads a user with a locked phone back by sound', async () => {
  expect(hasTrueArrival(await playScenario(moveToPocket(SIMPLE_SCENARIO)))).toBe(true);
});

test('a user with a locked phone learns nothing without sound and vibration', async () => {
  const scenario = { ...moveToPocket(SIMPLE_SCENARIO), settings: { haptics: false } };

  expect(hasTrueArrival(await playScenario(scenario))).toBe(false);
});

test('leads the user to a wrong spot when the fixes are wrong', async () => {
  const { confirmations } = await playScenario({}, (journey) =>
    journey.scheduleAction(
      () => journey.scorer.getDistanceM() > 50,
      () => journey.setState({ fixOffsetM: { x: 120, y: 0, z: 0 } }),
    ),
  );

  expect(confirmations.filter(isSeverelyFalse)).toEqual([
    expect.objectContaining({ kind: 'arrival' }),
  ]);
});

test('gives a scenario the same result in each run', async () => {
  const id = { seed: 1, familyName: 'target', scenarioIndex: 0 };

  expect(await runScenario(family, id)).toEqual(await runScenario(family, id));
});

test('expects an arrival in more than 80% of the scenarios', () => {
  const scenarios = Array.from({ length: 200 }, (_, seed) =>
    family.generateScenario(createNoiseStream(seed, 'test')),
  );

  expect(scenarios.filter(({ isArrivalExpected }) => isArrivalExpected).length).toBeGreaterThan(
    160,
  );
});
