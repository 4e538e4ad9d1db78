import fc from 'fast-check';

import { convertToPressureHpa, getGuidance } from '../../../test/support/data/trailFixtures';
import { createAxisRotation, IDENTITY_QUATERNION } from '../math/quaternion';
import { createGuideState, guideStateSchema } from './guidance/GuideState';
import { ROUTE_DIRECTIONS } from './guidance/planRoute';
import { TrailGuide } from './guidance/TrailGuide';
import { TrackEstimator } from './TrackEstimator';
import { createTrackState, trackStateSchema } from './TrackState';
import { Trail } from './Trail';

const smallInteger = fc.integer({ min: -3, max: 3 });
const eventArbitrary = fc.record({
  type: fc.constantFrom('fix', 'fix', 'walk', 'walk', 'climb', 'resume', 'guide'),
  x: smallInteger,
  y: smallInteger,
  speedMps: fc.constantFrom(null, 0, 1, 20),
  accuracyM: fc.nat(16),
  direction: fc.constantFrom(...ROUTE_DIRECTIONS),
});

function listNumbers(value) {
  return typeof value === 'object'
    ? Object.values(value ?? {}).flatMap(listNumbers)
    : [value].filter((item) => typeof item === 'number');
}

/** Returns the outputs after each event. */
function runEvents(events) {
  const trail = new Trail();
  let timestampMs = 0;
  let estimator = new TrackEstimator(trail, createTrackState(), { timestampMs, unixTimeMs: 0 });
  let guide = new TrailGuide(trail, createGuideState(trail));
  const handlers = {
    fix: ({ x, y, speedMps, accuracyM }) =>
      estimator.addFix({
        timestampMs,
        lat: y / 10_000,
        lon: x / 10_000,
        speedMps,
        accuracyM,
        ellipsoidHeightM: x,
      }),
    walk: ({ x, y }) => {
      estimator.addMotionSamples([], {
        timestampMs,
        deviceToMagneticEnu: IDENTITY_QUATERNION,
        headingErrorDeg: 10,
        levelFrame: { startTimestampMs: 0, estimatedBearingDeg: 0, measuredBearingDeg: 5 * y },
      });
      const cameraToWorld = createAxisRotation({ x: 1, y: 0, z: 0 }, -Math.PI / 2);
      for (let index = 0; index < 50; index++) {
        timestampMs += 200;
        estimator.addCameraPose({
          timestampMs,
          cameraToWorld,
          positionM: { x: (x * index) / 10, y: 0, z: (y * index) / 10 },
        });
      }
    },
    climb: ({ x }) => {
      for (let index = 0; index < 5; index++) {
        timestampMs += 1000;
        estimator.addPressureSample({ timestampMs, pressureHpa: convertToPressureHpa(3 * x) });
      }
    },
    resume: ({ x }) => {
      estimator = new TrackEstimator(trail, estimator.getStatus().state, {
        timestampMs,
        unixTimeMs: timestampMs + x * 20_000,
      });
    },
    guide: ({ direction }) => {
      guide = new TrailGuide(
        trail,
        createGuideState(trail, [trail.getPointCount() >> 1], direction),
      );
    },
  };
  return events.map((event) => {
    timestampMs += 1000;
    handlers[event.type](event);
    const status = estimator.getStatus();
    return { status, guidance: getGuidance(guide, status), guideState: guide.getState() };
  });
}

const outputs = fc
  .sample(fc.array(eventArbitrary, { minLength: 25, maxLength: 25 }), { seed: 1, numRuns: 20 })
  .flatMap(runEvents);

test('any sequence of inputs gives finite outputs', () => {
  expect(listNumbers(outputs).filter((value) => !Number.isFinite(value))).toEqual([]);
});

test('one plan always suffices for guidance', () => {
  expect(outputs.filter(({ guidance }) => guidance === null)).toEqual([]);
});

test('every state passes its schema', () => {
  const invalidOutputs = outputs.filter(
    ({ status, guideState }) =>
      !trackStateSchema.isValidSync(status.state, { strict: true }) ||
      !guideStateSchema.isValidSync(guideState, { strict: true }),
  );
  expect(invalidOutputs).toEqual([]);
});
