import { computeNorm, subtractVectors } from '../../../src/core/math/vector3';
import type { MotionSample } from '../../../src/core/orientation/MotionSample';
import {
  DEFAULT_MOTION_REQUEST,
  type MotionRequest,
  type MotionSensors,
} from '../../../src/services/sensors/sensors';
import { MotionSensorModel } from '../../simulator/MotionSensorModel';
import type { SensorLogRow } from '../../simulator/replay/readLogRows';
import { TICK_INTERVAL_MS } from '../../simulator/SimulatedClock';
import type { Simulator } from '../../simulator/Simulator';

function isAcceleration({ sensor }: MotionSample): boolean {
  return sensor === 'accelerometer';
}

function exceedsFlushThreshold(
  batch: readonly MotionSample[],
  { flushThresholdMps2 }: MotionRequest,
): boolean {
  if (flushThresholdMps2 === null) {
    return false;
  }
  const first = batch.find(isAcceleration);
  const last = batch.findLast(isAcceleration);
  return !!first && !!last && computeNorm(subtractVectors(last, first)) > flushThresholdMps2;
}

export function createFakeMotionSensors(simulator: Simulator): MotionSensors {
  const model = new MotionSensorModel(simulator);
  let request = DEFAULT_MOTION_REQUEST;

  function hasSensor(sensor: string): boolean {
    switch (sensor) {
      case 'accelerometer':
        return true;
      case 'gyroscope':
        return simulator.getState().hasGyroscope;
      case 'magnetometer':
      case 'magnetometer_uncalibrated':
        return simulator.getState().hasMagnetometer;
      default:
        return false;
    }
  }

  function readTickSamples(): MotionSample[] {
    const rows: readonly SensorLogRow[] = simulator.replay.getTickRows() ?? model.createSamples();
    return rows.filter(
      (row): row is MotionSample =>
        hasSensor(row.sensor) && request.sensors.some((sensor) => sensor === row.sensor),
    );
  }

  return {
    hasSensor,
    setRequest(newRequest) {
      request = newRequest;
    },
    subscribeToSamples(listener) {
      simulator.resources.assertInactive('motionSensors');
      let batch: MotionSample[] = [];
      let batchDurationMs = 0;
      const unsubscribe = simulator.subscribeToAppTicks(() => {
        batch.push(...readTickSamples());
        batchDurationMs += TICK_INTERVAL_MS;
        if (batchDurationMs >= request.batchIntervalMs || exceedsFlushThreshold(batch, request)) {
          if (batch.length > 0) {
            listener(batch);
          }
          batch = [];
          batchDurationMs = 0;
        }
      });
      return simulator.resources.trackResource('motionSensors', unsubscribe);
    },
  };
}
