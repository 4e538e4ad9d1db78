import { Journey } from '../../Journey';
import { hasTrueArrival } from '../../Scorer';
import { family } from './family';

/** Ideal sensors. The app's 3 m a floor make the two floors of 5 m three. */
const SCENARIO = {
  noiseSeed: 1,
  simulatorState: { hasSatelliteSignal: false },
  settings: {},
  user: {
    attention: 'listening',
    carryMode: 'in_view',
    reactionDelayMs: 1000,
    turnIntervalMs: 3000,
    overrunDurationMs: 0,
  },
  garage: {
    legs: [{ turnDeg: 0, lengthM: 15 }],
    carFloorIndex: 2,
    lastFloorIndex: 3,
    floorHeightM: -5,
    connector: 'elevator',
    elevatorWaitMs: 2000,
    hasAisles: true,
    streetSlope: 0,
  },
  departure: {
    isMarkedAsCar: true,
    cabinPressureHpa: 0,
    isLocked: false,
    stopDurationMs: 0,
    streetLegs: [{ turnDeg: 0, durationMs: 20_000 }],
    recording: 'killed',
  },
  absence: {
    restDurationMs: 3_600_000,
    isIndoors: false,
    rideDurationMs: 0,
    returnsOverCar: false,
  },
};

test('corrects an elevator ride that high floors made too long', async () => {
  const trace = [];
  const journey = await Journey.startJourney(SCENARIO, (line) => trace.push(line));
  await family.playScenario(SCENARIO, journey);
  journey.terminateApp();

  expect(trace.join().match(/(?<=reaches floor )\d/g)).toEqual(['0', '3', '2']);
  expect(hasTrueArrival(journey.scorer.getScore())).toBe(true);
});
