import { flushPromises, startRuntime } from '../../../test/support/startRuntime';
import { MS_PER_HOUR } from '../../core/units/time';

const TOLERANCE_DEG = 1;

async function startHeading(state) {
  const { simulator, runtime } = await startRuntime({ trueHeadingDeg: 120, ...state });
  const releaseSource = runtime.heading.retainSource();
  await flushPromises();
  simulator.advanceTime(12_000);
  return { simulator, runtime, releaseSource, getHeading: runtime.heading.getValue };
}

test.each([
  ['flat', { pitchDeg: 0 }],
  ['upright', { pitchDeg: 90 }],
  ['without a gyroscope', { hasGyroscope: false }],
  ['with approximate location', { permissions: { location: 'approximate' } }],
])('reports the true heading of a phone that is %s', async (_condition, state) => {
  const { getHeading } = await startHeading(state);

  expect(Math.abs(getHeading().trueHeadingDeg - 120)).toBeLessThan(TOLERANCE_DEG);
});

test('has no true heading while the location is denied', async () => {
  const { getHeading } = await startHeading({ permissions: { location: 'denied' } });

  expect(getHeading()).toMatchObject({ source: 'compass', trueHeadingDeg: null });
});

test('uses the GNSS course at vehicle speed', async () => {
  const { getHeading } = await startHeading({ travelMode: 'driving', courseOffsetDeg: 40 });

  expect(getHeading().source).toBe('course');
  expect(Math.abs(getHeading().trueHeadingDeg - 160)).toBeLessThan(TOLERANCE_DEG);
});

test('has no heading at rest without a magnetometer', async () => {
  const { getHeading } = await startHeading({ hasMagnetometer: false });

  expect(getHeading()).toBeNull();
});

test('uses the GNSS course from walking speed without a magnetometer', async () => {
  const { getHeading } = await startHeading({ hasMagnetometer: false, travelMode: 'walking' });

  expect(getHeading().source).toBe('course');
});

test('does not apply the declination of a position that is 12 h old', async () => {
  const { simulator, runtime, releaseSource, getHeading } = await startHeading();
  releaseSource();
  await flushPromises();
  simulator.setState({ hasSatelliteSignal: false });
  simulator.skipTime(12 * MS_PER_HOUR);

  runtime.heading.retainSource();
  simulator.advanceTime(2000);

  expect(getHeading().declinationDeg).toBeNull();
});
