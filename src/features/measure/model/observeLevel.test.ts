import { startRuntime } from '../../../../test/support/startRuntime';
import { addVectors } from '../../../core/math/vector3';
import { createSensorFusion } from '../../../runtime/orientation/motion';
import { observeLevel, selectLevelHint } from './observeLevel';

/** 0.3°/s, which the simulator's gyroscope lacks. */
const GYROSCOPE_BIAS_RAD_PER_S = { x: 0.005, y: 0, z: 0 };

function addGyroscopeBias(sample) {
  return sample.sensor === 'gyroscope'
    ? { ...sample, ...addVectors(sample, GYROSCOPE_BIAS_RAD_PER_S) }
    : sample;
}

async function startLevel(state = {}) {
  const { simulator, runtime } = await startRuntime(state);
  const { services, store, magneticField } = runtime;
  const allSamples = {
    subscribe: (listener) =>
      runtime.motionSampler.allSamples.subscribe((samples) =>
        listener(samples.map(addGyroscopeBias)),
      ),
  };
  const { motionBatches } = createSensorFusion({
    motionSensors: services.motionSensors,
    motionSampler: { allSamples },
    magneticField,
    calibration: store.magnetometerCalibration,
  });
  const level = observeLevel({ motionBatches, store });
  const slopesDeg = [];
  level.subscribe(({ slopeDeg }) => slopesDeg.push(slopeDeg));
  return { simulator, level, slopesDeg };
}

test.each([true, false])(
  'stays within 0.1° from 0.4 s after the phone is put down (gyroscope: %s)',
  async (hasGyroscope) => {
    const { simulator, slopesDeg } = await startLevel({ hasGyroscope, pitchDeg: 3 });
    simulator.waveFigureEight();
    simulator.advanceTime(400);
    slopesDeg.length = 0;

    simulator.advanceTime(5000);

    const errorsDeg = slopesDeg.map((slopeDeg) => Math.abs(slopeDeg - 3));
    expect(errorsDeg.length).toBeGreaterThan(100);
    expect(Math.max(...errorsDeg)).toBeLessThan(0.1);
  },
);

test('follows the orientation filter while the user walks', async () => {
  const { simulator, level } = await startLevel({ travelMode: 'walking', pitchDeg: 20 });

  simulator.advanceTime(8000);

  expect(level.getValue().restingPose).toBeNull();
  expect(Math.abs(level.getValue().slopeDeg - 20)).toBeLessThan(2);
});

test.each([
  [0, true],
  [2, false],
])('at 0.25° after %d°, isLevel is %s', async (pitchDeg, expected) => {
  const { simulator, level } = await startLevel({ pitchDeg, hasGyroscope: false });
  simulator.advanceTime(2000);

  simulator.rotatePhone({ pitchDeg: 0.25 });
  simulator.advanceTime(1000);

  expect(level.getValue().isLevel).toBe(expected);
});

test.each([
  [{ pitchDeg: 3, rollDeg: 0 }, 'top'],
  [{ pitchDeg: -3, rollDeg: 0 }, 'bottom'],
  [{ pitchDeg: -3, rollDeg: 3 }, 'bottomLeft'],
  [{ pitchDeg: 0, rollDeg: -3 }, 'right'],
  [{ pitchDeg: 85, rollDeg: 90 }, 'left'],
  [{ pitchDeg: 90, rollDeg: 0 }, 'level'],
  [{ pitchDeg: 82, rollDeg: 0 }, 'levelEdge'],
  [{ pitchDeg: 52, rollDeg: 0 }, 'top'],
])('the hint for %j is %s', async (attitude, expected) => {
  const { simulator, level } = await startLevel(attitude);

  simulator.advanceTime(1000);

  expect(selectLevelHint(level.getValue())).toBe(expected);
});
