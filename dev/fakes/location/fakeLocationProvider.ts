import { computeSphericalDistanceM } from '../../../src/core/geodesy/distance';
import type { LocationFix } from '../../../src/core/position/LocationFix';
import type { LocationProvider } from '../../../src/services/location/LocationProvider';
import { createCoarseFix } from '../../simulator/location/LocationReceiver';
import type { Simulator } from '../../simulator/Simulator';
import type { SimulatorState } from '../../simulator/SimulatorState';

const APPROXIMATE_GRID_DEG = 0.02;
const APPROXIMATE_ACCURACY_M = 2000;
/** More than any vehicle travels in one tick. */
const POSITION_JUMP_M = 2;

function convertToApproximateFix({ lat, lon, timestampMs }: LocationFix): LocationFix {
  const gridPosition = {
    lat: Math.round(lat / APPROXIMATE_GRID_DEG) * APPROXIMATE_GRID_DEG,
    lon: Math.round(lon / APPROXIMATE_GRID_DEG) * APPROXIMATE_GRID_DEG,
  };
  return createCoarseFix(gridPosition, APPROXIMATE_ACCURACY_M, timestampMs);
}

function isLocationAllowed(simulator: Simulator): boolean {
  const permission = simulator.getPermission('location');
  const isPermitted = permission === 'granted' || permission === 'approximate';
  const { isBatterySaverOn, isForeground, isLocationEnabled } = simulator.getState();
  return isPermitted && isLocationEnabled && (isForeground || !isBatterySaverOn);
}

/** Whether a test or the panel set the position or the accuracy between two ticks. */
function wasSetDirectly(previousState: SimulatorState, state: SimulatorState): boolean {
  return (
    state !== previousState &&
    (state.fixAccuracyM !== previousState.fixAccuracyM ||
      computeSphericalDistanceM(previousState.position, state.position) > POSITION_JUMP_M)
  );
}

function measureFix(simulator: Simulator): LocationFix | null {
  const truth = {
    state: simulator.getState(),
    kinematics: simulator.motion.getKinematics(),
    timestampMs: simulator.getMonotonicTimeMs(),
  };
  return simulator.locationReceiver.measureFix(truth, simulator.getNetworkState().isOnline);
}

/** Returns the tick listener of one subscription. As on a phone, the cached fix comes first. */
function createFixScheduler(
  simulator: Simulator,
  intervalMs: number,
  listener: (fix: LocationFix) => void,
): () => void {
  const { locationReceiver } = simulator;
  let previousState = simulator.getState();
  let cachedFix = previousState.hasRealisticSensors ? locationReceiver.getCachedFix() : null;
  let nextFixTimeMs = -Infinity;

  return () => {
    const state = simulator.getState();
    const isAllowed = isLocationAllowed(simulator);
    const hasSignal = isAllowed && state.hasSatelliteSignal;
    if (hasSignal) {
      locationReceiver.trackSignal(simulator.getMonotonicTimeMs());
    }
    if (!hasSignal || wasSetDirectly(previousState, state)) {
      nextFixTimeMs = -Infinity;
    }
    previousState = state;
    if (!isAllowed || simulator.getMonotonicTimeMs() < nextFixTimeMs) {
      return;
    }
    if (cachedFix !== null) {
      listener(cachedFix);
      cachedFix = null;
      return;
    }
    const fix = measureFix(simulator);
    if (fix !== null) {
      // A network fix, which has no speed, does not delay the next satellite fix.
      nextFixTimeMs = fix.speedMps === null ? -Infinity : fix.timestampMs + intervalMs;
      listener(fix);
    }
  };
}

export function createFakeLocationProvider(simulator: Simulator): LocationProvider {
  return {
    isEnabled: async () => simulator.getState().isLocationEnabled,

    subscribeToEnabled: (listener) =>
      simulator.resources.trackResource(
        'locationSwitch',
        simulator.subscribeToState((state) => state.isLocationEnabled, listener),
      ),

    subscribeToFixes(intervalMs, listener) {
      simulator.resources.assertInactive('locationFixes');
      const unsubscribe = simulator.subscribeToAppTicks(
        createFixScheduler(simulator, intervalMs, (fix) => {
          const isPrecise = simulator.getPermission('location') === 'granted';
          listener(isPrecise ? fix : convertToApproximateFix(fix));
        }),
      );
      return simulator.resources.trackResource('locationFixes', unsubscribe);
    },

    openSettings: async () => simulator.recordEvent('settingsOpened', 'location'),
  };
}
