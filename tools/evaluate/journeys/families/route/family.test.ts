import { Journey } from '../../Journey';
import { hasTrueArrival, isSeverelyFalse } from '../../Scorer';
import { family } from './family';

const START = { eastM: 0, northM: 0 };

/** Ideal sensors, and a loop of 170 m. */
const SCENARIO = {
  noiseSeed: 1,
  simulatorState: {},
  settings: {},
  user: {
    attention: 'watching',
    carryMode: 'in_view',
    reactionDelayMs: 1000,
    turnIntervalMs: 3000,
    overrunDurationMs: 0,
  },
  shapeName: 'loop',
  corners: [START, { eastM: 0, northM: 50 }, { eastM: 50, northM: 50 }, START],
  direction: 'to_start',
  join: { kind: 'last_leg', fraction: 0, offset: START },
  deviation: null,
};

async function playScenario(prepareJourney = () => {}) {
  const journey = await Journey.startJourney(SCENARIO);
  prepareJourney(journey);
  await family.playScenario(SCENARIO, journey);
  journey.terminateApp();
  return journey.scorer.getScore();
}

test('leads round a reversed loop from its last leg', async () => {
  expect(hasTrueArrival(await playScenario())).toBe(true);
});

test('scores an arrival at the start of a loop as false', async () => {
  const { confirmations } = await playScenario((journey) =>
    journey.scheduleAction(
      () => journey.scorer.getScore().distanceRatio > 0.08,
      () => journey.scorer.recordArrival(10),
    ),
  );
  expect(confirmations.map(isSeverelyFalse)).toEqual([true]);
});
