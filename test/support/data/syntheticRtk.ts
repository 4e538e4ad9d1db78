import { listSyntheticEphemerides } from '../../../dev/simulator/gnss/listSyntheticEphemerides';
import { ANTENNAS, SyntheticReceiver } from '../../../dev/simulator/gnss/SyntheticReceiver';
import {
  computeEnuAxes,
  convertEnuToEcef,
  convertGeodeticToEcef,
} from '../../../src/core/geodesy/ecef';
import { DEFAULT_IONOSPHERE_PARAMETERS } from '../../../src/core/gnss/atmosphere/ionosphere';
import { EphemerisStore } from '../../../src/core/gnss/ephemeris/EphemerisStore';
import { SPEED_OF_LIGHT_MPS } from '../../../src/core/gnss/model/constants';
import { addSeconds } from '../../../src/core/gnss/model/GpsTime';
import { createReceiverSite } from '../../../src/core/gnss/orbit/satelliteGeometry';
import { PositioningEngine } from '../../../src/core/gnss/PositioningEngine';
import { BaseStation } from '../../../src/core/gnss/rtk/BaseStation';
import { computeSingleDifferences } from '../../../src/core/gnss/rtk/singleDifferences';
import {
  addVectors,
  computeNorm,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from '../../../src/core/math/vector3';

const START_TIME = { week: 2400, timeOfWeekS: 36_000 };
const ORIGIN = { lat: 47.4, lon: 8.5, ellipsoidHeightM: 450 };

/** One epoch a second, each with the true `positionEcefM`. */
export function simulateEpochs({
  seed,
  antenna = ANTENNAS.survey,
  startEnuM = ZERO_VECTOR,
  velocityEnuMps = ZERO_VECTOR,
  epochCount = 12,
}) {
  const receiver = new SyntheticReceiver(antenna, seed);
  return Array.from({ length: epochCount }, (_, elapsedS) => {
    const time = addSeconds(START_TIME, elapsedS);
    const offsetEnuM = addVectors(startEnuM, scaleVector(velocityEnuMps, elapsedS));
    const positionEcefM = addVectors(
      convertGeodeticToEcef(ORIGIN),
      convertEnuToEcef(offsetEnuM, computeEnuAxes(ORIGIN)),
    );
    const satellites = receiver.measureSatellites(time, { positionEcefM, velocityEnuMps });
    const observations = satellites.flatMap(
      ({ ephemeris: { satelliteId }, rangeRateMps, signals }) =>
        signals.map(({ phaseRangeM, ...signal }) => {
          const wavelengthM = SPEED_OF_LIGHT_MPS / signal.frequencyHz;
          return {
            ...signal,
            satelliteId,
            carrierPhaseCycles: phaseRangeM / wavelengthM,
            dopplerHz: -rangeRateMps / wavelengthM,
            hasCycleSlip: false,
            hasHalfCycleAmbiguity: false,
          };
        }),
    );
    return { time, observations, positionEcefM };
  });
}

/** `getOverrides(observation, epochIndex)` returns the fields to replace, or a falsy value. */
export function modifyObservations(epochs, getOverrides) {
  return epochs.map((epoch, epochIndex) => ({
    ...epoch,
    observations: epoch.observations.map((observation) => ({
      ...observation,
      ...getOverrides(observation, epochIndex),
    })),
  }));
}

export function createEngine() {
  const engine = new PositioningEngine();
  listSyntheticEphemerides(START_TIME).forEach((ephemeris) => engine.addEphemeris(ephemeris));
  return engine;
}

/** Each base epoch arrives, with its position, just before the rover epoch of the same index. */
export function solveEpochs(roverEpochs, baseEpochs, engine = createEngine()) {
  return roverEpochs.map((roverEpoch, index) => {
    if (baseEpochs[index] !== undefined) {
      engine.setBasePosition(baseEpochs[index].positionEcefM);
      engine.addBaseEpoch(baseEpochs[index]);
    }
    const { solution } = engine.processRoverEpoch(roverEpoch);
    return (
      solution && {
        ...solution,
        errorM: computeNorm(subtractVectors(solution.positionEcefM, roverEpoch.positionEcefM)),
      }
    );
  });
}

/** One epoch's single differences at the rover's true position, without GLONASS, strongest first. */
export function simulatePhases() {
  const [base] = simulateEpochs({ seed: 1, epochCount: 1 });
  const [rover] = simulateEpochs({ seed: 3, epochCount: 1, startEnuM: { x: 300, y: 0, z: 0 } });
  const ephemerides = new EphemerisStore();
  listSyntheticEphemerides(START_TIME).forEach((ephemeris) => ephemerides.addEphemeris(ephemeris));
  const baseStation = new BaseStation();
  baseStation.setPosition(base.positionEcefM);
  baseStation.addEpoch(base);
  const pairedEpoch = baseStation.pairEpoch(rover, ephemerides, DEFAULT_IONOSPHERE_PARAMETERS);
  return computeSingleDifferences(pairedEpoch, createReceiverSite(rover.positionEcefM))
    .filter(({ signalId }) => !signalId.startsWith('R'))
    .sort((a, b) => a.noise.carrierPhaseM - b.noise.carrierPhaseM);
}
