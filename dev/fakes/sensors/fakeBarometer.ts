import type { PressureSample } from '../../../src/core/dead-reckoning/Altimeter';
import type { Barometer } from '../../../src/services/sensors/sensors';
import { NoiseGenerator } from '../../simulator/NoiseGenerator';
import type { Simulator } from '../../simulator/Simulator';

const SAMPLING_INTERVAL_MS = 1000;

export function createFakeBarometer(simulator: Simulator): Barometer {
  const noise = new NoiseGenerator(simulator.seed);
  const requiresActivityPermission = simulator.getState().usesIosPermissionRules;
  let sampleTimestampMs = simulator.getMonotonicTimeMs();

  function createDueSamples(): PressureSample[] {
    const timestampMs = simulator.getMonotonicTimeMs();
    if (timestampMs - sampleTimestampMs < SAMPLING_INTERVAL_MS) {
      return [];
    }
    sampleTimestampMs = timestampMs;
    const state = simulator.getState();
    const truePressureHpa = simulator.atmosphere.readPressureHpa(state, timestampMs);
    const pressureHpa = truePressureHpa + noise.generateScalar(state.pressureNoiseHpa);
    return [{ timestampMs, pressureHpa }];
  }

  function readTickSamples(): readonly PressureSample[] {
    const isPermitted =
      !requiresActivityPermission || simulator.getPermission('activity') === 'granted';
    if (!isPermitted || !simulator.getState().hasBarometer) {
      return [];
    }
    const replayedRows = simulator.replay.getTickRows();
    return replayedRows?.filter((row) => row.sensor === 'pressure') ?? createDueSamples();
  }

  return {
    requiresActivityPermission,
    isAvailable: () => simulator.getState().hasBarometer,
    subscribeToSamples(listener) {
      simulator.resources.assertInactive('barometer');
      const unsubscribe = simulator.subscribeToAppTicks(() =>
        readTickSamples().forEach((sample) => listener(sample)),
      );
      return simulator.resources.trackResource('barometer', unsubscribe);
    },
  };
}
