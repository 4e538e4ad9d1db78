import {
  addMotionSamples,
  createMotionSamples,
  createOrientation,
  EXPECTED_FIELD,
  measureOrientationErrors,
} from '../../../test/support/data/syntheticMotion';
import { MS_PER_HOUR } from '../units/time';
import { OrientationFilter } from './OrientationFilter';

const REST_ORIENTATION = createOrientation(45);
const REST_DURATION_MS = 24 * MS_PER_HOUR;
const NOISE_PERIOD_MS = 600_000;

describe('after a turn and 24 hours at rest', () => {
  const filter = new OrientationFilter({ hasGyroscope: true });

  beforeAll(() => {
    filter.setExpectedField(EXPECTED_FIELD);
    addMotionSamples(filter, {
      getOrientation: (timeS) => createOrientation(45 + 15 * timeS),
      startS: -3,
      endS: 0,
    });
    // A rate of 4 Hz and repeated noise keep the test quick.
    const samples = createMotionSamples({
      getOrientation: () => REST_ORIENTATION,
      endS: NOISE_PERIOD_MS / 1000,
      sampleIntervalMs: 250,
    });
    for (let startMs = 0; startMs < REST_DURATION_MS; startMs += NOISE_PERIOD_MS) {
      for (const { sensor, timestampMs, x, y, z } of samples) {
        filter.addSample({ sensor, timestampMs: startMs + timestampMs, x, y, z });
      }
    }
  });

  test('the heading is within 2°', () => {
    expect(measureOrientationErrors(filter, REST_ORIENTATION).headingDeg).toBeLessThan(2);
  });

  test('the tilt is within 0.3°', () => {
    expect(measureOrientationErrors(filter, REST_ORIENTATION).tiltDeg).toBeLessThan(0.3);
  });

  test('the ± value is at most 5°', () => {
    expect(filter.getEstimate().headingErrorDeg).toBeLessThanOrEqual(5);
  });
});
