import type { MotionSample, MotionSensorType } from '../../core/orientation/MotionSample';
import { combineSubscriptions } from '../../core/state/EventStream';
import { DEFAULT_MOTION_REQUEST, type MotionSensors } from '../../services/sensors/sensors';
import type { PhonePlatform } from '../PhonePlatform';
import type { Spec } from '../specs/NativeMotionSensors';
import { subscribeToEvent } from '../subscribeToEvent';

const SAMPLING_INTERVAL_MS = 20;
const VALUES_PER_SAMPLE = 5;

/** Core Motion reports acceleration in g, and z is -1 with the screen up. */
const IOS_ACCELERATION_SCALE = -9.80665;

/** The index is the sensor code of the native module. */
const SENSOR_TYPES: readonly MotionSensorType[] = [
  'accelerometer',
  'gyroscope',
  'magnetometer',
  'magnetometer_uncalibrated',
];

function decodeSamples(values: readonly number[], accelerationScale: number): MotionSample[] {
  const samples: MotionSample[] = [];
  for (let offset = 0; offset < values.length; offset += VALUES_PER_SAMPLE) {
    const sensor = SENSOR_TYPES[values[offset]];
    const scale = sensor === 'accelerometer' ? accelerationScale : 1;
    samples.push({
      sensor,
      timestampMs: values[offset + 1],
      x: values[offset + 2] * scale,
      y: values[offset + 3] * scale,
      z: values[offset + 4] * scale,
    });
  }
  return samples;
}

/** Core Motion reports a zero field until it has calibrated the magnetometer. */
function isMeasurement({ sensor, x, y, z }: MotionSample): boolean {
  return sensor !== 'magnetometer' || x !== 0 || y !== 0 || z !== 0;
}

export function createMotionSensors(nativeModule: Spec, platform: PhonePlatform): MotionSensors {
  const accelerationScale = platform === 'ios' ? IOS_ACCELERATION_SCALE : 1;
  let request = DEFAULT_MOTION_REQUEST;
  let isRunning = false;

  function startUpdates(): void {
    nativeModule.startUpdates(
      request.sensors.map((sensor) => SENSOR_TYPES.indexOf(sensor)),
      SAMPLING_INTERVAL_MS,
      request.batchIntervalMs,
      (request.flushThresholdMps2 ?? 0) / Math.abs(accelerationScale),
    );
  }

  return {
    hasSensor: (sensor) => nativeModule.hasSensor(SENSOR_TYPES.indexOf(sensor)),

    setRequest: (newRequest) => {
      request = newRequest;
      if (isRunning) {
        startUpdates();
      }
    },

    subscribeToSamples: (listener) => {
      const unsubscribe = subscribeToEvent(nativeModule.onSampleBatch, ({ values }) => {
        const samples = decodeSamples(values, accelerationScale).filter(isMeasurement);
        if (samples.length > 0) {
          listener(samples.sort((first, second) => first.timestampMs - second.timestampMs));
        }
      });
      isRunning = true;
      startUpdates();
      return combineSubscriptions(unsubscribe, () => {
        isRunning = false;
        nativeModule.stopUpdates();
      });
    },
  };
}
