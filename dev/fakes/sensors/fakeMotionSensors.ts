import type { MotionSample } from '../../../src/core/orientation/MotionSample';
import type { MotionSensors } from '../../../src/services/sensors/sensors';
import { MotionSensorModel } from '../../simulator/MotionSensorModel';
import type { SensorLogRow } from '../../simulator/replay/readLogRows';
import type { Simulator } from '../../simulator/Simulator';

const TICKS_PER_BATCH = 2;

export function createFakeMotionSensors(simulator: Simulator): MotionSensors {
  const model = new MotionSensorModel(simulator);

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
    return rows.filter((row): row is MotionSample => hasSensor(row.sensor));
  }

  return {
    hasSensor,
    subscribeToSamples(listener) {
      simulator.resources.assertInactive('motionSensors');
      let batch: MotionSample[] = [];
      let tickCount = 0;
      const unsubscribe = simulator.subscribeToAppTicks(() => {
        batch.push(...readTickSamples());
        tickCount += 1;
        if (tickCount % TICKS_PER_BATCH === 0 && batch.length > 0) {
          listener(batch);
          batch = [];
        }
      });
      return simulator.resources.trackResource('motionSensors', unsubscribe);
    },
  };
}
