import type { MotionSample, MotionSensorType } from '../../core/orientation/MotionSample';
import type { MotionSensors } from '../../services/sensors/sensors';
import type { PhonePlatform } from '../PhonePlatform';
import type { Spec } from '../specs/NativeMotionSensors';

const SAMPLING_INTERVAL_MS = 20;
const BATCH_INTERVAL_MS = 40;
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

  return {
    hasSensor: (sensor) => nativeModule.hasSensor(SENSOR_TYPES.indexOf(sensor)),

    subscribeToSamples: (listener) => {
      const subscription = nativeModule.onSampleBatch(({ values }) => {
        const samples = decodeSamples(values, accelerationScale).filter(isMeasurement);
        if (samples.length > 0) {
          listener(samples.sort((first, second) => first.timestampMs - second.timestampMs));
        }
      });
      nativeModule.startUpdates(SAMPLING_INTERVAL_MS, BATCH_INTERVAL_MS);
      return () => {
        subscription.remove();
        nativeModule.stopUpdates();
      };
    },
  };
}
