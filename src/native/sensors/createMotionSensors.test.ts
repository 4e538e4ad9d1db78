import { createNativeEvent } from '../../../test/support/native/createNativeEvent';
import { createMotionSensors } from './createMotionSensors';

function startSensors(platform) {
  const nativeModule = {
    hasSensor: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    onSampleBatch: createNativeEvent(),
  };
  const batches = [];
  const sensors = createMotionSensors(nativeModule, platform);
  const unsubscribe = sensors.subscribeToSamples((samples) => batches.push(samples));
  const emitSamples = (...samples) =>
    nativeModule.onSampleBatch.emitEvent({ values: samples.flat() });
  return { nativeModule, sensors, batches, unsubscribe, emitSamples };
}

test.each([
  ['android', 9.80665],
  ['ios', -1],
])('reports +9.81 m/s² on z for a face-up phone on %s', (platform, nativeZ) => {
  const { batches, emitSamples } = startSensors(platform);
  emitSamples([0, 1000, 0, 0, nativeZ]);
  expect(batches[0][0].z).toBeCloseTo(9.81, 2);
});

test('converts every axis of iOS acceleration', () => {
  const { batches, emitSamples } = startSensors('ios');
  emitSamples([0, 1000, 1, -2, 0.5]);
  expect(batches[0][0]).toMatchObject({ x: -9.80665, y: 19.6133, z: -4.903325 });
});

test.each([
  ['gyroscope', 1],
  ['magnetometer', 2],
  ['magnetometer_uncalibrated', 3],
])('passes an iOS %s sample through unchanged', (sensor, sensorCode) => {
  const { batches, emitSamples } = startSensors('ios');
  emitSamples([sensorCode, 1000.25, 1, -2, 3]);
  expect(batches).toEqual([[{ sensor, timestampMs: 1000.25, x: 1, y: -2, z: 3 }]]);
});

test('drops the zero field of a magnetometer that is not yet calibrated', () => {
  const { batches, emitSamples } = startSensors('ios');
  emitSamples([2, 1000, 0, 0, 0]);
  expect(batches).toEqual([]);
});

test('keeps a zero rotation rate', () => {
  const { batches, emitSamples } = startSensors('android');
  emitSamples([1, 1000, 0, 0, 0]);
  expect(batches[0]).toHaveLength(1);
});

test('sorts the samples of different sensors by timestamp', () => {
  const { batches, emitSamples } = startSensors('android');
  emitSamples([0, 1000, 0, 0, 9], [0, 1020, 0, 0, 9], [1, 1010, 0, 0, 1]);
  expect(batches[0].map(({ timestampMs }) => timestampMs)).toEqual([1000, 1010, 1020]);
});

test('queries a sensor by its native code', () => {
  const { nativeModule, sensors } = startSensors('android');
  sensors.hasSensor('magnetometer_uncalibrated');
  expect(nativeModule.hasSensor).toHaveBeenCalledWith(3);
});

test('changes the request of running sensors, with the threshold in the unit of iOS', () => {
  const { nativeModule, sensors } = startSensors('ios');
  sensors.setRequest({ sensors: ['gyroscope'], batchIntervalMs: 900, flushThresholdMps2: 9.80665 });
  expect(nativeModule.startUpdates).toHaveBeenLastCalledWith([1], 20, 900, 1);
});

test('starts no sensor for a request without a subscription', () => {
  const { nativeModule, sensors, unsubscribe } = startSensors('android');
  unsubscribe();
  sensors.setRequest({ sensors: ['gyroscope'], batchIntervalMs: 900, flushThresholdMps2: null });
  expect(nativeModule.startUpdates).toHaveBeenCalledTimes(1);
});
