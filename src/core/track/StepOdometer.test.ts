import { expectWithin } from '../../../test/support/data/trailFixtures';
import { SimulatedTrack } from '../../../test/support/scenarios/SimulatedTrack';
import { computeLengthM, computePlaneBearingDeg } from '../math/planeVector';
import { StepOdometer } from './StepOdometer';
import { createTrackState } from './TrackState';

const ORIENTATION = { headingErrorDeg: 8 };
const STEP_INTERVAL_MS = 500;

/** Each step has a course of 90° and a `lengthFactor` of 1. */
function startWalk(settings = {}) {
  const state = createTrackState(settings);
  const odometer = new StepOdometer(state);
  let timestampMs = 0;
  function addStep(carryMode) {
    timestampMs += STEP_INTERVAL_MS;
    Object.assign(state, { carryMode, stepCount: state.stepCount + 1 });
    const step = { timestampMs, magneticCourseDeg: 90, lengthFactor: 1, carryMode };
    return odometer.addStep(
      { ...step, courseErrorDeg: 15, lengthErrorFraction: 0.12 },
      ORIENTATION,
      0,
    );
  }
  /** Six steps and one velocity for each of `coursesDeg`. Returns the last revision. */
  function walkWithFixes(carryMode, stepLengthM, coursesDeg = [90, 90, 90]) {
    const speedMps = (1000 * stepLengthM) / STEP_INTERVAL_MS;
    return coursesDeg
      .map((magneticCourseDeg) => {
        Array.from({ length: 6 }, () => addStep(carryMode));
        return odometer.addVelocity({ timestampMs, speedMps, magneticCourseDeg });
      })
      .at(-1);
  }
  return { addStep, walkWithFixes };
}

test('each carry mode keeps its own step length', () => {
  const { addStep, walkWithFixes } = startWalk();
  walkWithFixes('pocket', 0.6);
  walkWithFixes('viewed', 0.9);
  expect(computeLengthM(addStep('pocket').magneticDisplacement)).toBeCloseTo(0.6);
});

test('a step length that the user has entered is kept', () => {
  const { addStep, walkWithFixes } = startWalk({ stepLengthM: 0.8, learnsStepLength: false });
  walkWithFixes('pocket', 0.6);
  expect(computeLengthM(addStep('pocket').magneticDisplacement)).toBeCloseTo(0.8);
});

test('the courses of fixes correct most of a course offset', () => {
  const { addStep, walkWithFixes } = startWalk();
  walkWithFixes('pocket', 0.75, [110, 110, 110]);
  expect(computePlaneBearingDeg(addStep('pocket').magneticDisplacement)).toBeCloseTo(103);
});

test('a fix in a turn does not change the course offset', () => {
  const { addStep, walkWithFixes } = startWalk();
  walkWithFixes('pocket', 0.75, [90, 90, 90, 135]);
  expect(computePlaneBearingDeg(addStep('pocket').magneticDisplacement)).toBeCloseTo(90);
});

test('the error of a step shrinks only in a calibrated carry mode', () => {
  const { addStep, walkWithFixes } = startWalk();
  const initialFraction = addStep('pocket').errorFraction;
  walkWithFixes('pocket', 0.6);
  expect(addStep('pocket').errorFraction).toBeLessThan(0.6 * initialFraction);
  expect(addStep('trunk').errorFraction).toBe(initialFraction);
});

test('a calibration does not revise earlier steps of another carry mode', () => {
  const { addStep, walkWithFixes } = startWalk();
  Array.from({ length: 40 }, () => addStep('viewed'));
  expect(walkWithFixes('pocket', 0.6)).toBeNull();
});

describe('after 40 steps of 0.75 m that counted as 0.6 m, the first fixes', () => {
  let track;
  beforeAll(() => {
    track = new SimulatedTrack({}, { stepLengthM: 0.6 });
    track.walkSteps(40);
    track.simulator.setState({ hasSatelliteSignal: true });
    track.walkSteps(30);
  });

  test('rescale those steps', () => {
    expectWithin(track.trail.getPoint(40).northM, 30, 1);
  });

  test('correct the step length', () => {
    expectWithin(track.getStatus().state.stepLengthM, 0.75, 0.05);
  });
});
