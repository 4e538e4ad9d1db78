import type { PressureSample } from '../../../src/core/dead-reckoning/Altimeter';
import { MS_PER_HOUR } from '../../../src/core/units/time';
import type { Barometer } from '../../../src/services/sensors/sensors';
import { NoiseGenerator } from '../../simulator/NoiseGenerator';
import type { Simulator } from '../../simulator/Simulator';

const SAMPLING_INTERVAL_MS = 1000;
/** Equals 0.1 m of height. */
const PRESSURE_NOISE_HPA = 0.012;

/** The International Standard Atmosphere. */
export function convertToPressureHpa(altitudeM: number): number {
  return 1013.25 * (1 - 2.25577e-5 * altitudeM) ** 5.25588;
}

export function createFakeBarometer(simulator: Simulator): Barometer {
  const noise = new NoiseGenerator(simulator.seed);
  const requiresActivityPermission = simulator.getState().usesIosPermissionRules;
  let sampleTimestampMs = simulator.getMonotonicTimeMs();
  let weatherOffsetHpa = 0;

  function createDueSamples(): PressureSample[] {
    const timestampMs = simulator.getMonotonicTimeMs();
    const elapsedMs = timestampMs - sampleTimestampMs;
    if (elapsedMs < SAMPLING_INTERVAL_MS) {
      return [];
    }
    const { altitudeM, pressureDriftHpaPerHour } = simulator.getState();
    sampleTimestampMs = timestampMs;
    weatherOffsetHpa += (pressureDriftHpaPerHour * elapsedMs) / MS_PER_HOUR;
    const errorHpa = weatherOffsetHpa + noise.generateScalar(PRESSURE_NOISE_HPA);
    return [{ timestampMs, pressureHpa: convertToPressureHpa(altitudeM) + errorHpa }];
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
