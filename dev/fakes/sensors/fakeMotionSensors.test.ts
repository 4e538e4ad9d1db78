import { gzipSync, strToU8 } from 'fflate';

import { computeMagneticField } from '../../../src/core/geodesy/magneticField';
import { normalizeSignedDegrees, toDegrees } from '../../../src/core/math/angles';
import { CalibrationSession } from '../../../src/core/orientation/CalibrationSession';
import { computeHeadingDeg } from '../../../src/core/orientation/heading';
import { OrientationFilter } from '../../../src/core/orientation/OrientationFilter';
import { createFakeServices } from '../../createFakeServices';
import { SENSOR_GAP_MS } from '../../simulator/replay/LogReplay';
import { TICK_INTERVAL_S } from '../../simulator/SimulatedClock';
import { Simulator } from '../../simulator/Simulator';

const LOG_TEXT = [
  'timestamp_s,sensor,x,y,z,w',
  '0.01,accelerometer,1,2,9,',
  '0.02,pressure,1000,,,',
  '0.51,gyroscope,3,0,0,',
].join('\n');

function recordSamples(state = {}) {
  const simulator = new Simulator({ state });
  const samples = [];
  createFakeServices(simulator).motionSensors.subscribeToSamples((batch) => samples.push(...batch));
  return { simulator, samples };
}

test.each([
  { trueHeadingDeg: 312, pitchDeg: 0, rollDeg: 0 },
  { trueHeadingDeg: 20, pitchDeg: 40, rollDeg: 0 },
  { trueHeadingDeg: 135, pitchDeg: 90, rollDeg: 0 },
])('lets the orientation filter recover the heading of %j', (attitude) => {
  const { simulator, samples } = recordSamples();
  const filter = new OrientationFilter({ hasGyroscope: true });
  const field = computeMagneticField(simulator.getState().position, 0, simulator.getUnixTimeMs());

  simulator.advanceTime(1000);
  simulator.rotatePhone(attitude);
  simulator.advanceTime(1000);
  samples.forEach((sample) => filter.addSample(sample));

  const magneticHeadingDeg = computeHeadingDeg(filter.getEstimate().deviceToMagneticEnu);
  const errorDeg = magneticHeadingDeg + field.declinationDeg - attitude.trueHeadingDeg;
  expect(Math.abs(normalizeSignedDegrees(errorDeg))).toBeLessThan(0.5);
});

test('measures a clockwise turn across north on the gyroscope', () => {
  const { simulator, samples } = recordSamples({ trueHeadingDeg: 330 });

  simulator.rotatePhone({ trueHeadingDeg: 30 });

  const rotationRad = samples
    .filter(({ sensor }) => sensor === 'gyroscope')
    .reduce((sum, { z }) => sum + z * TICK_INTERVAL_S, 0);
  expect(toDegrees(rotationRad)).toBeCloseTo(-60, 1);
});

test('has one acceleration peak per step', () => {
  const { simulator, samples } = recordSamples();

  simulator.walkSteps(20);

  const isHigh = samples.filter(({ sensor }) => sensor === 'accelerometer').map(({ z }) => z > 11);
  expect(isHigh.filter((value, index) => value && !isHigh[index - 1])).toHaveLength(20);
});

test.each([
  ['Paris', {}],
  ['Paris with the phone upright', { pitchDeg: 90 }],
  ['Singapore', { position: { lat: 1.3, lon: 103.8 }, trueHeadingDeg: 0 }],
  ['Buenos Aires', { position: { lat: -34.6, lon: -58.4 } }],
])('completes the calibration with one figure-eight in %s', (_site, state) => {
  const { simulator, samples } = recordSamples(state);
  const session = new CalibrationSession();

  simulator.waveFigureEight();
  samples.forEach((sample) => session.addSample(sample));

  expect(session.getStatus()).toMatchObject({ state: 'succeeded' });
});

test('emits no sample of a missing sensor', () => {
  const { simulator, samples } = recordSamples({ hasGyroscope: false, hasMagnetometer: false });

  simulator.advanceTime(40);

  expect(samples.map(({ sensor }) => sensor)).toEqual(['accelerometer', 'accelerometer']);
});

test('emits the same samples however the time is divided', () => {
  const whole = recordSamples();
  const divided = recordSamples();

  whole.simulator.advanceTime(200);
  [7, 93, 100].forEach((durationMs) => divided.simulator.advanceTime(durationMs));

  expect(divided.samples).toEqual(whole.samples);
});

test.each([
  { name: 'log.csv', bytes: strToU8(LOG_TEXT) },
  { name: 'log.csv.gz', bytes: gzipSync(strToU8(LOG_TEXT)) },
])('replays the motion rows of $name on the monotonic clock', (file) => {
  const { simulator, samples } = recordSamples();
  const startTimeMs = simulator.getMonotonicTimeMs() + SENSOR_GAP_MS;

  simulator.startReplay([file]);
  simulator.advanceTime(SENSOR_GAP_MS + 1000);

  expect(samples).toEqual([
    { sensor: 'accelerometer', timestampMs: startTimeMs, x: 1, y: 2, z: 9 },
    { sensor: 'gyroscope', timestampMs: startTimeMs + 500, x: 3, y: 0, z: 0 },
  ]);
});

test('resumes the simulated sensors after a replay', () => {
  const { simulator, samples } = recordSamples();

  simulator.startReplay([{ name: 'log.csv', bytes: strToU8(LOG_TEXT) }]);
  simulator.advanceTime(2 * SENSOR_GAP_MS + 1000);

  expect(samples.at(-1).timestampMs).toBe(simulator.getMonotonicTimeMs());
});
