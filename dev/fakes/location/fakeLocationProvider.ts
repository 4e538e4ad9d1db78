import { computeDestination } from '../../../src/core/geodesy/bearing';
import { computeSphericalDistanceM } from '../../../src/core/geodesy/distance';
import { convertToEllipsoidHeightM } from '../../../src/core/geodesy/geoid';
import type { LocationFix } from '../../../src/core/position/LocationFix';
import type { LocationProvider } from '../../../src/services/location/LocationProvider';
import { NoiseGenerator } from '../../simulator/NoiseGenerator';
import type { Simulator } from '../../simulator/Simulator';

const VERTICAL_ACCURACY_FACTOR = 1.5;
const COURSE_ACCURACY_DEG = 3;
const APPROXIMATE_GRID_DEG = 0.02;
const APPROXIMATE_ACCURACY_M = 2000;
/** More than any vehicle travels in one tick. */
const POSITION_JUMP_M = 2;

function createPreciseFix(simulator: Simulator, noise: NoiseGenerator): LocationFix {
  const { position, altitudeM, fixAccuracyM, fixNoiseM } = simulator.getState();
  const { speedMps, courseDeg } = simulator.motion.getKinematics();
  const errorM = noise.generateVector(fixNoiseM);
  const noisyPosition = computeDestination(computeDestination(position, 0, errorM.y), 90, errorM.x);
  return {
    ...(fixNoiseM > 0 ? noisyPosition : position),
    timestampMs: simulator.getMonotonicTimeMs(),
    accuracyM: fixAccuracyM,
    ellipsoidHeightM: convertToEllipsoidHeightM(position, altitudeM) + errorM.z,
    verticalAccuracyM: fixAccuracyM * VERTICAL_ACCURACY_FACTOR,
    speedMps,
    courseDeg,
    courseAccuracyDeg: courseDeg === null ? null : COURSE_ACCURACY_DEG,
  };
}

function createApproximateFix(simulator: Simulator): LocationFix {
  const { lat, lon } = simulator.getState().position;
  return {
    lat: Math.round(lat / APPROXIMATE_GRID_DEG) * APPROXIMATE_GRID_DEG,
    lon: Math.round(lon / APPROXIMATE_GRID_DEG) * APPROXIMATE_GRID_DEG,
    timestampMs: simulator.getMonotonicTimeMs(),
    accuracyM: APPROXIMATE_ACCURACY_M,
    ellipsoidHeightM: null,
    verticalAccuracyM: null,
    speedMps: null,
    courseDeg: null,
    courseAccuracyDeg: null,
  };
}

function isFixAvailable(simulator: Simulator): boolean {
  const { isLocationEnabled, hasSatelliteSignal } = simulator.getState();
  const permission = simulator.getPermission('location');
  const isPermitted = permission === 'granted' || permission === 'approximate';
  return isPermitted && isLocationEnabled && hasSatelliteSignal;
}

export function createFakeLocationProvider(simulator: Simulator): LocationProvider {
  const noise = new NoiseGenerator(simulator.seed);
  return {
    isEnabled: async () => simulator.getState().isLocationEnabled,

    subscribeToEnabled: (listener) =>
      simulator.resources.trackResource(
        'locationSwitch',
        simulator.subscribeToState((state) => state.isLocationEnabled, listener),
      ),

    subscribeToFixes(intervalMs, listener) {
      simulator.resources.assertInactive('locationFixes');
      let nextFixTimeMs = -Infinity;
      let previousState = simulator.getState();
      const unsubscribe = simulator.subscribeToAppTicks(() => {
        // A position or accuracy that a test or the panel sets is reported at the next tick.
        const state = simulator.getState();
        const wasSetDirectly =
          state.fixAccuracyM !== previousState.fixAccuracyM ||
          computeSphericalDistanceM(previousState.position, state.position) > POSITION_JUMP_M;
        previousState = state;

        if (!isFixAvailable(simulator)) {
          nextFixTimeMs = -Infinity;
        } else if (wasSetDirectly || simulator.getMonotonicTimeMs() >= nextFixTimeMs) {
          nextFixTimeMs = simulator.getMonotonicTimeMs() + intervalMs;
          const isPrecise = simulator.getPermission('location') === 'granted';
          listener(
            isPrecise ? createPreciseFix(simulator, noise) : createApproximateFix(simulator),
          );
        }
      });
      return simulator.resources.trackResource('locationFixes', unsubscribe);
    },

    openSettings: async () => simulator.recordEvent('settingsOpened', 'location'),
  };
}
